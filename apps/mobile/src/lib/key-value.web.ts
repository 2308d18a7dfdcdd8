import type { KeyValueStorage } from '@junk-journal/device-store';
import { Dexie } from 'dexie';

interface Row {
  folder: string;
  key: string;
  value: string;
}

export function openKeyValue(accountId: string): KeyValueStorage {
  const database = new Dexie(`journals-${accountId}`);
  database.version(1).stores({ values: '[folder+key]' });
  const values = database.table<Row, [string, string]>('values');
  // Without this the browser may clear unsent work when space runs short.
  void navigator.storage.persist();

  return {
    async read(folder) {
      const rows = await values
        .where('[folder+key]')
        .between([folder, Dexie.minKey], [folder, Dexie.maxKey])
        .toArray();
      return new Map(rows.map(({ key, value }) => [key, value]));
    },
    write: (writes) =>
      database.transaction('rw', values, async () => {
        await Promise.all([
          values.bulkDelete(
            writes.filter(({ value }) => value === null).map(({ folder, key }) => [folder, key]),
          ),
          values.bulkPut(writes.filter((row): row is Row => row.value !== null)),
        ]);
      }),
    erase: () => values.clear(),
  };
}
