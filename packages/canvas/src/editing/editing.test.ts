import { elementSchema, LIMITS } from '@junk-journal/records';
import { byStacking } from '@junk-journal/rules';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { penDowns } from '../brushes';
import { localToPage } from '../geometry';
import { anyBlock, between, block, nextId, PAGE_ID, SEEDED } from '../testing/arbitraries';
import {
  clamp,
  distanceToLine,
  eraseEdits,
  frameContains,
  frameOf,
  inkEdits,
  mirrored,
  motionAbout,
  movedElements,
  NO_HISTORY,
  planRuns,
  restack,
  sameItems,
  stackAt,
  tidyRuns,
  travelled,
  withEdits,
  withStep,
} from '.';

const anyPage = fc
  .array(anyBlock, { minLength: 1, maxLength: 12 })
  .map((elements) => elements.sort(byStacking));
const idsOf = (elements) => elements.map(({ id }) => id);
const style = { brush: 'pen', colour: '#000000', size: 6, opacity: 1, seed: 3 };

function drawn(runs, elements = []) {
  return runs.reduce((page, points) => {
    const penDown = { points, style, pageId: PAGE_ID, lastInkId: page.at(-1)?.id };
    return withEdits(page, inkEdits(page, penDown, nextId));
  }, elements);
}
const wave = (count, y = 100) => Array.from({ length: count }, (_, at) => [at % 1000, y + (at % 7), 0.5]);
const pagePoints = (ink) => ink.payload.points.map(([x, y]) => localToPage(ink, { x, y }));

describe('moving', () => {
  it('always leaves valid elements, each with a part on the page', () => {
    const anyMotion = fc.record({
      x: between(-9000, 9000),
      y: between(-9000, 9000),
      scale: between(1, 4000),
      turn: between(-999, 999),
    });
    fc.assert(
      fc.property(anyPage, anyMotion, (elements, { x, y, scale, turn }) => {
        for (const moved of movedElements(elements, {
          ...motionAbout(elements[0]),
          shift: { x, y },
          scale: scale / 100,
          turn,
        })) {
          expect(elementSchema.safeParse(moved).error).toBeUndefined();
          expect(
            frameContains(frameOf(moved), { x: clamp(moved.x, 0, 1080), y: clamp(moved.y, 0, 1440) }),
          ).toBe(true);
        }
      }),
      SEEDED,
    );
  });

  it('mirrors a pair as a whole, and twice is not at all', () => {
    const pair = [block({ x: 300, rotation: 20 }), block({ x: 700, rotation: 340 })];
    expect(mirrored(pair)).toMatchObject([
      { x: 700, rotation: 340, flipped: true },
      { x: 300, rotation: 20 },
    ]);
    expect(mirrored(mirrored(pair))).toEqual(pair);
  });
});

describe('stacking', () => {
  it('puts the chosen at the place asked for, even among tied z, and keeps the rest in order', () => {
    fc.assert(
      fc.property(anyPage, fc.nat(), fc.nat(), (elements, mask, spot) => {
        const chosen = idsOf(elements).filter((_, at) => (mask >> at) & 1);
        const order = idsOf(elements).filter((id) => !chosen.includes(id));
        const place = spot % (order.length + 1);
        order.splice(place, 0, ...chosen);
        expect(idsOf(withEdits(elements, stackAt(elements, chosen, place)))).toEqual(order);
      }),
      SEEDED,
    );
  });

  it('steps past the next element that overlaps, with one edit', () => {
    const [mine, far, over, top] = [100, 900, 150, 900].map((x, at) => block({ x, z: at * 1024 }));
    const edits = restack([mine, far, over, top], [mine.id], 'forward');
    expect(edits).toHaveLength(1);
    expect(idsOf(withEdits([mine, far, over, top], edits))).toEqual(idsOf([far, over, mine, top]));
    expect(restack([mine, far], [mine.id], 'backward')).toEqual([]);
  });
});

describe('ink', () => {
  it('fits a full page of handwriting in a few elements', () => {
    const page = drawn(Array.from({ length: 900 }, () => wave(40)));
    expect(page).toHaveLength(8);
    expect(page.flatMap(({ payload }) => penDowns(payload))).toHaveLength(900);
  });

  it('splits a long line with no gap and no point lost', () => {
    const parts = drawn([wave(12_000)]);
    expect(parts.map(({ payload }) => payload.points.length)).toEqual([
      LIMITS.strokePoints,
      LIMITS.strokePoints,
      2002,
    ]);
    expect(pagePoints(parts[1])[0]).toEqual(pagePoints(parts[0]).at(-1));
    for (const part of parts) expect(elementSchema.safeParse(part).error).toBeUndefined();
  });

  it('starts a new element after another style, or once the last has been turned', () => {
    const [ink] = drawn([wave(5)]);
    expect(drawn([wave(5)], [{ ...ink, rotation: 5 }])).toHaveLength(2);
    expect(drawn([wave(5)], [{ ...ink, payload: { ...ink.payload, size: 7 } }])).toHaveLength(2);
  });
});

