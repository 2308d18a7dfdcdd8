import { family, type Design } from '../piece';
import { raised, shadowed, streaked, warped } from '../kit/finishes';
import { bow } from '../kit/ornaments';
import { heart, OUTLINES, ringOf, scalloped, star } from '../kit/outlines';
import { COLOURS, darker, lighter, type Colour } from '../kit/palette';
import { PRINTS, type PrintName } from '../kit/prints';
import type { Random } from '../kit/random';
import { turned } from '../kit/stems';
import {
  around,
  circle,
  clipped,
  dashed,
  HOLE,
  mirrored,
  path,
  pen,
  placed,
  punched,
  rect,
  room,
  times,
} from '../kit/svg';

const DISC = 'M-110 0a110 110 0 0 1 220 0a110 110 0 0 1-220 0Z';

const button = (
  title: string,
  outline: string,
  colour: string,
  holes: 2 | 4,
  thread: Colour,
  grain = 0,
): Design => ({
  title: `${title} button`,
  size: [260, 260],
  draw: (w, h, random) => {
    const body =
      raised(8, path(outline, colour)) + raised(-5, turned(0, path(outline, darker(colour, 0.05)), 0.72));
    const stitches = around(holes / 2, () => path('M-28 0H28', pen(COLOURS[thread], 8)));
    const drilled = punched(
      streaked('0.012 0.12', 0.3, grain, random, body),
      around(holes, () => circle(28, 0, 11, HOLE)),
    );
    return placed(w / 2, h / 2, drilled + raised(2, stitches), holes === 4 ? 38 : 0);
  },
});

const woven = (random: Random, cloth: string) =>
  streaked('0.5 0.04', 0.2, 0.5, random, streaked('0.04 0.5', 1, 0.6, random, cloth));

const pinked = (w: number, h: number) =>
  `M12 12${'l12-12l12 12'.repeat(w / 24 - 1)}${'l12 12l-12 12'.repeat(h / 24 - 1)}${'l-12 12l-12-12'.repeat(w / 24 - 1)}${'l-12-12l12-12'.repeat(h / 24 - 1)}Z`;

const swatch = (title: string, print: PrintName, ground: Colour, ink: Colour): Design => ({
  title: `${title} swatch`,
  tags: 'fabric cloth patch',
  size: [480, 432],
  draw: (w, h, random) =>
    woven(
      random,
      clipped(pinked(w, h), rect(0, 0, w, h, COLOURS[ground]), PRINTS[print](w, h, COLOURS[ink], random)),
    ) + raised(1, path(OUTLINES.box(w, h, 42), dashed(COLOURS.white, 5, 18, 14))),
});

const ribbonBow = (title: string, print: PrintName, ground: Colour, ink: Colour): Design => ({
  title: `${title} bow`,
  tags: 'ribbon gift',
  size: [520, 460],
  draw: (w, _, random) => {
    const part = (d: string) =>
      raised(
        9,
        clipped(
          d,
          placed(
            -40,
            -160,
            rect(0, 0, 320, 480, COLOURS[ground]) + PRINTS[print](320, 480, COLOURS[ink], random),
          ),
        ),
      );
    const creases = path(
      'M30-8Q90-40 150-44M30 10Q90 14 140 34',
      pen(darker(COLOURS[ground], 0.45), 4, { opacity: 0.5 }),
    );
    return placed(
      w / 2,
      150,
      mirrored(part('M0 10L30-6C70 80 150 160 190 250L128 232L104 300C80 200 30 120 0 10Z')) +
        shadowed(
          mirrored(part('M10-22C80-110 220-170 244-100C258-50 250 30 224 70C190 110 70 60 10 24Z') + creases),
        ) +
        shadowed(part('M-34-36Q0-48 34-36Q44 0 34 38Q0 48-34 38Q-44 0-34-36Z')),
    );
  },
});

const seam = (title: string, unit: string, count: number, colour: Colour, width = 6): Design => ({
  title,
  tags: 'thread border divider',
  size: [760, 100],
  draw: (w, h, random) =>
    warped(
      0.02,
      7,
      random,
      raised(
        width / 5,
        room(0, 0, w, h),
        path(`M20 ${h / 2 + 18}${unit.repeat(count)}`, pen(COLOURS[colour], width)),
      ),
    ),
});

const bunting: Design = {
  title: 'Bunting',
  tags: 'flags party garland',
  size: [900, 280],
  draw: (w, _, random) =>
    (
      [
        ['gingham', 'rose'],
        ['polka', 'sage'],
        ['ticking', 'blue'],
        ['rosebuds', 'red'],
        ['chevron', 'mustard'],
        ['stars', 'teal'],
      ] as const
    )
      .map(([print, ink], at) => {
        const share = (at + 0.5) / 6;
        const flag = clipped(
          'M0 0H132L66 170Z',
          rect(0, 0, 140, 180, COLOURS.ivory),
          PRINTS[print](140, 180, COLOURS[ink], random),
        );
        return placed(
          share * w,
          10 + 340 * share * (1 - share),
          placed(-66, 0, woven(random, flag)),
          (0.5 - share) * 42,
        );
      })
      .join('') + path(`M4 10Q${w / 2} 180 ${w - 4} 10`, pen(COLOURS.kraft, 7)),
};

export const sewing = family({ category: 'sewing', tags: 'sewing haberdashery craft' }, [
  button('Wooden', DISC, '#b98650', 4, 'ivory', 1.6),
  button('Pearl', DISC, COLOURS.ivory, 2, 'rose', 0.3),
  button('Tortoiseshell', DISC, '#7a4526', 4, 'tea', 3),
  button('Flower', scalloped(ringOf(7, () => 88)), COLOURS.butter, 2, 'olive'),
  button('Heart', heart(116), COLOURS.red, 2, 'ivory'),
  button('Star', star(6, 122, 84), COLOURS.sky, 4, 'navy'),
  button(
    'Square',
    'M-60-90H60q30 0 30 30V60q0 30-30 30H-60q-30 0-30-30V-60q0-30 30-30Z',
    COLOURS.teal,
    4,
    'butter',
  ),
  swatch('Linen', 'plain', 'tea', 'ink'),
  swatch('Denim', 'plain', 'navy', 'ink'),
  swatch('Floral', 'daisies', 'rose', 'white'),
  swatch('Tweed', 'tartan', 'olive', 'sepia'),
  ribbonBow('Velvet', 'plain', 'wine', 'ink'),
  ribbonBow('Gingham', 'gingham', 'ivory', 'blue'),
  ribbonBow('Spotted', 'polka', 'blush', 'white'),
  {
    title: 'Twine bow',
    tags: 'string parcel',
    size: [860, 330],
    draw: (w, _, random) =>
      placed(
        w / 2,
        110,
        streaked(
          '0.2',
          0.3,
          2,
          random,
          times(2, (at) => path(`M-424 ${at * 14 - 7}L424 ${7 - at * 14}`, pen(COLOURS.kraft, 9))) +
            bow(lighter(COLOURS.kraft, 0.15), 8),
        ),
      ),
  },
  seam('Zigzag stitch', 'l18-36l18 36', 20, 'ink', 4),
  seam('Cross stitch', 'l34-36m-34 0l34 36m14 0', 15, 'red'),
  seam('Running stitch', 'm0-18h36m22 18', 13, 'ivory', 8),
  seam('Blanket stitch', 'v-40v40q20 8 40 0', 18, 'forest'),
  seam('Ric-rac trim', 'c20 0 16-36 36-36s16 36 36 36', 10, 'mustard', 26),
  bunting,
]);
