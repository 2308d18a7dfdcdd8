import type { PageElement, Placement } from '@junk-journal/records';
import { boxCentre, scaleSize, unionOfBoxes, type Box, type Point } from '../geometry/box';
import { localBox, pageBounds } from '../geometry/element-box';
import { localToPage } from '../geometry/matrix';

/** A turned rectangle on the page. x and y are its centre. */
export type Frame = Box & { rotation: number };

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function turned({ x, y }: Point, degrees: number): Point {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** A page point, measured from a frame's centre along its sides. */
export function withinFrame(frame: Frame, { x, y }: Point): Point {
  'worklet';
  return turned({ x: x - frame.x, y: y - frame.y }, -frame.rotation);
}

export function fromFrame(frame: Frame, offset: Point): Point {
  'worklet';
  const { x, y } = turned(offset, frame.rotation);
  return { x: frame.x + x, y: frame.y + y };
}

export function frameContains(frame: Frame, point: Point): boolean {
  const { x, y } = withinFrame(frame, point);
  return Math.abs(x) <= frame.width / 2 && Math.abs(y) <= frame.height / 2;
}

export function frameOf(element: PageElement): Frame {
  const box = localBox(element);
  return {
    ...localToPage(element, boxCentre(box)),
    ...scaleSize(box, element.scale),
    rotation: element.rotation,
  };
}

/** One element keeps its own turn; several share an upright frame. */
export function frameAround(elements: readonly PageElement[]): Frame {
  const [first] = elements;
  if (first && elements.length === 1) return frameOf(first);
  const box = unionOfBoxes(elements.map(pageBounds));
  return { ...box, ...boxCentre(box), rotation: 0 };
}

export const placementOf = ({ x, y, scale, rotation, flipped }: Placement): Placement => ({
  x,
  y,
  scale,
  rotation,
  flipped,
});

export function distanceToSegment(point: Point, from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const share = clamp(((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(point.x - from.x - share * dx, point.y - from.y - share * dy);
}

export const distanceToLine = (point: Point, line: readonly Point[]): number =>
  line.reduce((least, to, at) => Math.min(least, distanceToSegment(point, line[at - 1] ?? to, to)), Infinity);
