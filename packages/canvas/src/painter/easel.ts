import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import type { Box, Point } from '../geometry/box';
import type { Matrix } from '../geometry/matrix';
import { inkColour } from './colour';
import { disposeWherePossible, SK, type SkiaApi } from './skia-values';
import { skiaMatrix } from './surface';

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

function wellFormed(path: SkPath | null): SkPath {
  if (!path) throw new Error('Skia could not read a path');
  return path;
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

  /** The caller disposes of it. Ink has too many points to go through path data, which Skia reads slowly. */
  pathThrough(contours: readonly Point[][]): SkPath {
    const commands: number[][] = [];
    for (const points of contours)
      points.forEach(({ x, y }, at) => commands.push([at ? SK.line : SK.move, x, y]));
    return wellFormed(this.skia.Path.MakeFromCmds(commands.length ? commands : [[SK.move, 0, 0]]));
  }

  /** Cached, and good until the next call. */
  path(data: string, evenOdd = false): SkPath {
    // A leading space keeps the two fill rules apart in the cache.
    const key = evenOdd ? ` ${data}` : data;
    let path = this.paths.get(key);
    if (!path) {
      path = wellFormed(this.skia.Path.MakeFromSVGString(data));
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
      [paint, dashes, softness].forEach(disposeWherePossible);
    }
  }

  draw(canvas: SkCanvas, data: string, finish: Finish): void {
    if (data) this.withPaint(finish, (paint) => canvas.drawPath(this.path(data, finish.evenOdd), paint));
  }

  /** Clips to path data that a matrix has moved, and leaves the canvas's own matrix as it is. */
  clip(canvas: SkCanvas, data: string, matrix: Matrix): void {
    const builder = this.skia.PathBuilder.MakeFromPath(this.path(data)).transform(skiaMatrix(matrix));
    const moved = builder.build();
    canvas.clipPath(moved, SK.intersect, true);
    moved.dispose();
    builder.dispose();
  }

  /** Paints several things as one, so that they do not show through each other when faded. */
  faded(canvas: SkCanvas, alpha: number, bounds: Box, paintAll: () => void): void {
    if (alpha < 1) {
      // Given a plain box, a phone's `saveLayer` reads it from memory that it has already freed.
      const rect = this.skia.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height);
      this.withPaint({ colour: '#000000', alpha }, (paint) => canvas.saveLayer(paint, rect));
    } else canvas.save();
    paintAll();
    canvas.restore();
  }
}
