import { DEFAULT_PAPER } from '@junk-journal/rules';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distance, frameAround } from '../editing';
import { localToPage, pageToLocal } from '../geometry';
import { anyBlock, between, block, SEEDED } from '../testing/arbitraries';
import {
  contactsAfter,
  handlePoint,
  IDLE,
  MAX_ZOOM,
  restingView,
  selectTool,
  shownFrame,
  stretched,
  toPage,
  toScreen,
  traceTool,
} from '.';

const size = { width: 390, height: 660 };
const view = restingView(size);

const stageOf = (elements, fields = {}) => ({
  elements,
  selectedIds: [],
  background: { ...DEFAULT_PAPER, type: 'solid' },
  view,
  desk: { ...size, rest: view, lift: 0 },
  solidity: {
    pictureAlphaAt: () => 1,
    shapeContains: ({ width, height }, { x, y }) => Math.abs(x) <= width / 2 && Math.abs(y) <= height / 2,
  },
  prefersPen: false,
  ...fields,
});

const finger = (id, x, y, kind = 'finger') => ({ id, kind, pressure: 0.5, ...toScreen(view, { x, y }) });

/** Plays lists of contacts to a tool, and gives each gesture and outcome. */
function play(tool, stage, frames) {
  const [gestures, outcomes] = [[], []];
  for (const contacts of frames) {
    const { gesture, outcome } = tool(gestures.at(-1) ?? IDLE, contacts, stage);
    gestures.push(gesture);
    if (outcome) outcomes.push(outcome);
  }
  return { gestures, outcomes };
}

describe.each(Object.entries({ selectTool, traceTool }))('%s', (_, tool) => {
  it('comes to rest with at most one outcome a gesture, and finite numbers, whatever the fingers do', () => {
    const anyContacts = fc.uniqueArray(
      fc.tuple(between(0, 2), between(-200, 1300), between(-200, 1700)).map((parts) => finger(...parts)),
      { minLength: 1, selector: ({ id }) => id },
    );
    fc.assert(
      fc.property(
        fc.array(anyBlock, { maxLength: 4 }),
        fc.boolean(),
        fc.array(anyContacts, { maxLength: 12 }),
        (elements, isSelected, frames) => {
          const stage = stageOf(elements, {
            selectedIds: isSelected ? elements.slice(0, 2).map(({ id }) => id) : [],
          });
          const { gestures, outcomes } = play(tool, stage, [...frames, []]);
          expect(gestures.at(-1)).toBe(IDLE);
          expect(outcomes.length).toBeLessThanOrEqual(1);
          JSON.stringify([gestures, outcomes], (_key, value) => {
            if (typeof value === 'number' && !Number.isFinite(value))
              throw new Error(`${value} in a gesture`);
            return value;
          });
          for (const { view: zoomed = view } of gestures) {
            expect(zoomed.scale).toBeGreaterThanOrEqual(view.scale);
            expect(zoomed.scale).toBeLessThanOrEqual(view.scale * MAX_ZOOM);
          }
        },
      ),
      SEEDED,
    );
  });
});

