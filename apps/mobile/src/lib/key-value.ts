import type { KeyValueStorage, Write } from '@junk-journal/device-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

/**
 * AsyncStorage can list only all of its keys at once, so each folder keeps its own list. Writing that list after
 * the values also makes a folder's additions and removals atomic, which `multiSet` is not on iOS.
 */
export function openKeyValue(accountId: string): KeyValueStorage {
  const inTurn = pLimit(1);
  const listKey = (folder: string) => `${accountId}/${folder}`;
  const valueKey = (folder: string, key: string) => `${accountId}/${folder}:${key}`;

  async function keysIn(folder: string): Promise<string[]> {
    return JSON.parse((await AsyncStorage.getItem(listKey(folder))) ?? '[]') as string[];
  }

  async function read(folder: string): Promise<Map<string, string>> {
    const keys = await keysIn(folder);
    if (keys.length === 0) return new Map();
    const values = new Map(await AsyncStorage.multiGet(keys.map((key) => valueKey(folder, key))));
    return new Map(
      keys.map((key) => {
        const value = values.get(valueKey(folder, key));
        if (value == null) throw new Error('Part of what is stored on this device could not be read.');
        return [key, value];
      }),
    );
  }

  async function writeFolder(folder: string, writes: readonly Write[]): Promise<void> {
    const puts = writes.flatMap(({ key, value }) =>
      value === null ? [] : [[valueKey(folder, key), value] as const],
    );
    const keys = new Set(await keysIn(folder));
    const altersList = writes.some(({ key, value }) => keys.has(key) === (value === null));
    for (const { key, value } of writes) {
      if (value === null) keys.delete(key);
      else keys.add(key);
    }
    const removals = writes.filter(({ key }) => !keys.has(key)).map(({ key }) => valueKey(folder, key));
    if (puts.length > 0) await AsyncStorage.multiSet(puts);
    if (altersList) await AsyncStorage.setItem(listKey(folder), JSON.stringify([...keys]));
    if (removals.length > 0) await AsyncStorage.multiRemove(removals);
  }

  async function write(writes: readonly Write[]): Promise<void> {
    for (const folder of new Set(writes.map((each) => each.folder))) {
      await writeFolder(
        folder,
        writes.filter((each) => each.folder === folder),
      );
    }
  }

  async function erase(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${accountId}/`)));
  }

  return {
    read: (folder) => inTurn(read, folder),
    write: (writes) => inTurn(write, writes),
    erase: () => inTurn(erase),
  };
}
