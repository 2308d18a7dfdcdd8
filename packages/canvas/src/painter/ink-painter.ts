import type { StrokePayload } from '@junk-journal/records';
import type { SkCanvas, SkImage, SkPaint, SkPath } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import type { InkStyle } from '../brushes/brush';
import { GRAIN_TILE, grainPixels, GRAINS, type GrainName } from '../brushes/grain';
import { coatContours, inkTrails, type InkPiece, type InkTrail } from '../brushes/ink-trail';
import { BRUSH_RECIPES } from '../brushes/recipes';
import { unionOfBoxes, type Box, type Point } from '../geometry/box';
import { chance } from '../geometry/noise';
import { inkColour } from './colour';
import type { Easel } from './easel';
import type { PaintPass } from './paint-options';
import { SK } from './skia-values';

const CACHED_PATH_POINTS = 1_500_000;

/** A pen-down, ready to paint: one path for each coat. */
interface Mark {
  origin: Point;
  bounds: Box;
  coats: SkPath[];
}

const disposeOf = (marks: readonly Mark[]) =>
  marks.forEach(({ coats }) => coats.forEach((path) => path.dispose()));

const pointsIn = (marks: readonly Mark[]) =>
  marks.flatMap(({ coats }) => coats).reduce((sum, path) => sum + path.countPoints(), 1);

export class InkPainter {
  private readonly grains = new Map<GrainName, SkImage>();
  private readonly settled = new LRUCache<StrokePayload, Mark[]>({
    max: 700,
    maxSize: CACHED_PATH_POINTS,
    sizeCalculation: (marks) => Math.min(pointsIn(marks), CACHED_PATH_POINTS),
    dispose: disposeOf,
  });

  /** The pieces of the pen-down last painted whole that can no longer change. */
  private sealed: { trail: InkTrail; count: number; mark: Mark } | undefined;

  constructor(private readonly easel: Easel) {}

  paintStroke(canvas: SkCanvas, stroke: StrokePayload, opacity: number, pass: PaintPass): void {
    let marks = this.settled.get(stroke);
    if (!marks) {
      marks = inkTrails(stroke).map((trail) => this.markOf(trail, trail.pieces()));
      this.settled.set(stroke, marks);
    }
    for (const mark of marks) this.paintMark(canvas, mark, stroke, stroke.opacity * opacity, pass);
  }

  paintPieces(canvas: SkCanvas, trail: InkTrail, pieces: readonly InkPiece[]): void {
    const mark = this.markOf(trail, pieces);
    this.paintMark(canvas, mark, trail.style, trail.style.opacity, 'whole');
    disposeOf([mark]);
  }

  /** Hands Skia only the pieces that are new since the last call, so a point costs little however long the line is. */
  paintGrowing(canvas: SkCanvas, trail: InkTrail): void {
    const pieces = trail.pieces();
    const count = pieces.length - 1;
    if (count === 0) return this.paintPieces(canvas, trail, pieces);
    const whole = this.extended(this.sealedMark(trail, pieces.slice(0, count)), trail, pieces.slice(count));
    this.paintMark(canvas, whole, trail.style, trail.style.opacity, 'whole');
    disposeOf([whole]);
  }

  private sealedMark(trail: InkTrail, pieces: readonly InkPiece[]): Mark {
    const last = this.sealed;
    if (last?.trail === trail && last.count === pieces.length) return last.mark;
    const mark =
      last?.trail === trail
        ? this.extended(last.mark, trail, pieces.slice(last.count))
        : this.markOf(trail, pieces);
    if (last) disposeOf([last.mark]);
    this.sealed = { trail, count: pieces.length, mark };
    return mark;
  }

  private extended(start: Mark, trail: InkTrail, pieces: readonly InkPiece[]): Mark {
    const end = this.markOf(trail, pieces);
    const coats = start.coats.map((path, coat) => {
      const builder = this.easel.skia.PathBuilder.MakeFromPath(path);
      for (const more of end.coats.slice(coat, coat + 1)) builder.addPath(more);
      const joined = builder.build();
      builder.dispose();
      return joined;
    });
    disposeOf([end]);
    return { origin: start.origin, bounds: unionOfBoxes([start.bounds, end.bounds]), coats };
  }

  private markOf({ origin, style }: InkTrail, pieces: readonly InkPiece[]): Mark {
    return {
      origin,
      bounds: unionOfBoxes(pieces.map(({ bounds }) => bounds)),
      coats: BRUSH_RECIPES[style.brush].coats.map((_, coat) =>
        this.easel.pathThrough(coatContours(pieces, coat)),
      ),
    };
  }

  private paintMark(canvas: SkCanvas, mark: Mark, style: InkStyle, opacity: number, pass: PaintPass): void {
    const { coats, tints } = BRUSH_RECIPES[style.brush];
    const fadesAsOne = coats.length > 1 && !tints;
    canvas.save();
    canvas.translate(mark.origin.x, mark.origin.y);
    this.easel.faded(canvas, fadesAsOne ? opacity : 1, mark.bounds, () => {
      coats.forEach(({ alpha: strength = 1, tone, lineWidth, grain }, index) => {
        const path = mark.coats[index];
        if (!path) return;
        const alpha = strength * (fadesAsOne ? 1 : opacity);
        const finish = { colour: style.colour, alpha, tone, lineWidth: lineWidth && lineWidth * style.size };
        this.easel.withPaint(finish, (paint) => {
          if (grain) this.roughen(paint, grain, style.seed);
          if (tints) paint.setBlendMode(pass === 'body' ? SK.modulate : SK.multiply);
          // An opaque, paler dye darkens what the layer holds by as much, and leaves its clear pixels clear.
          if (tints && pass === 'body') paint.setColor(inkColour(style.colour, 1, 1 - alpha));
          canvas.drawPath(path, paint);
        });
      });
    });
    canvas.restore();
  }

  private roughen(paint: SkPaint, grain: GrainName, seed: number): void {
    const { skia } = this.easel;
    const { scale } = GRAINS[grain];
    const slide = (axis: number) => chance(seed, axis) * GRAIN_TILE * scale;
    const matrix = skia.Matrix([scale, 0, slide(0), 0, scale, slide(1), 0, 0, 1]);
    const shader = this.tile(grain).makeShaderOptions(
      SK.repeat,
      SK.repeat,
      SK.linear,
      SK.nearestMipmap,
      matrix,
    );
    paint.setShader(shader);
    shader.dispose();
    matrix.dispose();
  }

  private tile(grain: GrainName): SkImage {
    const { skia } = this.easel;
    const info = {
      width: GRAIN_TILE,
      height: GRAIN_TILE,
      colorType: SK.alphaOnly,
      alphaType: SK.premultiplied,
    };
    const tile =
      this.grains.get(grain) ??
      skia.Image.MakeImage(info, skia.Data.fromBytes(grainPixels(grain)), GRAIN_TILE);
    if (!tile) throw new Error('Skia could not make a grain tile');
    this.grains.set(grain, tile);
    return tile;
  }
}
