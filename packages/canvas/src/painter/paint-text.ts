import { PAGE_SIZE, type TextPayload } from '@junk-journal/records';
import type { SkCanvas } from '@shopify/react-native-skia';
import { centredBox, type Point, type Size } from '../geometry/box';
import { roundedBoxPath } from '../geometry/path-data';
import type { Easel } from './easel';
import { TEXT_LINE_HEIGHT, type Typesetter } from './typesetter';

const PROMPT_ALPHA = 0.38;
/** A text that follows its words wraps at this width. */
export const WIDEST_HUGGING_TEXT = PAGE_SIZE.width - 120;

/** The room between a text's box and its words, on each side. */
export function textInset({ backing, size }: Pick<TextPayload, 'backing' | 'size'>): Point {
  return backing ? { x: size * 0.45, y: size * 0.16 } : { x: 0, y: 0 };
}

/** A generous width for a letter, as a share of the text's size. */
const LETTER_WIDTH = 0.6;

/** For when no font has loaded, and Skia lays out nothing: a text of no height could not be saved to the account. */
function guessSize(payload: Omit<TextPayload, 'height'>): Size {
  const inset = textInset(payload);
  const lines = payload.text
    .split('\n')
    .map(({ length }) => Math.max(1, length) * payload.size * LETTER_WIDTH);
  const hugging = Math.min(Math.ceil(Math.max(...lines) + 2 * inset.x), WIDEST_HUGGING_TEXT);
  const width = payload.hugsText ? hugging : payload.width;
  const rows = lines.reduce(
    (sum, line) => sum + Math.ceil(line / Math.max(payload.size, width - 2 * inset.x)),
    0,
  );
  return { width, height: Math.ceil(rows * payload.size * TEXT_LINE_HEIGHT + 2 * inset.y) };
}

export function measureText(typesetter: Typesetter, payload: Omit<TextPayload, 'height'>): Size {
  const inset = textInset(payload);
  const lettering = { ...payload, text: payload.text || (payload.prompt ?? '') };
  const widthWithin = (outer: number) => Math.max(1, outer - 2 * inset.x);
  let { width } = payload;
  if (payload.hugsText) {
    const words = typesetter.layOut(lettering, widthWithin(WIDEST_HUGGING_TEXT)).getLongestLine();
    // A little slack, so that rounding on another device does not push the last word to a new line.
    width = Math.ceil(Math.max(words, payload.size / 2) + 2 * inset.x + 2);
  }
  const height = typesetter.layOut(lettering, widthWithin(width)).getHeight();
  return height > 0 ? { width, height: Math.ceil(height + 2 * inset.y) } : guessSize(payload);
}

export function paintText(
  easel: Easel,
  typesetter: Typesetter,
  canvas: SkCanvas,
  payload: TextPayload,
  guides: boolean,
): void {
  const box = centredBox(payload);
  const inset = textInset(payload);
  if (payload.backing) {
    const strip = roundedBoxPath(box, payload.size * 0.08);
    canvas.save();
    canvas.translate(0, payload.size * 0.03);
    easel.draw(canvas, strip, { colour: '#2b1d0e', alpha: 0.25, blur: payload.size * 0.04 });
    canvas.restore();
    easel.draw(canvas, strip, { colour: payload.backing });
  }
  const prompt = guides ? payload.prompt : undefined;
  const lettering = payload.text ? payload : prompt && { ...payload, text: prompt, alpha: PROMPT_ALPHA };
  if (!lettering) return;
  typesetter
    .layOut(lettering, Math.max(1, box.width - 2 * inset.x))
    .paint(canvas, box.x + inset.x, box.y + inset.y);
}
