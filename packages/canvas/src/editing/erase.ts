import { LIMITS, type Brush, type PageElement, type StrokePoint } from '@junk-journal/records';
import { adding, changing, removing, type Edit } from '@junk-journal/rules';
import { penDowns } from '../brushes/ink-trail';
import { boxAround, boxContains, growBox, overlapOfBoxes, type Point } from '../geometry/box';
import { localBox } from '../geometry/element-box';
import { pageToLocal } from '../geometry/matrix';
import { mix } from '../geometry/noise';
import { distanceToLine } from './frame';
import { inkPoint, type InkElement } from './ink';

/** The eraser's path is cut into stretches this long, so that ink is compared only with those near it. */
const STRETCH = 16;
/** A cut falls within this share of the eraser's reach of where it should. */
const PRECISION = 0.1;

/** How far past its last point a brush paints, as a share of its size, where its end is not round. */
const END_REACH: Partial<Record<Brush, number>> = { oil: 0.2, highlighter: 0.2 };

export const isErasable = (element: PageElement): element is InkElement =>
  element.kind === 'stroke' && !element.locked;

function rubberAlong(path: readonly Point[], reach: number): (point: Point) => boolean {
  const stretches = Array.from({ length: Math.ceil(path.length / STRETCH) }, (_, at) => {
    const line = path.slice(at * STRETCH, (at + 1) * STRETCH + 1);
    return { line, box: growBox(boxAround(line), reach) };
  });
  return (point) =>
    stretches.some(({ line, box }) => boxContains(box, point) && distanceToLine(point, line) <= reach);
}

/** What is left of a pen-down. Cuts may fall between its points; an untouched one is given back as it is. */
function survivors(run: StrokePoint[], isRubbed: (point: Point) => boolean, stride: number): StrokePoint[][] {
  const pieces: StrokePoint[][] = [];
  let piece: StrokePoint[] = [];
  let lastClear: StrokePoint | undefined;
  let isCut = false;
  run.forEach((to, at) => {
    const from = run[at - 1] ?? to;
    const steps = Math.max(1, Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / stride));
    for (let step = 1; step <= steps; step++) {
      const along = (axis: 0 | 1 | 2) => mix(from[axis], to[axis], step / steps);
      const point = step === steps ? to : inkPoint(along(0), along(1), along(2));
      if (!isRubbed({ x: point[0], y: point[1] })) {
        if (point === to || piece.length === 0) piece.push(point);
        lastClear = point;
        continue;
      }
      if (piece.length > 0 && lastClear && lastClear !== piece.at(-1)) piece.push(lastClear);
      if (piece.length > 0) pieces.push(piece);
      piece = [];
      isCut = true;
    }
  });
  // A crumb of one point would stay behind as a blot.
  return isCut ? [...pieces, piece].filter(({ length }) => length > 1) : [run];
}

/** Cut ends are new points, so what was one full element may no longer fit in one. */
function packed(pieces: readonly StrokePoint[][]): { points: StrokePoint[]; breaks: number[] }[] {
  const packs: ReturnType<typeof packed> = [];
  for (const piece of pieces) {
    const pack = packs.at(-1);
    if (pack && pack.points.length + piece.length <= LIMITS.strokePoints) {
      pack.breaks.push(pack.points.length);
      pack.points.push(...piece);
    } else {
      packs.push({ points: piece.slice(0, LIMITS.strokePoints), breaks: [] });
    }
  }
  return packs;
}

/** Cuts out of unlocked ink whatever an eraser `width` wide has passed over. Nothing else is touched. */
export function eraseEdits(
  elements: readonly PageElement[],
  pagePath: readonly Point[],
  width: number,
  newId: () => string,
): Edit[] {
  return elements.filter(isErasable).flatMap((ink) => {
    const path = pagePath.map((point) => pageToLocal(ink, point));
    // The line is cut short by as much as its end reaches on, so that the gap is the one that was rubbed.
    const reach = width / 2 / ink.scale + ink.payload.size * (END_REACH[ink.payload.brush] ?? 0.5);
    if (!overlapOfBoxes(growBox(boxAround(path), reach), localBox(ink))) return [];
    const isRubbed = rubberAlong(path, reach);
    const runs = penDowns(ink.payload);
    const pieces = runs.flatMap((run) => survivors(run, isRubbed, Math.max(0.5, reach * PRECISION)));
    if (pieces.length === runs.length && pieces.every((piece, at) => piece === runs[at])) return [];

    const [kept, ...overflow] = packed(pieces).map((pack) => ({ ...ink.payload, ...pack }));
    if (!kept) return [removing('element', ink)];
    const extras = overflow.map((payload) => {
      const id = newId();
      return adding('element', { ...ink, id, writeId: id, payload });
    });
    return [changing('element', ink, { payload: kept }), ...extras];
  });
}
