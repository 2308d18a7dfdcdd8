import { randomUUID } from 'node:crypto';
import { pendingChangeSchema, type Anchor, type PulledRow } from '@junk-journal/records';
import type { Db } from '../../db/database';
import { HttpProblem } from '../../lib/problems';
import type { Settings } from '../../settings';
import { underUserLock } from '../user-lock';
import { mergeChanges } from './merge';

export type NewRecord = PulledRow & { anchor?: Anchor };

/**
 * Adds records to an account as a device would, parents first, under the same limits. It adds all or none: a
 * refusal is thrown as a 403 with its code, such as `journal-limit`.
 */
export function addRecords(db: Db, settings: Settings, userId: string, records: readonly NewRecord[]) {
  const envelope = { op: 'upsert', attempts: 0, version: 1, seen: 0, device: randomUUID() };
  const changes = records.map(({ entity, record, anchor }) =>
    pendingChangeSchema.parse({
      ...envelope,
      id: randomUUID(),
      at: new Date().toISOString(),
      entity,
      entityId: record.id,
      pageId: entity === 'element' ? record.pageId : null,
      body: { type: 'add', record, anchor },
    }),
  );
  return underUserLock(db, userId, async (tx, user) => {
    const [refusal] = (await mergeChanges(tx, settings, user, changes)).refused;
    if (refusal) throw new HttpProblem(403, refusal.code, refusal.message);
  });
}
