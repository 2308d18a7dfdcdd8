import { PAGE_SIZE, PICTURE_EDGES, picturePayloadSchema } from '@junk-journal/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { croppedPart, movedCrop, pulledCrop, reshapedCrop, withCrop, withEdge } from './picture-fit';
import { pictureFrame } from './picture-frame';
import { scatter } from './scatter';

const RUNS = { seed: 3, numRuns: 200 };
const side = fc.integer({ min: 20, max: 2048 });
const size = fc.record({ width: side, height: side });
const pull = fc.record({
  x: fc.integer({ min: -3000, max: 3000 }),
  y: fc.integer({ min: -3000, max: 3000 }),
});
const corner = fc.record({ x: fc.constantFrom(-1, 1), y: fc.constantFrom(-1, 1) });
const squareEdge = fc.constantFrom(...PICTURE_EDGES.filter((edge) => edge !== 'circle'));

test('an edge is laid around the picture, and taking it off restores the size', () => {
  fc.assert(
    fc.property(size, squareEdge, (picture, edge) => {
      const framed = withEdge(picture, edge);
      for (const got of [pictureFrame(framed).window, withEdge(framed, 'plain')]) {
        expect(got.width).toBeCloseTo(picture.width, 1);
        expect(got.height).toBeCloseTo(picture.height, 1);
      }
    }),
    RUNS,
  );
  expect(withEdge({ width: 600, height: 400 }, 'circle')).toMatchObject({ width: 400, height: 400 });
});

test('a crop stays inside its image and keeps a fixed ratio, however it is pulled', () => {
  const ratio = fc.constantFrom(undefined, 1, 16 / 9);
  fc.assert(
    fc.property(
      size,
      ratio,
      fc.array(fc.tuple(corner, pull, pull), { maxLength: 5 }),
      (image, fixed, moves) => {
        let part = reshapedCrop({ x: 0, y: 0, ...image }, image, fixed ?? 1);
        for (const [grip, by, to] of moves)
          part = pulledCrop(movedCrop(part, image, to), image, grip, by, fixed);
        expect(
          Math.min(part.x, part.y, image.width - part.x - part.width, image.height - part.y - part.height),
        ).toBeGreaterThan(-1e-6);
        expect(Math.min(part.width, part.height)).toBeGreaterThan(0);
        if (fixed) expect(part.width / part.height).toBeCloseTo(fixed);
      },
    ),
    RUNS,
  );
});

test('the page shows exactly the part that was cropped, inside any edge', () => {
  fc.assert(
    fc.property(size, squareEdge, corner, pull, (image, edge, grip, by) => {
      const part = pulledCrop({ x: 0, y: 0, ...image }, image, grip, by);
      const cropped = picturePayloadSchema.parse(withCrop({ width: 600, height: 400, edge }, image, part));
      const shown = croppedPart(cropped, image);
      for (const field of ['x', 'y', 'width', 'height']) expect(shown[field]).toBeCloseTo(part[field], 0);
    }),
    RUNS,
  );
});

test('photos that are added together all lie on the page, and none hides another', () => {
  for (let count = 1; count <= 30; count++) {
    const spots = Array.from({ length: count }, (_, index) => scatter(index, count));
    for (const [index, { x, y, side: length }] of spots.entries()) {
      expect(Math.min(x, y, PAGE_SIZE.width - x, PAGE_SIZE.height - y)).toBeGreaterThanOrEqual(length / 2);
      for (const other of spots.slice(0, index))
        expect(Math.hypot(other.x - x, other.y - y)).toBeGreaterThan(length * 0.9);
    }
  }
});
