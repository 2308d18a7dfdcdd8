import type { Point, Size } from '@junk-journal/canvas';
import { pageHeightFor } from '@/components/journals/cover-geometry';
import { space } from '@/theme';

export type GridSize = 'small' | 'medium' | 'large';

export interface GridLook {
  size: GridSize;
  /** Pages are shown side by side as they face each other. */
  paired: boolean;
}

/** Slots are numbered like pages, row by row. Everything is arithmetic, so no cell is ever measured. */
export interface GridLayout {
  columns: number;
  /** How many pages touch: 1, or 2 when paired. */
  group: number;
  groupStep: number;
  gap: number;
  pageWidth: number;
  pageHeight: number;
  rowHeight: number;
  viewportHeight: number;
}

/** The run of slots that a drag has lifted. */
export interface Lifted {
  from: number;
  span: number;
}

const MARGIN = space.lg;
const LARGE_PAGE = 170;
const COLUMNS_PER_LARGE_PAGE: Record<GridSize, number> = { small: 2.5, medium: 1.5, large: 1 };
export const LARGEST_CAPTION_SCALE = 1.4;

export function gridLayoutFor(viewport: Size, { size, paired }: GridLook, fontScale: number): GridLayout {
  const group = paired ? 2 : 1;
  const wanted = Math.max(2, Math.floor(viewport.width / LARGE_PAGE)) * COLUMNS_PER_LARGE_PAGE[size];
  const groups = Math.round(wanted / group);
  const gap = size === 'small' ? space.sm : paired ? space.lg : space.md;
  const groupStep = (viewport.width - 2 * MARGIN + gap) / groups;
  const pageWidth = Math.floor((groupStep - gap) / group);
  const pageHeight = pageHeightFor(pageWidth);
  const rowHeight = Math.ceil(pageHeight + 20 * Math.min(fontScale, LARGEST_CAPTION_SCALE) + gap);
  return {
    columns: groups * group,
    group,
    groupStep,
    gap,
    pageWidth,
    pageHeight,
    rowHeight,
    viewportHeight: viewport.height,
  };
}

const within = (value: number, least: number, most: number): number => {
  'worklet';
  return Math.max(least, Math.min(most, value));
};

export function slotOrigin(
  { columns, group, groupStep, pageWidth, rowHeight }: GridLayout,
  slot: number,
): Point {
  'worklet';
  const column = slot % columns;
  return {
    x: Math.round(MARGIN + Math.floor(column / group) * groupStep + (column % group) * pageWidth),
    y: MARGIN + Math.floor(slot / columns) * rowHeight,
  };
}

/** The slot nearest a point of the content. It may lie past the last page. */
export function slotAt(
  { columns, group, groupStep, gap, pageWidth, rowHeight }: GridLayout,
  x: number,
  y: number,
): number {
  'worklet';
  const across = within(Math.floor((x - MARGIN + gap / 2) / groupStep), 0, columns / group - 1);
  const inGroup = within(Math.floor((x - MARGIN - across * groupStep) / pageWidth), 0, group - 1);
  const row = Math.max(0, Math.floor((y - MARGIN + gap / 2) / rowHeight));
  return row * columns + across * group + inGroup;
}

/** With room for the tile that adds a page. */
export function contentHeight({ columns, rowHeight }: GridLayout, pageCount: number): number {
  'worklet';
  return 2 * MARGIN + Math.ceil((pageCount + 1) / columns) * rowHeight;
}

/** Where the page at `index` stands aside to while the lifted pages hover over slot `to`. */
export function slotDuringDrag(index: number, { from, span }: Lifted, to: number): number {
  'worklet';
  if (index >= from && index < from + span) return to + index - from;
  const closedUp = index < from ? index : index - span;
  return closedUp < to ? closedUp : closedUp + span;
}

const EDGE_ZONE = 96;
const EDGE_SPEED = 900;
const GREATEST_HASTE = 8;

/**
 * Points a second that the grid scrolls by under a finger at `y`: faster the nearer the edge, and faster again the
 * longer it stays there, so that a long journal can be crossed.
 */
export function edgeSpeed(y: number, viewportHeight: number, secondsAtEdge: number): number {
  'worklet';
  const zone = Math.min(EDGE_ZONE, viewportHeight / 4);
  const depth = within((y - (viewportHeight - zone)) / zone, 0, 1) - within((zone - y) / zone, 0, 1);
  const haste = within(secondsAtEdge * Math.abs(depth), 1, GREATEST_HASTE);
  return depth * Math.abs(depth) * EDGE_SPEED * haste;
}
