import type { StrokePayload } from '@junk-journal/records';
import type { Point } from '../geometry/box';
import type { GrainName } from './grain';

export type InkStyle = Pick<StrokePayload, 'brush' | 'colour' | 'size' | 'opacity' | 'seed'>;

/** A place on the smoothed centre line of a pen-down. */
export interface Sample extends Point {
  pressure: number;
  /** How far the pen has come. */
  distance: number;
  /** The direction of travel, of length 1. */
  heading: Point;
}

/** One layer of a medium. It is painted once over a whole pen-down, so it never darkens where it crosses itself. */
export interface Coat {
  /** The contours for a stretch of the centre line; a lone sample is a tap. It may depend on nothing else. */
  trace(samples: readonly Sample[], style: InkStyle): Point[][];
  /** Stroke the contours this wide, as a share of the brush size, instead of filling them. */
  lineWidth?: number;
  alpha?: number;
  /** From -1 (black) through 0 (the ink's colour) to 1 (white). */
  tone?: number;
  /** The paper's tooth, through which the coat shows. */
  grain?: GrainName;
}

export interface BrushRecipe {
  /** Bottom first. */
  coats: readonly Coat[];
  /** The ink multiplies with what lies under it, like a dye, instead of covering it. */
  tints?: boolean;
}
