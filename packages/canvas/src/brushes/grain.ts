import { chance, clampShare, ease, mix } from '../geometry/noise';

/** The side of a grain tile, in pixels. */
export const GRAIN_TILE = 128;

interface Grain {
  /** Page units for each pixel of the tile. */
  scale: number;
  /** Ink catches on the tooth above the first height, and is solid above the second. */
  catches: readonly [number, number];
}

export const GRAINS = {
  graphite: { scale: 0.8, catches: [0.1, 0.72] },
  'graphite-dust': { scale: 0.8, catches: [0.36, 0.8] },
  chalk: { scale: 1.3, catches: [0.27, 0.52] },
  'chalk-edge': { scale: 1.3, catches: [0.44, 0.62] },
  'chalk-dust': { scale: 1.3, catches: [0.63, 0.74] },
} as const satisfies Record<string, Grain>;

export type GrainName = keyof typeof GRAINS;

/** Smooth noise from 0 to 1 with features `cell` pixels wide, which repeats with the tile. */
function bumps(x: number, y: number, cell: number): number {
  const cells = GRAIN_TILE / cell;
  const [column, row] = [Math.floor(x / cell), Math.floor(y / cell)];
  const at = (right: number, down: number) =>
    chance(cell, ((row + down) % cells) * cells + ((column + right) % cells));
  const across = ease(x / cell - column);
  return mix(mix(at(0, 0), at(1, 0), across), mix(at(0, 1), at(1, 1), across), ease(y / cell - row));
}

/** How much ink the paper takes at each pixel of the tile, from 0 to 255. */
export function grainPixels(name: GrainName): Uint8Array {
  const [low, high] = GRAINS[name].catches;
  const pixels = new Uint8Array(GRAIN_TILE * GRAIN_TILE);
  for (let index = 0; index < GRAIN_TILE * GRAIN_TILE; index++) {
    const [x, y] = [index % GRAIN_TILE, Math.floor(index / GRAIN_TILE)];
    const tooth =
      0.42 * bumps(x, y, 1) + 0.33 * bumps(x, y, 2) + 0.17 * bumps(x, y, 4) + 0.08 * bumps(x, y, 16);
    pixels[index] = Math.round(255 * clampShare((tooth - low) / (high - low)));
  }
  return pixels;
}
