import type { Brush } from '@junk-journal/records';
import { colord } from 'colord';
import { COLOUR_PALETTES } from '@/components/pickers/colour-palettes';
import { readNote, writeNote } from './account';
import { setTool } from './editor-actions';
import { DEFAULT_BRUSH, useEditor, type BrushSettings, type EditorState, type Ink } from './editor-state';

const { Inks, Papers, Pastels, Vintage, Brights } = COLOUR_PALETTES;

const OUT_OF_THE_BOX: Record<Brush, Required<Pick<BrushSettings, 'colour' | 'colourOnDark' | 'size'>>> = {
  pen: { ...DEFAULT_BRUSH, colourOnDark: Papers.Cream },
  pencil: { colour: Papers.Slate, colourOnDark: Pastels.Mist, size: 7 },
  marker: { colour: Inks.Crimson, colourOnDark: Brights.Bubblegum, size: 18 },
  chalk: { colour: Vintage.Denim, colourOnDark: Papers.White, size: 28 },
  highlighter: { colour: Brights.Lemon, colourOnDark: Brights.Lemon, size: 44 },
  oil: { colour: Vintage.Terracotta, colourOnDark: Vintage.Mustard, size: 48 },
};

/** Strong enough to show, and thin enough for pale words to be read through it. */
const GLAZE_OPACITY = 0.45;

const noteOf = (brush: Brush) => `brush-${brush}`;
const isDark = (ground: string) => colord(ground).isDark();

/** Each brush keeps its own colours, size and opacity, as in a pencil case. */
export const settingsOf = (brush: Brush): BrushSettings =>
  readNote<BrushSettings>(noteOf(brush)) ?? { brush, opacity: 1, ...OUT_OF_THE_BOX[brush] };

export function pickUpBrush(brush: Brush): void {
  const inHand = useEditor.getState().brush;
  if (inHand.brush !== brush) {
    writeNote(noteOf(inHand.brush), inHand);
    useEditor.setState({ brush: settingsOf(brush) });
  }
  setTool('draw');
}

export const setBrush = (settings: Partial<BrushSettings>): void =>
  useEditor.setState(({ brush }) => ({ brush: { ...brush, ...settings } }));

export const setBrushColour = (colour: string): void =>
  setBrush(isDark(useEditor.getState().ground) ? { colourOnDark: colour } : { colour });

/** What a brush lays down on a ground. A highlighter's dye can only darken, so on a dark one it lays a glaze. */
export function inkOf({ brush: settings, ground }: Pick<EditorState, 'brush' | 'ground'>): Ink {
  const { colourOnDark = OUT_OF_THE_BOX[settings.brush].colourOnDark, ...ink } = settings;
  if (!isDark(ground)) return ink;
  const glaze = ink.brush === 'highlighter' && {
    brush: 'marker' as const,
    opacity: ink.opacity * GLAZE_OPACITY,
  };
  return { ...ink, colour: colourOnDark, ...glaze };
}
