import type { Box } from '@junk-journal/canvas';

/** Lays a view over a region of a page that is shown at `viewScale` points for each page unit. */
export function regionStyle({ x, y, width, height }: Box, viewScale: number) {
  return {
    position: 'absolute',
    pointerEvents: 'none',
    left: x * viewScale,
    top: y * viewScale,
    width: width * viewScale,
    height: height * viewScale,
  } as const;
}
