import { centred, family, type Design } from '../piece';
import { paper, raised, shadowed, streaked } from '../kit/finishes';
import { cornerScroll } from '../kit/ornaments';
import { heart, star } from '../kit/outlines';
import { COLOURS, darker, lighter } from '../kit/palette';
import { PRINTS } from '../kit/prints';
import type { Random } from '../kit/random';
import { card } from '../kit/sheets';
import {
  circle,
  ellipse,
  faded,
  HOLE,
  inCorners,
  line,
  mirrored,
  path,
  pen,
  placed,
  punched,
  rect,
  times,
} from '../kit/svg';

const [BRASS, STEEL, COPPER] = ['#c7a04c', '#b4b8bc', '#c07f5a'];

const wire = (d: string, metal: string, width = 11) =>
  path(d, pen(darker(metal, 0.45), width)) +
  placed(-0.6, -0.8, path(d, pen(metal, width * 0.68))) +
  placed(-width * 0.13, -width * 0.15, path(d, pen(lighter(metal, 0.7), width * 0.2)));

const ring = (outer: number, inner: number, colour: string) =>
  punched(circle(0, 0, outer, colour), circle(0, 0, inner, HOLE));

const CLIP = 'M-26-80V90a26 26 0 0 0 52 0V-130a38 38 0 0 0-76 0V120a50 50 0 0 0 100 0V-90';

const binderClip = (colour: string) =>
  raised(5, rect(-140, 40, 280, 140, colour, 8)) +
  raised(4, rect(-140, 156, 280, 26, lighter(colour, 0.1), 12)) +
  shadowed(wire('M-84 168H-48L-22-30C-90-90-60-170 0-170S90-90 22-30L48 168H84', STEEL));

const pushPin = (colour: string) =>
  placed(
    0,
    0,
    wire('M0 30V128', STEEL, 8) +
      raised(7, ellipse(0, 26, 62, 30, colour)) +
      raised(6, path('M-24-70H24L32 18Q0 36-32 18Z', colour)) +
      raised(6, ellipse(0, -76, 50, 26, lighter(colour, 0.1))),
    24,
  );

const CORNERS: Record<string, (random: Random) => string> = {
  Black: (random) =>
    card(
      'M0 0H200L150 50H50V150L0 200Z',
      COLOURS.charcoal,
      0.1,
      random,
      path('M16 160V16H160', pen(COLOURS.grey, 1.5)),
    ) + path('M49 49H100L49 100Z', COLOURS.charcoal),
  Kraft: (random) =>
    card('M0 0H200L0 200Z', COLOURS.kraft, 0.3, random, path('M18 156V18H156Z', pen(COLOURS.ivory, 2.5))),
  Gilt: (random) =>
    card(
      `M0 0H200${'a30 30 0 0 1-40 40'.repeat(5)}Z`,
      BRASS,
      0.3,
      random,
      raised(2, placed(20, 20, cornerScroll(lighter(BRASS, 0.55)), 0, 1.4)),
    ),
  Gingham: (random) =>
    card('M0 0H200L0 200Z', COLOURS.ivory, 0.2, random, PRINTS.gingham(200, 200, COLOURS.red)),
};

