import type { Brush, ElementContent } from '@junk-journal/records';
import type { BrushRecipe } from './brush';
import { bristles, centreLine, chiselNib, roundNib, shifted } from './traces';

const oilBody = roundNib({ width: 0.88, thinning: 0.5, waver: 0.06 });
const oilRidges = bristles({ name: 4, count: 5, spread: 0.38, contact: 0.45 });

export const BRUSH_RECIPES: Record<Brush, BrushRecipe> = {
  pen: { coats: [{ trace: roundNib({ width: 1, thinning: 0.6 }) }] },
  marker: { coats: [{ trace: centreLine, lineWidth: 1, alpha: 0.86 }] },
  highlighter: { tints: true, coats: [{ trace: chiselNib, alpha: 0.6 }] },
  pencil: {
    coats: [
      { trace: roundNib({ width: 1.1, thinning: 0.3, waver: 0.14 }), grain: 'graphite-dust', alpha: 0.7 },
      { trace: roundNib({ width: 0.72, thinning: 0.9, waver: 0.16 }), grain: 'graphite', alpha: 0.85 },
    ],
  },
  chalk: {
    coats: [
      { trace: roundNib({ width: 1.22, thinning: 0.2, waver: 0.14 }), grain: 'chalk-dust', alpha: 0.6 },
      { trace: roundNib({ width: 0.98, thinning: 0.3, waver: 0.12 }), grain: 'chalk-edge', alpha: 0.8 },
      { trace: roundNib({ width: 0.76, thinning: 0.7, waver: 0.16 }), grain: 'chalk', alpha: 0.9 },
    ],
  },
  oil: {
    coats: [
      { trace: shifted(0.035, oilBody), tone: -0.4, alpha: 0.55 },
      { trace: bristles({ name: 1, count: 12, spread: 0.52, contact: 0.7 }), lineWidth: 0.07 },
      { trace: oilBody },
      {
        trace: bristles({ name: 2, count: 4, spread: 0.36, contact: 0.6 }),
        lineWidth: 0.15,
        tone: 0.2,
        alpha: 0.45,
      },
      {
        trace: bristles({ name: 3, count: 8, spread: 0.4, contact: 0.55 }),
        lineWidth: 0.04,
        tone: -0.25,
        alpha: 0.4,
      },
      { trace: shifted(0.03, oilRidges), lineWidth: 0.04, tone: -0.4, alpha: 0.4 },
      { trace: oilRidges, lineWidth: 0.03, tone: 0.5, alpha: 0.55 },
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
