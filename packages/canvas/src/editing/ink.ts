import { LIMITS, type ElementOf, type PageElement, type StrokePoint } from '@junk-journal/records';
import { adding, changing, freshElement, Z_STEP, zAbove, type Edit } from '@junk-journal/rules';
import type { InkStyle } from '../brushes/brush';
import { rounded } from './motion';

export type InkElement = ElementOf<'stroke'>;

export const inkPoint = (x: number, y: number, pressure: number): StrokePoint => [
  rounded(x, 1),
  rounded(y, 1),
  rounded(pressure, 2),
];

const relativeTo = ({ x, y }: Pick<PageElement, 'x' | 'y'>, points: readonly StrokePoint[]) =>
  points.map((point) => inkPoint(point[0] - x, point[1] - y, point[2]));

/** The element that the next pen-down joins: the last one's, if it is still on top, as drawn and in this style. */
export function inkToJoin(
  elements: readonly PageElement[],
  lastInkId: string | undefined,
  style: Omit<InkStyle, 'seed'>,
): InkElement | undefined {
  const top = elements.at(-1);
  if (top?.kind !== 'stroke' || top.id !== lastInkId) return undefined;
  const isAsDrawn = top.scale === 1 && top.rotation === 0 && top.opacity === 1 && !top.flipped && !top.locked;
  const isAlike = (['brush', 'colour', 'size', 'opacity'] as const).every(
    (key) => top.payload[key] === style[key],
  );
  return isAsDrawn && isAlike ? top : undefined;
}

export interface PenDown {
  /** In page units. */
  points: readonly StrokePoint[];
  style: InkStyle;
  pageId: string;
  lastInkId: string | undefined;
}

/** Adds a pen-down to the last one's element while that has room, and otherwise to as many new ones as it takes. */
export function inkEdits(elements: readonly PageElement[], penDown: PenDown, newId: () => string): Edit[] {
  const { points, style, pageId } = penDown;
  const joined = inkToJoin(elements, penDown.lastInkId, style);
  if (joined && joined.payload.points.length + points.length <= LIMITS.strokePoints) {
    const { payload } = joined;
    const breaks = [...payload.breaks, payload.points.length];
    const grown = [...payload.points, ...relativeTo(joined, points)];
    return [changing('element', joined, { payload: { ...payload, points: grown, breaks } })];
  }
  // Each part starts on the last point of the one before, so that the line has no gap.
  const stride = LIMITS.strokePoints - 1;
  const { brush, colour, size, opacity, seed } = style;
  return Array.from({ length: Math.max(1, Math.ceil((points.length - 1) / stride)) }, (_, part) => {
    const stretch = points.slice(part * stride, (part + 1) * stride + 1);
    const [x = 0, y = 0] = stretch[0] ?? [];
    const payload = { brush, colour, size, opacity, seed, points: relativeTo({ x, y }, stretch), breaks: [] };
    const z = zAbove(elements) + part * Z_STEP;
    return adding('element', freshElement({ kind: 'stroke', payload }, { id: newId(), pageId, x, y, z }));
  });
}
