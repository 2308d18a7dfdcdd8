import { family, PAGE, type Design, type Draw } from '../piece';
import { seaChart } from '../kit/charts';
import { DOCUMENTS, type DocumentName } from '../kit/documents';
import { paper, shadowed, watery } from '../kit/finishes';
import { blob, polygon } from '../kit/outlines';
import { COLOURS, lighter, mix, type Colour } from '../kit/palette';
import { planted, type PlantName } from '../kit/plants';
import { PRINTS, type PrintName } from '../kit/prints';
import { cycle, type Random } from '../kit/random';
import { TEARS, tornSheet } from '../kit/sheets';
import { around, circle, faded, gradient, path, placed, range, rect, times, type Point } from '../kit/svg';

const { white, ivory, cream, butter, peach, blush, sky, navy, forest, sage, teal, plum, lilac, rust } =
  COLOURS;

const backdrop = (title: string, tags: string, heavens: string[], ...scenery: Draw[]): Design => ({
  title,
  tags,
  size: PAGE,
  draw: (w, h, random) =>
    paper(
      0.1,
      random,
      gradient(heavens, [0, 1], (fill) => rect(0, 0, w, h, fill)),
      ...scenery.map((draw) => draw(w, h, random)),
    ),
});

const skyline = (w: number, y: number, height: number, waves: number[], random: Random) => {
  const swells = waves.map((count) => ({ count, phase: random.between(0, 7) }));
  const rise = (at: number) =>
    swells.reduce(
      (sum, { count, phase }, rank) => sum + Math.sin((count * at) / 19 + phase) / (rank + 1) ** 1.3,
      0,
    );
  return range(121).map((at): Point => [(at * w) / 120, y + height * rise(at)]);
};

const ridges =
  (far: string, near: string, count: number, height: number, waves: number[], tree = ''): Draw =>
  (w, h, random) =>
    times(count, (at) => {
      const colour = mix(far, near, at / (count - 1));
      const crest = skyline(w, h * (0.56 + (at * 0.38) / count), height, waves, random);
      const trees = tree
        ? crest.map(([x, y], step) =>
            step % 3 ? '' : placed(x, y + 12, path(tree, colour), 0, random.between(0.5, 1) * (1 + at * 0.3)),
          )
        : [];
      return path(polygon([...crest, [w, h], [0, h]]), colour) + trees.join('');
    });

const FIR = 'M0-90L14-54H7L22-24H12L28 0H-28L-12-24H-22L-7-54H-14Z';

const orb =
  (x: number, y: number, radius: number, colour: string): Draw =>
  (w, h) =>
    faded(0.2, circle(w * x, h * y, radius * 1.4, colour)) + circle(w * x, h * y, radius, colour);
const specks =
  (size: number): Draw =>
  (w, h, random) =>
    times(300, () =>
      faded(
        random.between(0.4, 1),
        circle(random.between(0, w), random.between(0, h), random.between(0.3, 1) ** 2 * size, white),
      ),
    );
// Each coat of watercolour takes seconds at this size, so six pools share two.
const washes =
  (colours: Colour[], opacity = 0.6): Draw =>
  (w, h, random) => {
    const pool = (at: number) =>
      path(
        blob(400, 0.3, random, [w * (0.15 + (at % 2) * 0.7), h * (0.08 + at * 0.17)]),
        COLOURS[cycle(colours, at)],
      );
    return [
      [0, 3, 4],
      [1, 2, 5],
    ]
      .map((coat) => faded(opacity, watery(120, random, ...coat.map(pool))))
      .join('');
  };
const clouds: Draw = (w, h, random) =>
  times(6, (at) =>
    placed(
      w * (0.2 + (at % 2) * 0.55 + random.spread(0.12)),
      h * (0.08 + at * 0.16),
      watery(
        30,
        random,
        path('M-200 50a62 62 0 0 1 34-116a92 92 0 0 1 166-40a76 76 0 0 1 128 48a56 56 0 0 1 50 108Z', white),
      ),
    ),
  );
const border =
  (plants: PlantName[]): Draw =>
  (w, h, random) =>
    times(17, (at) =>
      planted(
        cycle(plants, at),
        (((at * 7) % 17) * w) / 16,
        h + 30,
        random.between(340, 600),
        random,
        random.spread(10),
      ),
    );
const rays: Draw = (w, h) =>
  placed(
    w / 2,
    h * 0.62,
    around(18, () => path('M0 0L-110-1300H110Z', lighter(butter, 0.5))),
  );

