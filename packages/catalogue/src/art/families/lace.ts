import { family, type Design } from '../piece';
import { paper } from '../kit/finishes';
import { along, cornersOf, heart, leaf, polar, star } from '../kit/outlines';
import { COLOURS, darker, type Colour } from '../kit/palette';
import { cycle } from '../kit/random';
import {
  around,
  circle,
  clipped,
  ellipse,
  grid,
  HOLE,
  mirrored,
  path,
  pen,
  placed,
  punched,
  rect,
  times,
} from '../kit/svg';

/** Holes about the origin, each reaching about `size` from it. */
const MOTIFS = {
  daisy: (size) =>
    around(8, () => ellipse(0, -size * 0.62, size * 0.15, size * 0.34, HOLE)) +
    circle(0, 0, size * 0.13, HOLE),
  fan: (size) =>
    times(5, (at) =>
      placed(0, size * 0.6, placed(0, -size * 0.3, path(leaf(size * 1.1, size * 0.22), HOLE)), (at - 2) * 27),
    ),
  heart: (size) => path(heart(size * 0.8), HOLE),
  dot: (size) => circle(0, 0, size * 0.6, HOLE),
  diamond: (size) => path(`M0 ${-size}L${size * 0.55} 0L0 ${size}L${-size * 0.55} 0Z`, HOLE),
  clover: (size) => around(4, () => circle(0, -size * 0.52, size * 0.32, HOLE)),
  leaves: (size) => mirrored(placed(size * 0.08, size * 0.7, path(leaf(size * 1.6, size * 0.42), HOLE), 27)),
  star: (size) => path(star(6, size * 0.9, size * 0.42), HOLE),
  wheel: (size) =>
    around(8, () => path(`M0 ${-size * 0.24}L${size * 0.26} ${-size * 0.86}H${-size * 0.26}Z`, HOLE)),
  net: (size) =>
    grid(3, 3, (x, y) =>
      placed(
        0,
        0,
        rect((x - 1.38) * size * 0.52, (y - 1.38) * size * 0.52, size * 0.4, size * 0.4, HOLE),
        45,
      ),
    ),
} satisfies Record<string, (size: number) => string>;

type Motif = keyof typeof MOTIFS;
const sizeOf = (motif: Motif) =>
  motif === 'dot' ? 8 : ['diamond', 'heart', 'star', 'clover'].includes(motif) ? 17 : 29;

const scallopHoles = (motif: Motif, size: number) =>
  MOTIFS[motif](size * 0.6) +
  times(9, (at) => circle(...polar(size * 0.8, (at - 4) / 15), size * 0.06, HOLE));

/** Rings of holes from the scalloped rim inward, about the origin. */
function doily([edge = 'fan', ...rings]: Motif[], scallops: number, colour: string): string {
  const rim = 340 / (1 + 3.3 / scallops);
  const size = 340 - rim;
  let radius = rim - size * 0.7;
  const holes = rings.map((motif) => {
    const reach = sizeOf(motif);
    const middle = radius - reach;
    radius = middle - reach - 3;
    const count = Math.round((Math.PI * middle) / reach / (motif === 'diamond' ? 0.72 : 1.08));
    return around(count, () => placed(0, -middle, MOTIFS[motif](reach)));
  });
  return punched(
    circle(0, 0, rim, colour) +
      around(scallops, () => circle(0, -rim, size, colour)) +
      circle(0, 0, radius - 8, pen(darker(colour, 0.1), 2)),
    around(scallops, () => placed(0, -rim, scallopHoles(edge, size))) + holes.join(''),
  );
}

// prettier-ignore
const DOILIES: [title: string, Motif[], scallops: number, Colour][] = [
  ['Daisy', ['fan', 'dot', 'daisy', 'diamond', 'dot'], 24, 'white'], ['Sweetheart', ['heart', 'dot', 'heart', 'leaves', 'dot'], 20, 'blush'],
  ['Crochet', ['wheel', 'net', 'dot', 'wheel', 'diamond', 'fan'], 16, 'cream'], ['Snowflake', ['star', 'diamond', 'star', 'fan', 'dot', 'daisy'], 12, 'white'],
  ['Tea party', ['clover', 'dot', 'leaves', 'dot'], 32, 'ivory'], ['Gilt', ['daisy', 'diamond', 'clover', 'dot'], 18, 'gold'],
  ['Midnight', ['fan', 'net', 'dot', 'daisy', 'diamond'], 14, 'charcoal'], ['Kraft', ['dot', 'wheel', 'dot', 'diamond'], 36, 'kraft'],
];

