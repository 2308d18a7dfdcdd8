import { HOLDER_ENTITIES, type PageElement, type PendingChange, type Refusal } from '@junk-journal/records';
import type { Edit } from '@junk-journal/rules';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ChangeQueue, type QueuedChange } from './change-queue';
import { bodiesFor, targetOf } from './changes-for';
import { ConfirmedRows, type PulledPage } from './confirmed-rows';
import { layOver } from './lay-over';
import { readDeviceId } from './meta';
import { PictureKeeper } from './picture-keeper';
import { shareStructure } from './share-structure';
import { FOLDERS, jsonWrite, readJson, type FileShelf, type KeyValueStorage } from './storage';
import { undoable } from './undoable';
import { holderOf, type View } from './view';

export interface Snapshot extends View {
  queue: readonly QueuedChange[];
  /** Why the queue could not be written, until it has been. The work stays on screen and is still sent. */
  saveFailure: string | null;
  /** Small values that belong to this device alone. */
  notes: ReadonlyMap<string, unknown>;
}

export interface DeviceStoreParts {
  storage: KeyValueStorage;
  shelf: FileShelf;
  newId: () => string;
  sha256: (bytes: Uint8Array) => Promise<string>;
  now?: () => Date;
  /** Called after each write that another tab should `catchUp` with. */
  onStored?: () => void;
}

/** What the app queues by itself as it opens covers no one's work, so it must not date a later delete. */
const canHideWork = ({ change, refusal }: QueuedChange) =>
  !refusal && change.body.type !== 'ensure' && change.entity !== 'preferences';

/** One account's journals on this device: confirmed rows with the queue laid over them. */
export class DeviceStore {
  readonly state: StoreApi<Snapshot>;
  readonly pictures: PictureKeeper;
  private readonly confirmed: ConfirmedRows;
  private readonly queue: ChangeQueue;
  private readonly openCounts = new Map<string, number>();
  /** Storage work runs in order, so that a read never overtakes a write. */
  private readonly inTurn = pLimit(1);

  private constructor(
    private readonly parts: DeviceStoreParts,
    readonly deviceId: string,
    notes: ReadonlyMap<string, unknown>,
  ) {
    this.confirmed = new ConfirmedRows(parts.storage);
    this.queue = new ChangeQueue(parts.storage);
    this.pictures = new PictureKeeper(parts);
    const { tables } = this.confirmed;
    this.state = createStore<Snapshot>(() => ({
      tables,
      elements: new Map(),
      queue: [],
      saveFailure: null,
      notes,
    }));
  }

  /** Rejects if storage cannot be read: that is never the same as being empty. */
  static async open(parts: DeviceStoreParts): Promise<DeviceStore> {
    const deviceId = await readDeviceId(parts.storage, parts.newId);
    const store = new DeviceStore(parts, deviceId, await readJson(parts.storage, FOLDERS.notes));
    await store.catchUp();
    return store;
  }

  get snapshot(): Snapshot {
    return this.state.getState();
  }

  get cursor(): number {
    return this.confirmed.cursor;
  }

  /** False until a whole pull has brought the account's history. */
  get hasHistory(): boolean {
    return this.confirmed.seen > 0;
  }

  get isMidPull(): boolean {
    return this.confirmed.seen !== this.confirmed.cursor;
  }

  /** Shows an action at once and saves it in one write. Never rejects: see `saveFailure`. */
  commit(action: readonly Edit[]): Promise<void> {
    const changes = this.changesFor(action);
    if (changes.length === 0) return Promise.resolve();
    this.queue.append(changes);
    this.publish(layOver(this.snapshot, changes));
    return this.save();
  }

  /** Takes an action back, and gives the action that did so; undoing that one is redo. */
  async undo(action: readonly Edit[]): Promise<Edit[]> {
    const holderIds = action.map(targetOf).flatMap(({ entity, entityId, pageId }) => {
      return pageId ?? (HOLDER_ENTITIES.some((holder) => holder === entity) ? entityId : []);
    });
    const closers = await Promise.all([...new Set(holderIds)].map((id) => this.openElements(id)));
    const inverse = undoable(action, this.snapshot);
    void this.commit(inverse);
    for (const close of closers) close();
    return inverse;
  }

  /** Keeps a holder's elements in the snapshot until the returned function is called. */
  async openElements(holderId: string): Promise<() => void> {
    const count = (step: number) =>
      this.openCounts.set(holderId, (this.openCounts.get(holderId) ?? 0) + step);
    count(1);
    try {
      // Asked again in its turn: when many open at once, the first rebuild loads them all.
      const isLoaded = () => this.confirmed.elements.has(holderId);
      if (!isLoaded()) await this.inTurn(() => (isLoaded() ? undefined : this.rebuild()));
    } catch (error) {
      count(-1);
      throw error;
    }
    return () => void count(-1);
  }

  /** A holder's elements as they stand, bottom first, without keeping them in memory. */
  async readElements(holderId: string): Promise<readonly PageElement[]> {
    const open = this.snapshot.elements.get(holderId);
    if (open) return open;
    const stored = await this.inTurn(() => this.confirmed.read(holderId));
    const base = { tables: this.confirmed.tables, elements: new Map([[holderId, stored]]) };
    const changes = this.queuedChanges().filter(({ pageId }) => pageId === holderId);
    return layOver(base, changes).elements.get(holderId) ?? stored;
  }