export const fasteners = family({ category: 'fasteners', tags: 'fastener attach stationery' }, [
  centred('Brass paper clip', 'gold metal', [130, 360], () => wire(CLIP, BRASS)),
  centred('Steel paper clip', 'silver metal', [290, 330], () => placed(0, 0, wire(CLIP, STEEL), 35)),
  centred(
    'Heart paper clip',
    'love metal',
    [280, 280],
    () =>
      wire(heart(122), COPPER) +
      wire('M0 122L-44 30Q-56-10-24-10Q0-10 0 16Q0-10 24-10Q56-10 44 30L16 70', COPPER),
  ),
  centred('Spiral paper clip', 'round metal', [260, 260], () =>
    wire(
      'M0 0a20 20 0 0 1 40 0a42 42 0 0 1-84 0a64 64 0 0 1 128 0a88 88 0 0 1-176 0a104 104 0 0 1 208 0',
      BRASS,
      10,
    ),
  ),
  centred('Black binder clip', 'office', [290, 370], () => binderClip(COLOURS.charcoal)),
  centred('Rose binder clip', 'pink office', [290, 370], () => binderClip(COLOURS.rose)),
  centred(
    'Bulldog clip',
    'brass metal',
    [380, 320],
    () =>
      raised(
        5,
        punched(path('M-110 40Q-60 0-66-84a66 66 0 0 1 132 0Q60 0 110 40Z', BRASS), circle(0, -88, 28, HOLE)),
      ) +
      raised(5, rect(-184, 70, 368, 84, BRASS, 14)) +
      shadowed(raised(12, rect(-150, 20, 300, 76, darker(BRASS, 0.08), 30))),
  ),
  centred(
    'Safety pin',
    'sewing metal',
    [460, 130],
    () =>
      wire('M170-34L-180-30a32 32 0 1 0 1 0M-180 34L180 36', STEEL, 9) +
      raised(5, path('M140-48H186a44 48 0 0 1 0 96H140V20H176V-12H140Z', STEEL)),
  ),
  centred(
    'Bulb pin',
    'garment metal',
    [170, 330],
    () =>
      wire('M-14-130L-62 56a70 70 0 1 0 124 0L14-130', BRASS, 7) +
      raised(3, rect(-22, -158, 44, 46, BRASS, 16)),
  ),
  centred(
    'Pearl pin',
    'sewing',
    [100, 420],
    () => wire('M0-160V200', STEEL, 6) + raised(12, circle(0, -164, 40, COLOURS.ivory)),
  ),
  centred('Red push pin', 'tack', [200, 270], () => pushPin(COLOURS.red)),
  centred('Sage push pin', 'tack green', [200, 270], () => pushPin(COLOURS.sage)),
  centred(
    'Drawing pin',
    'brass tack',
    [150, 150],
    () => raised(14, circle(0, 0, 70, BRASS)) + faded(0.6, ellipse(-22, -26, 18, 11, COLOURS.white)),
  ),
  centred('Star brad', 'split pin', [190, 190], () => raised(8, path(star(5, 88, 44), COPPER))),
  centred('Eyelet', 'ring grommet', [150, 150], () => raised(7, ring(69, 35, BRASS))),
  centred(
    'Crossed staples',
    'metal',
    [200, 160],
    () => wire('M-84-50L84 44', STEEL, 10) + shadowed(wire('M-78 58L80-48', STEEL, 10)),
  ),
  centred(
    'Wooden peg',
    'clothes pin',
    [110, 440],
    (random) =>
      raised(
        4,
        streaked(
          '0.2 0.008',
          0.35,
          1.2,
          random,
          mirrored(path('M2-40L20-210H44V190L24 212H2V150a16 16 0 0 0 0-32V20Z', COLOURS.tea)),
        ),
      ) + wire('M-46 70H46M-46 70V-20M0-34a20 20 0 1 0 1 0', STEEL, 7),
  ),
  centred('Hole reinforcer', 'ring', [170, 170], (random) => paper(0.4, random, ring(82, 34, COLOURS.ivory))),
  centred('Clear tape', 'sticky yellowed', [420, 130], (random) =>
    faded(
      0.5,
      paper(
        0.6,
        random,
        path(`M-200-60H200${'l8 6l-8 6'.repeat(10)}H-200${'l-8-6l8-6'.repeat(10)}Z`, COLOURS.butter),
        times(3, (at) => line(at * 110 - 130, -58, at * 110 - 90, 58, pen(COLOURS.white, 9 - at * 3))),
      ),
    ),
  ),
  centred('Spiral binding', 'notebook coil', [130, 800], () =>
    times(
      14,
      (at) =>
        circle(34, at * 56 - 358, 12, COLOURS.ink) +
        wire(`M34 ${at * 56 - 358}c-20-34-110-22-84 6`, BRASS, 9),
    ),
  ),
  ...Object.entries(CORNERS).flatMap(([title, corner]): Design[] => [
    {
      title: `${title} photo corner`,
      tags: 'mount album',
      size: [210, 210],
      draw: (_, __, random) => corner(random),
    },
    {
      title: `Four ${title.toLowerCase()} photo corners`,
      tags: 'mount album frame',
      size: [600, 760],
      draw: (w, h, random) => inCorners(w, h, placed(0, 0, corner(random), 0, 0.6)),
    },
  ]),
]);
