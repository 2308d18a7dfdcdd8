import type { ElementContent, FontName } from '@junk-journal/records';

/** What pickers call each font. Its family name, in Skia and in the app's own text, is its `FontName`. */
export const FONT_LABELS: Record<FontName, string> = {
  caveat: 'Handwritten',
  'patrick-hand': 'Neat print',
  'la-belle-aurore': 'Old letter',
  'great-vibes': 'Calligraphy',
  'special-elite': 'Typewriter',
  'eb-garamond': 'Book',
  'im-fell-english-sc': 'Antique',
  rye: 'Poster',
  'permanent-marker': 'Marker',
  'share-tech-mono': 'Label maker',
};

/** Stand-ins for characters that the ten fonts lack, where there are no system fonts; first choice first. */
const FALLBACK_SCRIPTS = {
  'noto-sans': /[µ\u0100-\u052f\u1d00-\u1fff\u2020-\u2021\u2030-\u205f\u2070-\u218f]/,
  'noto-naskh-arabic': /[\u0600-\u06ff\u0750-\u077f\u08a0-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/,
  'noto-sans-hebrew': /[\u0590-\u05ff\ufb1d-\ufb4f]/,
  'noto-sans-devanagari': /[\u0900-\u097f]/,
  'noto-sans-thai': /[\u0e00-\u0e7f]/,
  'noto-color-emoji': /(?![#*0-9©®™])\p{Emoji}|\ufe0f/u,
  // It also holds the arrows, stars and ticks that are not emoji.
  'noto-sans-jp': /(?!\p{Emoji})[\u2190-\u22ff\u2460-\u27bf\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/u,
  'noto-sans-sc': /[\u3400-\u9fff]/,
  'noto-sans-kr': /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7af]/,
};

export type FallbackFont = keyof typeof FALLBACK_SCRIPTS;
export type FontFamily = FontName | FallbackFont;

/** The families that a text is set in. They depend on the text alone, never on what happens to be loaded. */
export function familiesFor(font: FontName, text: string): FontFamily[] {
  const fallbacks = Object.keys(FALLBACK_SCRIPTS) as FallbackFont[];
  return [font, ...fallbacks.filter((family) => FALLBACK_SCRIPTS[family].test(text))];
}

function familiesOf(content: ElementContent): FontFamily[] {
  if (content.kind === 'text') {
    return familiesFor(content.payload.font, content.payload.text || (content.payload.prompt ?? ''));
  }
  const grid = content.kind === 'shape' ? content.payload.grid : undefined;
  return grid?.labels && grid.labelStyle ? familiesFor(grid.labelStyle.font, grid.labels.join('')) : [];
}

/** The fonts to add to the painter before these are painted or measured. */
export const fontsNeeded = (contents: readonly ElementContent[]): FontFamily[] => [
  ...new Set(contents.flatMap(familiesOf)),
];

const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A text runs the way its first letter does. */
export const isRightToLeft = (text: string): boolean =>
  RIGHT_TO_LEFT.test(FIRST_LETTER.exec(text)?.[0] ?? '');
