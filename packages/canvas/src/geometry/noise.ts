/** A number from 0 up to 1 that depends on its arguments alone. Integer arithmetic, so every device agrees. */
export function chance(seed: number, index: number): number {
  let bits = Math.imul(seed ^ 0x9e3779b9, 0x85ebca6b) + Math.imul(index, 0xc2b2ae35);
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const ease = (share: number): number => share * share * (3 - 2 * share);

export const clampShare = (value: number): number => Math.min(1, Math.max(0, value));

/** Drifts smoothly between -1 and 1, turning about once for each whole step of `position`. */
export function drift(seed: number, position: number): number {
  const step = Math.floor(position);
  return mix(chance(seed, step), chance(seed, step + 1), ease(position - step)) * 2 - 1;
}
