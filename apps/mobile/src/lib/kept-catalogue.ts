import type { Write } from '@junk-journal/device-store';
import type { Asset } from '@junk-journal/records';
import { openKeyValue } from './key-value';

export interface VersionedAssets {
  version: string;
  items: Asset[];
}

const FOLDER = 'assets';
/** About 200 kB a value. */
const ASSETS_PER_VALUE = 500;

// The catalogue is public, so every account on the device shares one copy.
let storage: ReturnType<typeof openKeyValue> | undefined;
const openStorage = () => (storage ??= openKeyValue('catalogue'));

export async function readKeptCatalogue(): Promise<VersionedAssets | null> {
  const values = [...(await openStorage().read(FOLDER))].sort(([a], [b]) => a.localeCompare(b));
  const version = values[0]?.[0].split(' ')[0];
  return version ? { version, items: values.flatMap(([, text]) => JSON.parse(text) as Asset[]) } : null;
}

/** Each version has keys of its own, so that a write cut short leaves the last one whole. */
export async function keepCatalogue({ version, items }: VersionedAssets): Promise<void> {
  const writes = new Map<string, Write['value']>();
  for (const key of (await openStorage().read(FOLDER)).keys()) writes.set(key, null);
  for (let start = 0; start < items.length; start += ASSETS_PER_VALUE) {
    const key = `${version} ${String(start).padStart(7, '0')}`;
    writes.set(key, JSON.stringify(items.slice(start, start + ASSETS_PER_VALUE)));
  }
  await openStorage().write(Array.from(writes, ([key, value]) => ({ folder: FOLDER, key, value })));
}
