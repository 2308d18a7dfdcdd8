import { family, type Design, type Draw, type Size } from '../piece';
import { paper, raised, streaked } from '../kit/finishes';
import { text } from '../kit/lettering';
import { cornerScroll, flourish } from '../kit/ornaments';
import {
  along,
  cornersOf,
  heart,
  leaf,
  OUTLINES,
  ringOf,
  scalloped,
  torn,
  type OutlineName,
} from '../kit/outlines';
import { COLOURS, darker, lighter, type Colour } from '../kit/palette';
import { planted, type PlantName } from '../kit/plants';
import { perforated } from '../kit/post';
import { PRINTS, type PrintName } from '../kit/prints';
import { card, TEARS, tornSheet } from '../kit/sheets';
import {
  around,
  circle,
  dashed,
  grid,
  HOLE,
  inCorners,
  path,
  pen,
  placed,
  punched,
  range,
  rect,
  times,
  type Point,
} from '../kit/svg';

const { white, ivory, cream, gold, charcoal, sepia } = COLOURS;

const frame = (title: string, size: Size, body: Draw, opening: Draw, tags = ''): Design => ({
  title,
  tags,
  size,
  draw: (w, h, random) => punched(body(w, h, random), opening(w, h, random)),
});

const opening =
  (shape: OutlineName, inset: number): Draw =>
  (w, h) =>
    path(OUTLINES[shape](w, h, inset), HOLE);
const plain =
  (ground: string, age: number, shape: OutlineName = 'box'): Draw =>
  (w, h, random) =>
    card(OUTLINES[shape](w, h), ground, age, random);
const instantOpening: Draw = (w, h) => rect(36, 36, w - 72, h - 170, HOLE);

const instant = (print: PrintName, ground: Colour, ink: Colour) =>
  frame(
    `${print} instant`,
    [540, 640],
    (w, h, random) =>
      card(OUTLINES.box(w, h), COLOURS[ground], 0.15, random, PRINTS[print](w, h, COLOURS[ink], random)),
    instantOpening,
    'pattern',
  );

const mount = (title: string, shape: OutlineName, ground: Colour, ink: string) =>
  frame(
    title,
    [540, 720],
    (w, h, random) =>
      card(
        OUTLINES.rounded(w, h),
        COLOURS[ground],
        0.45,
        random,
        path(OUTLINES.box(w, h, 20), pen(ink, 2)),
        inCorners(w, h, placed(30, 30, cornerScroll(ink), 0, 0.8)),
        path(OUTLINES[shape](w, h - 50, 56), pen(ink, 3)),
        flourish(w / 2, h - 62, ink, 0.9),
      ),
    (w, h) => path(OUTLINES[shape](w, h - 50, 68), HOLE),
    'cabinet card victorian portrait',
  );

const onOval = (w: number, h: number, inset: number, count: number): Point[] =>
  ringOf(count, () => 1).map(([x, y]) => [w / 2 + x * (w / 2 - inset), h / 2 + y * (h / 2 - inset)]);
const beads = (points: Point[], size: number, colour: string) =>
  points.map(([x, y]) => circle(x, y, size, colour)).join('');
const rosette = (size: number, colour: string) =>
  around(8, () => path(leaf(size, size * 0.42), colour)) + circle(0, 0, size / 4, darker(colour, 0.2));

const gilt = (title: string, shape: 'box' | 'oval', size: Size, metal: string) =>
  frame(
    title,
    size,
    (w, h, random) => {
      const ring = (inset: number, step: number) =>
        shape === 'box'
          ? along(cornersOf(w, h, inset), step)
          : onOval(w, h, inset, Math.round((1.57 * (w + h - 4 * inset)) / step));
      const moulding = (inset: number, width: number, colour: string) =>
        raised(4, path(OUTLINES[shape](w, h, inset), pen(colour, width)));
      const bright = lighter(metal, 0.25);
      return paper(
        0.25,
        random,
        path(OUTLINES[shape](w, h, 8), darker(metal, 0.3)),
        moulding(12, 20, metal),
        raised(2, ...ring(46, 44).map(([x, y]) => placed(x, y, rosette(23, bright)))),
        raised(2, beads(ring(77, 14), 6.5, bright)),
        moulding(92, 14, metal),
      );
    },
    opening(shape, 98),
    'ornate gold antique gallery',
  );

const film = (title: string, count: number) =>
  frame(
    title,
    [count * 300 + 20, 340],
    (w, h, random) =>
      card(
        OUTLINES.box(w, h),
        '#2b2420',
        0.05,
        random,
        times(count, (at) =>
          text(`${at + 12}A`, 160 + at * 300, h - 5, { face: 'gothic', size: 15, colour: COLOURS.mustard }),
        ),
      ),
    (w, h) =>
      grid((w - 20) / 37.5, 2, (x, y) => rect(19 + x * 37.5, 16 + y * (h - 62), 19, 26, HOLE, 4)) +
      times(count, (at) => rect(20 + at * 300, 58, 280, h - 120, HOLE, 6)),
    'negative camera',
  );

