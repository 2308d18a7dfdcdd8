import type { Draw } from '../piece';
import { paragraph, text, type Type } from './lettering';
import { flourish, rule } from './ornaments';
import { COLOURS } from './palette';
import { planted } from './plants';
import { ACCOUNTS, DEFINITIONS, PLACES, PROSE } from './prose';
import { cycle } from './random';
import { RULINGS } from './rulings';
import { engraving } from './icons';
import { ellipse, grid, line, pen, placed, times } from './svg';

const { ink, sepia, navy, blue } = COLOURS;

const column = (
  prose: string,
  x: number,
  y: number,
  width: number,
  bottom: number,
  leading: number,
  type: Type,
) =>
  paragraph(
    `${prose} `.repeat(5),
    { x, y, width, leading, lines: Math.floor((bottom - y) / leading) + 1 },
    type,
  );

const handwritten =
  (prose: string, type: Type): Draw =>
  (w, h) =>
    column(prose, 52, 92, w - 96, h - 50, type.size * 1.42, type);

const columns = (w: number, least: number, draw: (x: number, width: number, index: number) => string) => {
  const count = Math.max(1, Math.floor((w - 70) / least));
  const width = (w - 70) / count;
  return times(count, (index) => draw(46 + index * width, width - 24, index));
};

const music: Draw = (w, h, random) =>
  RULINGS.staves(w, h, ink) +
  times((h - 80) / 124, (stave) => {
    const top = 60 + stave * 124;
    let pitch = random.whole(2, 6);
    const bars = times((w - 130) / 42, (beat) => {
      const x = 110 + beat * 42;
      if (beat % 5 === 4) return line(x, top, x, top + 56, pen(ink, 2));
      pitch = Math.min(8, Math.max(0, pitch + random.whole(-2, 2)));
      const [y, way] = [top + pitch * 7, pitch > 3 ? 1 : -1];
      const head = ellipse(0, 0, 8.5, 6, random.whole(0, 4) ? ink : pen(ink, 2.4));
      return placed(x, y, head, -22) + line(x + way * 7.5, y, x + way * 7.5, y - way * 44, pen(ink, 1.8));
    });
    return engraving('g-clef', 52, top + 30, 96, ink) + bars;
  });

/** What is written or printed on a sheet, laid out for any size. */
export const DOCUMENTS = {
  letter: handwritten(PROSE.letter, { face: 'quill', size: 40, colour: sepia }),
  diary: handwritten(PROSE.diary, { face: 'script', size: 42, colour: navy }),
  typescript: handwritten(PROSE.diary, { face: 'typewriter', size: 28 }),
  manuscript: handwritten(PROSE.novel, { face: 'blackletter', size: 38, colour: sepia }),
  music,
  novel: (w, h) =>
    text('Chapter the First', w / 2, 96, { face: 'antique', size: 40, tracking: 0.05, fit: w - 110 }) +
    flourish(w / 2, 134, ink, 0.7) +
    column(PROSE.novel, 56, 196, w - 104, h - 50, 35, { face: 'serif', size: 28 }),
  dictionary: (w, h) =>
    columns(w, 250, (x, width, index) =>
      times(Math.floor((h - 60) / 116), (row) => {
        const [word, kind, meaning] = cycle(DEFINITIONS, row + index * 3);
        const y = 74 + row * 116;
        return (
          text(word, x, y, { face: 'bold', size: 27, align: 'left' }) +
          paragraph(
            `(${kind}) ${meaning}`,
            { x: x + 8, y: y + 24, width: width - 8, lines: 4, leading: 21 },
            { face: 'serif', size: 19 },
          )
        );
      }),
    ),
  newspaper: (w, h) =>
    text('The Larkmere Lantern', w / 2, 104, { face: 'blackletter', size: 84, fit: w - 100 }) +
    line(40, 130, w - 40, 130, pen(ink, 4)) +
    columns(
      w,
      220,
      (x, width, index) =>
        text(
          cycle(['A FINE SUMMER FAIR', 'COMET SEEN AGAIN', 'SWALLOWS RETURN', 'LATEST NOTICES'], index),
          x + width / 2,
          176,
          { face: 'gothic', size: 30, fit: width },
        ) +
        column(cycle([PROSE.news, PROSE.flora, PROSE.novel], index), x, 208, width, h - 40, 22, {
          face: 'serif',
          size: 19,
        }) +
        (index > 0 ? line(x - 13, 146, x - 13, h - 36, pen(ink, 1)) : ''),
    ),
  accounts: (w, h, random) =>
    RULINGS.ledger(w, h, blue) +
    text('Household Accounts', w / 2, 62, { face: 'script', size: 46, colour: sepia }) +
    times((h - 190) / 42, (row) => {
      const entry = (words: string | number, share: number) =>
        text(`${words}`, w * share, 162 + row * 42, {
          face: 'quill',
          size: 31,
          colour: sepia,
          align: 'left',
        });
      return (
        entry(row + 1, 0.06) +
        entry(cycle(ACCOUNTS, row), 0.17) +
        entry(random.whole(1, 19), 0.74) +
        entry(random.whole(0, 9), 0.85)
      );
    }),
  timetable: (w, h, random) =>
    text('SUMMER TIMETABLE', w / 2, 84, { face: 'gothic', size: 42, tracking: 0.1, fit: w - 100 }) +
    rule(w / 2, 110, w - 100, ink) +
    grid(Math.floor((w - 240) / 74) + 1, (h - 190) / 36, (train, stop) =>
      train === 0
        ? text(cycle(PLACES, stop), 44, 160 + stop * 36, { face: 'antique', size: 25, align: 'left' })
        : text(
            `${5 + train + Math.floor(stop / 5)}.${10 + (stop % 5) * 10 + random.whole(0, 8)}`,
            172 + train * 74,
            160 + stop * 36,
            { face: 'serif', size: 24 },
          ) + line(135 + train * 74, 134 + stop * 36, 135 + train * 74, 170 + stop * 36, pen(ink, 1)),
    ),
  flora: (w, h, random) =>
    planted('wild rose', w * 0.32, h * 0.62, h * 0.54, random, -5) +
    planted('bluebell', w * 0.66, h * 0.62, h * 0.5, random) +
    text('Flowers of the Wayside', w / 2, h * 0.62 + 50, { face: 'antique', size: 34, fit: w - 100 }) +
    column(PROSE.flora, 52, h * 0.62 + 92, w - 100, h - 44, 29, { face: 'serif', size: 24 }),
} satisfies Record<string, Draw>;

export type DocumentName = keyof typeof DOCUMENTS;
