import { mix } from '../geometry/noise';

/** Skia's colour for `#rrggbb`, moved towards white by a positive tone and towards black by a negative one. */
export function inkColour(hex: string, alpha = 1, tone = 0): Float32Array {
  const channel = (start: number) =>
    mix(parseInt(hex.slice(start, start + 2), 16) / 255, tone > 0 ? 1 : 0, Math.abs(tone));
  return Float32Array.of(channel(1), channel(3), channel(5), alpha);
}
