import { FOLDERS, jsonWrite, readJson, type KeyValueStorage } from './storage';

const FORMAT_VERSION = 1;

interface Identity {
  format: number;
  device: string;
}

/** This device's id for the account, made on first use. Refuses data that a later format wrote. */
export async function readDeviceId(storage: KeyValueStorage, newId: () => string): Promise<string> {
  const stored = (await readJson<Identity>(storage, FOLDERS.meta)).get('identity');
  if (stored && stored.format > FORMAT_VERSION) {
    throw new Error('Your journals were saved by a newer version of the app. Update the app to open them.');
  }
  if (stored) return stored.device;
  const identity: Identity = { format: FORMAT_VERSION, device: newId() };
  await storage.write([jsonWrite(FOLDERS.meta, 'identity', identity)]);
  return identity.device;
}

export interface Position {
  /** Where the next pull starts. */
  cursor: number;
  /** Where the last whole pull ended. Part-way through one, an older row may still be to come under a newer number. */
  seen: number;
}

export const readPosition = async (storage: KeyValueStorage): Promise<Position> =>
  (await readJson<Position>(storage, FOLDERS.meta)).get('position') ?? { cursor: 0, seen: 0 };

export const writePosition = (storage: KeyValueStorage, position: Position): Promise<void> =>
  storage.write([jsonWrite(FOLDERS.meta, 'position', position)]);
