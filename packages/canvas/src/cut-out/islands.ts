import type { Box, Size } from '../geometry/box';

export interface Island extends Box {
  label: number;
  area: number;
}

/** The connected areas with at least so much cover. `labels` gives each pixel's island, or 0 for none. */
export function islandsOf(
  cover: Uint8Array,
  { width }: Size,
  least: number,
): { islands: Island[]; labels: Int32Array } {
  const labels = new Int32Array(cover.length);
  const seeds: number[] = [];
  const islands: Island[] = [];

  function flood(first: number, label: number): Island {
    let [left, right, top, bottom, area] = [width, 0, Math.floor(first / width), 0, 0];
    seeds.push(first);
    for (let seed = seeds.pop(); seed !== undefined; seed = seeds.pop()) {
      if (labels[seed] !== 0) continue;
      const row = seed - (seed % width);
      let from = seed;
      let to = seed;
      // A run is labelled whole, so none of it has been yet.
      while (from > row && (cover[from - 1] as number) >= least) from--;
      while (to < row + width - 1 && (cover[to + 1] as number) >= least) to++;
      labels.fill(label, from, to + 1);
      area += to - from + 1;
      left = Math.min(left, from - row);
      right = Math.max(right, to - row);
      top = Math.min(top, row / width);
      bottom = Math.max(bottom, row / width);
      if (row > 0) sow(from - width, to - width);
      if (row + width < cover.length) sow(from + width, to + width);
    }
    return { label, area, x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
  }

  /** One seed for each open run. */
  function sow(from: number, to: number): void {
    for (let at = from, wasOpen = false; at <= to; at++) {
      const open = labels[at] === 0 && (cover[at] as number) >= least;
      if (open && !wasOpen) seeds.push(at);
      wasOpen = open;
    }
  }

  for (let at = 0, count = cover.length; at < count; at++) {
    if ((cover[at] as number) >= least && labels[at] === 0) islands.push(flood(at, islands.length + 1));
  }
  return { islands, labels };
}

/** Dust and grain: under this share of the largest island's area. */
const SPECK_SHARE = 1 / 150;

export function withoutSpecks(islands: readonly Island[]): Island[] {
  const largest = islands.reduce((most, { area }) => Math.max(most, area), 0);
  return islands.filter(({ area }) => area >= largest * SPECK_SHARE);
}
