import type { ShapePayload, ShapeType } from '@junk-journal/records';
import { centredBox, type Point, type Size } from './box';
import { gridOutline } from './grid';
import { boxPath, circlePath, ovalPath, path, polygonPath, roundedBoxPath } from './path-data';

/** Each outline is given half the width and half the height, and is centred on the origin. */
type Outline = (w: number, h: number) => string;

const boxOf = (w: number, h: number) => centredBox({ width: 2 * w, height: 2 * h });
const polygon = (...corners: [number, number][]) => polygonPath(corners.map(([x, y]) => ({ x, y })));

const star: Outline = (w, h) => {
  const corners = Array.from({ length: 10 }, (_, index): Point => {
    const reach = index % 2 ? 0.47 : 1;
    const angle = (index * Math.PI) / 5;
    // A five-pointed star is 1.902 radii wide and 1.809 tall.
    return { x: (Math.sin(angle) * reach * w) / 0.951, y: ((0.0955 - Math.cos(angle) * reach) * h) / 0.9045 };
  });
  return polygonPath(corners);
};

const heart: Outline = (w, h) =>
  path`M0 ${h}C${-0.3 * w} ${0.66 * h} ${-w} ${0.2 * h} ${-w} ${-0.4 * h}` +
  path`C${-w} ${-0.76 * h} ${-0.76 * w} ${-h} ${-0.48 * w} ${-h}` +
  path`C${-0.26 * w} ${-h} ${-0.08 * w} ${-0.86 * h} 0 ${-0.62 * h}` +
  path`C${0.08 * w} ${-0.86 * h} ${0.26 * w} ${-h} ${0.48 * w} ${-h}` +
  path`C${0.76 * w} ${-h} ${w} ${-0.76 * h} ${w} ${-0.4 * h}` +
  path`C${w} ${0.2 * h} ${0.3 * w} ${0.66 * h} 0 ${h}Z`;

const arrow: Outline = (w, h) => {
  const neck = w - Math.min(w, 1.3 * h);
  const shaft = 0.4 * h;
  return polygon([-w, -shaft], [neck, -shaft], [neck, -h], [w, 0], [neck, h], [neck, shaft], [-w, shaft]);
};

const banner: Outline = (w, h) => {
  const notch = w - Math.min(0.4 * w, 0.7 * h);
  return polygon([-w, -h], [w, -h], [notch, 0], [w, h], [-w, h], [-notch, 0]);
};

const tag: Outline = (w, h) => {
  const cut = Math.min(0.6 * w, 0.6 * h);
  return (
    polygon([cut - w, -h], [w, -h], [w, h], [cut - w, h], [-w, h - cut], [-w, cut - h]) +
    circlePath({ x: 0.75 * cut - w, y: 0 }, 0.22 * cut)
  );
};

const bubble: Outline = (w, h) => {
  const tail = Math.min(0.42 * h, 0.5 * w);
  const floor = h - tail;
  const r = Math.min(0.45 * w, 0.55 * h);
  const root = r - w;
  return (
    path`M${root} ${-h}H${w - r}A${r} ${r} 0 0 1 ${w} ${r - h}V${floor - r}A${r} ${r} 0 0 1 ${w - r} ${floor}` +
    path`H${root + 1.1 * tail}Q${root + 0.6 * tail} ${h - 0.2 * tail} ${root - 0.3 * tail} ${h}` +
    path`Q${root + 0.15 * tail} ${h - 0.45 * tail} ${root} ${floor}` +
    path`A${r} ${r} 0 0 1 ${-w} ${floor - r}V${r - h}A${r} ${r} 0 0 1 ${root} ${-h}Z`
  );
};

const cloud: Outline = (w, h) =>
  path`M${-0.62 * w} ${h}C${-1.09 * w} ${h} ${-1.15 * w} ${-0.02 * h} ${-0.68 * w} ${-0.12 * h}` +
  path`C${-0.72 * w} ${-0.55 * h} ${-0.44 * w} ${-0.74 * h} ${-0.27 * w} ${-0.54 * h}` +
  path`C${-0.1 * w} ${-1.26 * h} ${0.58 * w} ${-1.1 * h} ${0.58 * w} ${-0.24 * h}` +
  path`C${1.12 * w} ${-0.28 * h} ${1.15 * w} ${h} ${0.6 * w} ${h}Z`;

const scallop: Outline = (w, h) => {
  const lobes = 18;
  const at = (step: number, reach: number) => {
    const angle = (step / lobes) * 2 * Math.PI;
    return path` ${Math.sin(angle) * reach * w} ${-Math.cos(angle) * reach * h}`;
  };
  const curves = Array.from(
    { length: lobes },
    (_, lobe) => `C${at(lobe + 0.12, 1.04)}${at(lobe + 0.88, 1.04)}${at(lobe + 1, 0.89)}`,
  );
  return `M${at(0, 0.89)}${curves.join('')}Z`;
};

const OUTLINES: Record<ShapeType, Outline> = {
  rectangle: (w, h) => boxPath(boxOf(w, h)),
  rounded: (w, h) => roundedBoxPath(boxOf(w, h), Math.min(36, 0.45 * w, 0.45 * h)),
  ellipse: (w, h) => ovalPath(boxOf(w, h)),
  triangle: (w, h) => polygon([0, -h], [w, h], [-w, h]),
  diamond: (w, h) => polygon([0, -h], [w, 0], [0, h], [-w, 0]),
  hexagon: (w, h) => polygon([-w / 2, -h], [w / 2, -h], [w, 0], [w / 2, h], [-w / 2, h], [-w, 0]),
  line: (w) => path`M${-w} 0H${w}`,
  grid: (w, h) => boxPath(boxOf(w, h)),
  star,
  heart,
  arrow,
  banner,
  tag,
  bubble,
  cloud,
  scallop,
};

/** Centred on the origin. Fill it by the even-odd rule, and stroke it with round caps and joins. */
export function shapePath(shape: Size & Pick<ShapePayload, 'shapeType' | 'grid'>): string {
  if (shape.shapeType === 'grid' && shape.grid) return gridOutline(shape, shape.grid);
  return OUTLINES[shape.shapeType](shape.width / 2, shape.height / 2);
}
