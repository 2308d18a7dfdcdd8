import { PICTURE_EDGES, SHAPE_TYPES } from '@junk-journal/records';
import { beforeAll, describe, expect, it } from 'vitest';
import { loadNodePainter } from '../node';
import { capture, largestDifference, photo, place, render, shape } from '../testing/pictures';
import { alphaMaskOf, pictureFromImage, shrinkImage } from '.';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const CLEAR = [0, 0, 0, 0];
const PHOTO_PAPER = [255, 253, 248, 255];

describe('paper', () => {
  const LINE = [0, 0, 0, 255];
  const SHEET = [255, 224, 224, 255];
  it.each([
    ['solid', [SHEET, SHEET, SHEET]],
    ['dots', [LINE, SHEET, SHEET]],
    ['ruled', [LINE, LINE, SHEET]],
    ['grid', [LINE, LINE, LINE]],
  ])('%s is marked at multiples of its spacing', async (type, expected) => {
    const background = { type, colour: '#ffe0e0', spacing: 40, lineColour: '#000000' };
    const region = { x: 0, y: 0, width: 100, height: 100 };
    const { at } = await capture((canvas, painter) => painter.paintPaper(canvas, background), {
      region,
      pixelScale: 4,
      name: type,
    });
    expect([at(40, 80), at(60, 80), at(40, 60)]).toEqual(expected);
    expect(at(60, 60)).toEqual(SHEET);
  });

  it('cuts off what hangs over the edge of the page', async () => {
    const background = { type: 'solid', colour: '#0000ff', spacing: 40, lineColour: '#000000' };
    const elements = [place(shape({ shapeType: 'rectangle' }))];
    const { at } = await capture((canvas, painter) => painter.paintPage(canvas, { background, elements }));
    expect([at(-10, -10), at(10, 10), at(90, 90)]).toEqual([CLEAR, RED, BLUE]);
  });
});

describe('shapes', () => {
  it.each(SHAPE_TYPES.filter((type) => type !== 'line'))(
    '%s fills its box and no more',
    async (shapeType) => {
      const { at, inked } = await render([place(shape({ shapeType, width: 160, height: 100 }))], {
        name: shapeType,
      });
      expect(at(0, 0)).toEqual(RED);
      expect(inked({ x: -82, y: -52, width: 164, height: 104 })).toBe(inked());
      expect(inked({ x: -76, y: -100, width: 152, height: 200 })).toBeLessThan(inked());
      expect(inked({ x: -100, y: -46, width: 200, height: 92 })).toBeLessThan(inked());
    },
  );

  it('draws a border alone, and a line even without one', async () => {
    const ring = await render([
      place(shape({ shapeType: 'ellipse', fill: null, borderColour: '#0000ff', borderWidth: 8 })),
    ]);
    expect([ring.at(0, 0), ring.at(79, 0)]).toEqual([CLEAR, BLUE]);
    expect((await render([place(shape({ shapeType: 'line' }))])).inked()).toBeGreaterThan(150);
  });

  it('stacks by z, and fades fill and border as one', async () => {
    const lower = place(shape({ shapeType: 'rectangle' }));
    const upper = place(shape({ shapeType: 'ellipse', fill: '#0000ff' }));
    expect((await render([upper, lower])).at(0, 0)).toEqual(BLUE);
    const faded = await render([place(shape({ shapeType: 'rectangle', borderWidth: 20 }), { opacity: 0.5 })]);
    expect(faded.at(75, 0)).toEqual(faded.at(85, 0));
    expect(faded.at(0, 0)[3]).toBeCloseTo(128, -1);
  });

  it.each(['tick', 'cross', 'fill'])('marks a ticked cell with a %s, and labels its cells', async (mark) => {
    const labelStyle = { font: 'rye', size: 30, colour: '#000000', corner: false };
    const grid = {
      rows: 2,
      columns: 2,
      cell: 'box',
      gap: 10,
      mark,
      markColour: '#0000ff',
      labels: ['', '', 'M', null],
      labelStyle,
    };
    const tracker = shape({ shapeType: 'grid', fill: '#ff0000', grid });
    const { within, inked } = await render([place(tracker, { ticks: ['1'] })], { name: `grid-${mark}` });
    const cell = (x, y) => ({ x, y, width: 75, height: 75 });
    expect(within(cell(5, -80))).toContainEqual(BLUE);
    expect(within(cell(-80, -80))).not.toContainEqual(BLUE);
    expect(within(cell(-80, 5))).toContainEqual([0, 0, 0, 255]);
    expect(inked(cell(5, 5))).toBe(0);
  });
});

