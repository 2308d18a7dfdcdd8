import { family, PAGE, type Design, type Draw } from '../piece';
import { paper, raised, streaked, warped } from '../kit/finishes';
import { polygon } from '../kit/outlines';
import { COLOURS, darker, lighter, type Colour } from '../kit/palette';
import { cycle } from '../kit/random';
import { varied } from '../kit/stems';
import {
  circle,
  clipped,
  dashed,
  faded,
  grid,
  line,
  path,
  pen,
  placed,
  range,
  rect,
  times,
  tint,
  type Point,
} from '../kit/svg';
import { PRINTS } from '../kit/prints';

const texture = (title: string, tags: string, draw: Draw): Design => ({ title, tags, size: PAGE, draw });

const cloth =
  (colour: string, weave = 0.8): Draw =>
  (w, h, random) =>
    streaked(
      '0.35 0.015',
      0.2,
      weave * 0.7,
      random,
      streaked('0.015 0.35', 1, weave, random, rect(0, 0, w, h, colour)),
    );

const planks =
  (colour: string, grain: number): Draw =>
  (w, h, random) =>
    times(5, (at) =>
      streaked(
        '0.07 0.003',
        0.22,
        grain,
        random,
        rect((at * w) / 5, 0, w / 5, h, varied(colour, random, 0.1)),
      ),
    ) + times(5, (at) => rect((at * w) / 5 - 2, 0, 4, h, tint(COLOURS.ink, 0.55)));

const flecked =
  (ground: string, count: number, size: number, colours: string[]): Draw =>
  (w, h, random) =>
    paper(
      0.12,
      random,
      rect(0, 0, w, h, ground),
      times(count, () =>
        path(
          `M${random.between(0, w)} ${random.between(0, h)}q${random.spread(size)} ${random.spread(size)} ${random.spread(size)} ${random.spread(size)}`,
          pen(random.pick(colours), random.between(1, 40 / size + 1), { opacity: 0.5 }),
        ),
      ),
    );

/** Bands of ink, combed into arches and then drawn across in waves. */
const marbled =
  (inks: Colour[]): Draw =>
  (w, h, random) => {
    const [tooth, sway] = [random.between(80, 130), random.between(40, 80)];
    const combed = (x: number, level: number): Point => {
      const y = level - 120 * Math.abs(Math.sin((x * Math.PI) / tooth)) ** 0.7 + 60 * Math.sin(x / 230);
      return [x + sway * Math.sin(y / 120), y];
    };
    const band = (level: number) => range(360).map((at) => combed(at * 4 - 180, level));
    const bands = times(120, (at) =>
      path(
        polygon([...band(at * 15 - 100 + random.spread(7)), ...band(at * 15 - 60).reverse()]),
        COLOURS[random.pick(inks)],
      ),
    );
    return paper(0.15, random, rect(0, 0, w, h, COLOURS.cream), bands);
  };

const crumpled =
  (colour: string): Draw =>
  (w, h, random) => {
    const points = range(11 * 14).map((at): Point => [
      ((at % 11) - 1) * 135 + random.spread(62),
      (Math.floor(at / 11) - 1) * 135 + random.spread(62),
    ]);
    const facet = (...corners: number[]) =>
      path(polygon(corners.map((at) => cycle(points, at))), varied(colour, random, 0.09));
    const facets = grid(
      10,
      13,
      (x, y) =>
        facet(y * 11 + x, y * 11 + x + 1, y * 11 + x + 11) +
        facet(y * 11 + x + 1, y * 11 + x + 12, y * 11 + x + 11),
    );
    return paper(0.1, random, rect(0, 0, w, h, colour), warped(0.02, 22, random, facets));
  };

const knitted: Draw = (w, h, random) =>
  rect(0, 0, w, h, darker(COLOURS.cream, 0.3)) +
  raised(
    3,
    grid(w / 54, h / 40 + 1, (x, y) =>
      placed(
        x * 54 + 27,
        y * 40 - 20,
        path(
          'M-19 0L-8 30M19 0L8 30',
          pen(varied(y % 12 === 5 || y % 12 === 7 ? COLOURS.rust : COLOURS.cream, random, 0.06), 19),
        ),
      ),
    ),
  );

