import { heart, leaf } from './outlines';
import { COLOURS, darker, mix } from './palette';
import type { Random } from './random';
import { bloom, petal, stem, turned, varied, veinedLeaf, type Bloom } from './stems';
import { around, circle, ellipse, line, mirrored, path, pen, placed, times } from './svg';

/** A plant up to 680 tall and 420 wide, rooted at the origin. */
export type Plant = (random: Random) => string;

const GREEN = '#6f7f4b';
const DEEP = '#4c6645';
const STRAW = '#c4a25f';
const BARK = '#75573a';

const stalk = (length: number, end: string, colour = GREEN, width = 2) =>
  line(0, 0, 0, -length, pen(colour, width)) + placed(0, -length, end);

const bunch = (count: number, spread: number, one: (index: number) => string) =>
  times(count, (index) => turned((index - (count - 1) / 2) * spread, one(index)));

const leafy =
  (
    count: number,
    colour: string,
    part: (colour: string, random: Random) => string,
    angle = 52,
    wood = BARK,
  ): Plant =>
  (random) => {
    const main = stem(550, random.spread(60), wood);
    const leaves = main.row(count, 0.2, 0.96, (side, progress) =>
      turned(
        side * (angle - progress * 14) + random.spread(9),
        part(varied(colour, random), random),
        1 - progress * 0.36,
      ),
    );
    return main.drawn + leaves + main.at(1, part(colour, random), 0, 0.7);
  };

const flower =
  (head: Bloom, leafWidth = 34): Plant =>
  (random) => {
    const main = stem(660 - head.length, random.spread(50), GREEN, 6);
    const side = stem(230, 40, GREEN, 4);
    return (
      main.at(0.26, side.drawn + side.at(1, bloom(head, random), 0, 0.46), 20) +
      main.drawn +
      main.row(4, 0.12, 0.56, (way) => turned(way * 48, veinedLeaf(140, leafWidth, varied(GREEN, random)))) +
      main.at(1, bloom(head, random))
    );
  };

const spikes =
  (count: number, grain: (random: Random) => string, from: number, colour = GREEN): Plant =>
  (random) =>
    bunch(3, 11, (index) => {
      const main = stem(index === 1 ? 620 : 540, (index - 1) * 30, colour, 3.5);
      const blades = main.row(3, 0.16, 0.42, (side) =>
        turned(side * 26, path(leaf(130, 11), varied(colour, random))),
      );
      return (
        main.drawn +
        blades +
        main.row(count, from, 1, (side, progress) => turned(side * 32, grain(random), 1 - progress * 0.35))
      );
    });

const spray =
  (tip: (random: Random) => string, depth: number, colour = GREEN): Plant =>
  (random) => {
    const grow = (length: number, left: number): string =>
      stalk(
        length,
        left === 0
          ? tip(random)
          : bunch(left === depth ? 3 : random.whole(2, 3), 25, () =>
              turned(random.spread(8), grow(length * random.between(0.5, 0.72), left - 1)),
            ),
        colour,
        1.4 + left * 0.8,
      );
    return grow(265, depth);
  };

const fern =
  (colour: string): Plant =>
  (random) => {
    const main = stem(660, 60, darker(colour, 0.25), 4);
    return (
      main.drawn +
      main.row(40, 0.17, 0.99, (side, progress) => {
        const rib = stem(170, -side * 26, colour, 2.5);
        const shade = varied(colour, random);
        const frond =
          rib.drawn +
          rib.row(24, 0.05, 1, (way, out) => turned(way * 58, path(leaf(28 - out * 20, 9 - out * 5), shade)));
        return turned(
          side * (76 - progress * 26),
          frond,
          Math.min(0.75 + progress * 2, 1.28 - progress * 1.14),
        );
      })
    );
  };