describe('pictures', () => {
  const pictures = {};
  const picture = ({ imageKey }) => pictures[imageKey];
  const shown = (fields, placement, setting) =>
    render([place(photo(fields), placement)], { picture, ...setting });
  let skia;

  beforeAll(async () => {
    ({ skia } = await loadNodePainter());
    const half = (x, fill) => place(shape({ shapeType: 'rectangle', width: 100, height: 200, fill }), { x });
    const ring = place(shape({ shapeType: 'ellipse', fill: null, borderColour: '#ff0000', borderWidth: 30 }));
    pictures.photo = pictureFromImage(
      skia,
      (await render([half(-50, '#ff0000'), half(50, '#0000ff')])).image,
    );
    pictures.ring = pictureFromImage(skia, (await render([ring])).image);
  });

  it('shows, flips and crops', async () => {
    const sides = ({ at }) => [at(-40, 0), at(40, 0)];
    expect(sides(await shown())).toEqual([RED, BLUE]);
    expect(sides(await shown({}, { flipped: true }))).toEqual([BLUE, RED]);
    expect(sides(await shown({ crop: { x: 0.5, y: 0.25, width: 0.5, height: 0.5 } }))).toEqual([BLUE, BLUE]);
  });

  it.each(PICTURE_EDGES)('casts a shadow from a %s edge', async (edge) => {
    const { at } = await shown({ edge }, {}, { name: `edge-${edge}` });
    expect(at(-40, 0)).toEqual(RED);
    expect(at(0, 82)[3]).toBeGreaterThan(5);
    expect(at(0, 82)[3]).toBeLessThan(80);
  });

  it('gives each edge its own outline', async () => {
    expect((await shown({ edge: 'instant' })).at(0, 60)).toEqual(PHOTO_PAPER);
    expect((await shown({ edge: 'circle' })).at(-76, -76)).toEqual(CLEAR);
    const rim = (await shown({ edge: 'stamp' })).within({ x: -70, y: -79, width: 140, height: 1 });
    expect(rim.filter(([, , , alpha], at) => alpha < 128 && rim[at + 1]?.[3] >= 128).length).toBeGreaterThan(
      9,
    );
    const [a, b, other] = await Promise.all([1, 1, 2].map((seed) => shown({ edge: 'torn', seed })));
    expect(a.within()).toContainEqual(PHOTO_PAPER);
    expect([largestDifference(a.bytes, b.bytes), largestDifference(a.bytes, other.bytes) > 100]).toEqual([
      0,
      true,
    ]);
  });

  it('keeps the clear parts of a cut-out clear, to the eye and to a tap', async () => {
    const { at } = await shown({ imageKey: 'ring' });
    expect([at(0, 0), at(64, 0), at(70, 82)]).toEqual([CLEAR, RED, CLEAR]);
    const alphaAt = (x) => alphaMaskOf(skia, pictures.ring).alphaAt(photo().payload, { x, y: 0 });
    expect([0, 64, 90].map(alphaAt)).toEqual([0, 1, 0]);
  });

  it('casts no shadow from a sticker', async () => {
    const { at } = await render([place({ ...photo(), kind: 'sticker' })], { picture });
    expect([at(-40, 0), at(0, 82)]).toEqual([RED, CLEAR]);
  });

  it('shows an empty slot only with guides, and a faint stand-in for a picture on its way', async () => {
    const slot = { imageKey: undefined, edge: 'instant' };
    expect((await shown(slot)).inked()).toBe(0);
    expect((await shown(slot, {}, { guides: true, name: 'slot' })).inked()).toBeGreaterThan(150 * 150);
    expect((await shown({ imageKey: 'late' })).at(-60, -60)[3]).toBeCloseTo(31, -1);
  });

  it('shrinks fine stripes to an even tone', async () => {
    const stripes = Array.from({ length: 100 }, (_, index) =>
      place(shape({ shapeType: 'rectangle', width: 1, height: 200, fill: '#000000' }), {
        x: 2 * index - 99.5,
      }),
    );
    const small = shrinkImage(skia, (await render(stripes, { ground: '#ffffff' })).image, 0.115);
    const reds = Array.from(small.readPixels()).filter((_, index) => index % 4 === 0);
    expect(Math.max(...reds) - Math.min(...reds)).toBeLessThan(10);
  });
});
