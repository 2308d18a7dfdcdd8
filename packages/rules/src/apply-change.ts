import type { IndexRecord, PageElement, PendingChange, SyncedRecord, Tracked } from '@junk-journal/records';
import { NO_CONTENT } from './fresh';

// What a change does once it counts. The server decides whether it does; a device assumes that its own will.

/** The deletion date of a record that skips the bin: its time there is already up. */
const LONG_AGO = new Date(0).toISOString();

/** Other sets are sorted, so that an undo restores them exactly. */
const FIRST_COME_SET = 'claims';

export function touched<Kept extends Tracked>(
  record: Kept,
  change: Pick<PendingChange, 'version' | 'at'>,
): Kept {
  return {
    ...record,
    version: Math.max(record.version, change.version),
    updatedAt: change.at > record.updatedAt ? change.at : record.updatedAt,
  };
}

export const membersOf = (record: object, field: string): string[] =>
  (record as Partial<Record<string, string[]>>)[field] ?? [];

function withFieldsOf<Kept extends SyncedRecord>(record: Kept, { body }: PendingChange): Kept {
  if (body.type === 'set') return { ...record, ...body.fields };
  if (body.type !== 'toggle') return record;
  const others = membersOf(record, body.field).filter((member) => member !== body.member);
  const members = body.present ? [...others, body.member] : others;
  return { ...record, [body.field]: body.field === FIRST_COME_SET ? members : members.sort() };
}

/** A record as first stored. What sync derives starts empty, whatever the sender put there. */
function asInserted(record: IndexRecord): IndexRecord {
  return {
    ...record,
    version: 0,
    deletedAt: null,
    ...('fingerprint' in record && NO_CONTENT),
    ...('pageOrder' in record && { pageOrder: [] }),
  };
}

/** A page's creation or move also alters its journal's order: see `placePage`. */
export function applyToRecord(
  current: IndexRecord | undefined,
  change: PendingChange,
): IndexRecord | undefined {
  const { body } = change;
  if (!current) return 'record' in body ? touched(asInserted(body.record as IndexRecord), change) : undefined;
  switch (body.type) {
    case 'ensure':
      return current;
    case 'add':
      return touched({ ...current, deletedAt: null }, change);
    case 'remove':
      return touched(
        { ...current, deletedAt: current.deletedAt ?? (body.skipsBin ? LONG_AGO : change.at) },
        change,
      );
    case 'move':
      return touched({ ...current, journalId: body.journalId }, change);
    default:
      return touched(withFieldsOf(current, change), change);
  }
}

/** Undefined stands for an element that is absent or deleted. */
export function applyToElement(
  current: PageElement | undefined,
  change: PendingChange,
): PageElement | undefined {
  const { body } = change;
  switch (body.type) {
    case 'ensure':
    case 'add':
      return current ?? (body.record as PageElement);
    case 'write': {
      const { kind, payload, seeded } = body.record;
      return { ...(current ?? body.record), kind, payload, seeded, writeId: change.id } as PageElement;
    }
    case 'remove':
      return undefined;
    default:
      return current && withFieldsOf(current, change);
  }
}
