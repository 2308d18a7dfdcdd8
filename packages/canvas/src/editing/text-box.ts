import { PAGE_SIZE, type ElementOf, type PageElement } from '@junk-journal/records';
import { boxCentre, overlapOfBoxes, type Box, type Point, type Size } from '../geometry/box';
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

/** Anything that covers this much of the page is a backdrop to write on. */
const BACKDROP_AREA = 0.5 * PAGE_SIZE.width * PAGE_SIZE.height;

const isPicture = (element: PageElement) => {
  const { width, height } = pageBounds(element);
  return (element.kind === 'image' || element.kind === 'sticker') && width * height < BACKDROP_AREA;
};

/**
 * Where a new line starts: the nearest place to the middle of the view, below it or else above, that covers no other text, and
 * if it can, no picture either, on which the words could not be read as they are typed.
 */
export function freeSpotForText(elements: readonly PageElement[], inView: Box, height: number): Point {
  const wanted = boxCentre(inView);
  const texts = elements.filter(({ kind }) => kind === 'text').map(pageBounds);
  const pictures = elements.filter(isPicture).map(pageBounds);
  const stride = height * 1.15;
  const steps = Array.from({ length: Math.ceil(inView.height / 2 / stride) }, (_, line) => line * stride);
  const middles = [...steps.map((step) => wanted.y + step), ...steps.map((step) => wanted.y - step)];
  const clearOf = (taken: readonly Box[]) =>
    middles.find((middle) => {
      const line = { x: wanted.x - CLEAR_WIDTH / 2, y: middle - height / 2, width: CLEAR_WIDTH, height };
      const isInView = Math.abs(middle - wanted.y) + height <= inView.height / 2;
      return isInView && !taken.some((box) => overlapOfBoxes(box, line));
    });
  const y = clearOf([...texts, ...pictures]) ?? clearOf(texts) ?? wanted.y;
  return { x: rounded(wanted.x, 2), y: rounded(y, 2) };
}
