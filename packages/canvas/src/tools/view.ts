import { PAGE_SIZE } from '@junk-journal/records';
import { clamp } from '../editing/frame';
import { overlapOfBoxes, snapToPixels, type Box, type Point, type Size } from '../geometry/box';
import { PAGE_BOX } from '../geometry/element-box';

/** Where the page's top left corner is on the canvas, and the points that a page unit takes. */
export interface PageView extends Point {
  scale: number;
}

/** The canvas, and how the page may move on it. */
export interface Desk extends Size {
  /** The whole page in view. */
  rest: PageView;
  /** How much further the page may be pushed up, from under panels and the keyboard. */
  lift: number;
}

export const MAX_ZOOM = 6;

const SIDE_MARGIN = 12;
const TOP_MARGIN = { least: 12, most: 40 };
const BOTTOM_MARGIN = 8;

/** The page keeps to whole points, so that its layers fall on whole pixels. */
export function restingView({ width, height }: Size): PageView {
  const room = height - BOTTOM_MARGIN;
  const widest = Math.min(width - 2 * SIDE_MARGIN, ((room - TOP_MARGIN.least) * 3) / 4);
  const pageWidth = Math.max(60, Math.floor(widest / 6) * 6);
  const y = clamp(Math.round((room - (pageWidth * 4) / 3) / 2), TOP_MARGIN.least, TOP_MARGIN.most);
  return { x: Math.round((width - pageWidth) / 2), y, scale: pageWidth / PAGE_SIZE.width };
}

export function toPage(view: PageView, { x, y }: Point): Point {
  'worklet';
  return { x: (x - view.x) / view.scale, y: (y - view.y) / view.scale };
}

export function toScreen(view: PageView, { x, y }: Point): Point {
  'worklet';
  return { x: view.x + x * view.scale, y: view.y + y * view.scale };
}

/** The view zoomed by `factor`, with what was at `from` now at `to`. The page always covers its resting place. */
export function movedView(view: PageView, desk: Desk, from: Point, to: Point, factor: number): PageView {
  'worklet';
  const { rest, lift } = desk;
  const scale = clamp(view.scale * factor, rest.scale, rest.scale * MAX_ZOOM);
  const held = toPage(view, from);
  const growth = scale - rest.scale;
  return {
    x: clamp(to.x - held.x * scale, rest.x - PAGE_SIZE.width * growth, rest.x),
    y: clamp(to.y - held.y * scale, rest.y - PAGE_SIZE.height * growth - lift, rest.y),
    scale,
  };
}

export const isZoomed = (view: PageView, { rest }: Desk): boolean => view.scale > rest.scale * 1.01;

/** The part of the page that can be seen, to whole points; all of it until it is zoomed. */
export function visiblePart(view: PageView, desk: Desk): Box {
  const seen = {
    ...toPage(view, { x: 0, y: 0 }),
    width: desk.width / view.scale,
    height: desk.height / view.scale,
  };
  const part = isZoomed(view, desk) && overlapOfBoxes(seen, PAGE_BOX);
  return part ? snapToPixels(part, view.scale) : PAGE_BOX;
}

/** The view moved as little as shows a page box above `bottom`. Of one too large, the last lines show. */
export function revealing(view: PageView, desk: Desk, box: Box, bottom: number): PageView {
  const start = toScreen(view, box);
  const end = toScreen(view, { x: box.x + box.width, y: box.y + box.height });
  const shift = (from: number, to: number, limit: number) =>
    Math.min(Math.max(0, SIDE_MARGIN - from), limit - SIDE_MARGIN - to);
  const to = { x: shift(start.x, end.x, desk.width), y: shift(start.y, end.y, bottom) };
  return movedView(view, desk, { x: 0, y: 0 }, to, 1);
}
