import { readNote, writeNote } from '@/stores/account';
import { PALETTE_LENGTH } from './colour-palettes';

const NOTE = 'recent-colours';

/** Latest first. */
export const recentColours = (): string[] => readNote<string[]>(NOTE) ?? [];

export function rememberColour(colour: string): void {
  writeNote(NOTE, [...new Set([colour, ...recentColours()])].slice(0, PALETTE_LENGTH));
}
