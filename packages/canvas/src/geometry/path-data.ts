import { boxCentre, boxCorners, type Box, type Point } from './box';

const rounded = (value: number): number => Math.round(value * 100) / 100;

/** A template tag for SVG path data that keeps numbers short. */
export function path(words: TemplateStringsArray, ...values: number[]): string {
  return values.reduce((data, value, index) => data + rounded(value) + words[index + 1], words[0] ?? '');
}

export const polylinePath = (points: readonly Point[]): string =>
  points.map(({ x, y }, index) => (index ? path`L${x} ${y}` : path`M${x} ${y}`)).join('');

export const polygonPath = (points: readonly Point[]): string => `${polylinePath(points)}Z`;

export const boxPath = (box: Box): string => polygonPath(boxCorners(box));

export function ovalPath(box: Box): string {
  const { x, y } = boxCentre(box);
  const [rx, ry] = [box.width / 2, box.height / 2];
  return path`M${x - rx} ${y}A${rx} ${ry} 0 0 1 ${x + rx} ${y}A${rx} ${ry} 0 0 1 ${x - rx} ${y}Z`;
}

export const circlePath = ({ x, y }: Point, radius: number): string =>
  ovalPath({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius });

export function roundedBoxPath({ x, y, width, height }: Box, radius: number): string {
  const r = Math.min(radius, width / 2, height / 2);
  const [right, bottom] = [x + width, y + height];
  const turnTo = (toX: number, toY: number) => path`A${r} ${r} 0 0 1 ${toX} ${toY}`;
  return [
    path`M${x + r} ${y}H${right - r}` + turnTo(right, y + r),
    path`V${bottom - r}` + turnTo(right - r, bottom),
    path`H${x + r}` + turnTo(x, bottom - r),
    path`V${y + r}` + turnTo(x + r, y),
    'Z',
  ].join('');
}

export const pointBetween = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** A box's four sides, clockwise from the top. */
export function boxSides(box: Box): { from: Point; to: Point; length: number; inward: Point }[] {
  const [a, b, c, d] = boxCorners(box);
  return [
    { from: a, to: b, length: box.width, inward: { x: 0, y: 1 } },
    { from: b, to: c, length: box.height, inward: { x: -1, y: 0 } },
    { from: c, to: d, length: box.width, inward: { x: 0, y: -1 } },
    { from: d, to: a, length: box.height, inward: { x: 1, y: 0 } },
  ];
}
