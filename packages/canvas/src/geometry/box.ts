export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** x and y are the top left corner. */
export type Box = Point & Size;

export function centredBox({ width, height }: Size): Box {
  'worklet';
  return { x: -width / 2, y: -height / 2, width, height };
}

export function boxCentre(box: Box): Point {
  'worklet';
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Clockwise from the top left. */
export function boxCorners({ x, y, width, height }: Box): [Point, Point, Point, Point] {
  'worklet';
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** A negative margin shrinks the box. */
export function growBox({ x, y, width, height }: Box, margin: number): Box {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function boxAround(points: readonly Point[]): Box {
  'worklet';
  if (points.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function unionOfBoxes(boxes: readonly Box[]): Box {
  'worklet';
  return boxAround(boxes.flatMap((box) => boxCorners(box)));
}

/** What two boxes share, or null. */
export function overlapOfBoxes(a: Box, b: Box): Box | null {
  'worklet';
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function boxContains(box: Box, { x, y }: Point): boolean {
  'worklet';
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** The smallest box of whole pixels, at so many pixels a unit, that holds a box. */
export function snapToPixels(box: Box, pixelScale: number): Box {
  'worklet';
  // The allowance keeps a box that is already on whole pixels from growing by a rounding error.
  const x = Math.floor(box.x * pixelScale + 1e-6) / pixelScale;
  const y = Math.floor(box.y * pixelScale + 1e-6) / pixelScale;
  const right = Math.ceil((box.x + box.width) * pixelScale - 1e-6) / pixelScale;
  const bottom = Math.ceil((box.y + box.height) * pixelScale - 1e-6) / pixelScale;
  return { x, y, width: right - x, height: bottom - y };
}

export function scaleSize({ width, height }: Size, factor: number): Size {
  'worklet';
  return { width: width * factor, height: height * factor };
}
