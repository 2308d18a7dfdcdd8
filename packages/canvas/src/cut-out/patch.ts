import type { Box, Size } from '../geometry/box';

/** Straight (not premultiplied) RGBA, row by row. x and y say where it lies on the picture that it came from. */
export interface Patch extends Box {
  data: Uint8Array;
}

/** An alpha from which a pixel counts as part of the scrap. */
export const SOLID = 128;

export const clearPatch = (box: Box): Patch => ({ ...box, data: new Uint8Array(box.width * box.height * 4) });

export const longSide = ({ width, height }: Size): number => Math.max(width, height);

/** The part of a patch inside a box of whole pixels, and clear where the box reaches past it. */
export function reframed(patch: Patch, { x, y, width, height }: Box): Patch {
  const framed = clearPatch({ x, y, width, height });
  const left = Math.max(x, patch.x);
  const span = Math.min(x + width, patch.x + patch.width) - left;
  const bottom = Math.min(y + height, patch.y + patch.height);
  for (let row = Math.max(y, patch.y); row < bottom && span > 0; row++) {
    const from = ((row - patch.y) * patch.width + left - patch.x) * 4;
    framed.data.set(patch.data.subarray(from, from + span * 4), ((row - y) * width + left - x) * 4);
  }
  return framed;
}

/** Without its clear margins. Null if nothing shows. */
export function trimmed(patch: Patch): Patch | null {
  const { width, height, data } = patch;
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    const row = y * width * 4 + 3;
    let [first, last] = [0, width - 1];
    while (first < width && data[row + first * 4] === 0) first++;
    if (first === width) continue;
    while (last > right && data[row + last * 4] === 0) last--;
    [left, right, top, bottom] = [Math.min(left, first), Math.max(right, last), Math.min(top, y), y];
  }
  if (right < 0) return null;
  return reframed(patch, {
    x: patch.x + left,
    y: patch.y + top,
    width: right - left + 1,
    height: bottom - top + 1,
  });
}

/** A copy with each pixel's alpha scaled by its cover, 0 to 255. What is cut away keeps no colour. */
export function masked(patch: Patch, cover: Uint8Array): Patch {
  const data = patch.data.slice();
  const pixels = new Uint32Array(data.buffer);
  for (let at = 0, count = cover.length; at < count; at++) {
    const share = cover[at] as number;
    if (share === 255) continue;
    const alpha = share && Math.round(((data[at * 4 + 3] as number) * share) / 255);
    if (alpha === 0) pixels[at] = 0;
    else data[at * 4 + 3] = alpha;
  }
  return { ...patch, data };
}

export function alphaOf({ data }: Patch): Uint8Array {
  const alpha = new Uint8Array(data.length / 4);
  for (let at = 0; at < alpha.length; at++) alpha[at] = data[at * 4 + 3] as number;
  return alpha;
}

export function isOpaque({ data }: Patch): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha] !== 255) return false;
  return true;
}