const collage =
  (documents: DocumentName[], print: PrintName, ink: Colour): Draw =>
  (w, h, random) => {
    const fills: Draw[] = [
      ...documents.map((name) => DOCUMENTS[name]),
      (width, height) => PRINTS[print](width, height, COLOURS[ink], random),
      seaChart(sky, [cream], 'The Quiet Sound', [[0.25, 0.25, 0.3]]),
    ];
    return times(6, (at) => {
      const scrap = tornSheet(
        680,
        640,
        TEARS.all,
        cycle([cream, ivory, COLOURS.manila], at),
        0.35,
        random,
        faded(0.7, cycle(fills, at)(680, 640, random)),
      );
      return placed(
        (at % 2) * w * 0.48 - 60,
        Math.floor(at / 2) * h * 0.33 - 60 - (at % 2) * 30,
        shadowed(scrap),
        random.spread(5),
      );
    });
  };

export const backdrops = family({ category: 'backdrops', tags: 'background scene' }, [
  backdrop('Blush wash', 'watercolour pink', [white, ivory], washes(['blush', 'peach', 'rose'])),
  backdrop('Sea glass wash', 'watercolour blue green', [white, white], washes(['sky', 'mint', 'teal'], 0.5)),
  backdrop('Heather wash', 'watercolour purple', [white, ivory], washes(['lilac', 'sky', 'blush'])),
  backdrop('Harvest wash', 'watercolour autumn', [ivory, cream], washes(['butter', 'rust', 'sage'], 0.45)),
  backdrop(
    'Galaxy',
    'night stars space',
    [navy, '#1d2440'],
    washes(['plum', 'teal', 'navy'], 0.55),
    specks(3.4),
  ),
  backdrop('Cloudy sky', 'blue summer', [COLOURS.blue, sky, lighter(sky, 0.4)], clouds),
  backdrop(
    'Misty mountains',
    'landscape hike',
    [ivory, blush, ivory],
    orb(0.7, 0.34, 90, white),
    ridges(sky, navy, 5, 56, [1.3, 3.1, 7, 15]),
  ),
  backdrop(
    'Rolling hills',
    'landscape countryside',
    [sky, ivory, butter],
    orb(0.26, 0.24, 84, butter),
    ridges(COLOURS.mint, COLOURS.olive, 5, 50, [0.8, 1.5]),
  ),
  backdrop(
    'Desert dunes',
    'landscape sunset',
    [blush, peach, butter],
    orb(0.5, 0.5, 170, ivory),
    ridges(peach, rust, 4, 64, [0.6, 1.3]),
  ),
  backdrop(
    'Pine forest',
    'landscape trees woods',
    [ivory, COLOURS.mint],
    ridges(lighter(sage, 0.3), forest, 4, 36, [0.7, 1.7], FIR),
  ),
  backdrop(
    'Winter night',
    'landscape snow christmas',
    [navy, COLOURS.blue, sky],
    orb(0.74, 0.18, 70, ivory),
    ridges(COLOURS.blue, white, 4, 36, [0.6, 1.4], FIR),
    specks(6),
  ),
  backdrop(
    'Open sea',
    'waves ocean beach',
    [ivory, cream, sky],
    orb(0.3, 0.4, 100, peach),
    ridges(sky, teal, 8, 13, [5, 10]),
  ),
  backdrop(
    'Twilight',
    'landscape dusk moon',
    [navy, plum, peach, peach],
    specks(2.4),
    orb(0.3, 0.2, 60, cream),
    ridges(lilac, '#33263f', 4, 46, [1, 2.6, 6]),
  ),
  backdrop('Sunburst', 'retro rays circus', [butter, peach], rays),
  backdrop(
    'Summer meadow',
    'flowers floral border',
    [lighter(sky, 0.4), ivory, cream],
    border(['wheat', 'cow parsley', 'cornflower', 'poppy', 'daisy']),
  ),
  backdrop(
    'Lavender border',
    'flowers floral',
    [ivory, lighter(lilac, 0.5)],
    border(['lavender', 'baby’s breath', 'larkspur', 'allium']),
  ),
  backdrop(
    'Woodland floor',
    'fern border',
    [cream, COLOURS.mint],
    border(['fern', 'bracken', 'bluebell', 'fern', 'lily of the valley']),
  ),
  backdrop(
    'Letters collage',
    'layered torn junk vintage',
    [COLOURS.tea, COLOURS.kraft],
    collage(['letter', 'music', 'accounts'], 'rosebuds', 'rose'),
  ),
  backdrop(
    'Library collage',
    'layered torn junk book',
    [COLOURS.tea, COLOURS.kraft],
    collage(['novel', 'dictionary', 'manuscript'], 'harlequin', 'sepia'),
  ),
  backdrop(
    'Journey collage',
    'layered torn junk travel',
    [COLOURS.tea, COLOURS.kraft],
    collage(['timetable', 'newspaper', 'diary'], 'ticking', 'blue'),
  ),
]);