describe('the select tool', () => {
  const nearMiddle = fc.record({ x: between(400, 680), y: between(580, 860) });

  it('keeps an element under both fingers, unless it has snapped to 45°', () => {
    fc.assert(
      fc.property(nearMiddle, nearMiddle, between(0, 359), (c, d, rotation) => {
        fc.pre(distance(c, d) > 30);
        const element = block({ rotation });
        const [a, b] = [
          { x: 490, y: 700 },
          { x: 590, y: 740 },
        ];
        const pair = (first, second) => [finger(0, first.x, first.y), finger(1, second.x, second.y)];
        const stage = stageOf([element], { selectedIds: [element.id] });
        const [{ pose }] = play(selectTool, stage, [[pair(a, b)[0]], pair(a, b), pair(c, d), []]).outcomes;
        const { placement } = pose.members[0];
        if (pose.guides.angle) return void expect(Math.abs(placement.rotation % 45)).toBe(0);
        expect(distance(localToPage(placement, pageToLocal(element, a)), c)).toBeLessThan(1e-6);
        expect(distance(localToPage(placement, pageToLocal(element, b)), d)).toBeLessThan(1e-6);
      }),
      SEEDED,
    );
  });

  it('carries on from where the element is when a finger joins or leaves', () => {
    const element = block({ x: 200, y: 200 });
    const frames = [
      [finger(0, 200, 200)],
      [finger(0, 300, 200)],
      [finger(0, 300, 200), finger(1, 400, 200)],
      [finger(0, 300, 200), finger(1, 500, 200)],
      [finger(1, 500, 200)],
      [finger(1, 500, 300)],
      [],
    ];
    const { outcomes } = play(selectTool, stageOf([element]), frames);
    const placement = { x: expect.closeTo(300), y: expect.closeTo(300), scale: expect.closeTo(2) };
    expect(outcomes).toMatchObject([{ kind: 'place', pose: { members: [{ placement }] } }]);
  });

  it('never takes a touch of a handle for a tap on what lies under it, and follows its slightest pull', () => {
    const element = block();
    const stage = stageOf([element], { selectedIds: [element.id] });
    const knob = handlePoint(shownFrame(frameAround([element]), view), {
      kind: 'turn',
      side: { x: 0, y: -1 },
    });
    const beside = (gap) => [{ ...finger(0, 0, 0), x: knob.x + gap, y: knob.y }];
    const outcomesOf = (...gaps) => play(selectTool, stage, [...gaps.map(beside), []]).outcomes;
    expect(outcomesOf(0, 1)).toEqual([]);
    expect(outcomesOf(0, 5.5)).toMatchObject([{ kind: 'place' }]);
    expect(outcomesOf(20, 21)).toMatchObject([{ kind: 'tap' }]);
  });

  it('takes a tremor for a tap, and two fingers beside the selection for a zoom', () => {
    const stage = stageOf([block()]);
    expect(
      play(selectTool, stage, [[finger(0, 540, 720)], [finger(0, 548, 720)], []]).outcomes,
    ).toMatchObject([{ kind: 'tap' }]);
    const apart = (gap) => [finger(0, 300 - gap, 300), finger(1, 300 + gap, 300)];
    const { gestures, outcomes } = play(selectTool, stage, [apart(50), apart(150), []]);
    expect(outcomes).toEqual([]);
    expect(toPage(gestures[1].view, apart(150)[0])).toEqual({
      x: expect.closeTo(250),
      y: expect.closeTo(300),
    });
  });

  it('stretches from the opposite side, however the element is turned or flipped', () => {
    fc.assert(
      fc.property(between(0, 359), fc.boolean(), between(-200, 300), (rotation, flipped, pull) => {
        const element = block({ rotation, flipped, scale: 1.5 });
        const right = flipped ? -1 : 1;
        const edge = (shown, side) => localToPage(shown, { x: (side * shown.payload.width) / 2, y: 0 });
        const to = localToPage(element, { x: right * (150 + pull), y: 0 });
        const after = stretched(element, { x: 1, y: 0 }, edge(element, right), to);
        expect(distance(edge(after, right), to)).toBeLessThan(0.1);
        expect(distance(edge(after, -right), edge(element, -right))).toBeLessThan(0.1);
        expect(after.payload.height).toBe(200);
      }),
      SEEDED,
    );
  });
});

describe('the trace tool', () => {
  const joinedAfter = (x) =>
    play(traceTool, stageOf([]), [
      [finger(0, 100, 100)],
      [finger(0, x, 100)],
      [finger(0, x, 100), finger(1, 900, 900)],
      [],
    ]).outcomes;

  it('drops the start of a pinch, but keeps a real line that a second finger interrupts', () => {
    expect(joinedAfter(160)).toEqual([]);
    expect(joinedAfter(700.04)).toEqual([
      {
        kind: 'trace',
        points: [
          [100, 100, 0.5],
          [700, 100, 0.5],
        ],
      },
    ]);
  });

  it('leaves nothing from beside the page, or from a hand just after a pen', () => {
    expect(play(traceTool, stageOf([]), [[finger(0, 500, 1600)], []]).outcomes).toEqual([]);
    expect(play(traceTool, stageOf([], { prefersPen: true }), [[finger(0, 500, 500)], []]).outcomes).toEqual(
      [],
    );
  });
});

it('counts only the pen while one is down, and never a palm', () => {
  const [hand, pen, palm] = [finger(0, 0, 0), finger(1, 9, 9, 'pen'), finger(2, 5, 5, 'palm')];
  const after = (...reports) =>
    reports.reduce((held, [phase, contact]) => contactsAfter(held, { phase, changed: [contact] }), []);
  expect(after(['down', palm], ['move', palm])).toEqual([]);
  expect(after(['down', hand], ['move', { ...hand, kind: 'palm' }])).toEqual([]);
  expect(after(['down', hand], ['down', pen], ['move', hand])).toEqual([pen]);
  expect(after(['down', pen], ['down', hand], ['up', pen], ['move', hand])).toEqual([]);
});
