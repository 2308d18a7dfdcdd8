import type { Entity, SyncedRecord } from '@junk-journal/records';
import { mediaKeyOf, type Provenance } from '@junk-journal/rules';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { receipts, syncedRows, users, type UserRow } from '../../db/schema';

export interface Row<Kept extends SyncedRecord = SyncedRecord> {
  id: string;
  entity: Entity;
  parentId: string | null;
  date: string | null;
  record: Kept | null;
  provenance: Provenance;
}

export type Outline = Omit<Row, 'record'>;

export const isLive = ({ provenance }: Outline): boolean => !provenance.removal;

const { id, entity, parentId, date, provenance, record, ownerId, binnedAt } = syncedRows;
const OUTLINE = { id, entity, parentId, date, provenance };

/** A list as one parameter, so that a statement's length does not grow with it. */
const arrayOf = (type: 'uuid' | 'text' | 'bigint', values: unknown[]) =>
  sql`${sql.param(values)}::${sql.raw(type)}[]`;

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

  /** Reads the rows, and their parents where those are deleted. A live journal can be large, and is left alone. */
  async load(ids: Iterable<string>): Promise<void> {
    const wanted = [...new Set(ids)].filter((each) => !this.known.has(each));
    if (wanted.length === 0) return;
    const owned = eq(ownerId, this.user.id);
    const isWanted = and(owned, sql`${id} = any(${arrayOf('uuid', wanted)})`);
    const isParent = sql`${id} = any(array(select ${parentId} from ${syncedRows} where ${isWanted}))`;
    const rowsWhere = (condition: typeof isWanted) =>
      this.tx
        .select({ ...OUTLINE, record })
        .from(syncedRows)
        .where(condition);

    const found = await rowsWhere(isWanted).unionAll(rowsWhere(and(owned, isParent, isNotNull(binnedAt))));
    for (const row of found) if (!this.known.has(row.id)) this.known.set(row.id, row);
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

  async loadReceipts(changeIds: string[]): Promise<void> {
    const found = await this.tx
      .select({ changeId: receipts.changeId })
      .from(receipts)
      .where(
        and(
          eq(receipts.ownerId, this.user.id),
          sql`${receipts.changeId} = any(${arrayOf('uuid', changeIds)})`,
        ),
      );
    for (const { changeId } of found) this.receipted.add(changeId);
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
    const rows = [...this.unwrittenSeqs].map(([rowId, seq]) => {
      const row = this.known.get(rowId) as Row;
      const json = row.record && JSON.stringify(row.record);
      return { ...row, seq, json, bytes: ROW_OVERHEAD + Buffer.byteLength(json ?? '') };
    });
    const newBytes = rows.reduce((sum, row) => sum + row.bytes, 0);
    const ids = arrayOf('uuid', [...this.unwrittenSeqs.keys()]);
    const column = (type: Parameters<typeof arrayOf>[0], pick: (row: (typeof rows)[number]) => unknown) =>
      arrayOf(type, rows.map(pick));
    const owner = sql`${this.user.id}::uuid`;

    await this.tx.execute(sql`
      with saved as (
        insert into ${syncedRows} as stored
          (owner_id, id, entity, parent_id, seq, record, provenance, bytes, date, media_key, binned_at)
        select ${owner}, id, entity, parent_id, seq, record::json, provenance::json, bytes, date, media_key,
          case when provenance::json->'removal' is not null then now() end
        from unnest(
          ${ids},
          ${column('text', (row) => row.entity)},
          ${column('uuid', (row) => row.parentId)},
          ${column('bigint', (row) => row.seq)},
          ${column('text', (row) => row.json)},
          ${column('text', (row) => JSON.stringify(row.provenance))},
          ${column('bigint', (row) => row.bytes)},
          ${column('text', (row) => row.date)},
          ${column('text', (row) => (row.record && mediaKeyOf(row.record)) ?? null)}
        ) as given(id, entity, parent_id, seq, record, provenance, bytes, date, media_key)
        on conflict (owner_id, id) do update set
          parent_id = excluded.parent_id, seq = excluded.seq, record = excluded.record, date = excluded.date,
          provenance = excluded.provenance, bytes = excluded.bytes, media_key = excluded.media_key,
          binned_at = case when excluded.binned_at is not null then coalesce(stored.binned_at, now()) end
      ), receipted as (
        insert into ${receipts} (owner_id, change_id)
        select ${owner}, unnest(${arrayOf('uuid', [...this.unwrittenReceipts])})
        on conflict do nothing
      )
      update ${users} set cursor = ${this.cursor}, record_bytes = record_bytes + ${newBytes} - (
        -- The parts of one statement do not see each other's writes, so these are the former sizes.
        select coalesce(sum(bytes), 0) from ${syncedRows} where owner_id = ${owner} and id = any(${ids})
      ) where id = ${owner}`);
  }
}
