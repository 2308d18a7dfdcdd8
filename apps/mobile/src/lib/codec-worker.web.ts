import type { Size } from '@junk-journal/canvas';
import { coverScale } from '@junk-journal/canvas/cover-scale';
import { expose, transfer } from 'comlink';
import { blobOf, contextOf, convertAlpha } from './pixels.web';
import type { Encoding } from './raster';

// A worker is a bundle of its own, so it imports as little as it can.

const codec = {
  /** No larger than it takes to cover `size`. */
  async decode(bytes: Uint8Array, size: Size): Promise<ImageBitmap> {
    const full = await createImageBitmap(blobOf(bytes));
    const scale = coverScale(full, size);
    const [resizeWidth, resizeHeight] = [Math.ceil(full.width * scale), Math.ceil(full.height * scale)];
    const shrinking = { resizeWidth, resizeHeight, resizeQuality: 'medium' } as const;
    const bitmap = await createImageBitmap(full, shrinking).finally(() => full.close());
    return transfer(bitmap, [bitmap]);
  },

  /** Takes pixels as Skia holds them. */
  async encode(pixels: ImageData, encoding: Encoding): Promise<ArrayBuffer> {
    convertAlpha(pixels.data, 'browser');
    const context = contextOf(pixels);
    context.putImageData(pixels, 0, 0);
    const blob = await context.canvas.convertToBlob({ type: `image/${encoding}`, quality: 0.9 });
    const bytes = await blob.arrayBuffer();
    return transfer(bytes, [bytes]);
  },

  isReady: () => true,
};

export type Codec = typeof codec;

expose(codec);
