import type { PictureEdge, PicturePayload } from '@junk-journal/records';
import { boxContains, centredBox, growBox, type Box, type Point, type Size } from './box';
import { chance, drift } from './noise';
import { boxPath, boxSides, ovalPath, path, pointBetween, polygonPath, roundedBoxPath } from './path-data';

/** A picture's edge, in its own coordinates. All of it lies within the payload's box. */
export interface PictureFrame {
  /** The outline of the whole piece of paper. */
  outline: string;
  /** Where the picture shows. Where this differs from the outline, white paper lies around it. */
  opening: string;
  /** The box that the picture fills. */
  window: Box;
}

/** A tear along each side, between `depth` and nothing deep. Tears of one seed run roughly together. */
function tornPath(box: Box, seed: number, depth: number, layer: number): string {
  const step = Math.max(depth / 5, (box.width + box.height) / 600);
  const points = boxSides(box).flatMap(({ from, to, length, inward }, side) => {
    const count = Math.max(2, Math.round(length / step));
    return Array.from({ length: count }, (_, index) => {
      const along = depth + (index / (count - 1)) * (length - 2 * depth);
      const own = seed + side * 7 + layer * 101;
      const wander = 0.24 * drift(seed + side, along / depth / 4) + 0.1 * drift(own + 31, along / depth);
      const bite = 0.4 + wander + 0.1 * (chance(own, index) - 0.5);
      const core = layer * (0.34 + 0.26 * drift(own + 57, along / depth / 2.5));
      const { x, y } = pointBetween(from, to, along / length);
      return { x: x + inward.x * (bite + core) * depth, y: y + inward.y * (bite + core) * depth };
    });
  });
  return polygonPath(points);
}

function perforatedPath(box: Box, radius: number): string {
  const sides = boxSides(box).map(({ from, to, length }) => {
    const holes = Math.min(200, Math.max(1, Math.round(length / (radius * 3.3))));
    const bites = Array.from({ length: holes }, (_, hole) => {
      const start = pointBetween(from, to, (hole + 0.5) / holes - radius / length);
      const end = pointBetween(from, to, (hole + 0.5) / holes + radius / length);
      return path`L${start.x} ${start.y}A${radius} ${radius} 0 0 0 ${end.x} ${end.y}`;
    });
    return bites.join('') + path`L${to.x} ${to.y}`;
  });
  return path`M${box.x} ${box.y}` + `${sides.join('')}Z`;
}

const FRAMES: Record<PictureEdge, (box: Box, shortSide: number, seed: number) => PictureFrame> = {
  plain: (box) => ({ outline: boxPath(box), opening: boxPath(box), window: box }),
  circle: (box, side) => {
    const window = centredBox({ width: side, height: side });
    return { outline: ovalPath(window), opening: ovalPath(window), window };
  },
  instant: (box, side) => {
    const inner = growBox(box, -side * 0.055);
    const window = { ...inner, height: inner.height - side * 0.16 };
    return { outline: roundedBoxPath(box, side * 0.012), opening: boxPath(window), window };
  },
  stamp: (box, side) => {
    const window = growBox(box, -side * 0.075);
    return { outline: perforatedPath(box, side * 0.022), opening: boxPath(window), window };
  },
  torn: (box, side, seed) => ({
    outline: tornPath(box, seed, side * 0.05, 0),
    opening: tornPath(box, seed, side * 0.05, 1),
    window: box,
  }),
};

export function pictureFrame(picture: Size & Pick<PicturePayload, 'edge' | 'seed'>): PictureFrame {
  const shortSide = Math.min(picture.width, picture.height);
  return FRAMES[picture.edge ?? 'plain'](centredBox(picture), shortSide, picture.seed ?? 0);
}

const WHOLE: Box = { x: 0, y: 0, width: 1, height: 1 };

/** The pixels of an image that fill a window: its crop, trimmed about the centre so that nothing is squashed. */
export function shownPart(image: Size, window: Size, crop: Box = WHOLE): Box {
  const cropped = {
    width: Math.max(crop.width, 0.001) * image.width,
    height: Math.max(crop.height, 0.001) * image.height,
  };
  const fit = Math.min(cropped.width / window.width, cropped.height / window.height);
  const [width, height] = [window.width * fit, window.height * fit];
  return {
    x: crop.x * image.width + (cropped.width - width) / 2,
    y: crop.y * image.height + (cropped.height - height) / 2,
    width,
    height,
  };
}

/** The pixel of the image that shows at a point in the element's own coordinates; null outside the window. */
export function imagePointAt(picture: PicturePayload, image: Size, point: Point): Point | null {
  const { window } = pictureFrame(picture);
  if (!boxContains(window, point)) return null;
  const part = shownPart(image, window, picture.crop);
  return {
    x: part.x + ((point.x - window.x) / window.width) * part.width,
    y: part.y + ((point.y - window.y) / window.height) * part.height,
  };
}

/** How large the whole image must be, in page units, for its crop to fill the element. */
export function imageSizeNeeded({ width, height, crop = WHOLE }: PicturePayload, scale: number): Size {
  return {
    width: (width * scale) / Math.max(crop.width, 0.001),
    height: (height * scale) / Math.max(crop.height, 0.001),
  };
}
