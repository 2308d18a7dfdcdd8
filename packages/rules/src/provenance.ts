import type { PendingChange } from '@junk-journal/records';

/** What orders two writes to one field group. */
export type Stamp = Pick<PendingChange, 'version' | 'at' | 'id'>;

interface Mark {
  device: string;
  /** Where the account's counter stood. A device whose cursor has reached it has seen what happened. */
  seq: number;
}

/** What the server remembers of how a record came to be as it is. */
export interface Provenance {
  /** The write that each field group last took. */
  stamps?: Record<string, Stamp>;
  /** The last work of the two devices that worked on it last, which is enough to answer for any third. */
  work?: Mark[];
  /** Set while it is in the bin or purged. */
  removal?: Mark & { at: string };
  /** The elements that hold writes which lost to this one's. */
  copyIds?: string[];
}

/** Stands in for a device where the server itself put work in a place, so that no device has seen it there. */
export const THE_MERGE = 'merge';

/** Bookkeeping, which keeps nothing from being deleted. */
const IDLE_FIELDS = ['useCount', 'position'];

/** The higher version wins, then the later write, then the change id. */
export function outranks(write: Stamp, other: Stamp | undefined): boolean {
  if (!other) return true;
  const lead = write.version - other.version || Date.parse(write.at) - Date.parse(other.at);
  return lead === 0 ? write.id > other.id : lead > 0;
}

export function withStamp(provenance: Provenance, group: string, { version, at, id }: Stamp): Provenance {
  return { ...provenance, stamps: { ...provenance.stamps, [group]: { version, at, id } } };
}

/** The provenance after a `set` or a `toggle`; undefined when it loses to a write already there. */
export function contestFields(provenance: Provenance, change: PendingChange): Provenance | undefined {
  if (change.body.type !== 'set') return provenance;
  const [group = ''] = Object.keys(change.body.fields).sort();
  return outranks(change, provenance.stamps?.[group]) ? withStamp(provenance, group, change) : undefined;
}

/** Whether the user would miss the change if a delete swallowed it. */
export function isWork({ body }: PendingChange): boolean {
  switch (body.type) {
    case 'ensure':
    case 'remove':
      return false;
    case 'add':
    case 'write':
      return !('seeded' in body.record && body.record.seeded);
    case 'set':
      return !IDLE_FIELDS.some((field) => field in body.fields);
    default:
      return true;
  }
}

export function withWork(provenance: Provenance, device: string, seq: number): Provenance {
  const other = provenance.work?.find((mark) => mark.device !== device);
  return { ...provenance, work: [{ device, seq }, ...(other ? [other] : [])] };
}

const isUnseen = (mark: Mark, change: PendingChange) =>
  mark.device !== change.device && mark.seq > change.seen;

/** A delete covers only what the deleter had seen. */
export const hasUnseenWork = ({ work = [] }: Provenance, remove: PendingChange): boolean =>
  work.some((mark) => isUnseen(mark, remove));

/** Notes an `add`, so that a delete which was written before it and arrives after it takes nothing. */
export const withAddition = (provenance: Provenance, add: PendingChange): Provenance =>
  outranks(add, provenance.stamps?.addition) ? withStamp(provenance, 'addition', add) : provenance;

export const predatesAddition = ({ stamps }: Provenance, remove: PendingChange): boolean =>
  !outranks(remove, stamps?.addition);

export function withRemoval(provenance: Provenance, { device, at }: PendingChange, seq: number): Provenance {
  return { ...provenance, removal: { device, seq, at } };
}

export const withoutRemoval = (provenance: Provenance): Provenance => ({ ...provenance, removal: undefined });

/** Whether a change to a deleted record, or to something in it, brings it back. */
export function restores({ removal }: Provenance, change: PendingChange): boolean {
  if (!removal || !isWork(change)) return false;
  if (change.body.type === 'set' || change.body.type === 'toggle') return isUnseen(removal, change);
  // An editor can stay open on a page that is deleted under it, so new content counts even after a seen delete.
  // The exception is work that was held back, and that its own device went on to delete.
  return change.attempts === 0 || removal.device !== change.device || change.at > removal.at;
}
