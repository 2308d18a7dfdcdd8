import type { Anchor, Journal, Page } from '@junk-journal/records';
import {
  adding,
  addingPages,
  canLeaveJournal,
  livePagesOf,
  pagesPlacedBy,
  removing,
  reorderingPages,
  sendingPages,
  type PageDraft,
} from '@junk-journal/rules';
import { counted } from '@/lib/counted';
import { newId } from '@/lib/ids';
import { deviceStore } from './account';
import { rememberPlace, spotlightPages } from './journal-place';
import { commitWithinLimits, pagesFit } from './within-limits';

/** A journal as it is now, which a sync may have changed since the screen was drawn. */
export function readJournal(journalId: string): { journal: Journal; pages: Page[] } {
  const { tables } = deviceStore().snapshot;
  const journal = tables.journal.get(journalId);
  if (!journal) throw new Error('That journal is no longer here');
  return { journal, pages: livePagesOf(journal, tables.page) };
}

function readPages(journalId: string, pageIds: readonly string[]): Page[] {
  const chosen = new Set(pageIds);
  return readJournal(journalId).pages.filter(({ id }) => chosen.has(id));
}

export const draftOf = async ({ id, background, elementCount }: Page): Promise<PageDraft> => ({
  background,
  elements: elementCount > 0 ? await deviceStore().readElements(id) : [],
});

const subject = (count: number) => (count === 1 ? 'Page' : counted(count, 'page'));

/**
 * The one way to add pages. Gives their ids, or none if a limit is in the way, which opens the Paywall.
 * The journal turns to the new pages and marks them, and a toast offers Undo.
 */
export function addPages(
  journalId: string,
  anchor: Anchor,
  drafts: readonly PageDraft[],
  verb = 'added',
): string[] {
  const action = addingPages(journalId, anchor, drafts, newId);
  if (!commitWithinLimits(action, `${subject(drafts.length)} ${verb}`)) return [];
  const pageIds = pagesPlacedBy(action);
  spotlightPages(journalId, pageIds, true);
  return pageIds;
}

/** The copies follow the last of their originals. */
export async function duplicatePages(journalId: string, pageIds: readonly string[]): Promise<void> {
  const pages = readPages(journalId, pageIds);
  const last = pages.at(-1);
  if (!last || !pagesFit(journalId, pages.length)) return;
  addPages(journalId, { after: last.id }, await Promise.all(pages.map(draftOf)), 'duplicated');
}

/** Moves pages so that the first of them lies at `index`. */
export function movePagesTo(journalId: string, pageIds: readonly string[], index: number): void {
  const { journal, pages } = readJournal(journalId);
  const action = reorderingPages(journal, pages, pageIds, index);
  const position = Math.min(Math.max(index, 0), pages.length - pageIds.length) + 1;
  commitWithinLimits(action, `${subject(pageIds.length)} moved to position ${position}`);
}

export async function sendPages(
  fromId: string,
  pageIds: readonly string[],
  toId: string,
  how: 'copy' | 'move',
): Promise<void> {
  const pages = readPages(fromId, pageIds);
  if (!pagesFit(toId, pages.length)) return;
  const stays = (page: Page) => how === 'copy' || !canLeaveJournal(page);
  const sent = await Promise.all(
    pages.map(async (page) => ({ id: page.id, draft: stays(page) ? await draftOf(page) : undefined })),
  );
  const to = readJournal(toId).journal;
  const action = sendingPages(readJournal(fromId).journal, sent, to, newId);
  const nearby = nearestKeptPage(
    fromId,
    pages.filter((page) => !stays(page)),
  );
  const verb = pages.every(stays) ? 'copied' : 'moved';
  if (!commitWithinLimits(action, `${subject(pages.length)} ${verb} to ${to.title}`)) return;
  if (nearby) rememberPlace(fromId, { pageId: nearby.id });
  spotlightPages(toId, pagesPlacedBy(action), true);
}

/** Where the book should lie open once `leaving` are gone from it. */
function nearestKeptPage(journalId: string, leaving: readonly Page[]): Page | undefined {
  const { pages } = readJournal(journalId);
  const gone = new Set(leaving.map(({ id }) => id));
  const first = pages.findIndex(({ id }) => gone.has(id));
  return first < 0 ? undefined : (pages.slice(first).find(({ id }) => !gone.has(id)) ?? pages[first - 1]);
}

export function deletePages(journalId: string, pageIds: readonly string[]): void {
  const pages = readPages(journalId, pageIds);
  const nearby = nearestKeptPage(journalId, pages);
  commitWithinLimits(
    pages.map((page) => removing('page', page)),
    `${subject(pages.length)} deleted`,
  );
  if (nearby) rememberPlace(journalId, { pageId: nearby.id });
}

export function restorePage(page: Page): void {
  const { journal } = readJournal(page.journalId);
  const restored = commitWithinLimits([adding('page', page)], `Page restored to ${journal.title}`);
  if (restored) spotlightPages(journal.id, [page.id], false);
}

/** Moves pages without a drag, and follows them there. */
export function moveAndFollow(journalId: string, pageIds: readonly string[], index: number): void {
  movePagesTo(journalId, pageIds, index);
  spotlightPages(journalId, pageIds, false);
}
