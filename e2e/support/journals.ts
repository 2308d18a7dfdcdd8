import { randomUUID } from 'node:crypto';
import type { Journal } from '@junk-journal/records';
import {
  adding,
  addingPages,
  colourCover,
  DEFAULT_PAPER,
  freshElement,
  freshJournal,
  pagesPlacedBy,
  type PageDraft,
} from '@junk-journal/rules';

const PAPERS = ['#fdfaf3', '#f8cfd6', '#c9ebd5', '#faeeae', '#c6e0f4', '#dbd0f0', '#fbd7b8'];

export const paperColourOf = (index: number): string => PAPERS[index % PAPERS.length] ?? DEFAULT_PAPER.colour;

/** A page with a large mark on it, on paper that differs from its neighbours'. */
export function markedPage(mark: string, index: number): PageDraft {
  const payload = {
    text: mark,
    font: 'permanent-marker',
    size: 420,
    colour: '#27406b',
    align: 'center',
    hugsText: false,
    backing: null,
    width: 1000,
    height: 546,
  } as const;
  return {
    background: { ...DEFAULT_PAPER, colour: paperColourOf(index) },
    elements: [freshElement({ kind: 'text', payload }, { id: randomUUID(), pageId: randomUUID() })],
  };
}

export const numberedPages = (count: number): PageDraft[] =>
  Array.from({ length: count }, (_, index) => markedPage(String(index + 1), index));

export const blankPages = (count: number): PageDraft[] =>
  Array.from({ length: count }, (_, index) => ({
    background: { ...DEFAULT_PAPER, colour: paperColourOf(index) },
  }));

/** The edits that make a journal of these pages, and the ids that it and they will have. */
export function journalOf(
  ownerId: string,
  title: string,
  drafts: readonly PageDraft[],
  fields: Partial<Journal> = {},
) {
  const journal = freshJournal({ id: randomUUID(), ownerId, title, ...colourCover('#2f5d50'), ...fields });
  const edits = [adding('journal', journal), ...addingPages(journal.id, 'start', drafts, randomUUID)];
  return { id: journal.id, pageIds: pagesPlacedBy(edits), edits };
}
