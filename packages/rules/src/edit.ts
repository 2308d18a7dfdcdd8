import type { Anchor, Entity, Page, RecordOf } from '@junk-journal/records';

export interface PagePlace {
  journalId: string;
  anchor: Anchor;
}

export type RecordEdit = {
  [E in Entity]: {
    entity: E;
    before: RecordOf<E> | null;
    after: RecordOf<E> | null;
    /** Where a new page lands. */
    anchor?: Anchor;
    /** Made by the app, not asked for: it never brings back something that the user deleted. */
    onlyIfAbsent?: boolean;
    /** A removal that only takes back an addition. */
    skipsBin?: boolean;
  };
}[Entity];

export interface MoveEdit {
  entity: 'place';
  pageId: string;
  before: PagePlace;
  after: PagePlace;
}

/** A reversible difference. A list of them is one action: one write, and one step of undo. */
export type Edit = RecordEdit | MoveEdit;

/** Creates the record, or takes it out of the bin. */
export const adding = <E extends Entity>(entity: E, record: RecordOf<E>): Edit =>
  ({ entity, before: null, after: record }) as Edit;

export const addingPage = (page: Page, anchor: Anchor): Edit => ({
  entity: 'page',
  before: null,
  after: page,
  anchor,
});

/** Creates a record with a derived id unless it exists or has existed, on any device. */
export const ensuring = <E extends Entity>(entity: E, record: RecordOf<E>, anchor?: Anchor): Edit =>
  ({ entity, before: null, after: record, anchor, onlyIfAbsent: true }) as Edit;

export const changing = <E extends Entity, Kept extends RecordOf<E>>(
  entity: E,
  record: Kept,
  fields: Partial<Kept>,
): Edit => ({ entity, before: record, after: { ...record, ...fields } }) as Edit;

export const removing = <E extends Entity>(entity: E, record: RecordOf<E>): Edit =>
  ({ entity, before: record, after: null }) as Edit;

export const moving = (pageId: string, before: PagePlace, after: PagePlace): Edit => ({
  entity: 'place',
  pageId,
  before,
  after,
});

export const inverted = (edits: readonly Edit[]): Edit[] =>
  edits.map((edit) => ({ ...edit, before: edit.after, after: edit.before }) as Edit).reverse();
