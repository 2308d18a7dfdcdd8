import type { DeviceStore } from '@junk-journal/device-store';
import type { PendingChange } from '@junk-journal/records';

/** Whether something that these merged changes deleted is still there, for the sake of another device's work. */
export async function isAnySpared(store: DeviceStore, merged: readonly PendingChange[]): Promise<boolean> {
  const since = store.snapshot.queue.map(({ change }) => change);
  const lastChanges = new Map([...merged, ...since].map((change) => [change.entityId, change]));
  const deletes = merged.filter(
    (change) => change.op === 'delete' && lastChanges.get(change.entityId) === change,
  );

  const { tables } = store.snapshot;
  if (
    deletes.some(
      ({ entity, entityId }) => entity !== 'element' && tables[entity].get(entityId)?.deletedAt === null,
    )
  ) {
    return true;
  }
  const deletedIds = new Set(deletes.map(({ entityId }) => entityId));
  for (const holderId of new Set(deletes.flatMap(({ pageId }) => pageId ?? []))) {
    if ((await store.readElements(holderId)).some(({ id }) => deletedIds.has(id))) return true;
  }
  return false;
}
