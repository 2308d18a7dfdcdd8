import { engraving } from './icons';
import { arcText, centredText, text } from './lettering';
import { cornerScroll } from './ornaments';
import { along, cornersOf, OUTLINES, star } from './outlines';
import { COLOURS, lighter } from './palette';
import type { Random } from './random';
import { card } from './sheets';
import { circle, clipped, HOLE, inCorners, line, path, pen, placed, punched, rect, times } from './svg';

export const perforated = (w: number, h: number, random: Random, ...printing: string[]): string =>
  punched(
    card(OUTLINES.box(w, h), COLOURS.ivory, 0.3, random, ...printing),
    along(cornersOf(w, h), 27)
      .map(([x, y]) => circle(x, y, 8.5, HOLE))
      .join(''),
  );

export const hatching = (w: number, h: number, ink: string): string =>
  times(h / 7, (row) => line(0, row * 7, w, row * 7, pen(ink, 1.2)));

/** A one-colour stamp, 340 by 420, with its subject in an oval. */
export function engravedStamp(icon: string, ink: string, value: number, random: Random): string {
  const [w, h] = [340, 420];
  const pale = COLOURS.ivory;
  const oval = OUTLINES.oval(232, 252);
  const figure = (x: number) =>
    circle(x, h - 62, 25, pale) +
    centredText(`${value}`, x, h - 62, { face: 'poster', size: 32, colour: ink });
  return perforated(
    w,
    h,
    random,
    rect(24, 24, w - 48, h - 48, ink),
    path(OUTLINES.box(w, h, 31), pen(pale, 1.5)),
    placed(0, 46, inCorners(w, h - 94, placed(40, 38, cornerScroll(lighter(ink, 0.6)), 0, 0.55))),
    placed(
      54,
      84,
      path(oval, pale) +
        clipped(oval, hatching(232, 252, lighter(ink, 0.6))) +
        path(OUTLINES.oval(232, 252, 7), pen(ink, 2)),
    ),
    engraving(icon, w / 2, 210, 160, ink),
    text('POSTAGE', w / 2, 72, { face: 'bold', size: 36, tracking: 0.16, colour: pale }),
    figure(66),
    figure(w - 66),
    text('PENCE', w / 2, h - 50, { face: 'bold', size: 30, tracking: 0.1, colour: pale }),
  );
}

/** A ring of words about the origin, 300 across, around `middle`. */
export const roundMark = (top: string, bottom: string, ink: string, middle: string): string => {
  const type = { face: 'gothic', size: 35, tracking: 0.14, colour: ink, fit: 290 } as const;
  return (
    circle(0, 0, 146, pen(ink, 6)) +
    circle(0, 0, 90, pen(ink, 3)) +
    arcText(top, 103, type) +
    arcText(bottom, -132, type) +
    [-118, 118].map((x) => path(star(5, 9, 4, [x, 0]), ink)).join('') +
    middle
  );
};

export const datedMark = (place: string, date: string, year: number, ink: string): string =>
  roundMark(
    place.toUpperCase(),
    'POST OFFICE',
    ink,
    text(date, 0, -4, { face: 'gothic', size: 42, colour: ink }) +
      text(`${year}`, 0, 44, { face: 'gothic', size: 38, colour: ink }),
  );

/** Cancelling waves that run right from the origin. */
export const cancelWaves = (count: number, ink: string): string =>
  times(6, (row) => path(`M0 ${row * 30 - 75}${'q30-22 60 0t60 0'.repeat(count)}`, pen(ink, 5)));
