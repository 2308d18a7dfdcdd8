import type { IndexEntity, PageElement, PullReply } from '@junk-journal/records';
import { byStacking } from '@junk-journal/rules';
import { indexWrites, readIndex } from './index-bundles';
import { readPosition, writePosition } from './meta';
import { FOLDERS, jsonWrite, readJson, type KeyValueStorage, type Write } from './storage';
import { holderOf, TablesDraft, tablesFrom, type Tables, type View } from './view';

export type PulledPage = Omit<PullReply, 'user'>;

/** The rows that the server has sent. Only the index and the loaded holders are in memory. */
export class ConfirmedRows implements View {
  cursor = -1;
  seen = 0;
  tables: Tables = tablesFrom(() => new Map());
  readonly elements = new Map<string, readonly PageElement[]>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Reads again if the stored cursor has moved, as it does when another tab pulls. */
  async catchUp(): Promise<void> {
    const { cursor, seen } = await readPosition(this.storage);
    if (cursor === this.cursor) return;
    const tables = await readIndex(this.storage);
    for (const holderId of [...this.elements.keys()]) await this.load(holderId);
    this.tables = tables;
    this.cursor = cursor;
    this.seen = seen;
  }

  async read(holderId: string): Promise<PageElement[]> {
    const stored = await readJson<PageElement>(this.storage, FOLDERS.elementsOf(holderId));
    return [...stored.values()].sort(byStacking);
  }

  async load(holderId: string): Promise<void> {
    this.elements.set(holderId, await this.read(holderId));
  }

  /** Rows first and the cursor last: a crash in between only repeats the pull. */
  async absorb({ rows, gone, cursor, more }: PulledPage): Promise<void> {
    if (cursor === this.cursor && rows.length + gone.length === 0) return;
    const draft = new TablesDraft(this.tables);
    const writes: Write[] = [];
    const changed: { entity: IndexEntity; id: string }[] = [];
    const arrivals = new Map<string, Map<string, PageElement | undefined>>();
    const arrive = (holderId: string, id: string, element?: PageElement) => {
      writes.push(jsonWrite(FOLDERS.elementsOf(holderId), id, element));
      if (this.elements.has(holderId))
        arrivals.set(holderId, (arrivals.get(holderId) ?? new Map()).set(id, element));
    };

    for (const { entity, id, pageId } of gone) {
      if (entity === 'element') {
        if (pageId) arrive(pageId, id);
        continue;
      }
      if (holderOf(this.tables, id)) for (const element of await this.read(id)) arrive(id, element.id);
      draft.set(entity, id, undefined);
      changed.push({ entity, id });
    }
    for (const row of rows) {
      if (row.entity === 'element') {
        arrive(row.record.pageId, row.record.id, row.record);
        continue;
      }
      draft.set(row.entity, row.record.id, row.record);
      changed.push({ entity: row.entity, id: row.record.id });
    }

    await this.storage.write([...writes, ...indexWrites(draft.tables, changed)]);
    const seen = more ? this.seen : cursor;
    await writePosition(this.storage, { cursor, seen });
    this.seen = seen;
    this.cursor = cursor;
    this.tables = draft.tables;
    for (const [holderId, arrived] of arrivals) {
      const untouched = this.elements.get(holderId)?.filter(({ id }) => !arrived.has(id));
      const present = [...arrived.values()].filter((element) => element !== undefined);
      if (untouched) this.elements.set(holderId, [...untouched, ...present].sort(byStacking));
    }
  }
}
