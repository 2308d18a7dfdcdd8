import type { Grid } from '@junk-journal/records';
import { boxCentre, centredBox, growBox, type Box, type Point, type Size } from './box';
import { chance } from './noise';
import { boxPath, circlePath, path, roundedBoxPath } from './path-data';

export interface GridCell extends Box {
  index: number;
}

/** The step from one cell to the next, and a cell's own length. A gap too wide for the box gives way. */
function division(length: number, count: number, wantedGap: number) {
  const gap = Math.min(wantedGap, length / count / 1.25);
  const step = (length + gap) / count;
  return { step, cell: step - gap, gap };
}

/** The cells that exist, in the shape's own coordinates. */
export function gridCells(size: Size, grid: Grid): GridCell[] {
  const { x, y } = centredBox(size);
  const across = division(size.width, grid.columns, grid.gap);
  const down = division(size.height, grid.rows, grid.gap);
  return Array.from({ length: grid.rows * grid.columns }, (_, index) => ({
    index,
    x: x + (index % grid.columns) * across.step,
    y: y + Math.floor(index / grid.columns) * down.step,
    width: across.cell,
    height: down.cell,
  })).filter(({ index }) => grid.labels?.[index] !== null);
}

/** The cell under a point in the shape's own coordinates, or null. A gap counts for the nearer cell. */
export function gridCellAt(size: Size, grid: Grid, point: Point): number | null {
  const across = division(size.width, grid.columns, grid.gap);
  const down = division(size.height, grid.rows, grid.gap);
  const column = Math.floor((point.x + (size.width + across.gap) / 2) / across.step);
  const row = Math.floor((point.y + (size.height + down.gap) / 2) / down.step);
  if (column < 0 || column >= grid.columns || row < 0 || row >= grid.rows) return null;
  const index = row * grid.columns + column;
  return grid.labels?.[index] === null ? null : index;
}

const shortSide = ({ width, height }: Size) => Math.min(width, height);

const CELL_OUTLINES: Record<Grid['cell'], (cell: Box, grid: Grid) => string> = {
  box: (cell, { gap, rows, columns }) =>
    gap > 0 || rows * columns === 1
      ? roundedBoxPath(cell, Math.min(10, shortSide(cell) * 0.14))
      : boxPath(cell),
  circle: (cell) => circlePath(boxCentre(cell), shortSide(cell) / 2),
  underline: ({ x, y, width, height }) => path`M${x} ${y + height}h${width}`,
  none: () => '',
};

export const gridOutline = (size: Size, grid: Grid): string =>
  gridCells(size, grid)
    .map((cell) => CELL_OUTLINES[grid.cell](cell, grid))
    .join('');

/** Writes a point given in shares of the cell's short side, a little off, as a hand would place it. */
function handIn(cell: GridCell) {
  const centre = boxCentre(cell);
  const side = shortSide(cell);
  let drawn = 0;
  const slip = () => (chance(cell.index, drawn++) - 0.5) * 0.09;
  return (x: number, y: number) => path` ${centre.x + (x + slip()) * side} ${centre.y + (y + slip()) * side}`;
}

const MARKS: Record<NonNullable<Grid['mark']>, (cell: GridCell, grid: Grid) => string> = {
  tick: (cell) => {
    const at = handIn(cell);
    return `M${at(-0.27, 0)}Q${at(-0.16, 0.1)}${at(-0.08, 0.27)}Q${at(0.1, -0.14)}${at(0.39, -0.37)}`;
  },
  cross: (cell) => {
    const at = handIn(cell);
    return `M${at(-0.26, -0.27)}Q${at(0.03, -0.04)}${at(0.27, 0.27)}M${at(0.27, -0.28)}Q${at(-0.04, -0.02)}${at(-0.26, 0.27)}`;
  },
  fill: (cell, grid) => {
    const inner = growBox(cell, -shortSide(cell) * 0.1);
    return grid.cell === 'circle'
      ? CELL_OUTLINES.circle(inner, grid)
      : roundedBoxPath(inner, shortSide(cell) * 0.12);
  },
};

/** The marks in ticked cells. With a `lineWidth` they are stroked, with round ends; without, filled. */
export function gridMarks(
  size: Size,
  grid: Grid,
  ticks: readonly string[],
): { path: string; lineWidth?: number } | null {
  const { mark } = grid;
  const ticked = new Set(ticks.map(Number));
  const cells = gridCells(size, grid).filter(({ index }) => ticked.has(index));
  if (!mark || !cells[0]) return null;
  return {
    path: cells.map((cell) => MARKS[mark](cell, grid)).join(''),
    lineWidth: mark === 'fill' ? undefined : Math.min(9, shortSide(cells[0]) * 0.12),
  };
}
