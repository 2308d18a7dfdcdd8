import { SOLID, type Patch } from './patch';

type Rgb = [number, number, number];

/** Opposite sides that differ by more are two things, not one thing in uneven light. */
const MOST_SHADING = 70;
const CHANNELS = [0, 1, 2] as const;

function rimOf({ width, height }: Patch) {
  const line = (length: number, first: number, step: number) =>
    Array.from({ length }, (_, at) => first + at * step);
  return {
    top: line(width, 0, 1),
    bottom: line(width, (height - 1) * width, 1),
    left: line(height, 0, width),
    right: line(height, width - 1, width),
  };
}

export const rimPixels = (patch: Patch): number[] => Object.values(rimOf(patch)).flat();

function medianColour({ data }: Patch, pixels: readonly number[]): Rgb {
  const median = (channel: number) =>
    Uint8Array.from(pixels, (at) => data[at * 4 + channel] as number).sort()[pixels.length >> 1] as number;
  return [median(0), median(1), median(2)];
}

function shadingBetween(patch: Patch, from: readonly number[], to: readonly number[]): Rgb {
  const [first, last] = [medianColour(patch, from), medianColour(patch, to)];
  const change = CHANNELS.map((channel) => last[channel] - first[channel]) as Rgb;
  return change.every((step) => Math.abs(step) <= MOST_SHADING) ? change : [0, 0, 0];
}

/** Whether most of the picture's rim is clear already. */
export function hasClearGround(patch: Patch): boolean {
  const rim = rimPixels(patch);
  return rim.filter((at) => (patch.data[at * 4 + 3] as number) < SOLID).length > rim.length / 2;
}

/** How far each pixel is from the colour of the rim, 0 to 255, allowing for light that fades across the picture. */
export function contrastWithRim(patch: Patch): Uint8Array {
  const { width, height, data } = patch;
  const { top, bottom, left, right } = rimOf(patch);
  const middle = medianColour(patch, rimPixels(patch));
  const across = shadingBetween(patch, left, right);
  const down = shadingBetween(patch, top, bottom);
  const contrast = new Uint8Array(width * height);
  for (const channel of CHANNELS) {
    const step = across[channel] / width;
    for (let y = 0, at = 0; y < height; y++) {
      let ground = middle[channel] + down[channel] * (y / height - 0.5) - across[channel] / 2;
      for (let x = 0; x < width; x++, at++, ground += step) {
        const signed = (data[at * 4 + channel] as number) - ground;
        const difference = signed < 0 ? -signed : signed;
        if (difference > (contrast[at] as number) && data[at * 4 + 3] !== 0)
          contrast[at] = difference > 255 ? 255 : difference;
      }
    }
  }
  return contrast;
}
