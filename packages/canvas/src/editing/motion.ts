import { LIMITS, PAGE_SIZE, type PageElement, type Placement } from '@junk-journal/records';
import type { Point } from '../geometry/box';
import { clamp, frameOf, turned, withinFrame, type Frame } from './frame';

/** Scale and turn about `pivot`, then shift. */
export interface Motion {
  pivot: Point;
  shift: Point;
  scale: number;
  turn: number;
}

/** The page always touches an oval this share of an element's size, which leaves a part to take hold of. */
const REACH_SHARE = 0.7;

export function motionAbout({ x, y }: Point): Motion {
  'worklet';
  return { pivot: { x, y }, shift: { x: 0, y: 0 }, scale: 1, turn: 0 };
}

export function movedPoint(point: Point, { pivot, shift, scale, turn }: Motion): Point {
  'worklet';
  const arm = turned({ x: (point.x - pivot.x) * scale, y: (point.y - pivot.y) * scale }, turn);
  return { x: pivot.x + arm.x + shift.x, y: pivot.y + arm.y + shift.y };
}

export function movedFrame(frame: Frame, motion: Motion): Frame {
  'worklet';
  return {
    ...movedPoint(frame, motion),
    width: frame.width * motion.scale,
    height: frame.height * motion.scale,
    rotation: frame.rotation + motion.turn,
  };
}

export function movedPlacement(placement: Placement, motion: Motion): Placement {
  'worklet';
  return {
    ...movedPoint(placement, motion),
    scale: placement.scale * motion.scale,
    rotation: placement.rotation + motion.turn,
    flipped: placement.flipped,
  };
}

/** The factor nearest to `wanted` that keeps every scale within its limits. */
export function allowedFactor(placements: readonly Placement[], wanted: number): number {
  'worklet';
  return placements.reduce(
    (factor, { scale }) => clamp(factor, LIMITS.minScale / scale, LIMITS.maxScale / scale),
    wanted,
  );
}

/** The shift that brings part of a frame back onto the page. */
export function shiftIntoReach(frame: Frame): Point {
  'worklet';
  const nearest = { x: clamp(frame.x, 0, PAGE_SIZE.width), y: clamp(frame.y, 0, PAGE_SIZE.height) };
  const { x, y } = withinFrame(frame, nearest);
  const excess = Math.hypot(x / frame.width, y / frame.height) / (REACH_SHARE / 2);
  const share = excess > 1 ? 1 - 1 / excess : 0;
  return { x: (nearest.x - frame.x) * share, y: (nearest.y - frame.y) * share };
}

/** The motion, held back as far as it takes to keep each frame in reach. */
export function heldInReach(frames: readonly Frame[], motion: Motion): Motion {
  'worklet';
  return frames.reduce((held, frame) => {
    const { x, y } = shiftIntoReach(movedFrame(frame, held));
    return { ...held, shift: { x: held.shift.x + x, y: held.shift.y + y } };
  }, motion);
}

/** Adding zero turns a negative zero, which JSON cannot hold, into a plain one. */
export const rounded = (value: number, places: number): number =>
  Math.round(value * 10 ** places) / 10 ** places + 0;

/** An element at a placement as it is stored: in reach, within the limits, and rounded. */
export function placedAt<Placed extends PageElement>(element: Placed, placement: Placement): Placed {
  const scale = clamp(rounded(placement.scale, 4), LIMITS.minScale, LIMITS.maxScale);
  const rotation = rounded(((placement.rotation % 360) + 360) % 360, 2) % 360;
  const placed = { ...element, x: placement.x, y: placement.y, flipped: placement.flipped, scale, rotation };
  const back = shiftIntoReach(frameOf(placed));
  return { ...placed, x: rounded(placed.x + back.x, 2), y: rounded(placed.y + back.y, 2) };
}

export function movedElements(elements: readonly PageElement[], wanted: Motion): PageElement[] {
  const scale = allowedFactor(elements, wanted.scale);
  const motion = heldInReach(elements.map(frameOf), { ...wanted, scale });
  return elements.map((element) => placedAt(element, movedPlacement(element, motion)));
}
