import type { Background, PageElement, ShapePayload, TextPayload } from '@junk-journal/records';
import { byStacking } from '@junk-journal/rules';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { InkPiece, InkTrail } from '../brushes/ink-trail';
import { isTinting } from '../brushes/recipes';
import type { Point, Size } from '../geometry/box';
import { PAGE_BOX, paintedBounds } from '../geometry/element-box';
import { placementMatrix } from '../geometry/matrix';
import { paperMarkings } from '../geometry/paper';
import { boxPath } from '../geometry/path-data';
import { shapePath } from '../geometry/shapes';
import { Easel } from './easel';
import type { FontFamily } from './fonts';
import { InkPainter } from './ink-painter';
import type { PaintOptions } from './paint-options';
import { paintPicture } from './paint-picture';
import { paintShape } from './paint-shape';
import { measureText, paintText } from './paint-text';
import { SK, type SkiaApi } from './skia-values';
import { withMatrix } from './surface';
import { Typesetter } from './typesetter';

export interface PageContent {
  background: Background;
  elements: readonly PageElement[];
}

/** Paints in page units on any Skia canvas. It keeps bounded caches, so a program needs only one. */
export class Painter {
  private readonly easel: Easel;
  private readonly ink: InkPainter;
  private readonly typesetter: Typesetter;

  constructor(readonly skia: SkiaApi) {
    this.easel = new Easel(skia);
    this.ink = new InkPainter(this.easel);
    this.typesetter = new Typesetter(skia);
  }

  addFont(family: FontFamily, bytes: Uint8Array): void {
    this.typesetter.addFont(family, bytes);
  }

  /** The box that a text needs. Its width is kept unless it hugs its words. */
  measureText(payload: Omit<TextPayload, 'height'>): Size {
    return measureText(this.typesetter, payload);
  }

  /** Whether a point in a shape's own coordinates is within its outline. */
  shapeContains(shape: ShapePayload, { x, y }: Point): boolean {
    return this.easel.path(shapePath(shape), true).contains(x, y);
  }

  paintPaper(canvas: SkCanvas, background: Background): void {
    this.easel.draw(canvas, boxPath(PAGE_BOX), { colour: background.colour });
    const markings = paperMarkings(background);
    if (!markings) return;
    this.easel.draw(canvas, markings.path, { colour: background.lineColour, lineWidth: markings.lineWidth });
  }

  paintElement(canvas: SkCanvas, element: PageElement, options: PaintOptions = {}): void {
    const { pass = 'whole', guides = false } = options;
    if (pass === 'tint' && !isTinting(element)) return;
    const { easel, typesetter } = this;
    const placed = (paint: () => void) => withMatrix(canvas, placementMatrix(element), paint);
    if (element.kind === 'stroke')
      return placed(() => this.ink.paintStroke(canvas, element.payload, element.opacity, pass));
    easel.faded(canvas, element.opacity, paintedBounds([element]), () => {
      if (element.kind === 'text')
        placed(() => paintText(easel, typesetter, canvas, element.payload, guides));
      else if (element.kind === 'shape') placed(() => paintShape(easel, typesetter, canvas, element));
      else paintPicture(easel, canvas, element, options);
    });
  }

  /** In stacking order, whatever order they come in. */
  paintElements(canvas: SkCanvas, elements: readonly PageElement[], options?: PaintOptions): void {
    for (const element of [...elements].sort(byStacking)) this.paintElement(canvas, element, options);
  }

  paintPage(canvas: SkCanvas, { background, elements }: PageContent, options?: PaintOptions): void {
    canvas.save();
    canvas.clipRect(PAGE_BOX, SK.intersect, false);
    this.paintPaper(canvas, background);
    this.paintElements(canvas, elements, options);
    canvas.restore();
  }

  /** Paints some pieces of a pen-down that is still growing, in the coordinates of its points. */
  paintLiveInk(canvas: SkCanvas, trail: InkTrail, pieces: readonly InkPiece[]): void {
    this.ink.paintPieces(canvas, trail, pieces);
  }

  /** Paints the whole of such a pen-down, for a canvas that keeps nothing from one frame to the next. */
  paintGrowingInk(canvas: SkCanvas, trail: InkTrail): void {
    this.ink.paintGrowing(canvas, trail);
  }
}
