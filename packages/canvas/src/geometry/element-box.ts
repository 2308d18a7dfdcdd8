import { PAGE_SIZE, type ElementContent, type PageElement, type StrokePayload } from '@junk-journal/records';
import { boxAround, centredBox, growBox, unionOfBoxes, type Box } from './box';
import { placedBounds } from './matrix';

export const PAGE_BOX: Box = { x: 0, y: 0, ...PAGE_SIZE };

/** How far a photo's shadow reaches past its edge. */
export const SHADOW_REACH = 18;

const strokeBoxes = new WeakMap<StrokePayload, Box>();

function strokeBox(payload: StrokePayload): Box {
  const box =
    strokeBoxes.get(payload) ??
    growBox(boxAround(payload.points.map(([x, y]) => ({ x, y }))), payload.size / 2);
  strokeBoxes.set(payload, box);
  return box;
}

/**
 * An element's box in its own coordinates; a stroke's need not be centred on the origin.
 * Not a worklet: take it once as a gesture starts, then use `placedBounds`.
 */
export function localBox(content: ElementContent): Box {
  return content.kind === 'stroke' ? strokeBox(content.payload) : centredBox(content.payload);
}

function overhang(content: ElementContent): number {
  switch (content.kind) {
    case 'text':
      return content.payload.size * 0.6;
    case 'shape':
      return content.payload.borderWidth + (content.payload.grid ? 16 : 2);
    case 'stroke':
      return content.payload.size * 0.5 + 2;
    default:
      return SHADOW_REACH;
  }
}

/** The local box with room for all that is painted past it: shadows, swashes, borders, stray bristles. */
export const paintedBox = (content: ElementContent): Box => growBox(localBox(content), overhang(content));

export const pageBounds = (element: PageElement): Box => placedBounds(element, localBox(element));

/** The part of the page that painting these elements can touch. */
export const paintedBounds = (elements: readonly PageElement[]): Box =>
  unionOfBoxes(elements.map((element) => placedBounds(element, paintedBox(element))));
