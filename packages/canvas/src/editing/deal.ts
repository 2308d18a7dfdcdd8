import { PAGE_SIZE, type PageElement } from '@junk-journal/records';
import { boxCentre, overlapOfBoxes, unionOfBoxes, type Box, type Size } from '../geometry/box';
import { pageBounds } from '../geometry/element-box';
import { backdropOf } from './backdrop';
import { rounded } from './motion';

const MARGIN = 30;
/** From one margin to the other, the middle first. */
const STOPS = [0, -1 / 3, 1 / 3, -2 / 3, 2 / 3, -1, 1];
const SPOTS = STOPS.flatMap((y) => STOPS.map((x) => ({ x, y }))).sort(
  (a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y),
);

const areaOf = (box: Box | null) => (box ? box.width * box.height : 0);

/** Squared, so that clipping the corners of several things is better than burying one. */
const hiddenBy = (box: Box, taken: readonly Box[]) =>
  taken.reduce((sum, other) => sum + (areaOf(overlapOfBoxes(box, other)) / (areaOf(other) || 1)) ** 2, 0);

function emptiestPlace({ width, height }: Size, taken: readonly Box[]): Box {
  const start = (stop: number, length: number, room: number) =>
    (room - length) / 2 + stop * Math.max(0, (room - length) / 2 - MARGIN);
  return SPOTS.map((spot) => {
    const [x, y] = [start(spot.x, width, PAGE_SIZE.width), start(spot.y, height, PAGE_SIZE.height)];
    const box = { x, y, width, height };
    return { box, hidden: hiddenBy(box, taken) };
  }).reduce((best, next) => (next.hidden < best.hidden ? next : best)).box;
}

/** Moves each group of elements in turn to where it hides the least of a page, or else nearest its middle. */
export function dealtOnto(
  present: readonly PageElement[],
  groups: readonly (readonly PageElement[])[],
): PageElement[] {
  const taken = present.slice(backdropOf(present) ? 1 : 0).map(pageBounds);
  return groups.flatMap((group) => {
    const bounds = unionOfBoxes(group.map(pageBounds));
    const place = emptiestPlace(bounds, taken);
    taken.push(place);
    const [from, to] = [boxCentre(bounds), boxCentre(place)];
    return group.map((element) => ({
      ...element,
      x: rounded(element.x + to.x - from.x, 2),
      y: rounded(element.y + to.y - from.y, 2),
    }));
  });
}
