import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Box, Size } from '../geometry/box';
import type { Matrix } from '../geometry/matrix';
import { SK, type SkiaApi } from './skia-values';
import { withMatrix } from './surface';

/** A sticker or photo that is ready to paint. Its size is in pixels. */
export interface DecodedPicture extends Size {
  /** Stretches a part of the picture over a box, which `placement` puts on the canvas. */
  draw(canvas: SkCanvas, part: Box, target: Box, placement: Matrix): void;
  dispose(): void;
}

/** Takes over the image. Shrink it first to near the size that it is painted at. */
export function pictureFromImage(skia: SkiaApi, image: SkImage): DecodedPicture {
  return {
    width: image.width(),
    height: image.height(),
    draw(canvas, part, target, placement) {
      const smoothEdged = skia.Paint();
      withMatrix(canvas, placement, () =>
        canvas.drawImageRectOptions(image, part, target, SK.linear, SK.noMipmap, smoothEdged),
      );
      smoothEdged.dispose();
    },
    dispose: () => image.dispose(),
  };
}
