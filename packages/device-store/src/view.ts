import {
  HOLDER_ENTITIES,
  INDEX_ENTITIES,
  type Holder,
  type IndexEntity,
  type IndexRecord,
  type PageElement,
  type RecordOf,
} from '@junk-journal/records';

export type Tables = { readonly [E in IndexEntity]: ReadonlyMap<string, RecordOf<E>> };

export interface View {
  /** Every record but the elements, by id. Those in the bin are here too, with `deletedAt` set. */
  tables: Tables;
  /** The elements of each open holder, bottom first. */
  elements: ReadonlyMap<string, readonly PageElement[]>;
}

export function tablesFrom(tableFor: (entity: IndexEntity) => ReadonlyMap<string, IndexRecord>): Tables {
  return Object.fromEntries(INDEX_ENTITIES.map((entity) => [entity, tableFor(entity)])) as unknown as Tables;
}

export const holderEntityOf = (tables: Tables, id: string) =>
  HOLDER_ENTITIES.find((entity) => tables[entity].has(id));

export function holderOf(tables: Tables, id: string): Holder | undefined {
  const entity = holderEntityOf(tables, id);
  return entity && tables[entity].get(id);
}

export const liveRecords = <Kept extends IndexRecord>(table: ReadonlyMap<string, Kept>): Kept[] =>
  [...table.values()].filter((record) => !record.deletedAt);

/** Tables that are copied only when first written to. */
export class TablesDraft {
  tables: Tables;
  private readonly copied = new Set<IndexEntity>();

  constructor(base: Tables) {
    this.tables = base;
  }

  set(entity: IndexEntity, id: string, record: IndexRecord | undefined): void {
    if (this.tables[entity].get(id) === record) return;
    if (!this.copied.has(entity)) {
      this.tables = { ...this.tables, [entity]: new Map<string, IndexRecord>(this.tables[entity]) };
      this.copied.add(entity);
    }
    const table = this.tables[entity] as Map<string, IndexRecord>;
    if (record) table.set(id, record);
    else table.delete(id);
  }
}
