import type { ElementOf, Grid } from '@junk-journal/records';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { Size } from '../geometry/box';
import { gridCells, gridMarks } from '../geometry/grid';
import { shapePath } from '../geometry/shapes';
import type { Easel } from './easel';
import type { Typesetter } from './typesetter';

function paintLabels(typesetter: Typesetter, canvas: SkCanvas, size: Size, grid: Grid): void {
  const { labels, labelStyle: style } = grid;
  if (!labels || !style) return;
  const inset = style.corner ? style.size * 0.35 : 0;
  for (const { index, x, y, width, height } of gridCells(size, grid)) {
    const text = labels[index];
    if (!text) continue;
    const align = style.corner ? 'left' : 'center';
    const label = typesetter.layOut({ ...style, text, align }, Math.max(1, width - inset));
    label.paint(canvas, x + inset, y + (style.corner ? inset / 2 : (height - label.getHeight()) / 2));
  }
}

export function paintShape(
  easel: Easel,
  typesetter: Typesetter,
  canvas: SkCanvas,
  { payload, ticks }: ElementOf<'shape'>,
): void {
  const { fill, borderColour, borderWidth, shapeType } = payload;
  const outline = shapePath(payload);
  if (fill) easel.draw(canvas, outline, { colour: fill, evenOdd: true });
  // A line is all border, and would be lost without one.
  const lineWidth = shapeType === 'line' ? Math.max(1, borderWidth) : borderWidth;
  if (lineWidth > 0) easel.draw(canvas, outline, { colour: borderColour, lineWidth });

  const grid = shapeType === 'grid' ? payload.grid : undefined;
  if (!grid) return;
  const marks = gridMarks(payload, grid, ticks);
  if (marks) easel.draw(canvas, marks.path, { colour: grid.markColour, lineWidth: marks.lineWidth });
  paintLabels(typesetter, canvas, payload, grid);
}
