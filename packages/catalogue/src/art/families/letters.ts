import { family, type Design, type Draw } from '../piece';
import { paper, raised, streaked } from '../kit/finishes';
import { centredText, type Face } from '../kit/lettering';
import { cornersOf, polygon, torn } from '../kit/outlines';
import { COLOURS, inkOn, lighter, type Colour } from '../kit/palette';
import { PRINTS } from '../kit/prints';
import { card } from '../kit/sheets';
import { circle, rect, type Point } from '../kit/svg';

const FACES: Face[] = ['poster', 'gothic', 'circus', 'bold', 'typewriter', 'poster', 'antique'];
// prettier-ignore
const GROUNDS: Colour[] = ['red', 'ivory', 'charcoal', 'mustard', 'teal', 'blush', 'kraft', 'sky', 'cream', 'navy', 'sage', 'white', 'rust'];

const cutOut =
  (sign: string): Draw =>
  (w, h, random) => {
    const ground = COLOURS[random.pick(GROUNDS)];
    const corners = cornersOf(w, h, 13).map(([x, y]): Point => [
      x + random.spread(13),
      y + random.spread(13),
    ]);
    const print = PRINTS[random.pick(['plain', 'plain', 'pindot', 'grid', 'candy'] as const)];
    return card(
      random.whole(0, 2) ? polygon(corners) : torn(corners, [12], random),
      ground,
      0.25,
      random,
      print(w, h, lighter(ground, 0.16), random),
      centredText(sign, w / 2, h / 2, {
        face: random.pick(FACES),
        size: 210,
        colour: inkOn(ground),
        fit: w - 64,
      }),
    );
  };

const typewriterKey =
  (sign: string): Draw =>
  (w, h, random) =>
    raised(7, circle(w / 2, h / 2, 116, '#bdb8aa')) +
    raised(-4, paper(0.1, random, circle(w / 2, h / 2, 96, '#2c2826'))) +
    centredText(sign, w / 2, h / 2, { face: 'typewriter', size: 132, colour: COLOURS.cream });

const woodenTile =
  (sign: string): Draw =>
  (w, h, random) =>
    raised(6, streaked('0.09 0.006', 0.55, 1.3, random, rect(4, 4, w - 8, h - 8, '#e6c999', 20))) +
    raised(-1.5, centredText(sign, w / 2, h / 2, { face: 'bold', size: 190, fit: w - 60 }));

const MARKS = { '&': 'ampersand', '?': 'question mark', '!': 'exclamation mark' };
const SIGNS = [
  ...[...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((sign) => ({ sign, name: sign, tags: 'letter alphabet initial' })),
  ...[...'0123456789'].map((sign) => ({ sign, name: sign, tags: 'number digit' })),
  ...Object.entries(MARKS).map(([sign, name]) => ({ sign, name, tags: 'punctuation' })),
];

const alphabet = (
  style: string,
  height: number,
  draw: (sign: string) => Draw,
  styleTags: string,
  premium = false,
) =>
  SIGNS.map(({ sign, name, tags }): Design => ({
    title: `${style} ${name}`,
    tags: `${tags} ${styleTags}`,
    premium,
    size: [240, height],
    draw: draw(sign),
  }));

export const letters = family({ category: 'letters', tags: '' }, [
  ...alphabet('Cut-out', 280, cutOut, 'ransom magazine'),
  ...alphabet('Typewriter', 240, typewriterKey, 'vintage', true),
  ...alphabet('Wooden', 240, woodenTile, 'tile'),
]);