describe('the eraser', () => {
  const anyLine = fc.array(fc.tuple(between(0, 400), between(0, 400), fc.constant(0.5)), {
    minLength: 2,
    maxLength: 12,
  });

  it('takes all the ink under it and none far from it, however the ink has been placed', () => {
    fc.assert(
      fc.property(
        fc.array(anyLine, { minLength: 1, maxLength: 3 }),
        anyLine,
        between(0, 359),
        between(5, 20),
        (runs, rubbing, rotation, tenths) => {
          const ink = { ...drawn(runs)[0], rotation, scale: tenths / 10 };
          const others = [block({ x: 200, y: 200 }), { ...ink, id: nextId(), locked: true }];
          const path = rubbing.map(([x, y]) => ({ x, y }));
          const edits = eraseEdits([ink, ...others], path, 40, nextId);
          expect(edits.every(({ before }) => before === ink)).toBe(true);

          const left = withEdits([ink], edits);
          for (const kept of left) expect(elementSchema.safeParse(kept).error).toBeUndefined();
          const kept = left.flatMap(pagePoints);
          const reach = 20 + 3 * ink.scale;
          expect(kept.filter((point) => distanceToLine(point, path) < reach - 0.01)).toEqual([]);
          const far = pagePoints(ink).filter((point) => distanceToLine(point, path) > reach * 1.3);
          expect(kept).toEqual(expect.arrayContaining(far));
        },
      ),
      SEEDED,
    );
  });

  it('spills into a second element when the cut ends overfill the first', () => {
    const zigzag = Array.from({ length: LIMITS.strokePoints }, (_, at) => [(at % 2) * 200, at / 5, 0.5]);
    const page = drawn([zigzag]);
    const left = withEdits(
      page,
      eraseEdits(
        page,
        [
          { x: 100, y: 0 },
          { x: 100, y: 100 },
        ],
        40,
        nextId,
      ),
    );
    expect(left).toHaveLength(2);
    for (const kept of left) expect(elementSchema.safeParse(kept).error).toBeUndefined();
  });
});

describe('runs', () => {
  const full = Array.from({ length: 300 }, () => block());
  const repainted = (before, after) =>
    after
      .filter((run) => !before.some((old) => sameItems(old.elements, run.elements)))
      .flatMap((run) => run.elements);

  it('repaint a sixth of a full page to pick an element up, it alone to drop it, and nothing to let it go', () => {
    const resting = planRuns([], full, [], false);
    const held = planRuns(resting, full, [full[170].id], true);
    expect(repainted(resting, held)).toHaveLength(50);
    const moved = full.with(170, { ...full[170], x: 1 });
    const dropped = planRuns(held, moved, [full[170].id], false);
    expect(repainted(held, dropped)).toEqual([moved[170]]);
    expect(repainted(dropped, planRuns(dropped, moved, [], false))).toEqual([]);
  });

  it('stay few, and in stacking order, whatever is selected and changed', () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.array(between(0, 299), { maxLength: 6 }), fc.boolean()), { maxLength: 20 }),
        (steps) => {
          let [runs, page] = [[], full];
          for (const [places, isTidied] of steps) {
            page = page.map((element, at) => (places.includes(at) ? { ...element } : element));
            runs = planRuns(
              runs,
              page,
              places.map((at) => page[at].id),
              false,
            );
            if (isTidied) runs = tidyRuns(runs);
            expect(
              sameItems(
                runs.flatMap((run) => run.elements),
                page,
              ),
            ).toBe(true);
            expect(runs.length).toBeLessThanOrEqual(14);
          }
        },
      ),
      { ...SEEDED, numRuns: 40 },
    );
  });

  it('gather a scattered selection on top only while it is held', () => {
    const scattered = [3, 40, 90, 200].map((at) => full[at]);
    expect(planRuns([], full, idsOf(scattered), true).at(-1)).toEqual({ elements: scattered, lifted: true });
    expect(planRuns([], full, idsOf(scattered), false).some(({ lifted }) => lifted)).toBe(false);
  });
});

it('history keeps a hundred steps, and a new one ends redo', () => {
  const history = Array.from({ length: 130 }, (_, step) => step + 1).reduce(withStep, NO_HISTORY);
  expect([history.undo.length, history.undo[0]]).toEqual([100, 31]);
  const undone = travelled(history, 'undo', 130, -130);
  expect([undone.undo.at(-1), undone.redo]).toEqual([129, [-130]]);
  expect(withStep(undone, 200).redo).toEqual([]);
});
