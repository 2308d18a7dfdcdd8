import type { PageElement } from '@junk-journal/records';
import { byStacking, changing, Z_STEP, type Edit } from '@junk-journal/rules';
import { overlapOfBoxes, type Point, type Size } from '../geometry/box';
import { pageBounds } from '../geometry/element-box';
import { localToPage } from '../geometry/matrix';
import { frameAround, fromFrame, withinFrame } from './frame';
import { placedAt } from './motion';

export type Restacking = 'forward' | 'backward' | 'front' | 'back';

/** Edits that turn each element into the one at its place in `after`, leaving out those that stay the same. */
export function editsBetween(before: readonly PageElement[], after: readonly PageElement[]): Edit[] {
  return before.flatMap((element, at) => {
    const fields = Object.entries(after[at] ?? {});
    const differs = fields.some(([field, value]) => element[field as keyof PageElement] !== value);
    return differs ? changing('element', element, after[at] ?? {}) : [];
  });
}

/** Elements as they would be after some edits, bottom first. */
export function withEdits(elements: readonly PageElement[], edits: readonly Edit[]): PageElement[] {
  const byId = new Map(elements.map((element) => [element.id, element]));
  for (const edit of edits) {
    if (edit.entity !== 'element') continue;
    if (edit.after) byId.set(edit.after.id, edit.after);
    else if (edit.before) byId.delete(edit.before.id);
  }
  return [...byId.values()].sort(byStacking);
}

/** Puts the chosen elements together above the first `place` of the others. */
export function stackAt(elements: readonly PageElement[], ids: readonly string[], place: number): Edit[] {
  const chosen = elements.filter(({ id }) => ids.includes(id));
  const others = elements.filter(({ id }) => !ids.includes(id));
  const order = [...others.slice(0, place), ...chosen, ...others.slice(place)];
  if (order.every((element, at) => element === elements[at])) return [];

  const room = (chosen.length + 1) * Z_STEP;
  const floor = others[place - 1]?.z ?? (others[place]?.z ?? 0) - room;
  const step = Math.floor(((others[place]?.z ?? floor + room) - floor) / (chosen.length + 1));
  const [restacked, zAt] =
    step >= 1
      ? [chosen, (at: number) => floor + (at + 1) * step]
      : [order, (at: number) => (at + 1) * Z_STEP];
  return editsBetween(
    restacked,
    restacked.map((element, at) => ({ ...element, z: zAt(at) })),
  );
}

/** One step passes the nearest element that overlaps, since passing any other would show no change. */
export function restack(elements: readonly PageElement[], ids: readonly string[], way: Restacking): Edit[] {
  const chosen = elements.filter(({ id }) => ids.includes(id));
  const others = elements.filter(({ id }) => !ids.includes(id));
  const isUpward = way === 'forward' || way === 'front';
  const leader = isUpward ? chosen.at(-1) : chosen[0];
  if (!leader) return [];
  if (way === 'front' || way === 'back') return stackAt(elements, ids, isUpward ? others.length : 0);

  const ahead = others.filter((other) => byStacking(other, leader) > 0 === isUpward);
  if (!isUpward) ahead.reverse();
  const overlaps = (other: PageElement) =>
    chosen.some((element) => overlapOfBoxes(pageBounds(element), pageBounds(other)));
  const passed = ahead.find(overlaps) ?? ahead[0];
  return passed ? stackAt(elements, ids, others.indexOf(passed) + (isUpward ? 1 : 0)) : [];
}

/** Mirrors elements left to right within the frame that they share. */
export function mirrored(elements: readonly PageElement[]): PageElement[] {
  const frame = frameAround(elements);
  return elements.map((element) => {
    const { x, y } = withinFrame(frame, element);
    return placedAt(element, {
      ...fromFrame(frame, { x: -x, y }),
      scale: element.scale,
      rotation: 2 * frame.rotation - element.rotation,
      flipped: !element.flipped,
    });
  });
}

export type BoxedElement = Exclude<PageElement, { kind: 'stroke' }>;

/** An element at a new size. `anchor` is what stays put: -1 the left or top edge, 0 the middle, 1 the other edge. */
export function resized<Boxed extends BoxedElement>(element: Boxed, size: Size, anchor: Point): Boxed {
  const { width, height } = element.payload;
  if (width === size.width && height === size.height) return element;
  const centre = localToPage(element, {
    x: ((width - size.width) / 2) * anchor.x,
    y: ((height - size.height) / 2) * anchor.y,
  });
  return placedAt({ ...element, payload: { ...element.payload, ...size } }, { ...element, ...centre });
}
