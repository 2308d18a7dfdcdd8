import {
  coverSchema,
  firstCharacters,
  LIMITS,
  type Anchor,
  type Background,
  type Journal,
  type Page,
  type PageElement,
} from '@junk-journal/records';
import dayjs from 'dayjs';
import { adding, addingPage, moving, type Edit } from './edit';
import { copyElement, freshJournal, freshPage } from './fresh';
import { anchorAfter, placePage } from './page-order';

/** What a new page starts with. Its elements are copied, so they may belong to any page or template. */
export interface PageDraft {
  background: Background;
  elements?: readonly PageElement[];
}

type NewId = () => string;

/** The anchor that puts a page at `index` of `pages`. */
export const anchorAt = (pages: readonly Page[], index: number): Anchor =>
  anchorAfter(pages[Math.min(index, pages.length) - 1]?.id);

/** New, undated pages in a row from the anchor on. */
export function addingPages(
  journalId: string,
  anchor: Anchor,
  drafts: readonly PageDraft[],
  newId: NewId,
): Edit[] {
  let next = anchor;
  return drafts.flatMap(({ background, elements = [] }) => {
    const page = freshPage({ id: newId(), journalId, background });
    const placed = addingPage(page, next);
    next = { after: page.id };
    return [placed, ...elements.map((element) => adding('element', copyElement(element, newId(), page.id)))];
  });
}

/** Gathers pages of `from` in a row at the anchor in `to`, which may be the same journal. */
export function movingPages(from: Journal, pageIds: readonly string[], to: Journal, anchor: Anchor): Edit[] {
  const within = from.id === to.id;
  let order = from.pageOrder;
  let next = anchor;
  return pageIds.flatMap((pageId) => {
    const at = order.indexOf(pageId);
    if (at < 0) return [];
    // Each move records the order that the earlier ones left, so that their inverses restore it exactly.
    const move = moving(
      pageId,
      { journalId: from.id, anchor: anchorAfter(order[at - 1]) },
      { journalId: to.id, anchor: next },
    );
    order = within ? placePage(order, pageId, next) : order.filter((id) => id !== pageId);
    next = { after: pageId };
    return order[at] === pageId ? [] : [move];
  });
}

/** Moves pages so that the first of them comes to lie at `index` of `pages`. Empty if nothing would change. */
export function reorderingPages(
  journal: Journal,
  pages: readonly Page[],
  pageIds: readonly string[],
  index: number,
): Edit[] {
  const chosen = new Set(pageIds);
  const moved = pages.filter(({ id }) => chosen.has(id));
  const others = pages.filter(({ id }) => !chosen.has(id));
  const start = Math.min(Math.max(index, 0), others.length);
  if (moved.every((page, at) => pages[start + at] === page)) return [];
  return movingPages(
    journal,
    moved.map(({ id }) => id),
    journal,
    anchorAt(others, start),
  );
}

/**
 * Sends pages to the end of another journal, in their order. A page with a draft is copied and stays where it is,
 * and the others are moved.
 */
export function sendingPages(
  from: Journal,
  pages: readonly { id: string; draft?: PageDraft }[],
  to: Journal,
  newId: NewId,
): Edit[] {
  let source = from;
  return pages.flatMap(({ id, draft }) => {
    if (draft) return addingPages(to.id, 'end', [draft], newId);
    const move = movingPages(source, [id], to, 'end');
    source = { ...source, pageOrder: source.pageOrder.filter((other) => other !== id) };
    return move;
  });
}

/** A dated page never leaves the Daily journal, whose calendar would lose the day. */
export const canLeaveJournal = (page: Page): boolean => page.date === null;

export function titleOfCopy(title: string): string {
  const suffix = ' copy';
  return firstCharacters(title, LIMITS.titleLength - suffix.length).trimEnd() + suffix;
}

export function duplicatingJournal(source: Journal, drafts: readonly PageDraft[], newId: NewId): Edit[] {
  const copy = freshJournal({
    ...coverSchema.parse(source),
    id: newId(),
    ownerId: source.ownerId,
    title: titleOfCopy(source.title),
  });
  return [adding('journal', copy), ...addingPages(copy.id, 'start', drafts, newId)];
}

/** The pages that an action adds, restores or moves, in its order. */
export const pagesPlacedBy = (action: readonly Edit[]): string[] =>
  action.flatMap((edit) => {
    if (edit.entity === 'place') return edit.pageId;
    return edit.entity === 'page' && edit.after && !edit.before ? edit.after.id : [];
  });

/** Whole days until a deleted record is purged, counting a day that has begun. */
export const daysLeftInBin = (deletedAt: string, now = new Date()): number =>
  Math.min(LIMITS.daysInBin, LIMITS.daysInBin - dayjs(now).diff(deletedAt, 'day'));
