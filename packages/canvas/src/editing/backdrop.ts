import { PAGE_SIZE, type ElementOf, type PageElement } from '@junk-journal/records';

export type Backdrop = ElementOf<'image' | 'shape'>;

function fillsPage({ kind, payload }: PageElement): boolean {
  const isSheet =
    (kind === 'image' && payload.assetId !== undefined) ||
    (kind === 'shape' && payload.shapeType === 'rectangle' && payload.fill !== null);
  return isSheet && payload.width === PAGE_SIZE.width && payload.height === PAGE_SIZE.height;
}

/** The locked sheet that Fill page, or a template, lays under everything else. */
export function backdropOf([bottom]: readonly PageElement[] = []): Backdrop | undefined {
  return bottom?.locked && fillsPage(bottom) ? (bottom as Backdrop) : undefined;
}

/** The backdrop, unless the paper shows through it. */
export function paperCoverOf(elements?: readonly PageElement[]): Backdrop | undefined {
  const backdrop = backdropOf(elements);
  return backdrop?.opacity === 1 ? backdrop : undefined;
}
