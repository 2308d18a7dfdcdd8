import type { PictureEdge, PicturePayload } from '@junk-journal/records';
import { clamp } from '../editing/frame';
import { boxCentre, scaleSize, type Box, type Point, type Size } from './box';
import { pictureFrame, shownPart } from './picture-frame';

/** The size of a piece of paper with this edge whose picture is `window` large. */
function sizeAround(window: Size, edge: PictureEdge | undefined): Size {
  const side = Math.min(window.width, window.height);
  if (edge === 'circle') return { width: side, height: side };
  // Margins are a share of the size that is sought, so each round adds what the last one lacked.
  let size = { width: window.width, height: window.height };
  for (let round = 0; round < 20; round++) {
    const got = pictureFrame({ ...size, edge }).window;
    const lack = { width: window.width - got.width, height: window.height - got.height };
    if (lack.width + lack.height < 0.001) break;
    size = { width: size.width + lack.width, height: size.height + lack.height };
  }
  return size;
}

/** The picture with another edge, laid around `window` so that no more of it is hidden than must be. */
export function withEdge(
  picture: PicturePayload,
  edge: PictureEdge,
  window: Size = pictureFrame(picture).window,
): PicturePayload {
  return { ...picture, ...sizeAround(window, edge), edge };
}

const areaOf = ({ width, height }: Size) => width * height;

/** The pixels of its image that a picture shows now. */
export const croppedPart = (picture: PicturePayload, image: Size): Box =>
  shownPart(image, pictureFrame(picture).window, picture.crop);

/** The picture showing `part` of its image's pixels, over as much of the page as before. */
export function withCrop(picture: PicturePayload, image: Size, part: Box): PicturePayload {
  const window = scaleSize(part, Math.sqrt(areaOf(pictureFrame(picture).window) / areaOf(part)));
  const crop = {
    x: clamp(part.x / image.width, 0, 1),
    y: clamp(part.y / image.height, 0, 1),
    width: clamp(part.width / image.width, 0, 1),
    height: clamp(part.height / image.height, 0, 1),
  };
  return { ...picture, ...sizeAround(window, picture.edge), crop };
}

/** A crop's top left corner moved, as far as the image allows. */
export const movedCrop = (part: Box, image: Size, { x, y }: Point): Box => ({
  ...part,
  x: clamp(x, 0, image.width - part.width),
  y: clamp(y, 0, image.height - part.height),
});

/** The largest crop of a shape, as nearly about the centre of `part` as it fits. */
export function reshapedCrop(part: Box, image: Size, ratio: number): Box {
  const largest = shownPart(image, { width: ratio, height: 1 });
  const centre = boxCentre(part);
  return movedCrop(largest, image, { x: centre.x - largest.width / 2, y: centre.y - largest.height / 2 });
}

const SMALLEST_SHARE = 0.08;

/** A crop with one corner pulled and the opposite one held. `corner` is -1 or 1 each way. */
export function pulledCrop(part: Box, image: Size, corner: Point, pull: Point, ratio?: number): Box {
  const held = { x: part.x + (corner.x < 0 ? part.width : 0), y: part.y + (corner.y < 0 ? part.height : 0) };
  const room = {
    width: corner.x < 0 ? held.x : image.width - held.x,
    height: corner.y < 0 ? held.y : image.height - held.y,
  };
  const least = SMALLEST_SHARE * Math.min(image.width, image.height);
  let width = clamp(part.width + corner.x * pull.x, least, room.width);
  let height = clamp(part.height + corner.y * pull.y, least, room.height);
  if (ratio !== undefined) {
    width = Math.min((width + height * ratio) / 2, room.width, room.height * ratio);
    height = width / ratio;
  }
  return { x: held.x - (corner.x < 0 ? width : 0), y: held.y - (corner.y < 0 ? height : 0), width, height };
}
