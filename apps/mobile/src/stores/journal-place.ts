import { dequal } from 'dequal/lite';
import { create } from 'zustand';
import { readNote, useNote, writeNote } from './account';

export type JournalMode = 'spreads' | 'flip' | 'grid';

// Places in a book that are not pages: the closed cover, and the room for a page after the last.
export const FRONT_COVER = 'cover';
export const END_OF_BOOK = 'end';

/** Where a journal was left. It names a page, not a number, so that a sync does not turn the book. */
export interface JournalPlace {
  mode?: JournalMode;
  pageId?: string;
  /** Spreads are shown so large that one page fills the screen. */
  closeUp?: boolean;
}

const noteKey = (journalId: string) => `journal-place/${journalId}`;

export const useJournalPlace = (journalId: string): JournalPlace =>
  useNote<JournalPlace>(noteKey(journalId)) ?? {};

export function rememberPlace(journalId: string, change: JournalPlace): void {
  const known = readNote<JournalPlace>(noteKey(journalId));
  const place = { ...known, ...change };
  if (!dequal(place, known)) writeNote(noteKey(journalId), place);
}

interface Spotlight {
  /** The pages to bring into view. Each request is a new set. */
  pageIds: ReadonlySet<string>;
  /** They were just added, and are marked so. */
  areNew: boolean;
}

const NO_SPOTLIGHT: Spotlight = { pageIds: new Set(), areNew: false };

export const useSpotlight = create<Spotlight>(() => NO_SPOTLIGHT);

export const useIsNewPage = (pageId: string): boolean =>
  useSpotlight(({ pageIds, areNew }) => areNew && pageIds.has(pageId));

export function spotlightPages(journalId: string, pageIds: readonly string[], areNew: boolean): void {
  if (pageIds.length === 0) return;
  rememberPlace(journalId, { pageId: pageIds[0] });
  useSpotlight.setState({ pageIds: new Set(pageIds), areNew });
}

export const clearSpotlight = (): void => useSpotlight.setState(NO_SPOTLIGHT);
