import type { Size } from '@junk-journal/canvas';
import { PAGE_SIZE, type Journal, type Page } from '@junk-journal/records';
import type { SharedValue } from 'react-native-reanimated';
import { pageHeightFor } from '@/components/journals/cover-geometry';
import { space, TOUCH_TARGET } from '@/theme';
import type { StartTask } from './page-task';

export type BookView = 'spreads' | 'close-up' | 'flip';
export type Half = 'left' | 'right';

export interface BookLayout {
  pageWidth: number;
  pageHeight: number;
  /** How far a board stands out around its pages. */
  rim: number;
  /** A board's size: half of the open book. */
  board: Size;
  /** From one spread to the next, as they slide. */
  spreadStep: number;
}

/** What the two ways of showing a book are given. */
export interface BookProps {
  journal: Journal;
  pages: readonly Page[];
  layout: BookLayout;
  /** The spread that it is open at, or -1 while it is closed. */
  spread: number;
  /** Counts stops, and lies between two of them during a turn. */
  position: SharedValue<number>;
  /** Undefined stands for the room after the last page. */
  onPress: (page: Page | undefined) => void;
}

const RIM_SHARE = 0.045;
const CLOSE_UP_SHARE = 0.8;
export const CAPTION_HEIGHT = TOUCH_TARGET + space.xs;

export function bookLayoutFor(desk: Size, view: BookView): BookLayout {
  const byWidth =
    view === 'close-up' ? desk.width * CLOSE_UP_SHARE : (desk.width / 2 - space.sm) / (1 + RIM_SHARE);
  const byHeight =
    (desk.height - CAPTION_HEIGHT - space.lg) / (PAGE_SIZE.height / PAGE_SIZE.width + 2 * RIM_SHARE);
  const pageWidth = Math.max(TOUCH_TARGET, Math.floor(Math.min(byWidth, byHeight)));
  const pageHeight = pageHeightFor(pageWidth);
  const rim = Math.round(pageWidth * RIM_SHARE);
  const board = { width: pageWidth + rim, height: pageHeight + 2 * rim };
  return { pageWidth, pageHeight, rim, board, spreadStep: Math.max(desk.width, 2 * board.width + space.xl) };
}

/** The whole numbers from `first` to `last` that lie within `reach` of `centre`. */
export const around = (centre: number, reach: number, first: number, last: number): number[] =>
  Array.from({ length: 2 * reach + 1 }, (_, at) => centre - reach + at).filter(
    (each) => each >= first && each <= last,
  );

export interface Stops {
  stop: number;
  first: number;
  last: number;
  onTurn: (stop: number) => void;
}

/** A book as it lies open now. */
export interface OpenBook {
  journal: Journal;
  pages: readonly Page[];
  view: BookView;
  stops: Stops;
  /** The pages in view, and the index of the first. */
  shown: readonly Page[];
  shownFrom: number;
  onTask: StartTask;
}
