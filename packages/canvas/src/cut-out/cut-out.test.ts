import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { chance } from '../geometry/noise';
import { distancesTo } from './distance';
import { countStickers, cutOut, splitSheet, suggestedTolerance, withScrapEdge } from './index';
import { alphaOf, clearPatch, reframed } from './patch';
import { MAX_SHEET_STICKERS } from './split';

const SEEDED = { seed: 20270106, numRuns: 40 };
const CLEAR = [0, 0, 0, 0];
const WHITE = [250, 248, 242, 255];
const WOOD = [120, 82, 50, 255];
const RED = [200, 30, 40, 255];

function picture(width, height, colourAt) {
  const patch = clearPatch({ x: 0, y: 0, width, height });
  for (let at = 0; at < width * height; at++)
    patch.data.set(colourAt(at % width, Math.floor(at / width), at), at * 4);
  return patch;
}

const within = (x, y, [left, top, width, height]) =>
  x >= left && x < left + width && y >= top && y < top + height;
const pixel = (patch, x, y) => [...reframed(patch, { x, y, width: 1, height: 1 }).data];
const bytesOf = ({ data }) => Buffer.from(data).toString('base64');
const boxOf = ({ x, y, width, height }) => [x, y, width, height];
const areaOf = (patch) => alphaOf(patch).reduce((sum, alpha) => sum + alpha / 255, 0);
const lit = (colour, by) => colour.map((value, channel) => (channel < 3 ? Math.min(255, value + by) : value));
const corners = (...points) => points.map(([x, y]) => ({ x, y }));

const RECEIPT = [40, 20, 40, 80];
/** A receipt with print of the table's own colour, on a grainy table that is lit from one side. */
const receiptPhoto = (seed, table = WOOD) =>
  picture(120, 120, (x, y, at) => {
    const colour = within(x, y, RECEIPT) && !within(x, y, [50, 40, 20, 6]) ? WHITE : table;
    return colour === WHITE ? colour : lit(colour, (x / 120 - 0.5) * 36 + (chance(seed, at) - 0.5) * 12);
  });

describe('lifting off a background', () => {
  it('finds the receipt on any plain table, and keeps the print that it encloses', () => {
    const channel = fc.integer({ min: 30, max: 170 });
    fc.assert(
      fc.property(fc.nat(), fc.tuple(channel, channel, channel), (seed, table) => {
        const photo = receiptPhoto(seed, [...table, 255]);
        const scrap = cutOut(photo, { by: 'lifting', tolerance: suggestedTolerance(photo) });
        expect(boxOf(scrap)).toEqual(RECEIPT);
        expect(pixel(scrap, 60, 43)).toEqual(pixel(photo, 60, 43));
      }),
      SEEDED,
    );
  });

  it('softens the edge, and leaves the picture itself alone', () => {
    const photo = receiptPhoto(1);
    const scrap = cutOut(photo, { by: 'lifting', tolerance: 40 });
    expect(pixel(scrap, 40, 60)[3]).toBeGreaterThan(0);
    expect(pixel(scrap, 40, 60)[3]).toBeLessThan(255);
    expect(pixel(scrap, 42, 60)).toEqual(WHITE);
    expect(bytesOf(photo)).toBe(bytesOf(receiptPhoto(1)));
  });

  it('takes away more as the tolerance rises, down to nothing', () => {
    const photo = picture(90, 90, (x, y) => lit(WOOD, Math.max(0, 35 - Math.hypot(x - 45, y - 45)) * 3));
    const areas = [0, 30, 60].map((tolerance) => areaOf(cutOut(photo, { by: 'lifting', tolerance })));
    expect(areas[0]).toBeGreaterThan(areas[1]);
    expect(areas[1]).toBeGreaterThan(areas[2]);
    expect(cutOut(photo, { by: 'lifting', tolerance: 160 })).toBeNull();
  });

  it('drops crumbs, and keeps a subject that runs off the picture', () => {
    const photo = picture(120, 120, (x, y) =>
      within(x, y, [40, 30, 40, 90]) || within(x, y, [10, 10, 2, 2]) ? WHITE : WOOD,
    );
    expect(boxOf(cutOut(photo, { by: 'lifting', tolerance: suggestedTolerance(photo) }))).toEqual([
      40, 30, 40, 90,
    ]);
  });

  it('is not suggested for a busy photo, a blank one, or one with a clear ground', () => {
    const busy = picture(60, 60, (_x, _y, at) => [1, 2, 3].map((seed) => chance(seed, at) * 255).concat(255));
    const clear = picture(60, 60, (x, y) => (within(x, y, [20, 20, 20, 20]) ? RED : CLEAR));
    expect([busy, picture(60, 60, () => WOOD), clear].map(suggestedTolerance)).toEqual([null, null, null]);
  });
});

describe('tracing', () => {
  const photo = picture(100, 100, () => RED);
  const traced = (outline) => cutOut(photo, { by: 'tracing', outline });

  it('keeps the area of the outline, with its colours', () => {
    const point = fc.record({ x: fc.integer({ min: 0, max: 1000 }), y: fc.integer({ min: 0, max: 1000 }) });
    fc.assert(
      fc.property(point, point, point, (a, b, c) => {
        const area = Math.abs((b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y)) / 200;
        fc.pre(area > 50);
        const scrap = traced([a, b, c].map(({ x, y }) => ({ x: x / 1000, y: y / 1000 })));
        expect(Math.abs(areaOf(scrap) - area)).toBeLessThan(8);
      }),
      SEEDED,
    );
  });

  it('keeps what is circled twice, and stops at the edge of the picture', () => {
    const square = corners([0.2, 0.2], [1.5, 0.2], [1.5, 0.6], [0.2, 0.6]);
    const scrap = traced([...square, ...square]);
    expect(boxOf(scrap)).toEqual([20, 20, 80, 40]);
    expect(pixel(scrap, 50, 40)).toEqual(RED);
  });

  it('leaves no trace of what is cut away', () => {
    expect(pixel(traced(corners([0, 0], [1, 0], [0, 1])), 90, 90)).toEqual(CLEAR);
    expect(traced(corners([2, 2], [3, 2], [3, 3]))).toBeNull();
  });
});

