import type { PageElement } from '@junk-journal/records';
import { resized, type BoxedElement } from '../editing/arrange';
import { clamp, distance, frameContains, fromFrame, type Frame } from '../editing/frame';
import { rounded } from '../editing/motion';
import type { Point, Size } from '../geometry/box';
import { pageToLocal } from '../geometry/matrix';
import { toScreen, type PageView } from './view';

/** Which of a selection's sides can be pulled. */
export type Stretch = 'none' | 'width' | 'both';

export interface Handle {
  kind: 'scale' | 'turn' | 'stretch';
  /** -1, 0 or 1 along each of the frame's sides. */
  side: Point;
}

/** From the frame to the middle of the turning handle, in points. */
export const TURN_HANDLE_GAP = 34;

const FRAME_PADDING = 5;
const SMALLEST_FRAME = 44;
/** Inside the frame a handle takes less, so that a small element can still be picked up. */
const HANDLE_REACH = { outside: 24, inside: 11 };
const SIDE_LIMITS = { least: 12, most: 4000 };

export const CORNER_HANDLES: readonly Handle[] = [-1, 1].flatMap((y) =>
  [-1, 1].map((x) => ({ kind: 'scale', side: { x, y } })),
);
export const WIDTH_HANDLES: readonly Handle[] = [-1, 1].map((x) => ({ kind: 'stretch', side: { x, y: 0 } }));
export const HEIGHT_HANDLES: readonly Handle[] = [-1, 1].map((y) => ({ kind: 'stretch', side: { x: 0, y } }));

export function stretchOf([element, ...others]: readonly PageElement[]): Stretch {
  if (others.length > 0) return 'none';
  if (element?.kind === 'shape') return element.payload.shapeType === 'line' ? 'width' : 'both';
  return element?.kind === 'text' ? 'width' : 'none';
}

/** A frame as it is drawn: in the canvas's points, a little outside the element, and never smaller than a thumb. */
export function shownFrame(frame: Frame, view: PageView): Frame {
  'worklet';
  return {
    ...toScreen(view, frame),
    width: Math.max(SMALLEST_FRAME, frame.width * view.scale + 2 * FRAME_PADDING),
    height: Math.max(SMALLEST_FRAME, frame.height * view.scale + 2 * FRAME_PADDING),
    rotation: frame.rotation,
  };
}

/** The turning handle is above the frame (-1), or below it (1) where it would be off the canvas. */
export function turnHandleSide(shown: Frame, canvas: Size): number {
  'worklet';
  const { x, y } = fromFrame(shown, { x: 0, y: -shown.height / 2 - TURN_HANDLE_GAP });
  const margin = HANDLE_REACH.inside;
  return x < margin || y < margin || x > canvas.width - margin || y > canvas.height - margin ? 1 : -1;
}

export function handlePoint(shown: Frame, { kind, side }: Handle): Point {
  const out = shown.height / 2 + (kind === 'turn' ? TURN_HANDLE_GAP : 0);
  return fromFrame(shown, { x: (side.x * shown.width) / 2, y: side.y * out });
}

export function handleAt(shown: Frame, stretch: Stretch, canvas: Size, point: Point): Handle | undefined {
  const handles: Handle[] = [
    { kind: 'turn', side: { x: 0, y: turnHandleSide(shown, canvas) } },
    ...CORNER_HANDLES,
    ...(stretch === 'none' ? [] : WIDTH_HANDLES),
    ...(stretch === 'both' ? HEIGHT_HANDLES : []),
  ];
  const gaps = handles.map((handle) => distance(point, handlePoint(shown, handle)));
  const nearest = Math.min(...gaps);
  const reach = HANDLE_REACH[frameContains(shown, point) ? 'inside' : 'outside'];
  return nearest <= reach ? handles[gaps.indexOf(nearest)] : undefined;
}

/** An element with one side pulled from one page point to another. The opposite side stays. */
export function stretched(element: BoxedElement, side: Point, from: Point, to: Point): BoxedElement {
  const [start, end] = [pageToLocal(element, from), pageToLocal(element, to)];
  const across = element.flipped ? -side.x : side.x;
  const least = element.kind === 'text' ? element.payload.size * 1.5 : SIDE_LIMITS.least;
  const pulled = (length: number, pull: number) =>
    pull === 0
      ? length
      : rounded(clamp(length + pull, Math.min(least, length), Math.max(SIDE_LIMITS.most, length)), 1);
  const size = {
    width: pulled(element.payload.width, (end.x - start.x) * across),
    height: pulled(element.payload.height, (end.y - start.y) * side.y),
  };
  const sized = resized(element, size, { x: -across, y: -side.y });
  return sized.kind === 'text' ? { ...sized, payload: { ...sized.payload, hugsText: false } } : sized;
}
