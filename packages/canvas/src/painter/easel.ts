import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import type { Box } from '../geometry/box';
import { inkColour } from './colour';
import { SK, type SkiaApi } from './skia-values';

const CACHED_PATH_CHARACTERS = 4_000_000;

export interface Finish {
  colour: string;
  alpha?: number;
  tone?: number;
  /** Stroke this wide, with round caps and joins, instead of filling. */
  lineWidth?: number;
  evenOdd?: boolean;
  dash?: number;
  blur?: number;
}

/** Draws path data with Skia, and owns the Skia objects that this takes. */
export class Easel {
  private readonly paths = new LRUCache<string, SkPath>({
    max: 2000,
    maxSize: CACHED_PATH_CHARACTERS,
    sizeCalculation: (_, data) => Math.min(data.length, CACHED_PATH_CHARACTERS),
    dispose: (path) => path.dispose(),
  });

  constructor(readonly skia: SkiaApi) {}

  /** The caller disposes of it. */
  parse(data: string): SkPath {
    const path = this.skia.Path.MakeFromSVGString(data);
    if (!path) throw new Error('Skia could not read a path');
    return path;
  }

  /** Cached, and good until the next call. */
  path(data: string, evenOdd = false): SkPath {
    // A leading space keeps the two fill rules apart in the cache.
    const key = evenOdd ? ` ${data}` : data;
    let path = this.paths.get(key);
    if (!path) {
      path = this.parse(data);
      if (evenOdd) {
        const builder = this.skia.PathBuilder.MakeFromPath(path).setFillType(SK.evenOdd);
        path.dispose();
        path = builder.build();
        builder.dispose();
      }
      this.paths.set(key, path);
    }
    return path;
  }

  withPaint({ colour, alpha, tone, lineWidth, dash, blur }: Finish, use: (paint: SkPaint) => void): void {
    const paint = this.skia.Paint();
    const dashes = dash ? this.skia.PathEffect.MakeDash([dash, dash]) : null;
    const softness = blur ? this.skia.MaskFilter.MakeBlur(SK.normalBlur, blur, true) : null;
    try {
      paint.setColor(inkColour(colour, alpha, tone));
      if (dashes) paint.setPathEffect(dashes);
      if (softness) paint.setMaskFilter(softness);
      if (lineWidth !== undefined) {
        paint.setStyle(SK.stroke);
        paint.setStrokeWidth(lineWidth);
        paint.setStrokeCap(SK.roundCap);
        paint.setStrokeJoin(SK.roundJoin);
      }
      use(paint);
    } finally {
      for (const made of [paint, dashes, softness]) made?.dispose();
    }
  }

  draw(canvas: SkCanvas, data: string, finish: Finish): void {
    if (data) this.withPaint(finish, (paint) => canvas.drawPath(this.path(data, finish.evenOdd), paint));
  }

  /** Paints several things as one, so that they do not show through each other when faded. */
  faded(canvas: SkCanvas, alpha: number, bounds: Box, paintAll: () => void): void {
    if (alpha < 1) this.withPaint({ colour: '#000000', alpha }, (paint) => canvas.saveLayer(paint, bounds));
    else canvas.save();
    paintAll();
    canvas.restore();
  }
}
