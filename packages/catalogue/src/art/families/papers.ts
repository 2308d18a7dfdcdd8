import { family, PAGE, type Design } from '../piece';
import { paper } from '../kit/finishes';
import { COLOURS, type Colour } from '../kit/palette';
import { RULINGS, type RulingName } from '../kit/rulings';
import { rect } from '../kit/svg';

const SHEETS: [title: string, RulingName, ground: Colour, ink: Colour, age: number][] = [
  ['Tea-stained', 'blank', 'cream', 'ink', 0.6],
  ['Old ledger', 'ledger', 'cream', 'blue', 0.4],
];

export const papers = family(
  { category: 'papers', noun: 'paper', tags: 'page background vintage' },
  SHEETS.map(([title, ruling, ground, ink, age]): Design => ({
    title,
    size: PAGE,
    draw: (w, h, random) =>
      paper(age, random, rect(0, 0, w, h, COLOURS[ground]), RULINGS[ruling](w, h, COLOURS[ink])),
  })),
);
