import type { Size } from '../geometry/box';
import { SOLID } from './patch';

/**
 * Each pixel's exact distance to the nearest one that is solid, or to the nearest that is not. Two passes, as
 * Felzenszwalb and Huttenlocher describe, so the time does not depend on the distances.
 */
export function distancesTo(
  target: 'solid' | 'clear',
  cover: Uint8Array,
  { width, height }: Size,
): Float32Array {
  const far = width + height;
  const wantsSolid = target === 'solid';
  const distances = new Float32Array(cover.length);
  for (let at = 0; at < cover.length; at++) {
    if ((cover[at] as number) >= SOLID !== wantsSolid)
      distances[at] = at < width ? far : (distances[at - width] as number) + 1;
  }
  for (let at = cover.length - width - 1; at >= 0; at--) {
    const fromBelow = (distances[at + width] as number) + 1;
    if (fromBelow < (distances[at] as number)) distances[at] = fromBelow;
  }

  // Along a row, each column's squared distance is a parabola, and the answer is their lower envelope.
  const lifted = new Float64Array(width);
  const columns = new Int32Array(width);
  const starts = new Float64Array(width);
  for (let row = 0; row < cover.length; row += width) {
    let top = -1;
    for (let x = 0; x < width; x++) {
      const down = distances[row + x] as number;
      const lift = down * down + x * x;
      let start = -Infinity;
      for (; top >= 0; top--) {
        start = (lift - (lifted[top] as number)) / (2 * (x - (columns[top] as number)));
        if (start > (starts[top] as number)) break;
      }
      top++;
      columns[top] = x;
      lifted[top] = lift;
      starts[top] = start;
    }
    for (let x = width - 1; x >= 0; x--) {
      while ((starts[top] as number) > x) top--;
      distances[row + x] = Math.sqrt((lifted[top] as number) + x * (x - 2 * (columns[top] as number)));
    }
  }
  return distances;
}
