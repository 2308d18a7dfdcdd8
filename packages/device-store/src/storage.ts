export interface Write {
  folder: string;
  key: string;
  /** Null removes the key. */
  value: string | null;
}

/** One account's small values, in folders that are read whole. */
export interface KeyValueStorage {
  read(folder: string): Promise<Map<string, string>>;
  /** The keys that one call adds to and removes from a folder take effect together. */
  write(writes: readonly Write[]): Promise<void>;
  erase(): Promise<void>;
}

/** One account's files, by name. Names never hold a path, since the app's folder can move. */
export interface FileShelf {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array | undefined>;
  has(name: string): Promise<boolean>;
  remove(name: string): Promise<void>;
  erase(): Promise<void>;
}

export const FOLDERS = {
  meta: 'meta',
  index: 'index',
  queue: 'queue',
  uploads: 'uploads',
  notes: 'notes',
  elementsOf: (holderId: string) => `elements/${holderId}`,
} as const;

export async function readJson<Value>(storage: KeyValueStorage, folder: string): Promise<Map<string, Value>> {
  const texts = await storage.read(folder);
  return new Map(Array.from(texts, ([key, text]) => [key, JSON.parse(text) as Value]));
}

export const jsonWrite = (folder: string, key: string, value: unknown): Write => ({
  folder,
  key,
  value: value === undefined ? null : JSON.stringify(value),
});
