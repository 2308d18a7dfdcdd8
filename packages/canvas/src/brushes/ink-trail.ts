import type { StrokePayload, StrokePoint } from '@junk-journal/records';
import { boxAround, growBox, type Box, type Point } from '../geometry/box';
import { mix } from '../geometry/noise';
import type { InkStyle, Sample } from './brush';
import { BRUSH_RECIPES } from './recipes';

const SAMPLES_PER_PIECE = 24;
/** A new point can still reshape the ink at this many samples before it. */
const UNSETTLED_SAMPLES = 3;
const MOST_STEPS_PER_POINT = 16;

/** A stretch of a pen-down, with contours for each of its brush's coats. */
export interface InkPiece {
  coats: Point[][][];
  bounds: Box;
}

const between = (a: StrokePoint, b: StrokePoint, share: number): StrokePoint => [
  mix(a[0], b[0], share),
  mix(a[1], b[1], share),
  mix(a[2], b[2], share),
];

function sampleAfter(last: Sample, [x, y, pressure]: StrokePoint): Sample {
  const step = Math.hypot(x - last.x, y - last.y);
  const heading = { x: (x - last.x) / step, y: (y - last.y) / step };
  return { x, y, pressure: mix(last.pressure, pressure, 0.5), distance: last.distance + step, heading };
}

/**
 * One pen-down, grown a point at a time. All but its tail is sealed and never traced again, so a point costs
 * the same however long the line is. Settled strokes are traced by this class too, and so look the same.
 */
export class InkTrail {
  /** The first point. Contours are relative to it, so they are the same in whichever element the ink ends up. */
  readonly origin: Point;
  private readonly sealed: InkPiece[] = [];
  private tail: InkPiece | undefined;
  private readonly spacing: number;
  private readonly samples: Sample[];
  private tailStart = 0;
  private last: Sample;
  private tip: StrokePoint;
  private curveStart: StrokePoint;

  constructor(
    readonly style: InkStyle,
    [x, y, pressure]: StrokePoint,
  ) {
    this.origin = { x, y };
    this.spacing = 1.5 + style.size / 12;
    this.tip = this.curveStart = [0, 0, pressure];
    this.last = { x: 0, y: 0, pressure, distance: 0, heading: { x: 1, y: 0 } };
    this.samples = [this.last];
  }

  add([x, y, pressure]: StrokePoint): void {
    const point: StrokePoint = [x - this.origin.x, y - this.origin.y, pressure];
    const { curveStart, tip } = this;
    const curveEnd = between(tip, point, 0.5);
    const length =
      Math.hypot(tip[0] - curveStart[0], tip[1] - curveStart[1]) +
      Math.hypot(curveEnd[0] - tip[0], curveEnd[1] - tip[1]);
    const steps = Math.min(MOST_STEPS_PER_POINT, Math.ceil(length / this.spacing / 2));
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      this.advanceTo(between(between(curveStart, tip, share), between(tip, curveEnd, share), share));
    }
    this.curveStart = curveEnd;
    this.tip = point;
    this.tail = undefined;
  }

  /** From the start to the pen's tip. A piece that has not changed is the same object as before. */
  pieces(): InkPiece[] {
    const reachesOn = this.gapTo(this.tip) > this.spacing / 3;
    const tipSample = reachesOn ? [sampleAfter(this.last, this.tip)] : [];
    this.tail ??= this.trace([...this.samples.slice(this.tailStart), ...tipSample]);
    return [...this.sealed, this.tail];
  }

  /** How far the line has come, to hand to `boundsSince` later. */
  get progress(): number {
    return this.samples.length;
  }

  /** The area that ink added since some progress can touch, relative to the origin. */
  boundsSince(progress: number): Box {
    const [x, y] = this.tip;
    return this.boundsOf([...this.samples.slice(Math.max(0, progress - UNSETTLED_SAMPLES)), { x, y }]);
  }

  private boundsOf(centres: readonly Point[]): Box {
    return growBox(boxAround(centres), this.style.size + 2);
  }

  private gapTo([x, y]: StrokePoint): number {
    return Math.hypot(x - this.last.x, y - this.last.y);
  }

  private advanceTo(point: StrokePoint): void {
    if (this.gapTo(point) < this.spacing) return;
    this.last = sampleAfter(this.last, point);
    this.samples.push(this.last);
    if (this.samples.length - this.tailStart < SAMPLES_PER_PIECE) return;
    this.sealed.push(this.trace(this.samples.slice(this.tailStart)));
    // Pieces overlap by a step, so that no seam shows between them.
    this.tailStart = this.samples.length - 2;
  }

  private trace(stretch: readonly Sample[]): InkPiece {
    const [first, second] = stretch;
    const samples =
      first?.distance === 0 && second
        ? [{ ...first, heading: second.heading }, ...stretch.slice(1)]
        : stretch;
    return {
      coats: BRUSH_RECIPES[this.style.brush].coats.map((coat) => coat.trace(samples, this.style)),
      bounds: this.boundsOf(samples),
    };
  }
}

/** The points of each pen-down of a stroke. */
export function penDowns({ points, breaks }: Pick<StrokePayload, 'points' | 'breaks'>): StrokePoint[][] {
  return [0, ...breaks].map((start, index) => points.slice(start, breaks[index])).filter((run) => run.length);
}

export function inkTrails(stroke: StrokePayload): InkTrail[] {
  return penDowns(stroke).flatMap(([first, ...rest]) => {
    if (!first) return [];
    const trail = new InkTrail(stroke, first);
    for (const point of rest) trail.add(point);
    return [trail];
  });
}

/** One coat's contours over several pieces, to be filled by the non-zero rule. */
export const coatContours = (pieces: readonly InkPiece[], coat: number): Point[][] =>
  pieces.flatMap(({ coats }) => coats[coat] ?? []);
