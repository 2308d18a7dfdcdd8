import { centred, family, type Design, type Draw } from '../piece';
import { dry, warped, watery, worn } from '../kit/finishes';
import { blob, heart, polar } from '../kit/outlines';
import { COLOURS, type Colour } from '../kit/palette';
import { PRINTS, type PrintName } from '../kit/prints';
import { cycle, type Random } from '../kit/random';
import { circle, clipped, dashed, faded, grid, path, pen, placed, rect, room, times } from '../kit/svg';

const COFFEE = '#8a5a2b';
const SWATCHES: Colour[] = ['rose', 'rust', 'mustard', 'olive', 'teal', 'navy'];

const spatter = (count: number, reach: number, colour: string, random: Random) =>
  times(count, () =>
    path(
      blob(
        1.5 + 13 * random.between(0, 1) ** 5,
        0.25,
        random,
        polar(reach * random.between(0.1, 1), random.between(0, 1)),
        7,
      ),
      colour,
    ),
  );

const pool = (first: Colour, second: Colour) =>
  centred(
    `${first} watercolour`,
    `wash blob ${second}`,
    [620, 560],
    (random) =>
      watery(60, random, path(blob(215, 0.2, random, [-24, -8]), COLOURS[first])) +
      faded(0.7, watery(70, random, path(blob(125, 0.3, random, [95, 70]), COLOURS[second]))) +
      faded(0.6, spatter(16, 262, COLOURS[first], random)),
  );

const swipe = (colour: Colour, d: string, width: number, title: string, height = 260) =>
  centred(title, `brush stroke acrylic ${colour}`, [720, height], (random) =>
    dry(random, room(-350, -height / 2, 700, height) + path(d, pen(COLOURS[colour], width))),
  );

const cupRing = (random: Random) =>
  faded(
    0.75,
    watery(9, random, circle(0, 0, 180, pen(COFFEE, 9)), circle(4, 3, 176, dashed(COFFEE, 20, 330, 420))),
    faded(0.12, circle(0, 0, 178, COFFEE)),
  );

const stencil = (print: PrintName, colour: Colour): Design => {
  const draw: Draw = (w, h, random) =>
    worn(
      0.9,
      random,
      clipped(blob(w * 0.42, 0.2, random, [w / 2, h / 2]), PRINTS[print](w, h, COLOURS[colour], random)),
    );
  return { title: `${print} stencil`, tags: 'mixed media texture', size: [560, 560], draw };
};

export const paint = family({ category: 'paint', tags: 'paint stain art', flat: true }, [
  pool('rose', 'peach'),
  pool('sage', 'teal'),
  pool('blue', 'lilac'),
  pool('mustard', 'rust'),
  pool('plum', 'navy'),
  centred('Watercolour heart', 'love', [480, 460], (random) =>
    watery(20, random, path(heart(200), COLOURS.red)),
  ),
  centred('Watercolour band', 'wash header', [800, 240], (random) =>
    watery(44, random, rect(-360, -76, 720, 152, COLOURS.teal, 50)),
  ),
  centred('Watercolour rainbow', 'arch', [600, 380], (random) =>
    (['rose', 'mustard', 'sage', 'blue'] as const)
      .map((colour, at) =>
        watery(
          14,
          random,
          room(-280, -150, 560, 300),
          path(`M${at * 56 - 250} 130a1 1 0 0 1 ${500 - at * 112} 0`, pen(COLOURS[colour], 46)),
        ),
      )
      .join(''),
  ),
  centred('Paint swatches', 'palette watercolour', [620, 420], (random) =>
    grid(3, 2, (x, y) =>
      watery(
        18,
        random,
        rect(x * 196 - 280, y * 196 - 182, 168, 168, COLOURS[cycle(SWATCHES, y * 3 + x)], 22),
      ),
    ),
  ),
  swipe('blush', 'M-260 10Q0-20 260 0', 130, 'Blush brush stroke'),
  swipe('gold', 'M-290 30Q0-50 290-10', 76, 'Gold brush stroke'),
  swipe('white', 'M-250-110L240-130L-250 10L250-10L-230 130L230 110', 110, 'Gesso patch', 440),
  swipe('charcoal', 'M40-200C-260-230-270 200 0 205C260 200 250-130 110-170', 54, 'Ink circle', 520),
  swipe('forest', 'M-290 50L-170-50L-110 50L10-50L70 50L190-50L290 30', 60, 'Green zigzag stroke'),
  centred('Coffee ring', 'cup mug', [420, 420], cupRing),
  centred(
    'Two tea rings',
    'cup coffee',
    [600, 520],
    (random) =>
      placed(-80, -44, cupRing(random)) +
      placed(90, 54, cupRing(random), 130) +
      faded(0.5, spatter(10, 240, COFFEE, random)),
  ),
  centred('Coffee spill', 'tea', [560, 560], (random) =>
    faded(0.6, watery(70, random, path(blob(180, 0.35, random), COFFEE)), spatter(30, 260, COFFEE, random)),
  ),
  centred('Ink blot', 'splat', [480, 480], (random) =>
    warped(
      0.05,
      14,
      random,
      path(blob(105, 0.55, random, [0, 0], 30), COLOURS.navy),
      spatter(46, 215, COLOURS.navy, random),
    ),
  ),
  centred('Black spatter', 'ink speckle', [600, 600], (random) => spatter(170, 285, COLOURS.ink, random)),
  centred('Gold spatter', 'speckle glitter', [600, 600], (random) => spatter(260, 285, COLOURS.gold, random)),
  centred('Paint drips', 'run', [620, 440], (random) =>
    watery(
      12,
      random,
      rect(-290, -200, 580, 90, COLOURS.wine, 30),
      times(11, (at) =>
        rect(at * 50 - 262, -150, random.between(12, 26), random.between(70, 350), COLOURS.wine, 12),
      ),
    ),
  ),
  stencil('harlequin', 'charcoal'),
  stencil('polka', 'white'),
  stencil('scallop', 'teal'),
]);
