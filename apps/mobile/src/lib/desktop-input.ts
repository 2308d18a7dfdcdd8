import type { Point } from '@junk-journal/canvas';
import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface DesktopInput {
  /** By key, in lower case, after `mod+` for Ctrl or Command and `shift+`. */
  shortcuts: Record<string, (() => void) | undefined>;
  onPaste(): void;
  /** The tab is about to reload or close. By the time that it is hidden, a save no longer reaches storage. */
  onUnload(): void;
  onWheel(at: Point, shift: Point, factor: number): void;
  /** False while a sheet or another screen lies over the view. */
  isInFront(): boolean;
}

/** Phones have no wheel, and React Native hears no keys outside a text field. */
export const watchDesktopInput: (view: RefObject<View | null>, input: DesktopInput) => () => void =
  () => () =>
    undefined;
