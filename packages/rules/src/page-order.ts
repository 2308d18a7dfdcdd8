import type { Anchor, Journal, Page } from '@junk-journal/records';

export const anchorAfter = (pageId: string | undefined): Anchor => (pageId ? { after: pageId } : 'start');

/** The anchor that keeps `date` in order among a journal's pages. */
export function anchorByDate(pages: Iterable<Pick<Page, 'id' | 'date'>>, date: string): Anchor {
  let latestEarlier: { id: string; date: string } | undefined;
  for (const page of pages) {
    if (page.date && page.date < date && page.date > (latestEarlier?.date ?? '')) {
      latestEarlier = { id: page.id, date: page.date };
    }
  }
  return anchorAfter(latestEarlier?.id);
}

/** `order` with the page in it once, at the anchor. An anchor that is not there means the end. */
export function placePage(order: readonly string[], pageId: string, anchor: Anchor): string[] {
  const placed = order.filter((id) => id !== pageId);
  const behind = typeof anchor === 'object' ? placed.indexOf(anchor.after) + 1 : 0;
  placed.splice(anchor === 'start' ? 0 : behind || placed.length, 0, pageId);
  return placed;
}

/** A journal's pages in order, without those in the bin. */
export function livePagesOf(journal: Journal, pages: ReadonlyMap<string, Page>): Page[] {
  return journal.pageOrder.flatMap((id) => {
    const page = pages.get(id);
    return page?.journalId === journal.id && !page.deletedAt ? [page] : [];
  });
}
