import { PAGE_SIZE, type ElementOf, type PageElement } from '@junk-journal/records';
import { overlapOfBoxes, type Point, type Size } from '../geometry/box';
import { pageBounds } from '../geometry/element-box';
import { resized } from './arrange';
import { clamp } from './frame';
import { rounded } from './motion';

const ANCHORS = { left: -1, center: 0, right: 1 } as const;
/** A new text looks for a line this wide that no other text lies on. */
const CLEAR_WIDTH = 400;

/** A text at its measured size. Its first line stays put, and words that grow to the page's edge push it back. */
export function resizedText(text: ElementOf<'text'>, size: Size, growsBothWays: boolean): ElementOf<'text'> {
  const sized = resized(text, size, { x: growsBothWays ? 0 : ANCHORS[text.payload.align], y: -1 });
  if (sized === text) return text;
  const [was, half] = [pageBounds(text), pageBounds(sized).width / 2];
  const wasOnPage = was.x >= -1 && was.x + was.width <= PAGE_SIZE.width + 1;
  if (!wasOnPage || 2 * half > PAGE_SIZE.width) return sized;
  return { ...sized, x: rounded(clamp(sized.x, half, PAGE_SIZE.width - half), 2) };
}

/** The nearest place to `wanted`, below it or else above, where a new line would cover no other text. */
export function freeSpotForText(elements: readonly PageElement[], wanted: Point, height: number): Point {
  const taken = elements.filter(({ kind }) => kind === 'text').map(pageBounds);
  const lines = Array.from({ length: 6 }, (_, line) => line * height * 1.15);
  const y = [...lines.map((step) => wanted.y + step), ...lines.map((step) => wanted.y - step)].find(
    (middle) => {
      const line = { x: wanted.x - CLEAR_WIDTH / 2, y: middle - height / 2, width: CLEAR_WIDTH, height };
      const isOnPage = line.y >= 0 && line.y + height <= PAGE_SIZE.height;
      return isOnPage && !taken.some((box) => overlapOfBoxes(box, line));
    },
  );
  return { x: rounded(wanted.x, 2), y: rounded(y ?? wanted.y, 2) };
}
