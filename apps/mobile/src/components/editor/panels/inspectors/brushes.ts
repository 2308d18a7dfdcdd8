import type { Brush } from '@junk-journal/records';

export const BRUSH_LABELS: Record<Brush, string> = {
  pen: 'Pen',
  pencil: 'Pencil',
  marker: 'Marker',
  chalk: 'Chalk',
  highlighter: 'Highlighter',
  oil: 'Oil',
};
