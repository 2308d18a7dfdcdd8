import type { ElementOf, PageElement, PicturePayload, ShapePayload } from '@junk-journal/records';
import { penDowns } from '../brushes/ink-trail';
import { boxCentre, boxContains, growBox, type Box, type Point } from '../geometry/box';
import { localBox, PAGE_BOX } from '../geometry/element-box';
import { gridCellAt, gridCells } from '../geometry/grid';
import { localToPage, pageToLocal } from '../geometry/matrix';
import { pictureName } from '../painter/paint-options';
import { distanceToLine, frameOf, turned } from './frame';

/** What only the painter knows. Points are in the element's own coordinates. */
export interface Solidity {
  pictureAlphaAt(picture: PicturePayload, point: Point): number;
  shapeContains(shape: ShapePayload, point: Point): boolean;
}

/** The line under a day's number: its middle on the page, and its size before the calendar's scale. */
export interface DayRoom extends Box {
  holds(pagePoint: Point): boolean;
}

export type Filling =
  | { kind: 'photo'; element: ElementOf<'image' | 'sticker'> }
  | { kind: 'words'; element: ElementOf<'text'> }
  | { kind: 'day'; element: ElementOf<'shape'>; room: DayRoom }
  | { kind: 'tick'; element: ElementOf<'shape'>; cell: string };

const FAINTEST_SOLID = 0.1;
const DAY_MARGIN = 7;

const ringAround = ({ x, y }: Point, radius: number): Point[] =>
  Array.from({ length: 8 }, (_, step) => turned({ x: radius, y: 0 }, step * 45)).map((arm) => ({
    x: x + arm.x,
    y: y + arm.y,
  }));

function shapeCovers(shape: ShapePayload, point: Point, reach: number, solidity: Solidity): boolean {
  if (shape.shapeType === 'grid') return true;
  const band = reach + shape.borderWidth / 2;
  if (shape.shapeType === 'line') return Math.abs(point.y) <= band;
  const inside = [point, ...ringAround(point, band)].map((near) => solidity.shapeContains(shape, near));
  return inside.includes(true) && (shape.fill !== null || inside.includes(false));
}

/** Whether an element shows at a page point, or within `pageReach` of it. */
function covers(element: PageElement, pagePoint: Point, pageReach: number, solidity: Solidity): boolean {
  const point = pageToLocal(element, pagePoint);
  const reach = pageReach / element.scale;
  const border = element.kind === 'shape' ? element.payload.borderWidth / 2 : 0;
  if (!boxContains(growBox(localBox(element), reach + border), point)) return false;
  switch (element.kind) {
    case 'text':
      return true;
    case 'shape':
      return shapeCovers(element.payload, point, reach, solidity);
    case 'stroke':
      return penDowns(element.payload).some(
        (run) =>
          distanceToLine(
            point,
            run.map(([x, y]) => ({ x, y })),
          ) <=
          reach + element.payload.size / 2,
      );
    default:
      return [point, ...ringAround(point, reach)].some(
        (near) => solidity.pictureAlphaAt(element.payload, near) > FAINTEST_SOLID,
      );
  }
}

/**
 * The topmost element that shows under a finger of radius `reach`; clear pixels let it through. With nothing
 * under it, the finger takes what is close by, and failing that an outline that it is inside of.
 */
export function elementAt(
  elements: readonly PageElement[],
  point: Point,
  reach: number,
  solidity: Solidity,
): PageElement | undefined {
  if (!boxContains(growBox(PAGE_BOX, reach), point)) return undefined;
  const topFirst = [...elements].reverse();
  const isThin = ({ kind }: PageElement) => kind === 'stroke' || kind === 'shape';
  return (
    topFirst.find((element) => covers(element, point, isThin(element) ? reach / 2 : 0, solidity)) ??
    topFirst.find((element) => covers(element, point, reach, solidity)) ??
    topFirst.find(
      (element) =>
        element.kind === 'shape' && solidity.shapeContains(element.payload, pageToLocal(element, point)),
    )
  );
}

/** Only a locked calendar takes words, so that an unlocked one can still be picked up. */
function dayAt(element: ElementOf<'shape'>, point: Point): Filling | undefined {
  const { payload, locked } = element;
  const { grid } = payload;
  if (!locked || grid?.calendar !== 'month' || !grid.labelStyle?.corner) return undefined;
  const tapped = gridCellAt(payload, grid, pageToLocal(element, point));
  const cell = gridCells(payload, grid).find(({ index }) => index === tapped);
  if (!cell) return undefined;
  const inner = growBox(cell, -DAY_MARGIN);
  const height = grid.labelStyle.size * 1.3;
  const line = { x: inner.x, y: inner.y + height, width: Math.max(1, inner.width), height };
  const holds = (pagePoint: Point) => boxContains(cell, pageToLocal(element, pagePoint));
  return { kind: 'day', element, room: { ...line, ...localToPage(element, boxCentre(line)), holds } };
}

/** What a tap at a page point fills in: a photo slot, a prompt, a calendar's day or a grid's cell. */
export function fillingAt(element: PageElement, point: Point): Filling | undefined {
  switch (element.kind) {
    case 'stroke':
      return undefined;
    case 'text':
      return element.payload.prompt ? { kind: 'words', element } : undefined;
    case 'shape': {
      const { grid, shapeType } = element.payload;
      if (shapeType !== 'grid') return undefined;
      if (!grid?.mark) return dayAt(element, point);
      const isCheckbox = grid.rows * grid.columns === 1;
      const cell = isCheckbox ? 0 : gridCellAt(element.payload, grid, pageToLocal(element, point));
      return cell === null ? undefined : { kind: 'tick', element, cell: String(cell) };
    }
    default:
      return pictureName(element.payload) ? undefined : { kind: 'photo', element };
  }
}

/** The unlocked elements whose middles are in a box. A collage overlaps too much for a touch of the box to do. */
export const elementsWithin = (elements: readonly PageElement[], box: Box): PageElement[] =>
  elements.filter((element) => !element.locked && boxContains(box, frameOf(element)));
