import { PAGE_SIZE, type Background } from '@junk-journal/records';
import type { Frame } from '../editing/frame';
import type { Point } from '../geometry/box';

/** The lines that a gesture has snapped to, in page units. */
export interface Guides {
  x: number | null;
  y: number | null;
  angle: boolean;
}

export const NO_GUIDES: Guides = { x: null, y: null, angle: false };

/** How far each kind of line pulls, in points on the screen. A paper's lines are many, so they pull gently. */
const CENTRE_PULL = 5;
const PAPER_PULL = 2;
const ANGLE_STEP = 45;
const ANGLE_PULL = 3;

/** The distance between a paper's lines along each axis; 0 where it has none. */
export const paperSteps = ({ type, spacing }: Background): Point => ({
  x: type === 'dots' || type === 'grid' ? spacing : 0,
  y: type === 'solid' ? 0 : spacing,
});

function snapAlong(centre: number, edge: number, pageLength: number, step: number, viewScale: number) {
  'worklet';
  const middle = pageLength / 2;
  if (Math.abs(centre - middle) <= CENTRE_PULL / viewScale) return { shift: middle - centre, line: middle };
  const line = step > 0 ? Math.round(edge / step) * step : Infinity;
  const isNear = Math.abs(line - edge) <= Math.min(PAPER_PULL / viewScale, step / 6);
  return isNear ? { shift: line - edge, line } : { shift: 0, line: null };
}

/** Draws a frame's centre to the page's, or an upright frame's left and top edges to the paper's lines. */
export function snapPlace(frame: Frame, steps: Point, viewScale: number): { shift: Point; guides: Guides } {
  'worklet';
  const isUpright = frame.rotation % 180 === 0;
  const x = snapAlong(
    frame.x,
    frame.x - frame.width / 2,
    PAGE_SIZE.width,
    isUpright ? steps.x : 0,
    viewScale,
  );
  const y = snapAlong(
    frame.y,
    frame.y - frame.height / 2,
    PAGE_SIZE.height,
    isUpright ? steps.y : 0,
    viewScale,
  );
  return { shift: { x: x.shift, y: y.shift }, guides: { x: x.line, y: y.line, angle: false } };
}

/** Draws a turn to the nearest multiple of 45 degrees that it comes close to. */
export function snapTurn(rotation: number, turn: number): { turn: number; guides: Guides } {
  'worklet';
  const nearest = Math.round((rotation + turn) / ANGLE_STEP) * ANGLE_STEP;
  const angle = Math.abs(nearest - rotation - turn) <= ANGLE_PULL;
  return { turn: angle ? nearest - rotation : turn, guides: { x: null, y: null, angle } };
}

export const hasNewGuide = (before: Guides, after: Guides): boolean =>
  (after.x !== null && after.x !== before.x) ||
  (after.y !== null && after.y !== before.y) ||
  (after.angle && !before.angle);
