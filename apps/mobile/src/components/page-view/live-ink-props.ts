import { BRUSH_RECIPES, type Box, type InkTrail } from '@junk-journal/canvas';
import type { Brush } from '@junk-journal/records';
import type { Ref } from 'react';
import { regionStyle } from './region-style';

export interface LiveInkHandle {
  /** Shows exactly these pen-downs as they now stand, without a React render. Their points are in page units. */
  show(trails: readonly InkTrail[]): void;
}

export interface LiveInkProps {
  ref: Ref<LiveInkHandle>;
  brush: Brush;
  /** The part of the page in view. */
  region: Box;
  /** Points for each page unit. */
  viewScale: number;
  /** Pixels for each page unit, as given to `flatten`. */
  pixelScale: number;
}

export const liveInkStyle = (brush: Brush, region: Box, viewScale: number) =>
  ({
    ...regionStyle(region, viewScale),
    mixBlendMode: BRUSH_RECIPES[brush].tints ? 'multiply' : 'normal',
  }) as const;
