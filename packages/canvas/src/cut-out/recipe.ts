import type { Point } from '../geometry/box';
import { withStickerBorder, withTornEdge } from './edges';
import { lassoed } from './lasso';
import { lifted } from './lift';
import { trimmed, type Patch } from './patch';

export type Cut =
  { by: 'nothing' } | { by: 'lifting'; tolerance: number } | { by: 'tracing'; outline: readonly Point[] };

export type ScrapEdge = 'plain' | 'border' | 'torn';

const EDGES: Record<ScrapEdge, (patch: Patch, seed: number) => Patch> = {
  plain: (patch) => patch,
  border: withStickerBorder,
  torn: withTornEdge,
};

/** What the cut leaves of a picture, without clear margins. Null if it leaves nothing. */
export function cutOut(picture: Patch, cut: Cut): Patch | null {
  if (cut.by === 'lifting') return trimmed(lifted(picture, cut.tolerance));
  return trimmed(cut.by === 'tracing' ? lassoed(picture, cut.outline) : picture);
}

export const withScrapEdge = (scrap: Patch, edge: ScrapEdge, seed: number): Patch => EDGES[edge](scrap, seed);
