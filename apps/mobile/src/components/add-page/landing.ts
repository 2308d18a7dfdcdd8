/** Where new pages go: at one end of the journal, or on one side of a page. */
export type Side = 'start' | 'before' | 'after' | 'end';

/** The index that the first new page takes among `pageCount` pages. */
export const landingIndex = (side: Side, pageIndex: number, pageCount: number): number =>
  Math.min(pageCount, { start: 0, before: pageIndex, after: pageIndex + 1, end: pageCount }[side]);

export interface Landing {
  index: number;
  count: number;
}

/** Two new pages that face each other. They never split a spread, and a lone last page is first given its partner. */
export function spreadLanding(index: number, pageCount: number): Landing {
  if (index % 2 === 0) return { index, count: 2 };
  return index < pageCount ? { index: index + 1, count: 2 } : { index, count: 3 };
}
