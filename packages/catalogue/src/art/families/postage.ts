import { family, type Design } from '../piece';
import { muted, worn } from '../kit/finishes';
import { engraving, picture } from '../kit/icons';
import { text } from '../kit/lettering';
import { COLOURS, darker, inkOn, lighter, type Colour } from '../kit/palette';
import { OUTLINES } from '../kit/outlines';
import { planted, type PlantName } from '../kit/plants';
import { cancelWaves, datedMark, engravedStamp, hatching, perforated } from '../kit/post';
import { PLACES } from '../kit/prose';
import { cycle } from '../kit/random';
import { around, circle, clipped, faded, path, pen, placed, rect } from '../kit/svg';

const spoken = (icon: string) => icon.replaceAll('-', ' ');

// prettier-ignore
const ENGRAVED: [icon: string, Colour][] = [
  ['hummingbird', 'navy'], ['rose', 'wine'], ['bee', 'gold'], ['imperial-crown', 'plum'], ['deer', 'forest'], ['lighthouse', 'red'],
  ['barn-owl', 'sepia'], ['swan', 'teal'], ['acorn', 'olive'], ['harp', 'charcoal'], ['seahorse', 'blue'], ['fox', 'rust'],
];
// prettier-ignore
const FLORAL: [PlantName, Colour][] = [
  ['daisy', 'teal'], ['poppy', 'cream'], ['lily of the valley', 'plum'], ['mimosa', 'navy'], ['cosmos', 'mint'], ['winter berry', 'manila'], ['bluebell', 'butter'], ['cherry blossom', 'forest'],
];
// prettier-ignore
const PICTORIAL: [icon: string, Colour][] = [
  ['butterfly', 'butter'], ['strawberry', 'mint'], ['mushroom', 'sage'], ['lemon', 'blue'], ['hedgehog', 'peach'], ['teapot', 'rose'], ['snowman', 'navy'], ['spiral-shell', 'teal'], ['cat', 'lilac'], ['crescent-moon', 'plum'],
];
// prettier-ignore
const AIRMAIL: [icon: string, Colour][] = [
  ['biplane', 'blue'], ['zeppelin', 'rust'], ['steam-locomotive', 'forest'], ['caravel', 'navy'], ['air-balloon', 'red'], ['mountains', 'teal'],
];

export const postage = family(
  { category: 'postage', noun: 'stamp', tags: 'post mail letter vintage philately' },
  [
    ...ENGRAVED.map(([icon, ink], at): Design => ({
      title: spoken(icon),
      tags: `engraved ${ink}`,
      size: [340, 420],
      draw: (w, h, random) => {
        const cancel = placed(
          w - 30,
          h - 70,
          datedMark(cycle(PLACES, at), '9 MAY', 1921 + at, COLOURS.ink),
          -24,
          0.8,
        );
        return (
          engravedStamp(icon, COLOURS[ink], at + 1, random) +
          (at % 3 === 2 ? clipped(OUTLINES.box(w, h, 9), faded(0.6, worn(0.6, random, cancel))) : '')
        );
      },
    })),
    ...FLORAL.map(([plant, ground], at): Design => ({
      title: plant,
      tags: 'flower botanical',
      size: [320, 460],
      draw: (w, h, random) =>
        perforated(
          w,
          h,
          random,
          rect(26, 26, w - 52, h - 96, COLOURS[ground]),
          planted(plant, w / 2, h - 70, 350, random),
          text(`${10 + at * 5}`, 40, 70, {
            face: 'poster',
            size: 40,
            align: 'left',
            colour: inkOn(COLOURS[ground]),
          }),
          text(plant, w / 2, h - 33, { face: 'antique', size: 31, fit: w - 60 }),
        ),
    })),
    ...PICTORIAL.map(([icon, ground], at): Design => ({
      title: spoken(icon),
      tags: 'picture cute',
      size: [380, 380],
      draw: (w, h, random) => {
        const [colour, pale] = [inkOn(COLOURS[ground]), lighter(COLOURS[ground], 0.25)];
        const halo = at % 2 ? circle(0, 0, 124, pale) : around(16, () => path('M0 0L-26-270H26Z', pale));
        return perforated(
          w,
          h,
          random,
          clipped(OUTLINES.box(w, h, 26), rect(0, 0, w, h, COLOURS[ground]), placed(w / 2, h / 2, halo)),
          muted(0.75, picture(icon, w / 2, h / 2 - 4, 200)),
          text(`${5 + at * 5}c`, w - 40, 72, { face: 'poster', size: 40, align: 'right', colour }),
          text('HAPPY POST', 42, h - 42, { face: 'gothic', size: 24, tracking: 0.16, align: 'left', colour }),
        );
      },
    })),
    ...AIRMAIL.map(([icon, colour], at): Design => ({
      title: spoken(icon),
      tags: 'travel overseas',
      size: [500, 330],
      draw: (w, h, random) => {
        const ink = COLOURS[colour];
        return perforated(
          w,
          h,
          random,
          clipped(
            OUTLINES.box(w, h, 26),
            hatching(w, h, lighter(ink, 0.45)),
            circle(380, 130, 70, COLOURS.ivory),
            faded(0.4, placed(0, 270, cancelWaves(5, ink))),
          ),
          engraving(icon, 190, 142, 196, darker(ink, 0.15)),
          rect(26, h - 80, w - 52, 54, ink),
          path(OUTLINES.box(w, h, 26), pen(ink, 5)),
          text('OVERSEAS POST', w / 2, h - 41, {
            face: 'bold',
            size: 33,
            tracking: 0.18,
            colour: COLOURS.ivory,
          }),
          text(`${20 + at * 10}`, 380, 154, { face: 'poster', size: 72, colour: ink }),
        );
      },
    })),
  ],
);
