import { growBox } from '../geometry/box';
import { chance, clampShare, ease, mix } from '../geometry/noise';
import { distancesTo } from './distance';
import { alphaOf, longSide, masked, reframed, type Patch } from './patch';

// Widths are shares of the scrap's size, so that a small preview looks like the full picture.
const BORDER_WIDTH = 0.03;
const TEAR_DEPTH = 0.028;
const PAPER_CORE = [251, 248, 240] as const;

/** Lays the scrap on a white shape that follows its outline, as a die-cut sticker has. */
export function withStickerBorder(patch: Patch): Patch {
  const reach = Math.max(2, longSide(patch) * BORDER_WIDTH);
  const sticker = reframed(patch, growBox(patch, Math.ceil(reach) + 1));
  const { data } = sticker;
  const distances = distancesTo('solid', alphaOf(sticker), sticker);
  for (let at = 0; at < distances.length; at++) {
    const backing = reach + 0.5 - (distances[at] as number);
    if (backing <= 0 || data[at * 4 + 3] === 255) continue;
    const own = (data[at * 4 + 3] as number) / 255;
    const white = Math.min(1, backing) * (1 - own);
    for (let channel = at * 4; channel < at * 4 + 3; channel++) {
      data[channel] = ((data[channel] as number) * own + 255 * white) / (own + white) + 0.5;
    }
    data[at * 4 + 3] = (own + white) * 255 + 0.5;
  }
  return sticker;
}

/** Rolls smoothly between 0 and 1, about once for each whole step across or down. */
function swell(seed: number, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = ease(x - column);
  const corner = column + row * 4099;
  const above = mix(chance(seed, corner), chance(seed, corner + 1), across);
  const below = mix(chance(seed, corner + 4099), chance(seed, corner + 4100), across);
  return mix(above, below, ease(y - row));
}

const ragged = (seed: number, x: number, y: number): number =>
  0.58 * swell(seed, x * 9, y * 9) +
  0.27 * swell(seed + 1, x * 34, y * 34) +
  0.15 * swell(seed + 2, x * 130, y * 130);

/** Tears the outline unevenly and shows the paper's pale core along it. */
export function withTornEdge(patch: Patch, seed: number): Patch {
  const paper = reframed(patch, growBox(patch, 1));
  const { data, width } = paper;
  const side = longSide(patch);
  const depths = distancesTo('clear', alphaOf(paper), paper);
  let deepest = 0;
  for (let at = 0; at < depths.length; at++)
    if ((depths[at] as number) > deepest) deepest = depths[at] as number;
  // A thin strip must not be torn away altogether.
  const tear = Math.min(side * TEAR_DEPTH, deepest / 4);

  const cover = new Uint8Array(depths.length).fill(255);
  for (let at = 0; at < depths.length; at++) {
    const depth = depths[at] as number;
    if (depth === 0) cover[at] = 0;
    if (depth === 0 || depth > 2 * tear + 1) continue;
    const x = (at % width) / side;
    const y = Math.floor(at / width) / side;
    const inside = depth - tear * ragged(seed, x, y);
    cover[at] = clampShare(inside) * 255;
    const core = clampShare(tear * ragged(seed + 3, x, y) ** 2 * 1.4 + 1 - inside);
    PAPER_CORE.forEach((pale, channel) => {
      data[at * 4 + channel] = mix(data[at * 4 + channel] as number, pale, core);
    });
  }
  return masked(paper, cover);
}
