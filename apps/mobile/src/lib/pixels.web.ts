import type { Size } from '@junk-journal/canvas';

export const blobOf = (bytes: Uint8Array, type?: string) =>
  new Blob([bytes as Uint8Array<ArrayBuffer>], { type });

export function contextOf({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no memory left for a picture');
  return context;
}

/** Skia's colours are multiplied by their alpha and the browser's are not. Most pixels are the same in both. */
export function convertAlpha(pixels: Uint8ClampedArray, to: 'skia' | 'browser'): void {
  for (let at = 0; at < pixels.length; at += 4) {
    const alpha = pixels[at + 3] ?? 0;
    if (alpha === 0 || alpha === 255) continue;
    const factor = to === 'skia' ? alpha / 255 : 255 / alpha;
    for (let channel = at; channel < at + 3; channel++) pixels[channel] = (pixels[channel] ?? 0) * factor;
  }
}
