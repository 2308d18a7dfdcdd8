import { readFileSync } from 'node:fs';
import { family, type Design } from '../piece';
import { watery } from '../kit/finishes';
import { blob } from '../kit/outlines';
import { COLOURS } from '../kit/palette';
import { once, packageFile } from '../kit/sources';
import { path, placed } from '../kit/svg';

const bundle = once(() => readFileSync(packageFile('doodle-icons/build/index.es.js'), 'utf8'));

/** The package offers only React components, one a line, so the path data is read from its text. */
function doodle(name: string, size: number): string {
  const source = bundle()
    .split('\n')
    .find((row) => row.startsWith(`var Svg${name} = `));
  const box = source?.match(/viewBox: "0 0 (\d+) (\d+)"/);
  if (!source || !box) throw new Error(`There is no doodle "${name}"`);
  const [width, height] = [Number(box[1]), Number(box[2])];
  const scale = size / Math.max(width, height);
  const strokes = [...source.replace(/"defs".*/, '').matchAll(/\bd: "([^"]+)"/g)].map(([, d = '']) =>
    path(d, COLOURS.ink),
  );
  return placed((-width * scale) / 2, (-height * scale) / 2, strokes.join(''), 0, scale);
}

const SHELVES = {
  'arrow pointer': 'ArrowLeft ArrowRight ArrowNe ArrowSw ArrowCircleUp ArrowCircleDown ChevronsRight',
  weather:
    'Sunny CloudyDay CloudyNight Night RainHeavy RainLight Snow Snowflake Snowman Thunderstorm Wind Cloud Sun2',
  'mood face': `HappyEmoji SadEmoji CoolEmoji CryingEmoji ConfusedEmoji HeartEyesEmoji LaughEmoji SurprisedEmoji
    WinkEmoji WorriedEmoji`,
  food: 'Burger Cake Candy Cutlery Drink Egg IceCream Pizza Popsicle Water Cookie CoffeeCup1',
  'planner icon': `Heart Star Tick Cross Question Bell Bookmark Bulb Calendar Checklist Clock Flag Gift Pin Pencil
    PaperClip Mail Message Music Target Stopwatch Zap Key Home Diamond Puzzle MagicWand Headphone Phone
    PiggyBank Wallet Basket Pills Tooth HeartBeat`,
  travel: 'Bus Car Plane Rocket Ship HotAirBalloon Suitcase Map Globe LocationPin Anchor',
  hobby: 'Balloon Camera Crown Guitar MovieClapper PaintBrush Sofa Tv Trophy Fire Clap',
};

const WASHES = [COLOURS.blush, COLOURS.butter, COLOURS.mint, COLOURS.sky, COLOURS.peach, COLOURS.lilac];

export const doodles = family(
  { category: 'doodles', noun: 'doodle', tags: 'sketch drawing', flat: true },
  Object.entries(SHELVES).flatMap(([tags, names]) =>
    names.split(/\s+/).map((name): Design => ({
      title: name
        .replace(/Emoji|\d/, '')
        .replace(/\B[A-Z]/g, ' $&')
        .toLowerCase()
        .replace(/\bne$/, 'up right')
        .replace(/\bsw$/, 'down left'),
      tags,
      size: [400, 400],
      draw: (w, h, random) =>
        placed(
          w / 2,
          h / 2,
          watery(30, random, path(blob(156, 0.16, random, [10, 10]), random.pick(WASHES))) +
            doodle(name, 310),
        ),
    })),
  ),
);
