import { readNote, writeNote } from '@/stores/account';

const NOTE = 'recent-colours';
const KEPT = 7;

/** Latest first. */
export const recentColours = (): string[] => readNote<string[]>(NOTE) ?? [];

export function rememberColour(colour: string): void {
  writeNote(NOTE, [...new Set([colour, ...recentColours()])].slice(0, KEPT));
}
