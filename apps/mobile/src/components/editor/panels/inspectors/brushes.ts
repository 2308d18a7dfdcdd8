import type { Brush } from '@junk-journal/records';
import { COLOUR_PALETTES } from '@/components/pickers/colour-palettes';
import { readNote, writeNote } from '@/stores/account';
import { setBrush, setTool, useEditor, type BrushSettings } from '@/stores/editor';

export const BRUSH_LABELS: Record<Brush, string> = {
  pen: 'Pen',
  pencil: 'Pencil',
  marker: 'Marker',
  chalk: 'Chalk',
  highlighter: 'Highlighter',
  oil: 'Oil',
};

const { Inks, Papers, Vintage, Brights } = COLOUR_PALETTES;

const OUT_OF_THE_BOX: Record<Brush, Pick<BrushSettings, 'colour' | 'size'>> = {
  pen: { colour: Inks['Black ink'], size: 6 },
  pencil: { colour: Papers.Slate, size: 7 },
  marker: { colour: Inks.Crimson, size: 18 },
  chalk: { colour: Vintage.Denim, size: 28 },
  highlighter: { colour: Brights.Lemon, size: 44 },
  oil: { colour: Vintage.Terracotta, size: 48 },
};

const noteOf = (brush: Brush) => `brush-${brush}`;

/** Each brush keeps its own colour, size and opacity, as in a pencil case. */
export const settingsOf = (brush: Brush): BrushSettings =>
  readNote<BrushSettings>(noteOf(brush)) ?? { brush, opacity: 1, ...OUT_OF_THE_BOX[brush] };

export function pickUpBrush(brush: Brush): void {
  const inHand = useEditor.getState().brush;
  if (inHand.brush !== brush) {
    writeNote(noteOf(inHand.brush), inHand);
    setBrush(settingsOf(brush));
  }
  setTool('draw');
}
