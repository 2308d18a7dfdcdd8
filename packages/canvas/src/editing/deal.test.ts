import { freshElement } from '@junk-journal/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { overlapOfBoxes } from '../geometry/box';
import { pageBounds } from '../geometry/element-box';
import { dealtOnto } from './deal';

const picture = (width, height, fields = {}) =>
  freshElement(
    { kind: 'image', payload: { assetId: 'a', width, height } },
    { id: 'e', pageId: 'p', ...fields },
  );

test('the first thing goes in the middle, backdrop or none, and the next ones beside it', () => {
  const backdrop = picture(1080, 1440, { locked: true });
  for (const present of [[], [backdrop]]) {
    const [first, ...others] = dealtOnto(present, Array(3).fill([picture(600, 400)]));
    expect(first).toMatchObject({ x: 540, y: 720 });
    for (const other of others) expect(overlapOfBoxes(pageBounds(first), pageBounds(other))).toBeNull();
    expect(overlapOfBoxes(...others.map(pageBounds))).toBeNull();
  }
});

test('whatever fits stays on the page, and a group keeps its layout', () => {
  const side = fc.integer({ min: 1, max: 900 });
  fc.assert(
    fc.property(fc.array(fc.tuple(side, side), { maxLength: 12 }), (sizes) => {
      const groups = sizes.map((size) => [picture(...size), picture(...size, { x: 600, y: 800 })]);
      dealtOnto([], groups).forEach((element, at, all) => {
        const { x, y, width, height } = pageBounds(element);
        expect(Math.min(x, y, 1080 - x - width, 1440 - y - height)).toBeGreaterThanOrEqual(0);
        if (at % 2 === 1) expect(element.x - all[at - 1].x).toBeCloseTo(60, 1);
      });
    }),
    { seed: 3, numRuns: 30 },
  );
});