const bells =
  (colour: string, length: number): Plant =>
  (random) => {
    const main = stem(620, 110, GREEN, 4);
    const bell = () =>
      path(
        `M0 0C26 0 20 ${-length * 0.7} 30 ${-length}l-17 6l-13-10l-13 10l-17-6C-20 ${-length * 0.7}-26 0 0 0Z`,
        {
          fill: varied(colour, random, 0.1),
          stroke: darker(colour, 0.3),
        },
      );
    return (
      turned(-13, veinedLeaf(440, 70, DEEP)) +
      turned(17, veinedLeaf(300, 52, GREEN)) +
      main.drawn +
      main.row(10, 0.5, 1, (side, progress) =>
        turned(side * 80, stalk(30, turned(side * 60, bell())), 1.1 - progress * 0.45),
      )
    );
  };

const umbel =
  (rays: number, spread: number, tip: (random: Random) => string): Plant =>
  (random) => {
    const main = stem(480, random.spread(30), GREEN, 5);
    const head = bunch(rays, spread, () => stalk(random.between(110, 150), tip(random), '#8d9268', 1.6));
    return (
      main.drawn +
      main.at(0.14, fern(GREEN)(random), -38, 0.34) +
      main.at(0.26, fern(GREEN)(random), 30, 0.3) +
      main.at(1, head)
    );
  };

const dots = (count: number, reach: number, size: number, colour: string) => (random: Random) =>
  times(count, () =>
    circle(random.spread(reach), random.spread(reach), size, {
      fill: varied(colour, random, 0.12),
      stroke: darker(colour, 0.3),
      'stroke-width': 0.7,
    }),
  );
const floret = (petals: number, length: number, colour: string, eye: string) => (random: Random) =>
  bloom({ petals, length, width: length * 0.6, colour, eye, eyeSize: length / 5 }, random);
const head = (
  petals: number,
  length: number,
  width: number,
  colour: string,
  eye: string,
  eyeSize: number,
): Bloom => ({ petals, length, width, colour, eye, eyeSize });
const ginkgo = (colour: string) =>
  stalk(
    60,
    path('M0 0Q-12-40-78-62Q-52-122-6-112L0-84L7-113Q56-120 78-62Q12-40 0 0Z', colour) +
      bunch(11, 9, () => line(0, -8, 0, -92, pen(darker(colour, 0.3), 1, { opacity: 0.4 }))),
    colour,
    3,
  );
const oak = (colour: string) =>
  mirrored(path('M-1 0Q34-14 18-38Q58-44 28-76Q72-92 28-118Q52-150 16-152Q14-186-1-186Z', colour)) +
  line(0, 0, 0, -170, pen(darker(colour, 0.3), 2));
const withFruit =
  (length: number, width: number, fruit: (random: Random) => string) => (colour: string, random: Random) =>
    veinedLeaf(length, width, colour) +
    (random.whole(0, 2) ? turned(random.spread(60), stalk(44, fruit(random), BARK)) : '');

