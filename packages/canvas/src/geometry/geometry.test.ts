import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { place, shape, stroke } from '../testing/pictures';
import {
  boxCentre,
  gridCellAt,
  gridCells,
  localBox,
  localToPage,
  pageBounds,
  pageToLocal,
  shownPart,
  snapToPixels,
} from '.';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const seeded = { seed: 3 };

describe('placement', () => {
  it('flips, then scales, then turns clockwise, then moves', () => {
    const { x, y } = localToPage({ x: 100, y: 200, scale: 2, rotation: 90, flipped: true }, { x: 10, y: 0 });
    expect([Math.round(x), Math.round(y)]).toEqual([100, 180]);
  });

  it('takes any point to the page and back', () => {
    const placement = fc.record({
      x: between(-2000, 2000),
      y: between(-2000, 2000),
      scale: between(0.1, 10),
      rotation: between(0, 359.9),
      flipped: fc.boolean(),
    });
    const roundTrip = fc.property(placement, between(-900, 900), between(-900, 900), (placed, x, y) => {
      const back = pageToLocal(placed, localToPage(placed, { x, y }));
      expect(Math.hypot(back.x - x, back.y - y)).toBeLessThan(1e-6);
    });
    fc.assert(roundTrip, seeded);
  });

  it('bounds a turned box, and a stroke with its width', () => {
    const turned = place(shape({ shapeType: 'rectangle', width: 100, height: 100 }), { rotation: 45 });
    expect(pageBounds(turned).width).toBeCloseTo(100 * Math.SQRT2);
    const line = stroke({
      brush: 'pen',
      size: 10,
      points: [
        [20, 0, 0.5],
        [60, 30, 0.5],
      ],
    });
    expect(localBox(line)).toEqual({ x: 15, y: -5, width: 50, height: 40 });
  });

  it('leaves a box that is on whole pixels as it is', () => {
    const steady = fc.property(between(-500, 500), between(1, 900), between(0.1, 8), (x, width, scale) => {
      const once = snapToPixels({ x, y: x, width, height: width }, scale);
      expect(snapToPixels(once, scale).width).toBeCloseTo(once.width);
    });
    fc.assert(steady, seeded);
  });
});

describe('grids', () => {
  it('finds each cell at its own centre, whatever the gap', () => {
    const count = fc.integer({ min: 1, max: 12 });
    const found = fc.property(
      count,
      count,
      between(0, 200),
      between(20, 900),
      (rows, columns, gap, width) => {
        const [size, grid] = [
          { width, height: 300 },
          { rows, columns, gap },
        ];
        const cells = gridCells(size, grid);
        expect(cells.map((cell) => gridCellAt(size, grid, boxCentre(cell)))).toEqual(
          cells.map((_, index) => index),
        );
        expect(cells.at(-1).x + cells.at(-1).width).toBeCloseTo(width / 2);
      },
    );
    fc.assert(found, seeded);
  });

  it('has no cell outside its box or where a label is null', () => {
    const [size, grid] = [
      { width: 200, height: 100 },
      { rows: 1, columns: 2, gap: 0, labels: [null, '1'] },
    ];
    expect([-50, 50, 150].map((x) => gridCellAt(size, grid, { x, y: 0 }))).toEqual([null, 1, null]);
  });
});

it('trims a picture to its window instead of squashing it', () => {
  const rightHalf = { x: 0.5, y: 0, width: 0.5, height: 1 };
  expect(shownPart({ width: 800, height: 200 }, { width: 50, height: 50 }, rightHalf)).toEqual({
    x: 500,
    y: 0,
    width: 200,
    height: 200,
  });
});
