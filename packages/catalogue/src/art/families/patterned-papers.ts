import { createRequire } from 'node:module';
import { family, PAGE, type Design, type Draw } from '../piece';
import { muted, paper } from '../kit/finishes';
import { engraving, picture } from '../kit/icons';
import { COLOURS, type Colour } from '../kit/palette';
import { planted, type PlantName } from '../kit/plants';
import { PRINTS, repeat, type PrintName } from '../kit/prints';
import { cycle } from '../kit/random';
import { once } from '../kit/sources';
import { defined, placed, rect } from '../kit/svg';

const patterned = (title: string, ground: Colour, printing: Draw, tags = ''): Design => ({
  title,
  tags: `${ground} ${tags}`,
  size: PAGE,
  draw: (w, h, random) => paper(0.16, random, rect(0, 0, w, h, COLOURS[ground]), printing(w, h, random)),
});

// prettier-ignore
const PRINTED: [PrintName, ground: Colour, ink: Colour][] = [
  ['gingham', 'ivory', 'sage'], ['tartan', 'forest', 'navy'], ['polka', 'blush', 'white'], ['ticking', 'ivory', 'sky'], ['rosebuds', 'cream', 'rose'], ['daisies', 'mustard', 'white'],
  ['sprigs', 'ivory', 'sage'], ['moons', 'navy', 'butter'], ['harlequin', 'cream', 'tea'], ['hearts', 'ivory', 'rose'], ['cherries', 'sky', 'red'], ['scallop', 'teal', 'mint'],
  ['terrazzo', 'white', 'rust'], ['rainbows', 'cream', 'rose'], ['candy', 'ivory', 'blush'], ['chequer', 'cream', 'sage'],
];

// prettier-ignore
const FLORAL: [title: string, ground: Colour, PlantName[]][] = [
  ['Wildflower', 'ivory', ['poppy', 'cornflower', 'wheat', 'cosmos', 'lavender']], ['Fernery', 'cream', ['fern', 'bracken', 'eucalyptus']],
  ['Night garden', 'charcoal', ['daisy', 'mimosa', 'wild rose', 'honesty']], ['Blossom', 'sky', ['cherry blossom']], ['Evergreen', 'ivory', ['fir sprig', 'winter berry']],
];

// prettier-ignore
const TOILES: [title: string, ground: Colour, ink: Colour, icons: string][] = [
  ['Woodland toile', 'cream', 'olive', 'fox oak-leaf rabbit mushrooms deer fern acorn'], ['Seaside toile', 'white', 'blue', 'sailboat scallop lighthouse seahorse coral'],
  ['Entomology', 'manila', 'sepia', 'bee butterfly dragonfly scarab-beetle ladybug'],
];

// prettier-ignore
const FRUITY: [title: string, ground: Colour, icons: string][] = [
  ['Lemon', 'ivory', 'lemon herb'], ['Strawberry', 'blush', 'strawberry blossom'], ['Toadstool', 'forest', 'mushroom fallen-leaf snail'],
];

// prettier-ignore
const TILED: [title: string, pattern: string, ground: Colour, ink: Colour][] = [
  ['Moroccan tile', 'moroccan', 'ivory', 'teal'], ['Lisbon tile', 'lisbon', 'white', 'blue'], ['Houndstooth', 'houndstooth', 'cream', 'charcoal'], ['Deco', 'glamorous', 'charcoal', 'gold'],
  ['Parlour', 'wallpaper', 'wine', 'rose'], ['Cloud', 'endlessClouds', 'sky', 'white'], ['Invitation', 'formalInvitation', 'ivory', 'gold'], ['Petal', 'leaf', 'sage', 'cream'],
];

const heroPatterns = once(
  () =>
    createRequire(import.meta.url)('hero-patterns') as Record<
      string,
      (fill: string, opacity: number) => string
    >,
);

/** The package gives each tile as a CSS `url()` of an SVG. */
const tiled =
  (name: string, ink: string): Draw =>
  (w, h) => {
    const tile = /<svg.*<\/svg>/s.exec(decodeURIComponent(heroPatterns()[name]?.(ink, 0.85) ?? ''))?.[0];
    const [, width, height] = tile?.match(/viewBox="0 0 ([\d.]+) ([\d.]+)"/) ?? [];
    if (!tile || !width) throw new Error(`There is no pattern "${name}"`);
    return defined(
      'pattern',
      { width, height, patternUnits: 'userSpaceOnUse', patternTransform: 'scale(2)' },
      tile,
      (fill) => rect(0, 0, w, h, fill),
    );
  };

const tossed =
  (step: number, toss: number, motif: Parameters<typeof repeat>[1]): Draw =>
  (w, h, random) =>
    repeat(step, motif, toss)(w, h, COLOURS.ink, random);

export const patternedPapers = family(
  { category: 'patterns', noun: 'paper', tags: 'pattern background wallpaper wrapping' },
  [
    ...FLORAL.map(([title, ground, plants]) =>
      patterned(
        title,
        ground,
        tossed(330, 50, (_, random, at) => planted(cycle(plants, at), 0, 160, 340, random)),
        'floral botanical flower',
      ),
    ),
    ...PRINTED.map(([print, ground, ink]) =>
      patterned(
        print,
        ground,
        (w, h, random) => placed(0, 0, PRINTS[print](w / 1.6, h / 1.6, COLOURS[ink], random), 0, 1.6),
        ink,
      ),
    ),
    ...TOILES.map(([title, ground, ink, icons]) =>
      patterned(
        title,
        ground,
        tossed(250, 14, (_, random) => engraving(random.pick(icons.split(' ')), 0, 0, 124, COLOURS[ink])),
        icons.replaceAll('-', ' '),
      ),
    ),
    ...FRUITY.map(([title, ground, icons]) =>
      patterned(title, ground, (...area) =>
        muted(0.7, tossed(240, 50, (_, __, at) => picture(cycle(icons.split(' '), at), 0, 0, 112))(...area)),
      ),
    ),
    ...TILED.map(([title, pattern, ground, ink]) =>
      patterned(title, ground, tiled(pattern, COLOURS[ink]), 'geometric'),
    ),
  ],
);
