export type Attributes = Record<string, string | number | undefined>;
export type Point = readonly [x: number, y: number];

export function tag(name: string, attributes: Attributes, ...children: string[]): string {
  const written = Object.entries(attributes).map(([key, value]) =>
    value === undefined ? '' : ` ${key}="${value}"`,
  );
  return `<${name}${written.join('')}>${children.join('')}</${name}>`;
}

let lastId = 0;

/** Declares a gradient, mask, filter or the like, and hands `use` the reference to it. */
export function defined(
  name: string,
  attributes: Attributes,
  body: string,
  use: (url: string) => string,
): string {
  const id = `d${++lastId}`;
  return tag(name, { id, ...attributes }, body) + use(`url(#${id})`);
}

/** A colour to fill with, or any other attributes. */
export type Paint = string | Attributes;
const painted = (paint: Paint): Attributes => (typeof paint === 'string' ? { fill: paint } : paint);

export const pen = (colour: string, width: number, more?: Attributes): Attributes => ({
  fill: 'none',
  stroke: colour,
  'stroke-width': width,
  'stroke-linecap': 'round',
  'stroke-linejoin': 'round',
  ...more,
});
export const dashed = (colour: string, width: number, dash: number, gap = dash): Attributes =>
  pen(colour, width, { 'stroke-dasharray': `${dash} ${gap}` });
export const tint = (fill: string, opacity: number): Attributes => ({ fill, opacity });

export const path = (d: string, paint: Paint): string => tag('path', { d, ...painted(paint) });
export const rect = (x: number, y: number, width: number, height: number, paint: Paint, rx = 0): string =>
  tag('rect', { x, y, width, height, rx, ...painted(paint) });
export const circle = (cx: number, cy: number, r: number, paint: Paint): string =>
  tag('circle', { cx, cy, r, ...painted(paint) });
export const ellipse = (cx: number, cy: number, rx: number, ry: number, paint: Paint): string =>
  tag('ellipse', { cx, cy, rx, ry, ...painted(paint) });
export const line = (x1: number, y1: number, x2: number, y2: number, paint: Attributes): string =>
  path(`M${x1} ${y1}L${x2} ${y2}`, paint);

/** A finish reaches only a little past its content's box, which leaves out strokes. This widens the box. */
export const room = (x: number, y: number, width: number, height: number): string =>
  rect(x, y, width, height, 'none');

export const layers = (...children: string[]): string => children.join('');
export const faded = (opacity: number, ...children: string[]): string => tag('g', { opacity }, ...children);
export const placed = (x: number, y: number, content: string, degrees = 0, scale = 1): string =>
  tag('g', { transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale})` }, content);
export const mirrored = (content: string): string =>
  content + tag('g', { transform: 'scale(-1 1)' }, content);

export const range = (count: number): number[] =>
  Array.from({ length: Math.ceil(count) }, (_, index) => index);
export const times = (count: number, draw: (index: number) => string): string =>
  range(count).map(draw).join('');
export const grid = (columns: number, rows: number, draw: (column: number, row: number) => string): string =>
  times(rows, (row) => times(columns, (column) => draw(column, row)));
/** Copies turned evenly about the origin. */
export const around = (count: number, draw: (index: number) => string): string =>
  times(count, (index) => placed(0, 0, draw(index), (index * 360) / count));
/** A top left corner's ornament, mirrored into all four corners. */
export const inCorners = (width: number, height: number, corner: string): string =>
  grid(2, 2, (right, low) =>
    tag(
      'g',
      { transform: `matrix(${1 - 2 * right} 0 0 ${1 - 2 * low} ${right * width} ${low * height})` },
      corner,
    ),
  );

export const clipped = (outline: string, ...children: string[]): string =>
  defined('clipPath', {}, path(outline, { 'clip-rule': 'evenodd' }), (url) =>
    tag('g', { 'clip-path': url }, ...children),
  );

export const HOLE = '#000';
const EVERYWHERE = { x: -2000, y: -2000, width: 4000, height: 4000 };

/** Cuts out whatever `holes` paints in `HOLE`. */
export const punched = (content: string, holes: string): string =>
  defined(
    'mask',
    { maskUnits: 'userSpaceOnUse', ...EVERYWHERE },
    tag('rect', { ...EVERYWHERE, fill: '#fff' }) + holes,
    (mask) => tag('g', { mask }, content),
  );

const stops = (colours: readonly string[]) =>
  colours
    .map((colour, at) => tag('stop', { offset: at / (colours.length - 1), 'stop-color': colour }))
    .join('');

export const gradient = (colours: readonly string[], [x2, y2]: Point, use: (url: string) => string): string =>
  defined('linearGradient', { x2, y2 }, stops(colours), use);
