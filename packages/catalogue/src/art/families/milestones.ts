import { family } from '../piece';
import { muted, paper, raised, shadowed } from '../kit/finishes';
import { picture } from '../kit/icons';
import { arcText, centredText } from '../kit/lettering';
import { ringOf, scalloped, star } from '../kit/outlines';
import { COLOURS, darker, lighter, type Colour } from '../kit/palette';
import { around, circle, dashed, layers, mirrored, path, pen, placed } from '../kit/svg';

const REWARDS: [days: number, motto: string, icon: string, Colour][] = [
  [3, 'A FINE BEGINNING', 'seedling', 'sage'],
  [7, 'ONE WHOLE WEEK', 'tulip', 'rose'],
  [14, 'A FULL FORTNIGHT', 'honeybee', 'mustard'],
  [30, 'A MONTH OF PAGES', 'butterfly', 'teal'],
  [100, 'KEEPER OF DAYS', 'owl', 'plum'],
  [365, 'ONCE ROUND THE SUN', 'sun-with-face', 'navy'],
];

export const milestones = family(
  { category: 'milestones', noun: 'rosette', tags: 'streak reward badge award milestone' },
  REWARDS.map(([days, motto, icon, colourName], rank) => ({
    title: `${days}-day`,
    key: `${days}`,
    milestone: days,
    size: [520, 680],
    draw: (w, _, random) => {
      const colour = COLOURS[colourName];
      const deep = darker(colour, 0.45);
      const tail =
        path('M-58 0H58V420L0 372L-58 420Z', darker(colour, 0.12)) +
        path('M-42 0V388M42 0V388', dashed(COLOURS.butter, 3, 9));
      const pleats = 20 + rank * 4;
      const rosette = layers(
        mirrored(placed(34, 0, tail, -13)),
        shadowed(path(rank % 2 ? star(pleats, 258, 232) : scalloped(ringOf(pleats, () => 232)), colour)),
        around(pleats, () => path('M0-190V-232L14-234Z', darker(colour, 0.25))),
        raised(4, circle(0, 0, 200, lighter(COLOURS.gold, 0.2))),
        circle(0, 0, 186, COLOURS.ivory),
        circle(0, 0, 126, pen(colour, 2.5)),
        arcText(motto, 142, { face: 'bold', size: 37, tracking: 0.1, colour: deep, fit: 500 }),
        muted(0.8, picture(icon, 0, -6, 176)),
        shadowed(path('M-214 104H214L190 146L214 188H-214L-190 146Z', deep)),
        centredText(`${days} DAYS`, 0, 146, {
          face: 'poster',
          size: 62,
          tracking: 0.05,
          colour: COLOURS.ivory,
        }),
      );
      return paper(0.15, random, placed(w / 2, w / 2, rosette));
    },
  })),
);
