import { family, type Design, type Draw, type Size } from '../piece';
import { contourMap, seaChart, starChart, townPlan } from '../kit/charts';
import { paper, streaked } from '../kit/finishes';
import { blob, cornersOf, heart, polygon, ringOf, torn } from '../kit/outlines';
import { COLOURS, darker, type Colour } from '../kit/palette';
import { PRINTS, type PrintName } from '../kit/prints';
import { RULINGS, type RulingName } from '../kit/rulings';
import { card, TEARS, tornSheet, type TearName } from '../kit/sheets';
import { circle, clipped, faded, HOLE, path, pen, placed, punched, rect, times } from '../kit/svg';

const SIZES = { tall: [520, 680], wide: [700, 460], square: [560, 560], strip: [860, 220] } satisfies Record<
  string,
  Size
>;
type Cut = [TearName, keyof typeof SIZES];

const scrap = (
  title: string,
  [tear, size]: Cut,
  ground: Colour,
  age: number,
  printing: Draw,
  tags = '',
): Design => ({
  title,
  tags: `${ground} ${tags}`,
  size: SIZES[size],
  draw: (w, h, random) => tornSheet(w, h, TEARS[tear], COLOURS[ground], age, random, printing(w, h, random)),
});

// prettier-ignore
const STATIONERY: [title: string, RulingName, Cut, ground: Colour, age: number][] = [
  ['Tea-stained', 'blank', ['all', 'tall'], 'cream', 0.7], ['Kraft', 'blank', ['all', 'wide'], 'kraft', 0.25],
  ['Ivory', 'blank', ['ends', 'square'], 'ivory', 0.15], ['Parchment', 'blank', ['shard', 'wide'], 'manila', 0.9],
  ['Kraft strip', 'blank', ['ends', 'strip'], 'kraft', 0.2], ['Cream strip', 'blank', ['all', 'strip'], 'ivory', 0.35],
  ['Black sugar paper', 'blank', ['shard', 'square'], 'charcoal', 0.05], ['Sage corner', 'blank', ['corner', 'square'], 'sage', 0.2],
  ['Blush', 'blank', ['shard', 'tall'], 'blush', 0.15], ['Lined', 'ruled', ['foot', 'tall'], 'white', 0.2],
  ['Old exercise book', 'ruled', ['all', 'wide'], 'cream', 0.5], ['Squared', 'squared', ['shard', 'square'], 'white', 0.15],
  ['Graph', 'graph', ['corner', 'square'], 'mint', 0.2], ['Dotted', 'dotted', ['ends', 'wide'], 'ivory', 0.15],
  ['Blank ledger', 'ledger', ['spine', 'tall'], 'cream', 0.45], ['Copybook', 'copybook', ['foot', 'wide'], 'ivory', 0.3],
  ['Squared strip', 'squared', ['all', 'strip'], 'cream', 0.3],
];

// prettier-ignore
const WRAPPINGS: [PrintName, Cut, ground: Colour, ink: Colour][] = [
  ['rosebuds', ['shard', 'tall'], 'cream', 'rose'], ['gingham', ['corner', 'square'], 'ivory', 'red'],
  ['sprigs', ['all', 'tall'], 'forest', 'mint'], ['ticking', ['ends', 'wide'], 'ivory', 'navy'],
  ['polka', ['shard', 'square'], 'kraft', 'ivory'], ['daisies', ['all', 'strip'], 'sky', 'white'],
  ['moons', ['corner', 'square'], 'navy', 'butter'], ['harlequin', ['all', 'wide'], 'cream', 'rust'],
  ['tartan', ['shard', 'wide'], 'tea', 'wine'], ['scallop', ['ends', 'strip'], 'mustard', 'ivory'],
];

const punchedLeaf = (
  title: string,
  ruling: RulingName,
  hole: (y: number) => string,
  step: number,
): Design => ({
  title,
  tags: 'notebook holes notes',
  size: SIZES.tall,
  draw: (w, h, random) =>
    punched(
      card(
        torn(cornersOf(w, h), [0, 0, 0, 16], random),
        COLOURS.white,
        0.18,
        random,
        RULINGS[ruling](w, h, COLOURS.blue),
      ),
      times(h / step - 0.6, (at) => hole(step * (at + 0.6))),
    ),
});

