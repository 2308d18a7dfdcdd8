import { family, type Design } from '../piece';
import { muted, paper, streaked } from '../kit/finishes';
import { engraving, picture } from '../kit/icons';
import { centredText, text, type Face } from '../kit/lettering';
import { cornersOf, torn } from '../kit/outlines';
import { COLOURS, inkOn, type Colour } from '../kit/palette';
import { PRINTS, type Print, type PrintName } from '../kit/prints';
import { cycle } from '../kit/random';
import { clipped, faded, line, path, pen, placed, rect, times } from '../kit/svg';

const tape = (title: string, ground: Colour, ink: string, print: Print, tags = '', height = 128): Design => ({
  title,
  tags: `${ground} ${tags}`,
  size: [620, height],
  draw: (w, h, random) => {
    const strip = clipped(
      torn(cornersOf(w, h), [0, 22, 0, 22], random),
      rect(0, 0, w, h, COLOURS[ground]),
      print(w, h, ink, random),
    );
    return faded(0.92, paper(0.08, random, streaked('0.02 0.25', 1, 0.4, random, strip)));
  },
});

// prettier-ignore
const PRINTED: [PrintName, ground: Colour, ink: Colour][] = [
  ['gingham', 'ivory', 'rose'], ['gingham', 'ivory', 'olive'], ['tartan', 'red', 'forest'], ['tartan', 'tea', 'navy'],
  ['grid', 'white', 'charcoal'], ['grid', 'forest', 'mint'], ['polka', 'mustard', 'ivory'], ['polka', 'blush', 'wine'],
  ['pindot', 'navy', 'cream'], ['candy', 'ivory', 'red'], ['candy', 'white', 'sage'], ['ticking', 'cream', 'blue'],
  ['chevron', 'ivory', 'peach'], ['waves', 'sky', 'navy'], ['scallop', 'teal', 'cream'], ['harlequin', 'cream', 'charcoal'],
  ['chequer', 'ivory', 'lilac'], ['hearts', 'blush', 'red'], ['hearts', 'kraft', 'white'], ['stars', 'navy', 'butter'],
  ['moons', 'plum', 'butter'], ['daisies', 'sage', 'white'], ['daisies', 'blue', 'ivory'], ['sprigs', 'cream', 'forest'],
  ['sprigs', 'rust', 'cream'], ['rosebuds', 'ivory', 'rose'], ['rosebuds', 'charcoal', 'blush'], ['cherries', 'mint', 'red'],
  ['crosses', 'cream', 'wine'], ['stitches', 'kraft', 'ivory'], ['rainbows', 'ivory', 'rust'], ['terrazzo', 'white', 'rust'],
];

const parade =
  (draw: typeof picture, names: string): Print =>
  (w, h, ink, random) =>
    times(w / 104, (at) =>
      placed(56 + at * 104, h / 2, draw(cycle(names.split(' '), at), 0, 0, 84, ink), random.spread(14)),
    );

const PICTURED: [title: string, ground: Colour, names: string][] = [
  ['Toadstools', 'cream', 'mushroom herb snail'],
  ['Lemon grove', 'sky', 'lemon leaf-fluttering-in-wind'],
  ['Strawberry patch', 'blush', 'strawberry blossom'],
  ['Autumn leaves', 'manila', 'maple-leaf fallen-leaf chestnut'],
  ['Butterflies', 'ivory', 'butterfly tulip honeybee'],
  ['Bakery', 'peach', 'croissant hot-beverage pretzel'],
  ['Rock pool', 'mint', 'spiral-shell crab tropical-fish'],
  ['Winter wood', 'navy', 'evergreen-tree snowflake deer'],
  ['Birthday', 'butter', 'balloon birthday-cake wrapped-gift'],
];

const ENGRAVED: [title: string, ground: Colour, names: string][] = [
  ['Old keys', 'tea', 'three-keys pocket-watch'],
  ['Fern', 'forest', 'fern oak-leaf'],
  ['Voyage', 'sky', 'sailboat compass anchor'],
  ['Teatime', 'rose', 'teapot coffee-cup'],
];

const WORDED: [words: string, Face, ground: Colour][] = [
  ['remember this moment', 'typewriter', 'kraft'],
  ['Dear diary, dear day', 'quill', 'cream'],
  ['FRAGILE · FRAGILE', 'gothic', 'red'],
  ['With love, always', 'script', 'blush'],
  ['A B C D E F G H', 'circus', 'manila'],
];

const measure: Print = (w, _, ink) =>
  times(w / 10, (at) => line(at * 10, 0, at * 10, at % 5 ? 14 : 28, pen(ink, 2))) +
  times(6, (at) => text(`${at + 11}`, 50 + at * 100, 70, { face: 'gothic', size: 34, colour: ink }));

const airmail: Print = (w, h) =>
  times(w / 70 + 1, (at) => path(`M${at * 70} 0h40l-40 ${h}h-40Z`, at % 2 ? COLOURS.red : COLOURS.navy));

export const tapes = family({ category: 'tape', noun: 'tape', tags: 'washi masking strip border' }, [
  ...PRINTED.map(([print, ground, ink]) =>
    tape(`${print} ${ink}`, ground, COLOURS[ink], PRINTS[print], 'pattern'),
  ),
  ...PICTURED.map(([title, ground, names]) =>
    tape(
      title,
      ground,
      COLOURS.ink,
      (...area) => muted(0.75, parade(picture, names)(...area)),
      names.replaceAll('-', ' '),
    ),
  ),
  ...ENGRAVED.map(([title, ground, names]) =>
    tape(title, ground, inkOn(COLOURS[ground]), parade(engraving, names), 'vintage'),
  ),
  ...WORDED.map(([words, face, ground]) =>
    tape(
      words,
      ground,
      inkOn(COLOURS[ground]),
      (w, h, colour) => centredText(words, w / 2, h / 2, { face, size: 66, colour, fit: w - 70 }),
      'words',
      104,
    ),
  ),
  tape('Measuring', 'butter', COLOURS.ink, measure, 'ruler sewing numbers', 88),
  tape('Airmail', 'white', COLOURS.ink, airmail, 'post letter stripe', 64),
  ...(['manila', 'kraft', 'sage', 'rose'] as const).map((ground) =>
    tape(`Plain ${ground}`, ground, COLOURS.ink, PRINTS.plain, 'solid', 110),
  ),
]);
