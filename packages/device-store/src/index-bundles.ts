import type { IndexEntity, IndexRecord } from '@junk-journal/records';
import { FOLDERS, jsonWrite, readJson, type KeyValueStorage, type Write } from './storage';
import { tablesFrom, type Tables } from './view';

interface Bundle {
  entity: IndexEntity;
  records: IndexRecord[];
}

/** The small records that grow by one a day. Reading a value costs far more than its bytes, so they share values. */
const BUNDLED: readonly IndexEntity[] = ['page', 'visit'];

const bundleKey = (entity: IndexEntity, id: string) =>
  BUNDLED.includes(entity) ? `${entity}-${id.slice(0, 2)}` : id;

export async function readIndex(storage: KeyValueStorage): Promise<Tables> {
  const bundles = [...(await readJson<Bundle>(storage, FOLDERS.index)).values()];
  return tablesFrom((entity) => {
    const records = bundles.flatMap((bundle) => (bundle.entity === entity ? bundle.records : []));
    return new Map(records.map((record) => [record.id, record]));
  });
}

/** The writes that store each bundle with a changed or removed record, as it stands in `tables`. */
export function indexWrites(
  tables: Tables,
  changed: readonly { entity: IndexEntity; id: string }[],
): Write[] {
  const bundles = new Map(
    changed.map(({ entity, id }): [string, Bundle] => [bundleKey(entity, id), { entity, records: [] }]),
  );
  for (const entity of new Set(changed.map((each) => each.entity))) {
    for (const record of tables[entity].values())
      bundles.get(bundleKey(entity, record.id))?.records.push(record);
  }
  return Array.from(bundles, ([key, bundle]) =>
    jsonWrite(FOLDERS.index, key, bundle.records.length > 0 ? bundle : undefined),
  );
}