// prettier-ignore
const TRIMS: [title: string, edge: Motif, rows: Motif[], Colour][] = [
  ['Broderie', 'daisy', ['dot', 'clover', 'dot'], 'white'], ['Fan', 'fan', ['diamond', 'net'], 'ivory'], ['Heart', 'heart', ['dot', 'heart'], 'blush'],
  ['Bobbin', 'wheel', ['net', 'dot', 'leaves'], 'cream'], ['Black', 'fan', ['dot', 'daisy', 'diamond'], 'charcoal'], ['Picot', 'clover', ['dot'], 'white'],
  ['Tea-dyed', 'leaves', ['diamond', 'wheel'], 'tea'], ['Starry', 'star', ['star', 'dot'], 'sky'],
];

function trim([title, edge, rows, ground]: (typeof TRIMS)[number]): Design {
  const tops = rows.map((_, at) => rows.slice(0, at).reduce((sum, motif) => sum + sizeOf(motif) * 2 + 3, 10));
  const depth = cycle(tops, rows.length - 1) + sizeOf(cycle(rows, rows.length - 1)) * 2 + 30;
  return {
    title: `${title} lace trim`,
    tags: `border edging ribbon ${ground}`,
    size: [880, depth + 46],
    draw: (w, _, random) => {
      const colour = COLOURS[ground];
      const bands = rows.map((motif, row) => {
        const reach = sizeOf(motif);
        const count = Math.round(w / reach / (motif === 'diamond' ? 1.45 : 2.1));
        return times(count, (at) =>
          placed(((at + 0.5) * w) / count, cycle(tops, row) + reach, MOTIFS[motif](reach)),
        );
      });
      const cloth = rect(0, 0, w, depth, colour) + times(10, (at) => circle(44 + at * 88, depth, 45, colour));
      return punched(
        paper(0.1, random, cloth),
        bands.join('') + times(10, (at) => placed(44 + at * 88, depth, scallopHoles(edge, 45), 180)),
      );
    },
  };
}

export const lace = family({ category: 'lace', tags: 'lace delicate vintage' }, [
  ...DOILIES.map(([title, motifs, scallops, colour]): Design => ({
    title: `${title} doily`,
    tags: `round ${colour}`,
    size: [680, 680],
    draw: (w, h, random) =>
      paper(0.04, random, placed(w / 2, h / 2, doily(motifs, scallops, COLOURS[colour]))),
  })),
  ...TRIMS.map(trim),
  {
    title: 'Half doily',
    tags: 'pocket',
    size: [680, 340],
    draw: (w, h, random) =>
      paper(
        0.06,
        random,
        clipped(
          `M0 0H${w}V${h}H0Z`,
          placed(w / 2, h, doily(['daisy', 'dot', 'fan', 'clover', 'dot'], 22, COLOURS.ivory)),
        ),
      ),
  },
  {
    title: 'Doily corner',
    size: [480, 480],
    draw: (w, h, random) =>
      paper(
        0.06,
        random,
        clipped(
          `M0 0H${w}V${h}H0Z`,
          placed(0, 0, doily(['fan', 'net', 'dot', 'daisy', 'diamond'], 20, COLOURS.white), 0, 1.4),
        ),
      ),
  },
  {
    title: 'Tray doily',
    tags: 'rectangle mat',
    size: [720, 540],
    draw: (w, h, random) => {
      const at = (inset: number, step: number, part: string) =>
        along(cornersOf(w, h, inset), step)
          .map(([x, y]) => placed(x, y, part))
          .join('');
      const cloth = rect(40, 40, w - 80, h - 80, COLOURS.white) + at(40, 66, circle(0, 0, 39, COLOURS.white));
      return punched(
        paper(0.08, random, cloth),
        at(40, 66, MOTIFS.daisy(28)) +
          at(82, 18, MOTIFS.dot(7)) +
          at(110, 40, MOTIFS.clover(17)) +
          at(138, 14, MOTIFS.dot(5)),
      );
    },
  },
]);
