import { family, type Design } from '../piece';
import { engraving } from '../kit/icons';
import { centredText } from '../kit/lettering';
import { laurel } from '../kit/ornaments';
import { heart } from '../kit/outlines';
import { COLOURS, type Colour } from '../kit/palette';
import { planted, type PlantName } from '../kit/plants';
import { shadowed } from '../kit/finishes';
import { mirrored, path, placed } from '../kit/svg';
import { waxSeal } from '../kit/wax';

const emblemOf = (icon: string) => (relief: string) => engraving(icon, 0, 0, 146, relief);

const seal = (title: string, colour: Colour, emblem: (relief: string) => string): Design => ({
  title,
  tags: colour,
  size: [350, 350],
  draw: (w, h, random) => placed(w / 2, h / 2, waxSeal(COLOURS[colour], emblem, random)),
});

// prettier-ignore
const EMBLEMS: [icon: string, Colour][] = [
  ['rose', 'red'], ['bee', 'gold'], ['fern', 'forest'], ['moon', 'navy'], ['butterfly', 'lilac'], ['imperial-crown', 'wine'], ['feather', 'teal'], ['scallop', 'sky'],
  ['oak-leaf', 'rust'], ['heraldic-sun', 'mustard'], ['mushrooms', 'kraft'], ['anchor', 'blue'], ['daisy', 'blush'], ['owl', 'charcoal'], ['rabbit', 'sage'], ['snowflake-2', 'grey'],
];

const SPRIGGED: [PlantName, Colour, icon: string][] = [
  ['lavender', 'plum', 'dragonfly'],
  ['baby’s breath', 'rose', 'peace-dove'],
  ['fir sprig', 'red', 'deer'],
];

export const seals = family({ category: 'seals', noun: 'seal', tags: 'wax sealing letter stamp' }, [
  ...EMBLEMS.map(([icon, colour]) =>
    seal(icon.replace(/-\d$/, '').replace('-', ' '), colour, emblemOf(icon)),
  ),
  seal('Heart', 'rose', (relief) => placed(0, -4, path(heart(66), relief))),
  seal('Laurel', 'olive', (relief) => laurel(72, relief)),
  seal('With love', 'wine', (colour) => centredText('Love', 0, 0, { face: 'script', size: 96, colour })),
  ...SPRIGGED.map(([plant, colour, icon]): Design => ({
    title: plant,
    tags: 'flower sprig',
    size: [500, 700],
    draw: (w, h, random) =>
      planted(plant, w / 2, h - 6, 670, random) +
      placed(w / 2, h - 180, shadowed(waxSeal(COLOURS[colour], emblemOf(icon), random)), 0, 0.72),
  })),
  {
    title: 'Ribboned',
    tags: 'certificate',
    size: [360, 560],
    draw: (w, _, random) =>
      placed(
        w / 2,
        175,
        mirrored(placed(24, 0, path('M-44 0H44V366L0 326L-44 366Z', COLOURS.navy), -14)) +
          shadowed(waxSeal(COLOURS.red, emblemOf('lion'), random)),
      ),
  },
]);