const burnt: Draw = (w, h, random) => {
  const outline = torn(TEARS.shard.corners(w, h), [60], random);
  const scorch = times(9, (band) =>
    path(outline, pen(darker(COLOURS.rust, band / 9), 76 - band * 8, { opacity: 0.1 + band * 0.04 })),
  );
  return card(outline, COLOURS.cream, 0.7, random, scorch);
};

const corrugated: Draw = (w, h) =>
  times(
    w / 22,
    (at) => rect(at * 22, 0, 9, h, darker(COLOURS.kraft, 0.22)) + rect(at * 22 + 13, 0, 4, h, COLOURS.tea),
  );

export const scraps = family({ category: 'scraps', noun: 'scrap', tags: 'torn ripped paper layer' }, [
  ...STATIONERY.map(([title, ruling, cut, ground, age]) =>
    scrap(title, cut, ground, age, (w, h) => RULINGS[ruling](w, h, COLOURS.blue), 'notes writing'),
  ),
  punchedLeaf('Spiral-bound', 'ruled', (y) => circle(32, y, 10, HOLE) + rect(0, y - 3, 30, 6, HOLE), 40),
  punchedLeaf('Ring binder', 'squared', (y) => circle(44, y, 14, HOLE), 160),
  ...WRAPPINGS.map(([print, cut, ground, ink]) =>
    scrap(
      `${print} wrapping`,
      cut,
      ground,
      0.25,
      (w, h, random) => PRINTS[print](w, h, COLOURS[ink], random),
      'pattern wallpaper',
    ),
  ),
  scrap(
    'Sea chart',
    ['all', 'wide'],
    'cream',
    0.5,
    seaChart(COLOURS.sky, [COLOURS.cream], 'The Quiet Sound', [
      [0.16, 0.2, 0.24],
      [0.85, 0.1, 0.17],
    ]),
    'map travel',
  ),
  scrap('Street map', ['shard', 'square'], 'cream', 0.4, townPlan(COLOURS.peach, 18, 84), 'city travel'),
  scrap('Walking map', ['all', 'tall'], 'cream', 0.3, contourMap(COLOURS.mint, COLOURS.kraft), 'hike travel'),
  scrap(
    'Star chart',
    ['corner', 'square'],
    'navy',
    0.15,
    starChart(COLOURS.navy, COLOURS.butter, 0.62),
    'map night',
  ),
  scrap('Corrugated', ['shard', 'wide'], 'kraft', 0.3, corrugated, 'cardboard'),
  { title: 'Burnt', tags: 'scorched old', size: SIZES.tall, draw: burnt },
  {
    title: 'Vellum',
    tags: 'tracing translucent tissue',
    size: SIZES.tall,
    draw: (w, h, random) =>
      faded(
        0.6,
        streaked('0.03', 0.8, 0.6, random, path(torn(cornersOf(w, h), [14], random), COLOURS.white)),
      ),
  },
  {
    title: 'Round',
    tags: 'circle',
    size: [520, 520],
    draw: (w, h, random) =>
      tornSheet(
        w,
        h,
        { corners: () => ringOf(11, () => w / 2, [w / 2, h / 2]), depths: [18] },
        COLOURS.tea,
        0.4,
        random,
      ),
  },
  {
    title: 'Petal paper',
    tags: 'handmade deckle flower',
    size: SIZES.square,
    draw: (w, h, random) => {
      const petals = times(60, () =>
        path(
          blob(random.between(3, 11), 0.7, random, [random.between(0, w), random.between(0, h)], 6),
          random.pick([COLOURS.rose, COLOURS.sage, COLOURS.lilac, COLOURS.mustard]),
        ),
      );
      return card(torn(cornersOf(w, h), [12], random), COLOURS.white, 0.15, random, faded(0.7, petals));
    },
  },
  {
    title: 'Gingham heart',
    tags: 'love',
    size: [520, 480],
    draw: (w, h, random) =>
      paper(
        0.3,
        random,
        placed(
          w / 2,
          h / 2 - 40,
          clipped(
            heart(270),
            placed(
              -w / 2,
              -h / 2,
              path(polygon(cornersOf(w, h + 60)), COLOURS.ivory) + PRINTS.gingham(w, h + 60, COLOURS.rose),
            ),
          ),
        ),
      ),
  },
]);
