import type { DeviceStore } from '@junk-journal/device-store';
import {
  HOLDER_ENTITIES,
  INDEX_ENTITIES,
  type Anchor,
  type Entity,
  type IndexEntity,
  type IndexRecord,
  type Journal,
  type PageElement,
  type PullReply,
  type SyncedRecord,
} from '@junk-journal/records';
import { adding, addingPage, moving, removing, type Edit } from '@junk-journal/rules';
import { dequal } from 'dequal/lite';
import type { OutboxParts } from './parts';

const replacing = (entity: Entity, before: SyncedRecord, after: SyncedRecord) =>
  ({ entity, before, after }) as Edit;

/** Compares a device with a server that has been restored from a back-up, and gives what the server lacks. */
class Comparison {
  private readonly theirRecords = new Map<string, { record: IndexRecord; isOlder: boolean }>();
  /** For each element that the server has, what would bring it level. */
  private readonly elementEdits = new Map<string, Edit | undefined>();

  constructor(private readonly store: DeviceStore) {}

  /** `isOlder` says that this device has seen these very rows, so that any difference is its later work. */
  async take({ rows, gone }: PullReply, isOlder: boolean): Promise<void> {
    const holders = new Map<string, readonly PageElement[]>();
    for (const row of rows) {
      if (row.entity !== 'element') {
        this.theirRecords.set(row.record.id, { record: row.record, isOlder });
        continue;
      }
      const theirs = row.record;
      const elements = holders.get(theirs.pageId) ?? (await this.store.readElements(theirs.pageId));
      holders.set(theirs.pageId, elements);
      const ours = elements.find(({ id }) => id === theirs.id);
      this.elementEdits.set(theirs.id, this.elementEdit(theirs, ours, isOlder));
    }
    for (const { id } of gone) {
      this.theirRecords.delete(id);
      this.elementEdits.delete(id);
    }
  }

  /** Parents first, and deletes last, because later work on a deleted record would bring it back. */
  async edits(): Promise<Edit[]> {
    const { tables, queue } = this.store.snapshot;
    const records = INDEX_ENTITIES.flatMap((entity) =>
      Array.from(tables[entity].values(), (record: IndexRecord) => ({ entity, record })),
    );
    const lacking: Edit[][] = [];
    for (const holderId of HOLDER_ENTITIES.flatMap((entity) => [...tables[entity].keys()])) {
      const elements = await this.store.readElements(holderId);
      lacking.push(
        elements.filter(({ id }) => !this.elementEdits.has(id)).map((each) => adding('element', each)),
      );
    }
    // A held record is queued already.
    const heldIds = new Set(
      queue.flatMap(({ change, refusal }) => (refusal && change.body.type === 'add' ? change.entityId : [])),
    );
    return [
      ...records.flatMap(({ entity, record }) => this.recordEdits(entity, record)),
      ...[...tables.journal.values()].flatMap((journal) => this.placements(journal)),
      ...[...this.elementEdits.values()].flatMap((edit) => edit ?? []),
      ...lacking.flat(),
      ...records.flatMap(({ entity, record }) => (this.isDeleteLost(record) ? removing(entity, record) : [])),
    ].filter((edit) => edit.entity === 'place' || !heldIds.has(edit.after?.id ?? ''));
  }

  private elementEdit(
    theirs: PageElement,
    ours: PageElement | undefined,
    isOlder: boolean,
  ): Edit | undefined {
    if (dequal(theirs, ours)) return undefined;
    if (isOlder) return ours ? replacing('element', theirs, ours) : removing('element', theirs);
    // Either may be the later one. Adding an element that is there makes the server keep both.
    return ours && !dequal(theirs.payload, ours.payload) ? adding('element', ours) : undefined;
  }

  /** The server's record, if this device's is at least as new. */
  private outdated(ours: IndexRecord): IndexRecord | undefined {
    const theirs = this.theirRecords.get(ours.id);
    return theirs && (theirs.isOlder || ours.updatedAt >= theirs.record.updatedAt)
      ? theirs.record
      : undefined;
  }

  private recordEdits(entity: IndexEntity, ours: IndexRecord): Edit[] {
    if (!this.theirRecords.has(ours.id)) return 'journalId' in ours ? [] : [adding(entity, ours)];
    const theirs = this.outdated(ours);
    if (!theirs) return [];
    return [
      ...(theirs.deletedAt && !ours.deletedAt ? [adding(entity, ours)] : []),
      replacing(entity, theirs, ours),
    ];
  }

  private isDeleteLost(ours: IndexRecord): boolean {
    return (
      ours.deletedAt !== null && (!this.theirRecords.has(ours.id) || this.outdated(ours)?.deletedAt === null)
    );
  }

  /** Adds the pages that the server lacks, and moves each page from the first that is out of its place. */
  private placements({ id: journalId, pageOrder }: Journal): Edit[] {
    const theirs = this.theirRecords.get(journalId);
    const mayReorder = theirs?.isOlder ?? true;
    const theirOrder = (theirs?.record as Journal | undefined)?.pageOrder ?? [];
    let inPlace = 0;
    return pageOrder.flatMap((pageId, index) => {
      const page = this.store.snapshot.tables.page.get(pageId);
      const previous = pageOrder[index - 1];
      const anchor: Anchor = previous ? { after: previous } : 'start';
      if (page && !this.theirRecords.has(pageId)) return addingPage(page, anchor);
      inPlace = theirOrder[inPlace] === pageId ? inPlace + 1 : -1;
      const place = { journalId, anchor };
      return page && mayReorder && inPlace < 0 ? moving(pageId, place, place) : [];
    });
  }
}

/**
 * Queues again what a restored server has lost, and sets the device to pull from the start. The queue is saved
 * before the cursor moves, so a crash only repeats the comparison.
 */
export async function reoffer({ store, backend }: OutboxParts, rewoundTo: number): Promise<void> {
  const comparison = new Comparison(store);
  async function compareFrom(cursor: number, isOlder: boolean): Promise<void> {
    for (let more = true; more;) {
      const page = await backend.pull(cursor);
      if (page.rewoundTo !== undefined) throw new Error('The server is being restored');
      await comparison.take(page, isOlder);
      ({ cursor, more } = page);
    }
  }
  // Part-way through a pull, a row here can be older than the back-up's.
  const agreed = store.isMidPull ? 0 : rewoundTo;
  if (agreed > 0) await compareFrom(0, true);
  await compareFrom(agreed, false);

  await store.commit(await comparison.edits());
  if (store.snapshot.saveFailure) throw new Error(store.snapshot.saveFailure);
  await store.absorb({ rows: [], gone: [], cursor: 0, more: true });
}
