import { holderOf, liveRecords, type QueuedChange, type Snapshot } from '@junk-journal/device-store';
import { LIMITS, type PendingChange, type Refusal } from '@junk-journal/records';
import { journalAllowance, livePagesOf, pageAllowance } from '@junk-journal/rules';

export type HeldChange = Required<QueuedChange>;

const heldIn = (queue: readonly QueuedChange[]): HeldChange[] =>
  queue.filter((queued): queued is HeldChange => queued.refusal !== undefined);

const creates = ({ body }: PendingChange) => body.type === 'add' || body.type === 'ensure';

function parentIdOf({ pageId, body }: PendingChange): string | null {
  if (body.type === 'move') return body.journalId;
  return 'record' in body && 'journalId' in body.record ? body.record.journalId : pageId;
}

/** A refused change, with the later ones that wait for it. */
export interface HeldGroup extends HeldChange {
  changeIds: string[];
}

export function groupHeld(queue: readonly QueuedChange[]): HeldGroup[] {
  const groups: HeldGroup[] = [];
  const creatorOf = new Map<string | null, HeldGroup>();
  for (const held of heldIn(queue)) {
    const { change } = held;
    const awaited = creatorOf.get(change.entityId) ?? creatorOf.get(parentIdOf(change));
    const group = awaited ?? { ...held, changeIds: [] };
    if (!awaited) groups.push(group);
    group.changeIds.push(change.id);
    if (creates(change)) creatorOf.set(change.entityId, group);
  }
  return groups;
}

/** The held changes whose obstacle has gone, by what this device knows. The server has the last word. */
export function releasable({ queue, tables }: Snapshot, premium: boolean): Set<string> {
  const arrivals = heldIn(queue).flatMap(({ change }) =>
    creates(change) || change.body.type === 'move' ? change : [],
  );
  const heldIds = new Set(arrivals.map(({ entityId }) => entityId));
  const countAccepted = (records: { id: string }[]) => records.filter(({ id }) => !heldIds.has(id)).length;

  const hasRoom: Record<Refusal['code'], (change: PendingChange) => boolean> = {
    'journal-limit': () =>
      countAccepted(liveRecords(tables.journal).filter(({ isDaily }) => !isDaily)) <
      journalAllowance(premium),
    'page-limit': ({ pageId, entityId }) => {
      const journal = tables.journal.get(tables.page.get(pageId ?? entityId)?.journalId ?? '');
      return !journal || countAccepted(livePagesOf(journal, tables.page)) < pageAllowance(journal, premium);
    },
    'element-limit': ({ pageId }) => {
      const heldCount = arrivals.filter((change) => change.pageId === pageId).length;
      return (holderOf(tables, pageId ?? '')?.elementCount ?? 0) - heldCount < LIMITS.mergedElementsPerPage;
    },
    'missing-parent': (change) => {
      const parentId = parentIdOf(change) ?? change.entityId;
      return Object.values(tables).some((table) => table.has(parentId));
    },
    // The device cannot tell how much the account stores: the user tries these again.
    'storage-limit': () => false,
    invalid: () => false,
  };
  const freed = groupHeld(queue).filter(({ change, refusal }) => hasRoom[refusal.code](change));
  return new Set(freed.flatMap(({ changeIds }) => changeIds));
}

/** What a change settles about its record. Of two that settle the same thing, the later one counts. */
const SETTLES: Partial<Record<PendingChange['body']['type'], string>> = {
  add: 'existence',
  remove: 'existence',
  move: 'place',
};

/** Held changes that an accepted later one has made pointless, and which would undo it if they were sent after it. */
export function overtaken(queue: readonly QueuedChange[], accepted: ReadonlySet<string>): string[] {
  const settled = new Set<string>();
  return [...queue].reverse().flatMap(({ change: { id, entityId, body }, refusal }) => {
    const matter = SETTLES[body.type] && `${SETTLES[body.type]} of ${entityId}`;
    if (matter && accepted.has(id)) settled.add(matter);
    return matter && refusal && settled.has(matter) ? id : [];
  });
}
