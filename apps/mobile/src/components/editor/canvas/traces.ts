import { InkTrail, isPlainBrush, type InkStyle, type PageView } from '@junk-journal/canvas';
import type { StrokePoint } from '@junk-journal/records';
import { createRef } from 'react';

export interface Rubbing {
  points: readonly StrokePoint[];
  width: number;
}

export interface TraceHandle {
  showInk(trails: readonly InkTrail[]): void;
  showRubbings(rubbings: readonly Rubbing[]): void;
}

export interface PenLineHandle {
  show(trail: InkTrail | null, view: PageView): void;
}

/** Pen-downs and rubbings, shown over the layers from their first point until a layer has taken them in. */
export class Traces {
  readonly stack = createRef<TraceHandle>();
  readonly penLine = createRef<PenLineHandle>();
  /** How many have been saved. */
  count = 0;
  private waiting: { number: number; trace: InkTrail | Rubbing }[] = [];
  private growing: InkTrail | Rubbing | null = null;
  private pointsTaken = 0;

  get waitingCount(): number {
    return this.waiting.length;
  }

  draw(points: readonly StrokePoint[], style: InkStyle, view: PageView): void {
    for (const point of points.slice(this.pointsTaken)) {
      if (this.growing instanceof InkTrail) this.growing.add(point);
      else this.growing = new InkTrail(style, point);
    }
    this.pointsTaken = points.length;
    if (this.growing instanceof InkTrail && isPlainBrush(style.brush))
      this.penLine.current?.show(this.growing, view);
    else this.show();
  }

  rub(rubbing: Rubbing): void {
    this.growing = rubbing;
    this.show();
  }

  end(isSaved: boolean, view: PageView): void {
    if (!this.growing) return;
    if (isSaved) this.waiting.push({ number: ++this.count, trace: this.growing });
    this.growing = null;
    this.pointsTaken = 0;
    this.show();
    this.penLine.current?.show(null, view);
  }

  /** The layers now on screen hold the first `count`. */
  settle(count: number): void {
    this.waiting = this.waiting.filter(({ number }) => number > count);
    this.show();
  }

  private show(): void {
    const { growing } = this;
    const isOnPenLine = growing instanceof InkTrail && isPlainBrush(growing.style.brush);
    const traces = [...this.waiting.map(({ trace }) => trace), ...(growing && !isOnPenLine ? [growing] : [])];
    this.stack.current?.showInk(traces.filter((trace) => trace instanceof InkTrail));
    this.stack.current?.showRubbings(traces.filter((trace) => 'width' in trace));
  }
}

/** SVG path data to stroke with round caps; a lone point is a dot. */
export const rubbingPath = ({ points }: Rubbing): string =>
  points.map(([x, y], at) => (at === 0 ? `M${x} ${y}h.01` : `L${x} ${y}`)).join('');