const garlanded = (title: string, shape: OutlineName, plants: [PlantName, PlantName]): Design => ({
  title,
  tags: 'floral botanical',
  size: [680, 800],
  draw: (w, h, random) =>
    path(OUTLINES[shape](w, h, 84), pen(gold, 5)) +
    path(OUTLINES[shape](w, h, 98), pen(gold, 2)) +
    paper(
      0.1,
      random,
      ...plants.flatMap((plant, at) => [
        planted(plant, 140, h - 120, 380 - at * 110, random, -6),
        planted(plant, 130, h - 130, 370 - at * 110, random, 96),
        planted(plant, w - 140, 130, 250 - at * 70, random, 168),
        planted(plant, w - 130, 140, 250 - at * 70, random, -74),
      ]),
    ),
});

export const frames = family({ category: 'frames', noun: 'frame', tags: 'photo picture border window' }, [
  frame('Instant', [540, 640], plain(white, 0.06), instantOpening, 'white snapshot'),
  frame('Wide instant', [720, 580], plain(ivory, 0.4), instantOpening, 'aged snapshot'),
  frame('Small kraft instant', [400, 640], plain(COLOURS.kraft, 0.2), instantOpening, 'snapshot'),
  instant('gingham', 'ivory', 'sage'),
  instant('stars', 'navy', 'butter'),
  instant('rosebuds', 'blush', 'red'),
  frame(
    'Deckled',
    [700, 520],
    (w, h, random) => card(scalloped(along(cornersOf(w, h, 10), 21)), ivory, 0.3, random),
    opening('box', 46),
    'old snapshot',
  ),
  frame(
    'Postage',
    [540, 680],
    (w, h, random) => perforated(w, h, random),
    opening('box', 44),
    'stamp perforated',
  ),
  frame(
    'Torn',
    [600, 720],
    (w, h, random) => tornSheet(w, h, TEARS.all, COLOURS.tea, 0.5, random),
    (w, h, random) => path(torn(cornersOf(w, h, 74), [26], random), HOLE),
    'ripped',
  ),
  frame(
    'Slide',
    [520, 520],
    (w, h, random) =>
      card(
        OUTLINES.rounded(w, h),
        ivory,
        0.3,
        random,
        text('COLOUR SLIDE', w / 2, 84, { face: 'gothic', size: 38, tracking: 0.2, colour: COLOURS.red }),
        text('View from this side', w / 2, h - 54, { face: 'typewriter', size: 26, colour: sepia }),
      ),
    (w, h) => rect(66, 128, w - 132, h - 256, HOLE, 18),
    'mount transparency',
  ),
  film('Film strip', 3),
  film('Single negative', 1),
  frame(
    'Photo booth',
    [290, 900],
    plain(white, 0.12),
    (w) =>
      range(4)
        .map((at) => rect(22, 22 + at * 208, w - 44, 192, HOLE))
        .join(''),
    'strip',
  ),
  frame(
    'Four window',
    [680, 680],
    plain(charcoal, 0.05),
    () => grid(2, 2, (x, y) => rect(32 + x * 320, 32 + y * 320, 296, 296, HOLE, 10)),
    'grid contact',
  ),
  mount('Oval mount', 'oval', 'cream', sepia),
  mount('Arched mount', 'arch', 'forest', COLOURS.butter),
  mount('Notched mount', 'notched', 'wine', COLOURS.manila),
  gilt('Gilt', 'box', [600, 740], gold),
  gilt('Gilt oval', 'oval', [580, 740], gold),
  gilt('Pewter locket', 'oval', [560, 560], '#9a9c98'),
  frame(
    'Wooden',
    [700, 560],
    (w, h, random) => raised(6, streaked('0.006 0.2', 0.2, 1.8, random, rect(0, 0, w, h, '#a4744a'))),
    opening('box', 62),
    'rustic',
  ),
  frame(
    'Stitched',
    [560, 560],
    (w, h, random) =>
      card(
        OUTLINES.rounded(w, h),
        COLOURS.blue,
        0.12,
        random,
        ...[18, 50].map((inset) => path(OUTLINES.rounded(w, h, inset), dashed(ivory, 4, 13, 11))),
      ),
    opening('rounded', 68),
    'sewn denim',
  ),
  frame(
    'Scalloped circle',
    [600, 600],
    (w, h, random) =>
      card(
        scalloped(onOval(w, h, 24, 28)),
        COLOURS.butter,
        0.15,
        random,
        beads(onOval(w, h, 48, 56), 5, white),
      ),
    opening('oval', 72),
    'round',
  ),
  frame(
    'Heart',
    [620, 600],
    (w, h, random) =>
      card(
        scalloped(along(cornersOf(w, h, 22), 48)),
        COLOURS.rose,
        0.2,
        random,
        PRINTS.pindot(w, h, ivory, random),
        placed(w / 2, 256, path(heart(290), cream)),
      ),
    (w) => placed(w / 2, 260, path(heart(262), HOLE)),
    'love valentine',
  ),
  frame(
    'Plaque',
    [700, 540],
    (w, h, random) =>
      card(
        OUTLINES.plaque(w, h),
        COLOURS.mint,
        0.3,
        random,
        path(OUTLINES.plaque(w, h, 16), pen(COLOURS.forest, 3)),
      ),
    opening('plaque', 48),
    'bracket',
  ),
  garlanded('Fern and daisy', 'box', ['fern', 'daisy']),
  garlanded('Rose and eucalyptus', 'rounded', ['eucalyptus', 'wild rose']),
]);
