import { FOLDERS, jsonWrite, readJson, type KeyValueStorage } from './storage';

export const FORMAT_VERSION = 1;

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

export const readCursor = async (storage: KeyValueStorage): Promise<number> =>
  (await readJson<number>(storage, FOLDERS.meta)).get('cursor') ?? 0;

export const writeCursor = (storage: KeyValueStorage, cursor: number): Promise<void> =>
  storage.write([jsonWrite(FOLDERS.meta, 'cursor', cursor)]);
