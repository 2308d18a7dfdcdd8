import type { Entity, SyncedRecord } from '@junk-journal/records';
import { mediaKeyOf, type Provenance } from '@junk-journal/rules';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { syncedRows, type UserRow } from '../../db/schema';
import { OUTLINE, selectRows, writeRows } from './row-statements';
import { parseStoredRecord } from './stored-record';

export interface Row<Kept extends SyncedRecord = SyncedRecord> {
  id: string;
  entity: Entity;
  parentId: string | null;
  date: string | null;
  record: Kept | null;
  provenance: Provenance;
}

export type Outline = Omit<Row, 'record'>;

type Receipt = { id: string; entity: null };

export const isLive = ({ provenance }: Outline): boolean => !provenance.removal;

const { entity, parentId, ownerId } = syncedRows;

/** What a row's bookkeeping and index entries take, roughly. It keeps empty records from being free. */
const ROW_OVERHEAD = 200;

/** One account's rows during one transaction under its lock: read in bulk, changed in memory, written in bulk. */
export class RowSet {
  private readonly known = new Map<string, Row | undefined>();
  private readonly storedOutlines = new Map<string, Outline[]>();
  private readonly unwrittenSeqs = new Map<string, number>();
  private readonly unwrittenReceipts = new Set<string>();
  private readonly receipted = new Set<string>();
  private cursor: number;

  constructor(
    private readonly tx: Db,
    readonly user: UserRow,
  ) {
    this.cursor = user.cursor;
  }

  get nextSeq(): number {
    return this.cursor + 1;
  }

  /**
   * Reads the rows, their parents where those are deleted, and the receipts of `changeIds`. A live journal can be
   * large, and is left alone.
   */
  async load(ids: Iterable<string>, changeIds: string[] = []): Promise<void> {
    const wanted = [...new Set(ids)].filter((each) => !this.known.has(each));
    if (wanted.length + changeIds.length === 0) return;
    const found = (await selectRows(this.tx, { ownerId: this.user.id, ids: wanted, changeIds })) as (
      (Outline & { record: string | null }) | Receipt
    )[];
    for (const row of found) {
      if (row.entity === null) this.receipted.add(row.id);
      else if (!this.known.has(row.id)) {
        this.known.set(row.id, {
          ...row,
          record: row.record === null ? null : parseStoredRecord(row.record),
        });
      }
    }
    for (const each of wanted) this.known.set(each, this.known.get(each));
  }

  async get<Kept extends SyncedRecord = SyncedRecord>(rowId: string): Promise<Row<Kept> | undefined> {
    await this.load([rowId]);
    return this.known.get(rowId) as Row<Kept> | undefined;
  }

  /** The parent of a row that has been read, if that parent is in the bin or purged. */
  deletedParentOf(row: Outline): Row | undefined {
    const parent = this.known.get(row.parentId ?? '');
    return parent && !isLive(parent) ? parent : undefined;
  }

  /** All of one entity under one parent, deleted ones included, without their records. */
  async outlines(kind: Entity, parent: string | null): Promise<Outline[]> {
    const key = `${kind}/${parent}`;
    const stored =
      this.storedOutlines.get(key) ??
      (await this.tx
        .select(OUTLINE)
        .from(syncedRows)
        .where(
          and(eq(ownerId, this.user.id), eq(entity, kind), parent ? eq(parentId, parent) : isNull(parentId)),
        ));
    this.storedOutlines.set(key, stored);
    const inMemory = [...this.known.values()].filter(
      (row): row is Row => row?.entity === kind && row.parentId === parent,
    );
    return [...stored.filter((row) => !this.known.has(row.id)), ...inMemory];
  }

  /** Gives the row the account's next number. */
  save(row: Row): void {
    this.known.set(row.id, row);
    this.unwrittenSeqs.set(row.id, ++this.cursor);
  }

  hasReceipt(changeId: string): boolean {
    return this.receipted.has(changeId) || this.unwrittenReceipts.has(changeId);
  }

  addReceipt(changeId: string): void {
    this.unwrittenReceipts.add(changeId);
  }

  /** Writes rows, receipts and the account's counter in one statement. Call it once. */
  async write(): Promise<void> {
    if (this.unwrittenSeqs.size + this.unwrittenReceipts.size === 0) return;
    const ids = [...this.unwrittenSeqs.keys()];
    const rows = ids.map((rowId) => this.known.get(rowId) as Row);
    const records = rows.map((row) => row.record && JSON.stringify(row.record));
    await writeRows(this.tx, {
      ownerId: this.user.id,
      cursor: this.cursor,
      changeIds: [...this.unwrittenReceipts],
      ids,
      records: records.join('\n'),
      seqs: [...this.unwrittenSeqs.values()],
      sizes: records.map((json) => ROW_OVERHEAD + Buffer.byteLength(json ?? '')),
      entities: rows.map((row) => row.entity),
      parentIds: rows.map((row) => row.parentId),
      provenances: rows.map((row) => JSON.stringify(row.provenance)).join('\n'),
      dates: rows.map((row) => row.date),
      mediaKeys: rows.map((row) => (row.record && mediaKeyOf(row.record)) ?? null),
      binned: rows.map((row) => !isLive(row)),
    });
  }
}
