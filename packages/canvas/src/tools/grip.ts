import type { PageElement, Placement } from '@junk-journal/records';
import { distance, frameAround, frameOf, placementOf, type Frame } from '../editing/frame';
import {
  allowedFactor,
  heldInReach,
  motionAbout,
  movedFrame,
  movedPlacement,
  type Motion,
} from '../editing/motion';
import type { Point } from '../geometry/box';
import type { Finger } from './contacts';
import { NO_GUIDES, snapPlace, snapTurn, type Guides } from './snapping';
import { movedView, toPage, type Desk, type PageView } from './view';

// A grip is plain data and following it is a worklet, so that a phone moves things on its UI thread.

/** Where some elements are, ahead of what is saved. */
export interface Pose {
  frame: Frame;
  members: readonly { id: string; placement: Placement; frame: Frame }[];
  guides: Guides;
}

export interface ElementGrip {
  /** `carry` follows one finger or two; the others are handles, which work about the frame's centre. */
  kind: 'carry' | 'scale' | 'turn';
  from: readonly Finger[];
  view: PageView;
  pose: Pose;
  /** The paper's lines, where one finger carries with snapping. */
  steps: Point | null;
}

export interface ViewGrip {
  kind: 'view';
  from: readonly Finger[];
  view: PageView;
  desk: Desk;
}

export type Grip = ElementGrip | ViewGrip;

export const poseOf = (elements: readonly PageElement[]): Pose => ({
  frame: frameAround(elements),
  members: elements.map((element) => ({
    id: element.id,
    placement: placementOf(element),
    frame: frameOf(element),
  })),
  guides: NO_GUIDES,
});

function bearing(from: Point, to: Point): number {
  'worklet';
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

/** How the line from a to b has moved to lie from c to d. */
function change(a: Point, b: Point, c: Point, d: Point) {
  'worklet';
  const length = distance(a, b);
  return {
    from: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
    to: { x: (c.x + d.x) / 2, y: (c.y + d.y) / 2 },
    factor: length > 0 ? distance(c, d) / length : 1,
    turn: length > 0 ? bearing(c, d) - bearing(a, b) : 0,
  };
}

/** The grip's first and last finger, then and now; null once one has left. */
function ends(from: readonly Finger[], fingers: readonly Finger[]): [Point, Point, Point, Point] | null {
  'worklet';
  const a = from[0];
  const b = from[from.length - 1];
  const c = fingers.find(({ id }) => id === a?.id);
  const d = fingers.find(({ id }) => id === b?.id);
  return a && b && c && d ? [a, b, c, d] : null;
}

export function followView(grip: ViewGrip, fingers: readonly Finger[]): PageView | null {
  'worklet';
  const points = ends(grip.from, fingers);
  if (!points) return null;
  const { from, to, factor } = change(points[0], points[1], points[2], points[3]);
  return movedView(grip.view, grip.desk, from, to, factor);
}

function wantedMotion(
  grip: ElementGrip,
  points: [Point, Point, Point, Point],
): { motion: Motion; guides: Guides } {
  'worklet';
  const { frame } = grip.pose;
  const a = toPage(grip.view, points[0]);
  const c = toPage(grip.view, points[2]);
  if (grip.kind !== 'carry') {
    const { factor, turn } = change(frame, a, frame, c);
    if (grip.kind === 'scale') return { motion: { ...motionAbout(frame), scale: factor }, guides: NO_GUIDES };
    const snapped = snapTurn(frame.rotation, turn);
    return { motion: { ...motionAbout(frame), turn: snapped.turn }, guides: snapped.guides };
  }
  const { from, to, factor, turn } = change(a, toPage(grip.view, points[1]), c, toPage(grip.view, points[3]));
  const motion = { pivot: from, shift: { x: to.x - from.x, y: to.y - from.y }, scale: factor, turn };
  if (grip.from.length > 1) {
    const snapped = snapTurn(frame.rotation, turn);
    return { motion: { ...motion, turn: snapped.turn }, guides: snapped.guides };
  }
  if (!grip.steps) return { motion, guides: NO_GUIDES };
  const { shift, guides } = snapPlace(movedFrame(frame, motion), grip.steps, grip.view.scale);
  return {
    motion: { ...motion, shift: { x: motion.shift.x + shift.x, y: motion.shift.y + shift.y } },
    guides,
  };
}

export function followPose(grip: ElementGrip, fingers: readonly Finger[]): Pose | null {
  'worklet';
  const points = ends(grip.from, fingers);
  if (!points) return null;
  const { frame, members } = grip.pose;
  const wanted = wantedMotion(grip, points);
  const placements = members.map((member) => member.placement);
  const motion = heldInReach(
    members.map((member) => member.frame),
    { ...wanted.motion, scale: allowedFactor(placements, wanted.motion.scale) },
  );
  return {
    frame: movedFrame(frame, motion),
    members: members.map((member) => ({
      id: member.id,
      placement: movedPlacement(member.placement, motion),
      frame: movedFrame(member.frame, motion),
    })),
    guides: wanted.guides,
  };
}
