import { family, type Design } from '../piece';
import { worn } from '../kit/finishes';
import { engraving } from '../kit/icons';
import { centredText, text, type Face } from '../kit/lettering';
import { guilloche, rule } from '../kit/ornaments';
import { OUTLINES, star } from '../kit/outlines';
import { COLOURS, inkOn, lighter, type Colour } from '../kit/palette';
import { PLACES } from '../kit/prose';
import { cycle, type Random } from '../kit/random';
import { card } from '../kit/sheets';
import {
  circle,
  faded,
  grid,
  HOLE,
  layers,
  line,
  path,
  pen,
  placed,
  punched,
  rect,
  times,
  tint,
} from '../kit/svg';

const perforation = (x: number, h: number, radius = 5) =>
  times(h / 20, (at) => circle(x, 10 + at * 20, radius, HOLE));
const serial = (x: number, y: number, degrees: number, colour: string, random: Random) =>
  placed(
    x,
    y,
    centredText(`${random.whole(10_000, 99_999)}`, 0, 0, {
      face: 'gothic',
      size: 36,
      tracking: 0.12,
      colour,
    }),
    degrees,
  );

const roll = ([top, main, foot, ground, face]: [string, string, string, Colour, Face]): Design => ({
  title: main.toLowerCase(),
  tags: `raffle fair ${ground}`,
  size: [520, 260],
  draw: (w, h, random) => {
    const colour = inkOn(COLOURS[ground]);
    const printing = layers(
      path(OUTLINES.notched(w, h, 22), pen(colour, 4)),
      ...[96, w - 96].map((x) => line(x, 22, x, h - 22, pen(colour, 2))),
      serial(62, h / 2, -90, colour, random),
      times(3, (at) => path(star(5, 15, 6, [w - 60, h / 2 + (at - 1) * 44]), colour)),
      text(top, w / 2, 70, { face: 'antique', size: 30, colour, fit: 290 }),
      centredText(main, w / 2, h / 2, { face, size: 78, colour, fit: 296 }),
      text(foot, w / 2, h - 48, { face: 'gothic', size: 22, tracking: 0.16, colour, fit: 290 }),
    );
    return punched(
      card(OUTLINES.notched(w, h), COLOURS[ground], 0.4, random, worn(0.25, random, printing)),
      perforation(0, h) + perforation(w, h),
    );
  },
});

const rail = ([kind, ground, band]: [string, Colour, Colour], at: number): Design => ({
  title: `${kind} rail`,
  tags: 'train railway travel',
  size: [500, 280],
  draw: (w, h, random) =>
    punched(
      card(
        OUTLINES.box(w, h),
        COLOURS[ground],
        0.5,
        random,
        at % 2
          ? rect(0, 112, w, 64, tint(COLOURS[band], 0.55))
          : rect(w / 2 - 70, 0, 90, h, tint(COLOURS[band], 0.5)),
        text('COAST & VALLEY RAILWAY', 222, 46, { face: 'bold', size: 26 }),
        line(24, 60, 420, 60, pen(COLOURS.ink, 2)),
        text(`${cycle(PLACES, at * 2)} to`, 222, 102, { face: 'serif', size: 36 }),
        text(cycle(PLACES, at * 2 + 1).toUpperCase(), 222, 166, { face: 'gothic', size: 56, fit: 380 }),
        text(`${kind} · Fare ${at + 2}s. 6d.`, 222, 214, { face: 'bold', size: 29 }),
        text('Available on the day of issue only', 222, 252, { face: 'italic', size: 23 }),
        serial(w - 42, h / 2, 90, COLOURS.ink, random),
      ),
      at % 2 ? circle(36, 230, 15, HOLE) : path('M60 0l18 24l18-24Z', HOLE),
    ),
});

const stubbed = ([title, venue, icon, ground, face]: [string, string, string, Colour, Face]): Design => ({
  title,
  tags: 'stub event outing admission',
  size: [720, 290],
  draw: (w, h, random) => {
    const colour = inkOn(COLOURS[ground]);
    const tear = w - 140;
    return punched(
      card(
        OUTLINES.rounded(w, h),
        COLOURS[ground],
        0.35,
        random,
        rect(tear, 0, 140, h, lighter(COLOURS[ground], 0.55)),
        faded(0.3, placed(118, h / 2, guilloche(104, colour))),
        path(OUTLINES.box(tear, h, 20), pen(colour, 2)),
        engraving(icon, 118, h / 2, 124, colour),
        text(venue, 385, 76, { face: 'antique', size: 28, colour, fit: 310 }),
        centredText(title, 385, 136, { face, size: 74, colour, fit: 316 }),
        rule(385, 196, 280, colour),
        text(`ROW ${random.pick(['C', 'F', 'H', 'K'])}  ·  NO. ${random.whole(2, 48)}`, 385, 240, {
          face: 'gothic',
          size: 24,
          tracking: 0.15,
          colour,
        }),
        placed(tear + 48, h / 2, centredText('ADMIT ONE', 0, 0, { face: 'poster', size: 36 }), -90),
        serial(tear + 100, h / 2, -90, COLOURS.red, random),
      ),
      perforation(tear, h, 3.5) + circle(tear, 0, 18, HOLE) + circle(tear, h, 18, HOLE),
    );
  },
});