export const PLANTS = {
  fern: fern(DEEP),
  daisy: flower(head(21, 112, 15, COLOURS.white, COLOURS.mustard, 27), 20),
  lavender: spikes(26, (random) => bunch(3, 34, () => petal(30, 10, varied('#8a76ad', random))), 0.64),
  eucalyptus: leafy(13, '#87a392', (colour) => petal(132, 72, colour), 68),
  cosmos: flower(head(8, 138, 50, '#d98ca4', COLOURS.mustard, 24), 11),
  'forget-me-not': spray(floret(5, 19, '#8fb0da', COLOURS.butter), 3),
  wheat: spikes(
    22,
    (random) =>
      turned(0, path(leaf(46, 16), varied(STRAW, random, 0.25))) + path('M0-40l-2-34', pen(STRAW, 1.2)),
    0.66,
    STRAW,
  ),
  poppy: flower(head(5, 135, 112, '#c9503c', '#3a2c2c', 26), 26),
  'baby’s breath': spray(dots(3, 6, 5, COLOURS.white), 4, '#8d9268'),
  ginkgo: leafy(7, '#d3af48', ginkgo),
  'olive branch': leafy(
    13,
    '#7c8a5c',
    withFruit(175, 27, () => ellipse(0, -12, 14, 19, '#463a45')),
    42,
  ),
  'lily of the valley': bells(COLOURS.white, 42),
  'cow parsley': umbel(13, 12, dots(16, 19, 4.6, COLOURS.ivory)),
  buttercup: spray(floret(5, 42, '#e8c248', '#a88a2e'), 2),
  'winter berry': leafy(10, DEEP, withFruit(130, 44, dots(5, 17, 11, COLOURS.red))),
  bluebell: bells('#7d86c2', 60),
  cornflower: flower(head(15, 92, 24, '#5f7fc4', COLOURS.plum, 19), 12),
  'oak twig': leafy(7, '#ad7338', oak),
  'dandelion clock': umbel(38, 9.5, () => around(12, () => line(0, 0, 0, -21, pen(COLOURS.white, 1.5)))),
  heather: spikes(44, (random) => placed(0, -14, dots(3, 9, 5.5, '#bb7399')(random)), 0.48, '#6c6a45'),
  'wild rose': leafy(
    7,
    DEEP,
    (colour, random) =>
      veinedLeaf(160, 54, colour) +
      (random.whole(0, 2) ? placed(0, -36, floret(5, 62, '#e7b0b0', COLOURS.mustard)(random)) : ''),
  ),
  'fir sprig': leafy(
    9,
    '#3f6250',
    (colour, random) => {
      const twig = stem(180, 0, BARK, 3);
      return (
        twig.drawn +
        twig.row(44, 0.05, 1, (side) => turned(side * 40, line(0, 0, 0, -36, pen(varied(colour, random), 3))))
      );
    },
    44,
  ),
  coneflower: flower(head(14, 125, 24, '#dfa538', '#54351f', 34)),
  mimosa: leafy(
    9,
    '#8a9a72',
    (colour, random) =>
      veinedLeaf(170, 18, colour) +
      times(4, (at) => placed(14, -36 - at * 30, dots(2, 15, 11, '#ecc94e')(random))),
  ),
  bracken: fern('#a8703c'),
  clover: spray((random) => around(3, () => placed(0, -27, path(heart(27), varied(GREEN, random)))), 2),
  honesty: leafy(
    8,
    '#e6dcc0',
    (colour, random) =>
      stalk(
        56,
        ellipse(0, -54, 46, 56, { fill: colour, 'fill-opacity': 0.85, stroke: STRAW, 'stroke-width': 2 }) +
          placed(0, -54, dots(3, 22, 6, BARK)(random)),
        STRAW,
      ),
    50,
    STRAW,
  ),
  allium: umbel(40, 8.6, floret(6, 21, '#a681b8', COLOURS.plum)),
  'copper beech': leafy(9, '#8a4a3c', (colour) => veinedLeaf(180, 72, colour)),
  'hare’s tail grass': spikes(
    40,
    (random) => bunch(5, 13, () => line(0, 0, 0, -50, pen(varied(COLOURS.cream, random, 0.14), 3))),
    0.82,
    STRAW,
  ),
  larkspur: spikes(
    11,
    (random) =>
      placed(
        0,
        -24,
        floret(5, 31, mix('#6a74b8', COLOURS.lilac, random.between(0, 0.7)), COLOURS.ivory)(random),
      ),
    0.52,
  ),
  'cherry blossom': leafy(
    8,
    GREEN,
    (colour, random) =>
      turned(30, veinedLeaf(90, 26, colour)) +
      stalk(110, floret(5, 44, '#f0cbd0', COLOURS.rose)(random), BARK, 3) +
      placed(8, -34, floret(5, 32, '#eab7c0', COLOURS.wine)(random)),
  ),
} satisfies Record<string, Plant>;

export type PlantName = keyof typeof PLANTS;

/** Rooted at the point, and about `height` tall. */
export const planted = (
  name: PlantName,
  x: number,
  y: number,
  height: number,
  random: Random,
  degrees = 0,
): string => placed(x, y, PLANTS[name](random), degrees, height / 690);
