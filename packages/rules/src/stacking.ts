import type { PageElement } from '@junk-journal/records';

/** The room between neighbours' z, so that restacking one element seldom rewrites the others. */
export const Z_STEP = 1024;

type Stacked = Pick<PageElement, 'z' | 'id'>;

/** Bottom first. The id settles a tie alike on every device. */
export const byStacking = (a: Stacked, b: Stacked): number => a.z - b.z || (a.id < b.id ? -1 : 1);

export const zAbove = (elements: readonly Stacked[]): number =>
  Math.max(0, ...elements.map(({ z }) => z)) + Z_STEP;
