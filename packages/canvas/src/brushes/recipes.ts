import type { Brush, ElementContent } from '@junk-journal/records';
import type { BrushRecipe } from './brush';
import { bristles } from './bristles';
import { centreLine, chiselNib, roundNib, shifted } from './traces';

const oilHairs = bristles({ name: 1, count: 11, spread: 0.47, contact: 0.92, fray: 0.3 });
const oilRidges = bristles({ name: 2, count: 7, spread: 0.42, contact: 0.48, fray: 0.25 });
const oilStreaks = (name: number, count: number) =>
  bristles({ name, count, spread: 0.4, contact: 0.56, fray: 0.2 });

export const BRUSH_RECIPES: Record<Brush, BrushRecipe> = {
  pen: { coats: [{ trace: roundNib({ width: 1, thinning: 0.6 }) }] },
  // Felt: the ink gathers at the rim, and the fibres leave faint streaks.
  marker: {
    coats: [
      { trace: centreLine, lineWidth: 1, alpha: 0.92 },
      { trace: centreLine, lineWidth: 0.84, tone: 0.5, alpha: 0.2 },
      { trace: bristles({ name: 1, count: 4, spread: 0.34, contact: 0.62 }), lineWidth: 0.11, alpha: 0.45 },
    ],
  },
  highlighter: { tints: true, coats: [{ trace: chiselNib, alpha: 0.6 }] },
  pencil: {
    coats: [
      { trace: roundNib({ width: 1.08, thinning: 0.4, waver: 0.1 }), grain: 'graphite-dust', alpha: 0.75 },
      { trace: roundNib({ width: 0.8, thinning: 0.8, waver: 0.12 }), grain: 'graphite', alpha: 0.8 },
    ],
  },
  chalk: {
    coats: [
      { trace: roundNib({ width: 1.2, thinning: 0.2, waver: 0.14 }), grain: 'chalk-dust', alpha: 0.6 },
      { trace: roundNib({ width: 1, thinning: 0.3, waver: 0.1 }), grain: 'chalk-edge', alpha: 0.8 },
      { trace: roundNib({ width: 0.8, thinning: 0.7, waver: 0.16 }), grain: 'chalk', alpha: 0.9 },
    ],
  },
  // A shadow gives the paint body; then its hairs, uneven streaks, and ridges lit from above.
  oil: {
    coats: [
      { trace: shifted(0.03, oilHairs), lineWidth: 0.11, tone: -0.45, alpha: 0.5 },
      { trace: oilHairs, lineWidth: 0.11 },
      { trace: roundNib({ width: 0.62, thinning: 0.5, waver: 0.1 }) },
      { trace: oilStreaks(3, 4), lineWidth: 0.16, tone: 0.4, alpha: 0.25 },
      { trace: oilStreaks(4, 5), lineWidth: 0.09, tone: -0.35, alpha: 0.3 },
      { trace: shifted(0.03, oilRidges), lineWidth: 0.04, tone: -0.45, alpha: 0.4 },
      { trace: oilRidges, lineWidth: 0.04, tone: 0.6, alpha: 0.36 },
    ],
  },
};

/** A plain brush is one flat coat, which react-native-svg can draw as well as Skia. */
export function isPlainBrush(brush: Brush): boolean {
  const { coats, tints } = BRUSH_RECIPES[brush];
  return !tints && coats.length === 1 && !coats[0]?.grain;
}

/** Whether an element multiplies with what lies under it, as a highlighter does. */
export const isTinting = (content: ElementContent): boolean =>
  content.kind === 'stroke' && BRUSH_RECIPES[content.payload.brush].tints === true;
