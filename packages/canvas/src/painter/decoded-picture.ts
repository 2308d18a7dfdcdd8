import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Box, Size } from '../geometry/box';
import { SK, type SkiaApi } from './skia-values';

/** A sticker or photo that is ready to paint. Its size is in pixels. */
export interface DecodedPicture extends Size {
  /** Stretches a part of the picture over a box on the canvas. */
  draw(canvas: SkCanvas, part: Box, target: Box): void;
  dispose(): void;
}

/** Takes over the image. Shrink it first to near the size that it is painted at. */
export function pictureFromImage(skia: SkiaApi, image: SkImage): DecodedPicture {
  return {
    width: image.width(),
    height: image.height(),
    draw(canvas, part, target) {
      const smoothEdged = skia.Paint();
      canvas.drawImageRectOptions(image, part, target, SK.linear, SK.noMipmap, smoothEdged);
      smoothEdged.dispose();
    },
    dispose: () => image.dispose(),
  };
}
