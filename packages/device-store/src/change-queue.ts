import { MAX_REPLACED_WRITES, type PendingChange, type Refusal } from '@junk-journal/records';
import { FOLDERS, jsonWrite, readJson, type KeyValueStorage } from './storage';

export interface QueuedChange {
  change: PendingChange;
  /** Set while the change is held back, because the server refused it. */
  refusal?: Refusal;
}

// Phones refuse values of about 2 MB, and a character can take three bytes.
const MAX_ENTRY_LENGTH = 300_000;
const ORDER_DIGITS = 10;

function splitBySize(changes: readonly PendingChange[]): QueuedChange[][] {
  const entries: QueuedChange[][] = [];
  let room = 0;
  for (const change of changes) {
    const { length } = JSON.stringify(change);
    if (length > room) {
      entries.push([]);
      room = MAX_ENTRY_LENGTH;
    }
    entries.at(-1)?.push({ change });
    room -= length;
  }
  return entries;
}

/** The changes that the server has not confirmed, oldest first. Memory leads, and `flush` brings storage level. */
export class ChangeQueue {
  private entries = new Map<string, QueuedChange[]>();
  private unsavedKeys = new Set<string>();
  private lastOrder = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  list(): QueuedChange[] {
    return [...this.entries.values()].flat();
  }

  /** Takes in what storage holds, another tab's entries included, and keeps what is not saved yet. */
  async catchUp(): Promise<void> {
    const stored = await readJson<QueuedChange[]>(this.storage, FOLDERS.queue);
    for (const key of this.unsavedKeys) {
      const entry = this.entries.get(key);
      if (entry) stored.set(key, entry);
      else stored.delete(key);
    }
    this.entries = new Map([...stored].sort(([a], [b]) => (a < b ? -1 : 1)));
    for (const key of this.entries.keys()) this.lastOrder = Math.max(this.lastOrder, parseInt(key, 10));
  }

  append(changes: readonly PendingChange[]): void {
    for (const change of changes) this.redirectHeldPage(change);
    for (const entry of splitBySize(changes.map((change) => this.absorbingEarlierWrite(change)))) {
      this.lastOrder += 1;
      // The change id keeps two tabs' keys apart.
      this.put(`${String(this.lastOrder).padStart(ORDER_DIGITS, '0')}-${entry[0]?.change.id}`, entry);
    }
  }

  /** Replaces each queued change with what `revise` gives; undefined drops it. */
  revise(revise: (queued: QueuedChange) => QueuedChange | undefined): void {
    for (const [key, entry] of this.entries) {
      const revised = entry.map(revise);
      if (revised.some((queued, at) => queued !== entry[at])) {
        this.put(
          key,
          revised.filter((queued) => queued !== undefined),
        );
      }
    }
  }

  /** One write for all that is unsaved. False when there was nothing to write. */
  async flush(): Promise<boolean> {
    const keys = [...this.unsavedKeys];
    if (keys.length === 0) return false;
    this.unsavedKeys = new Set();
    try {
      await this.storage.write(keys.map((key) => jsonWrite(FOLDERS.queue, key, this.entries.get(key))));
      return true;
    } catch (error) {
      for (const key of keys) this.unsavedKeys.add(key);
      throw error;
    }
  }

  private put(key: string, entry: QueuedChange[]): void {
    if (entry.length > 0) this.entries.set(key, entry);
    else this.entries.delete(key);
    this.unsavedKeys.add(key);
  }

  /** A page that its journal had no room for is offered to the journal that it has since been moved to. */
  private redirectHeldPage({ entityId, body: move }: PendingChange): void {
    if (move.type !== 'move') return;
    this.revise((queued) => {
      const { change, refusal } = queued;
      if (!refusal || change.entityId !== entityId || change.body.type !== 'add') return queued;
      const record = { ...change.body.record, journalId: move.journalId };
      return { refusal, change: { ...change, body: { ...change.body, record } } };
    });
  }

  /** Handwriting rewrites one element at each pen-up; keeping only the last write keeps the queue linear. */
  private absorbingEarlierWrite(change: PendingChange): PendingChange {
    const { body } = change;
    if (body.type !== 'write') return change;
    // Only the element's latest content can go: a delete queued after a write is a delete of that write.
    const earlier = this.list().findLast(
      ({ change: queued }) =>
        queued.entityId === change.entityId && !['set', 'toggle'].includes(queued.body.type),
    );
    if (earlier?.change.body.type !== 'write' || earlier.refusal) return change;
    const replaces = [...earlier.change.body.replaces, ...body.replaces];
    if (!body.replaces.includes(earlier.change.id) || replaces.length > MAX_REPLACED_WRITES) return change;
    this.revise((queued) => (queued === earlier ? undefined : queued));
    return { ...change, body: { ...body, replaces } };
  }
}
