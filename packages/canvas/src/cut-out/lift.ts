import type { Size } from '../geometry/box';
import { contrastWithRim, hasClearGround, rimPixels } from './background';
import { islandsOf, withoutSpecks } from './islands';
import { masked, type Patch } from './patch';

export const MAX_TOLERANCE = 160;
export const DEFAULT_TOLERANCE = 40;

/** The levels of contrast over which an edge fades in. */
const FADE = 10;
const NONE = -1;

const reaches = new WeakMap<Patch, Uint8Array>();

/**
 * For each pixel, the least tolerance at which the background reaches it from the rim. It is worked out once, so
 * that moving the slider only compares. A queue with a bucket for each level visits every pixel once.
 */
function backgroundReach(patch: Patch): Uint8Array {
  const known = reaches.get(patch);
  if (known) return known;
  const { width } = patch;
  const reach = contrastWithRim(patch);
  const seen = new Uint8Array(reach.length);
  const heads = new Int32Array(256).fill(NONE);
  const next = new Int32Array(reach.length);
  const enqueue = (at: number, level: number) => {
    seen[at] = 1;
    const own = reach[at] as number;
    const bucket = own > level ? own : level;
    reach[at] = bucket;
    next[at] = heads[bucket] as number;
    heads[bucket] = at;
  };
  for (const at of rimPixels(patch)) if (!seen[at]) enqueue(at, 0);
  for (let level = 0; level < 256; level++) {
    for (let at = heads[level] as number; at !== NONE; at = heads[level] as number) {
      heads[level] = next[at] as number;
      // The whole rim is seen already, so stepping off one side onto the other does nothing.
      if (seen[at - 1] === 0) enqueue(at - 1, level);
      if (seen[at + 1] === 0) enqueue(at + 1, level);
      if (seen[at - width] === 0) enqueue(at - width, level);
      if (seen[at + width] === 0) enqueue(at + width, level);
    }
  }
  reaches.set(patch, reach);
  return reach;
}

/** Fades the outermost pixels, which are partly background. It never adds any. */
function feathered(cover: Uint8Array, { width }: Size): Uint8Array {
  const soft = cover.slice();
  for (let at = width, end = cover.length - width; at < end; at++) {
    const own = cover[at] as number;
    if (own === 0) continue;
    const around =
      (cover[at - 1] as number) +
      (cover[at + 1] as number) +
      (cover[at - width] as number) +
      (cover[at + width] as number);
    if (around < 4 * 255) soft[at] = (own * around * around) / (16 * 255 * 255);
  }
  return soft;
}

/** Clears the background that touches the rim. What the subject encloses stays, whatever its colour. */
export function lifted(patch: Patch, tolerance: number): Patch {
  const reach = backgroundReach(patch);
  const fade = Uint8ClampedArray.from({ length: 256 }, (_, level) => ((level - tolerance) / FADE) * 255);
  const cover = new Uint8Array(reach.length);
  for (let at = 0, count = cover.length; at < count; at++) cover[at] = fade[reach[at] as number] as number;

  const { islands, labels } = islandsOf(cover, patch, 1);
  const kept = withoutSpecks(islands);
  if (kept.length < islands.length) {
    const isKept = new Uint8Array(islands.length + 1);
    for (const { label } of kept) isKept[label] = 1;
    for (let at = 0, count = cover.length; at < count; at++)
      if (isKept[labels[at] as number] === 0) cover[at] = 0;
  }
  return masked(patch, feathered(cover, patch));
}

const PLAIN_RIM_SHARE = 0.8;
const NOISIEST_PLAIN_RIM = 45;
const LEAST_TOLERANCE = 8;
const LEAST_SUBJECT_SHARE = 0.01;

/** The tolerance that parts a subject from a plain background, or null where the picture has no such thing. */
export function suggestedTolerance(patch: Patch): number | null {
  if (hasClearGround(patch)) return null;
  const reach = backgroundReach(patch);
  const rim = Uint8Array.from(rimPixels(patch), (at) => reach[at] as number).sort();
  const noise = rim[Math.floor(rim.length * PLAIN_RIM_SHARE)] as number;
  const floor = Math.max(LEAST_TOLERANCE, 2 * noise);
  const subject = reach.filter((level) => level > floor + FADE).sort();
  if (noise > NOISIEST_PLAIN_RIM || subject.length < reach.length * LEAST_SUBJECT_SHARE) return null;
  // Halfway to the subject clears its shadow as well.
  const typical = subject[subject.length >> 2] as number;
  return Math.min(MAX_TOLERANCE, Math.max(floor, Math.round(typical / 2)));
}