describe('edges', () => {
  const disc = cutOut(
    picture(200, 200, (x, y) => (Math.hypot(x - 99.5, y - 99.5) < 100 ? RED : CLEAR)),
    { by: 'nothing' },
  );

  it('measures distances exactly', () => {
    const side = fc.integer({ min: 1, max: 14 });
    fc.assert(
      fc.property(side, side, fc.nat(), (width, height, seed) => {
        const cover = Uint8Array.from({ length: width * height }, (_, at) =>
          at === seed % (width * height) || chance(seed, at) < 0.1 ? 255 : 0,
        );
        const apart = (a, b) =>
          Math.hypot((a % width) - (b % width), Math.floor(a / width) - Math.floor(b / width));
        distancesTo('solid', cover, { width, height }).forEach((distance, at) => {
          expect(distance).toBeCloseTo(
            Math.min(...Array.from(cover, (solid, other) => (solid ? apart(at, other) : Infinity))),
            4,
          );
        });
      }),
      SEEDED,
    );
  });

  it('puts an even white border round the outline', () => {
    const sticker = withScrapEdge(disc, 'border', 0);
    for (let angle = 0; angle < 6.28; angle += 0.3) {
      const at = (reach) =>
        pixel(
          sticker,
          Math.round(99.5 + Math.cos(angle) * reach),
          Math.round(99.5 + Math.sin(angle) * reach),
        );
      expect([at(97), at(103), at(109)]).toEqual([RED, [255, 255, 255, 255], CLEAR]);
    }
  });

  it('tears only the edge, alike for one seed and differently for another', () => {
    const paper = picture(300, 200, () => RED);
    const torn = withScrapEdge(paper, 'torn', 7);
    const firstRows = Array.from({ length: 50 }, (_, step) =>
      [...Array(20).keys()].find((y) => pixel(torn, 25 + step * 5, y)[3] > 127),
    );
    expect(new Set(firstRows).size).toBeGreaterThan(2);
    const middle = reframed(torn, { x: 20, y: 20, width: 260, height: 160 });
    expect(bytesOf(middle)).toBe(bytesOf(picture(260, 160, () => RED)));
    expect(bytesOf(withScrapEdge(paper, 'torn', 7))).toBe(bytesOf(torn));
    expect(bytesOf(withScrapEdge(paper, 'torn', 8))).not.toBe(bytesOf(torn));
  });

  it('does not tear a thin strip away', () => {
    expect(
      areaOf(
        withScrapEdge(
          picture(600, 12, () => RED),
          'torn',
          1,
        ),
      ),
    ).toBeGreaterThan(600 * 8);
  });
});

describe('splitting a sheet', () => {
  it('gives each sticker once, in reading order', () => {
    const count = fc.integer({ min: 1, max: 4 });
    fc.assert(
      fc.property(count, count, fc.nat(), (columns, rows, seed) => {
        const boxes = Array.from({ length: columns * rows }, (_, at) => {
          const slip = (index) => Math.floor(chance(seed + index, at) * 8);
          return [
            (at % columns) * 40 + 2 + slip(0),
            Math.floor(at / columns) * 40 + 2 + slip(1),
            16 + slip(2),
            16 + slip(3),
          ];
        });
        const sheet = picture(160, 160, (x, y) => (boxes.some((box) => within(x, y, box)) ? RED : CLEAR));
        expect(splitSheet(sheet).map(boxOf)).toEqual(boxes);
        expect(countStickers(sheet)).toBe(boxes.length);
      }),
      { ...SEEDED, numRuns: 15 },
    );
  });

  it('keeps a dot with its letter, and a neighbour out of a sticker’s box', () => {
    const parts = [
      [10, 14, 20, 200],
      [10, 10, 20, 2],
      [10, 194, 200, 20],
    ];
    const sheet = picture(400, 400, (x, y) => {
      if (within(x, y, [80, 60, 80, 80])) return WHITE;
      return parts.some((box) => within(x, y, box)) ? RED : CLEAR;
    });
    const [letter, square, ...others] = splitSheet(sheet);
    expect([boxOf(letter), boxOf(square), others]).toEqual([[10, 10, 200, 204], [80, 60, 80, 80], []]);
    expect(pixel(letter, 120, 100)).toEqual(CLEAR);
  });

  it('refuses confetti', () => {
    const sheet = picture(200, 200, (x, y) => (x % 10 < 4 && y % 10 < 4 ? RED : CLEAR));
    expect(() => splitSheet(sheet)).toThrow(`up to ${MAX_SHEET_STICKERS} stickers`);
  });
});

it('copes with a picture of any size, down to one pixel', () => {
  const side = fc.integer({ min: 1, max: 5 });
  fc.assert(
    fc.property(side, side, fc.constantFrom('plain', 'border', 'torn'), (width, height, edge) => {
      const photo = picture(width, height, (_x, _y, at) => (at % 2 ? RED : WHITE));
      const lifted = cutOut(photo, { by: 'lifting', tolerance: suggestedTolerance(photo) ?? 0 });
      const scrap = withScrapEdge(lifted ?? photo, edge, 1);
      expect(scrap.data).toHaveLength(scrap.width * scrap.height * 4);
      expect(splitSheet(photo)).toHaveLength(1);
    }),
    SEEDED,
  );
});
