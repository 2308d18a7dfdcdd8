import type { FileShelf, KeyValueStorage } from './storage';

/** Storage that lasts as long as `folders` does, for tests and simulations. */
export function memoryStorage(folders = new Map<string, Map<string, string>>()): KeyValueStorage {
  return {
    read: async (folder) => new Map(folders.get(folder)),
    write: async (writes) => {
      for (const { folder, key, value } of writes) {
        const values = folders.get(folder) ?? new Map<string, string>();
        folders.set(folder, values);
        if (value === null) values.delete(key);
        else values.set(key, value);
      }
    },
    erase: async () => folders.clear(),
  };
}

export function memoryShelf(files = new Map<string, Uint8Array>()): FileShelf {
  return {
    write: async (name, bytes) => void files.set(name, bytes),
    read: async (name) => files.get(name),
    has: async (name) => files.has(name),
    remove: async (name) => void files.delete(name),
    erase: async () => files.clear(),
  };
}