  /** Undefined removes the note. */
  setNote(key: string, value: unknown): Promise<void> {
    this.state.setState({ notes: new Map(this.snapshot.notes).set(key, value) });
    return this.parts.storage.write([jsonWrite(FOLDERS.notes, key, value)]);
  }

  /** Writes whatever of the queue is unsaved. */
  save(): Promise<void> {
    return this.inTurn(async () => {
      try {
        if (await this.queue.flush()) this.parts.onStored?.();
        if (this.queuedHolderIds().some((id) => !this.confirmed.elements.has(id))) await this.rebuild();
        if (this.snapshot.saveFailure) this.state.setState({ saveFailure: null });
      } catch (error) {
        this.state.setState({ saveFailure: error instanceof Error ? error.message : String(error) });
      }
    });
  }

  /** Reads what another tab has stored. */
  catchUp(): Promise<void> {
    return this.inTurn(async () => {
      // The queue first: a change leaves it only after its rows are stored.
      await this.queue.catchUp();
      await this.confirmed.catchUp();
      await this.pictures.catchUp();
      await this.rebuild();
    });
  }

  /** Stores one page of a pull. */
  absorb(reply: PulledPage): Promise<void> {
    return this.inTurn(async () => {
      const { cursor } = this;
      await this.confirmed.absorb(reply);
      if (cursor === this.cursor && reply.rows.length + reply.gone.length === 0) return;
      await this.rebuild();
      this.parts.onStored?.();
    });
  }

  /** Forgets changes that the server has acknowledged and a whole pull has confirmed, or that the user gave up. */
  drop(changeIds: Iterable<string>): Promise<void> {
    const dropped = new Set(changeIds);
    return this.reviseQueue((queued) => (dropped.has(queued.change.id) ? undefined : queued));
  }

  hold(refusals: readonly Refusal[]): Promise<void> {
    const byChange = new Map(refusals.map((refusal) => [refusal.changeId, refusal]));
    return this.reviseQueue((queued) => {
      const refusal = byChange.get(queued.change.id);
      return refusal
        ? { change: { ...queued.change, attempts: queued.change.attempts + 1 }, refusal }
        : queued;
    });
  }

  /** Lets held changes be sent again. */
  release(isReleased: (refusal: Refusal) => boolean): Promise<void> {
    return this.reviseQueue((queued) =>
      queued.refusal && isReleased(queued.refusal) ? { change: queued.change } : queued,
    );
  }

  /** Removes all that this account has stored on the device. */
  async erase(): Promise<void> {
    await this.inTurn(() => this.parts.storage.erase());
    await this.parts.shelf.erase();
  }

  private async reviseQueue(revise: Parameters<ChangeQueue['revise']>[0]): Promise<void> {
    this.queue.revise(revise);
    await this.inTurn(() => this.rebuild());
    await this.save();
  }

  private changesFor(action: readonly Edit[]): PendingChange[] {
    const { tables, queue } = this.snapshot;
    const at = (this.parts.now?.() ?? new Date()).toISOString();
    // A queued change can hide what was pulled after it, and a held move hides a page from its old journal.
    const oldest = queue.find(canHideWork);
    const oldestForJournal = queue.find(
      (queued) => canHideWork(queued) || queued.change.body.type === 'move',
    );
    const versions = new Map<string, number>();
    return action.flatMap((edit) => {
      const target = targetOf(edit);
      const { entity, entityId, pageId } = target;
      const versioned = entity === 'element' ? holderOf(tables, pageId ?? '') : tables[entity].get(entityId);
      // Two edits of one record in an action need rising versions, or their ids would settle the order.
      const version = (versions.get(entityId) ?? versioned?.version ?? 0) + 1;
      versions.set(entityId, version);
      const seen = (entity === 'journal' ? oldestForJournal : oldest)?.change.seen ?? this.confirmed.seen;
      return bodiesFor(edit, this.snapshot).map((body) => {
        const op = body.type === 'remove' ? 'delete' : 'upsert';
        return {
          id: this.parts.newId(),
          ...target,
          op,
          body,
          attempts: 0,
          version,
          at,
          device: this.deviceId,
          seen,
        };
      });
    });
  }

  private queuedChanges(): PendingChange[] {
    return this.queue.list().map(({ change }) => change);
  }

  private queuedHolderIds(): string[] {
    return this.queuedChanges().flatMap(({ pageId }) => pageId ?? []);
  }

  /** Loads the holders that are open or have queued changes, lets go of the rest, and lays the queue over afresh. */
  private async rebuild(): Promise<void> {
    const wanted = () => {
      for (const [id, count] of this.openCounts) if (count === 0) this.openCounts.delete(id);
      return new Set([...this.openCounts.keys(), ...this.queuedHolderIds()]);
    };
    for (const id of wanted()) if (!this.confirmed.elements.has(id)) await this.confirmed.load(id);
    const kept = wanted();
    for (const id of this.confirmed.elements.keys()) if (!kept.has(id)) this.confirmed.elements.delete(id);
    this.publish(layOver(this.confirmed, this.queuedChanges()));
  }

  private publish(view: View): void {
    this.state.setState({ ...shareStructure(this.snapshot, view), queue: this.queue.list() });
  }
}