const punchCard = ([title, icon, ground]: [string, string, Colour]): Design => ({
  title,
  tags: 'travel fare transport',
  size: [260, 560],
  draw: (w, h, random) =>
    punched(
      card(
        OUTLINES.box(w, h),
        COLOURS[ground],
        0.4,
        random,
        serial(w / 2, 46, 0, COLOURS.red, random),
        grid(
          2,
          9,
          (side, row) =>
            rect(side * (w - 52), 88 + row * 50, 52, 50, pen(COLOURS.ink, 1.6)) +
            text(`${side * 9 + row + 1}`, 26 + side * (w - 52), 124 + row * 50, { face: 'bold', size: 28 }),
        ),
        engraving(icon, w / 2, 160, 116, COLOURS.ink),
        placed(
          w / 2,
          376,
          centredText(title.toUpperCase(), 0, 0, { face: 'poster', size: 84, fit: 280 }),
          -90,
        ),
      ),
      circle(28, 113 + random.whole(1, 7) * 50, 13, HOLE),
    ),
});

// prettier-ignore
export const tickets = family({ category: 'tickets', noun: 'ticket', tags: 'vintage ephemera pass' }, [
  ...([
    ['Keep this coupon', 'ADMIT ONE', 'GOOD THIS DAY ONLY', 'red', 'gothic'], ['Grand Summer', 'FUNFAIR', 'ONE RIDE', 'mustard', 'circus'],
    ['Good for one', 'ADVENTURE', 'NO RETURN NEEDED', 'teal', 'poster'], ['Village Hall', 'RAFFLE', 'DRAWN AT FOUR', 'blush', 'poster'],
    ['Good for one', 'LAZY DAY', 'NEVER EXPIRES', 'sky', 'antique'], ['End of the Pier', 'CAROUSEL', 'HOLD ON TIGHT', 'cream', 'circus'],
    ['This is your', 'LUCKY DAY', 'NOT TRANSFERABLE', 'sage', 'gothic'], ['Please retain', 'CLOAKROOM', 'ONE HAT, ONE COAT', 'lilac', 'bold'],
    ['Good for one', 'BIG HUG', 'PAYABLE ON DEMAND', 'rose', 'poster'],
  ] satisfies Parameters<typeof roll>[0][]).map(roll),
  ...([
    ['First class', 'ivory', 'red'], ['Day return', 'mint', 'butter'], ['Excursion', 'blush', 'white'],
    ['Sleeper', 'sky', 'white'], ['Third class', 'tea', 'sage'],
  ] satisfies Parameters<typeof rail>[0][]).map(rail),
  ...([
    ['Cinema', 'The Starling Picture House', 'film-projector', 'wine', 'poster'], ['Museum', 'Hall of Natural Wonders', 'ammonite', 'cream', 'antique'],
    ['Concert', 'An Evening of Strings', 'violin', 'navy', 'script'], ['Circus', 'Under the Big Top', 'juggling-seal', 'butter', 'circus'],
    ['Gardens', 'Palm House and Fernery', 'greenhouse', 'forest', 'script'], ['Ballet', 'Saturday Matinée', 'ballerina-shoes', 'blush', 'italic'],
    ['Aquarium', 'Marvels of the Deep', 'seahorse', 'teal', 'poster'], ['Planetarium', 'A Tour of the Heavens', 'ringed-planet', 'charcoal', 'antique'],
    ['Boarding', 'Flight to Somewhere New', 'biplane', 'sky', 'gothic'], ['Theatre', 'Upper Circle', 'drama-masks', 'rust', 'blackletter'],
    ['Balloon', 'Ascents at Sunrise', 'air-balloon', 'peach', 'circus'],
  ] satisfies Parameters<typeof stubbed>[0][]).map(stubbed),
  ...([
    ['Omnibus', 'bus', 'peach'], ['Ferry', 'paddle-steamer', 'sky'], ['Cable car', 'ropeway', 'mint'], ['Steam line', 'steam-locomotive', 'manila'],
  ] satisfies Parameters<typeof punchCard>[0][]).map(punchCard),
]);
