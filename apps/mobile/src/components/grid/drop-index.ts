import type { Lifted } from './grid-layout';

interface Identified {
  id: string;
}

export interface Carry<Item extends Identified> extends Lifted {
  /** The pages as they were at the lift. The grid shows these until the drop, whatever a sync brings. */
  pages: readonly Item[];
  /** Those under the finger, and the rest of the selection if they are part of it. */
  pageIds: ReadonlySet<string>;
}

/** The index among the `current` pages at which a drop on slot `to` lands: behind the neighbour that the user saw. */
export function dropIndex(
  { pages, pageIds, from, span }: Carry<Identified>,
  to: number,
  current: readonly Identified[],
): number {
  const others = new Map(current.filter(({ id }) => !pageIds.has(id)).map(({ id }, index) => [id, index]));
  const ahead = [...pages.slice(0, from), ...pages.slice(from + span)].slice(0, to);
  const neighbour = ahead.findLast(({ id }) => others.has(id));
  return (others.get(neighbour?.id ?? '') ?? -1) + 1;
}