const patchwork: Draw = (w, h, random) =>
  streaked(
    '0.02 0.4',
    1,
    0.5,
    random,
    grid(3, 4, (x, y) => {
      const print =
        PRINTS[
          cycle(
            ['gingham', 'rosebuds', 'polka', 'ticking', 'sprigs', 'daisies', 'crosses'] as const,
            y * 3 + x,
          )
        ];
      const ink = COLOURS[cycle(['rose', 'sage', 'blue', 'mustard', 'rust'] as const, y * 3 + x)];
      return placed(
        (x * w) / 3,
        (y * h) / 4,
        clipped('M0 0H360V360H0Z', rect(0, 0, 360, 360, lighter(ink, 0.7)), print(360, 360, ink, random)) +
          rect(14, 14, 332, 332, dashed(COLOURS.sepia, 3, 12)),
      );
    }),
  );

export const textures = family({ category: 'textures', tags: 'texture background surface' }, [
  texture('Kraft paper', 'brown parcel', flecked(COLOURS.kraft, 2200, 12, [COLOURS.sepia, COLOURS.cream])),
  texture(
    'Mulberry paper',
    'handmade fibre',
    flecked(COLOURS.ivory, 700, 56, [COLOURS.tea, COLOURS.white, COLOURS.sage]),
  ),
  texture(
    'Cork board',
    'pinboard',
    flecked('#c39a66', 9000, 5, [COLOURS.sepia, COLOURS.manila, COLOURS.rust]),
  ),
  texture('Crumpled white paper', 'creased', crumpled('#ece8de')),
  texture('Crumpled brown bag', 'creased kraft', crumpled(COLOURS.kraft)),
  texture('Linen', 'fabric cloth', cloth('#dccfb4')),
  texture(
    'Denim',
    'fabric jeans blue',
    (w, h, random) =>
      cloth('#3f5a80', 0.7)(w, h, random) +
      times((w + h) / 9, (at) => line(at * 9, 0, at * 9 - h, h, pen(COLOURS.navy, 3, { opacity: 0.5 }))),
  ),
  texture(
    'Green book cloth',
    'fabric cover',
    (w, h, random) =>
      cloth(COLOURS.forest, 0.35)(w, h, random) +
      rect(50, 50, w - 100, h - 100, pen(COLOURS.gold, 6)) +
      rect(68, 68, w - 136, h - 136, pen(COLOURS.gold, 2)),
  ),
  texture(
    'Hessian',
    'burlap sack fabric',
    (w, h, random) =>
      cloth(COLOURS.kraft, 1.2)(w, h, random) +
      faded(
        0.7,
        warped(
          0.03,
          8,
          random,
          grid(w / 16, h / 16, (x, y) => rect(x * 16, y * 16, 6, 6, COLOURS.sepia)),
        ),
      ),
  ),
  texture('Oak planks', 'wood table', planks('#b2804f', 1.7)),
  texture('Whitewashed boards', 'wood white', planks('#e9e3d5', 0.8)),
  texture('Chalkboard', 'slate black', (w, h, random) =>
    streaked('0.003 0.006', 1, 0.4, random, streaked('0.5', 1, 0.2, random, rect(0, 0, w, h, '#2f3835'))),
  ),
  texture(
    'Old leather',
    'brown cover',
    (w, h, random) =>
      paper(0.9, random, streaked('0.12', 0.1, 1.3, random, rect(0, 0, w, h, '#80492c'))) +
      rect(40, 40, w - 80, h - 80, dashed(COLOURS.tea, 4, 18, 14), 20),
  ),
  texture('Corrugated card', 'cardboard', (w, h, random) =>
    paper(
      0.3,
      random,
      rect(0, 0, w, h, COLOURS.kraft),
      raised(
        5,
        times(w / 30, (at) => rect(at * 30, -20, 20, h + 40, lighter(COLOURS.kraft, 0.1))),
      ),
    ),
  ),
  texture('Peacock marbling', 'endpaper swirl', marbled(['navy', 'teal', 'cream', 'gold', 'sky'])),
  texture('Claret marbling', 'endpaper swirl', marbled(['wine', 'rust', 'cream', 'forest', 'manila'])),
  texture('Pastel marbling', 'endpaper swirl', marbled(['blush', 'white', 'mint', 'ivory', 'lilac'])),
  texture('Knitted wool', 'jumper cosy', knitted),
  texture('Patchwork quilt', 'fabric sewing', patchwork),
  texture('Gold-flecked paper', 'speckle', (w, h, random) =>
    paper(
      0.08,
      random,
      rect(0, 0, w, h, COLOURS.blush),
      times(700, () =>
        circle(random.between(0, w), random.between(0, h), 1 + 6 * random.between(0, 1) ** 5, COLOURS.gold),
      ),
    ),
  ),
]);
