import { family, type Design, type Draw } from '../piece';
import { DOCUMENTS } from '../kit/documents';
import { paper, shadowed, worn } from '../kit/finishes';
import { engraving } from '../kit/icons';
import { centredText, text } from '../kit/lettering';
import { flourish, laurel } from '../kit/ornaments';
import { COLOURS, darker, type Colour } from '../kit/palette';
import { planted, type PlantName } from '../kit/plants';
import { datedMark, engravedStamp } from '../kit/post';
import { PRINTS, type PrintName } from '../kit/prints';
import { card } from '../kit/sheets';
import { circle, dashed, faded, HOLE, line, path, pen, placed, punched, rect, times } from '../kit/svg';

const [WIDTH, HEIGHT, STRING] = [320, 560, 150];
const { ink, ivory, sepia } = COLOURS;

const SHAPES = {
  luggage: 'M76 0H244L320 84V560H0V84Z',
  domed: 'M0 160a160 160 0 0 1 320 0V540q0 20-20 20H20q-20 0-20-20Z',
  shouldered: 'M0 130Q74 124 84 64a77 70 0 0 1 152 0Q246 124 320 130V560H0Z',
  pennant: 'M50 0H270L320 50V560L160 480L0 560V50Z',
  scalloped: `M70 0H250Q250 70 320 70V528${'a32 32 0 0 1-64 0'.repeat(5)}V70Q70 70 70 0Z`,
};

function tied(
  title: string,
  shape: keyof typeof SHAPES,
  ground: Colour,
  twine: Colour,
  printing: Draw,
  tags = '',
): Design {
  return {
    title,
    tags: `${ground} ${tags}`,
    size: [WIDTH, HEIGHT + STRING],
    draw: (w, _, random) => {
      const body = card(SHAPES[shape], COLOURS[ground], 0.38, random, printing(w, HEIGHT, random));
      const ring = paper(0.4, random, circle(w / 2, 54, 29, darker(COLOURS.tea, 0.15)));
      const sway = random.spread(50);
      const string = `M160 46C150 0 164-20 160-34C${110 + sway}-80 ${190 + sway}-100 ${96 + sway}-140M160 46C174 0 156-20 160-34C${200 + sway}-70 ${180 + sway}-110 ${244 + sway}-128`;
      const cord =
        path(string, pen(COLOURS[twine], 7)) +
        path(string, dashed(ivory, 4, 3, 11)) +
        circle(160, -30, 9, COLOURS[twine]);
      return placed(0, STRING, punched(body + ring, circle(w / 2, 54, 13, HOLE)) + shadowed(cord));
    },
  };
}

const lined =
  (heads: string[]): Draw =>
  (w) =>
    heads
      .map(
        (head, at) =>
          text(head, 30, 180 + at * 96, { face: 'antique', size: 28, align: 'left' }) +
          line(30, 226 + at * 96, w - 30, 226 + at * 96, pen(sepia, 1.5)),
      )
      .join('');
const printed =
  (print: PrintName, colour: Colour): Draw =>
  (w, h, random) =>
    PRINTS[print](w, h, COLOURS[colour], random) +
    rect(36, 250, w - 72, 140, ivory, 12) +
    rect(46, 260, w - 92, 120, dashed(COLOURS[colour], 2, 7), 8);
const botanical =
  (plant: PlantName): Draw =>
  (w, h, random) =>
    faded(0.22, placed(-40, 60, DOCUMENTS.letter(w + 120, h, random))) +
    planted(plant, w / 2, h - 40, 420, random);
const stamped =
  (icon: string, words: string, colour: string): Draw =>
  (w, _, random) =>
    worn(
      0.35,
      random,
      engraving(icon, w / 2, 240, 190, colour),
      centredText(words, w / 2, 390, { face: 'script', size: 70, colour, fit: w - 50 }),
      flourish(w / 2, 452, colour, 0.8),
    );

export const tags = family({ category: 'tags', noun: 'tag', tags: 'luggage gift string twine' }, [
  tied('Manila', 'luggage', 'manila', 'kraft', () => '', 'blank'),
  tied('Kraft', 'shouldered', 'kraft', 'red', () => '', 'blank'),
  tied('Black', 'domed', 'charcoal', 'tea', (w) => placed(w / 2, 320, laurel(104, ivory)), 'blank'),
  tied(
    'Lined',
    'scalloped',
    'ivory',
    'sage',
    (w) => times(7, (at) => line(28, 150 + at * 52, w - 28, 150 + at * 52, pen(COLOURS.blue, 1.4))),
    'notes',
  ),
  tied('To and from', 'pennant', 'cream', 'red', lined(['To', 'From', 'With'])),
  tied(
    'Passenger',
    'luggage',
    'tea',
    'sepia',
    lined(['Passenger', 'Destination', 'Date', 'Cabin']),
    'travel',
  ),
  tied(
    'Specimen',
    'shouldered',
    'mint',
    'kraft',
    lined(['Specimen', 'Found at', 'Weather', 'Remarks']),
    'nature',
  ),
  tied('Gingham', 'scalloped', 'ivory', 'red', printed('gingham', 'red')),
  tied('Starry', 'pennant', 'navy', 'gold', printed('stars', 'mustard')),
  tied('Rosebud', 'domed', 'cream', 'rose', printed('rosebuds', 'rose')),
  tied('Ticking', 'luggage', 'ivory', 'navy', printed('ticking', 'blue')),
  tied('Fern', 'luggage', 'cream', 'olive', botanical('fern'), 'botanical'),
  tied('Lavender', 'shouldered', 'ivory', 'plum', botanical('lavender'), 'botanical'),
  tied('Daisy', 'domed', 'tea', 'kraft', botanical('daisy'), 'botanical'),
  tied('Music', 'scalloped', 'cream', 'charcoal', (w, h, random) =>
    placed(0, 70, DOCUMENTS.music(w + 40, h, random)),
  ),
  tied('Thank you', 'domed', 'blush', 'wine', stamped('hummingbird', 'Thank you', COLOURS.wine)),
  tied('Drink me', 'shouldered', 'sky', 'navy', stamped('teapot', 'Drink me', COLOURS.navy)),
  tied('Keep safe', 'luggage', 'kraft', 'ink', stamped('key', 'Keep safe', ink)),
  tied(
    'Merry and bright',
    'pennant',
    'forest',
    'red',
    stamped('pine-tree', 'Merry & bright', ivory),
    'christmas',
  ),
  tied(
    'Parcel post',
    'luggage',
    'manila',
    'red',
    (_, __, random) =>
      placed(70, 130, engravedStamp('hummingbird', COLOURS.red, 2, random), 5, 0.6) +
      worn(0.6, random, placed(120, 410, datedMark('Wrenhaven', '2 APR', 1931, ink), -14, 0.75)),
    'mail',
  ),
  tied(
    'Number seven',
    'scalloped',
    'mustard',
    'ink',
    (w) =>
      text('No.', w / 2, 200, { face: 'italic', size: 64 }) +
      text('7', w / 2, 440, { face: 'poster', size: 290 }),
  ),
]);
