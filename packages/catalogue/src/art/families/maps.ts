import { family, PAGE, type Design, type Draw } from '../piece';
import { contourMap, seaChart, starChart, townPlan } from '../kit/charts';
import { paper } from '../kit/finishes';
import { COLOURS } from '../kit/palette';

const { sky, cream, blush, butter, mint, tea, manila, sage, peach, navy, sepia, kraft, ivory, grey } =
  COLOURS;

const map = (title: string, tags: string, age: number, chart: Draw): Design => ({
  title,
  tags,
  size: PAGE,
  draw: (w, h, random) => paper(age, random, chart(w, h, random)),
});

// prettier-ignore
export const maps = family({ category: 'maps', tags: 'map chart background travel' }, [
  map('Island chart', 'sea nautical', 0.4, seaChart(sky, [cream], 'The Quiet Sound', [[0.3, 0.22, 0.27], [0.85, 0.36, 0.13], [0.14, 0.72, 0.19], [0.6, 0.66, 0.06]])),
  map('Treasure map', 'pirate old', 0.9, seaChart(manila, [tea], 'Here Be Wonders', [[0.52, 0.26, 0.3], [0.2, 0.74, 0.15], [0.76, 0.65, 0.07]])),
  map('School atlas', 'countries world', 0.25, seaChart(mint, [blush, butter, peach, sage], 'The Middle Sea', [[0.1, 0.14, 0.34], [0.84, 0.2, 0.27], [0.04, 0.8, 0.3], [0.68, 0.66, 0.1]])),
  map('Archipelago', 'sea islands', 0.3, seaChart(COLOURS.blue, [ivory, mint], 'The Scattered Isles', [[0.2, 0.12, 0.14], [0.62, 0.16, 0.16], [0.36, 0.37, 0.1], [0.86, 0.4, 0.1], [0.16, 0.66, 0.13], [0.54, 0.68, 0.1], [0.2, 0.9, 0.07]])),
  map('Coastline chart', 'sea shore', 0.5, seaChart(ivory, [sage], 'Gullstone Bay', [[0.3, -0.1, 0.56], [0.1, 0.8, 0.12]])),
  map('Old town plan', 'city street', 0.45, townPlan(peach, 14, 96)),
  map('City plan', 'street grid', 0.2, townPlan(grey, -28, 74)),
  map('Garden suburb plan', 'town street', 0.3, townPlan(butter, 40, 128)),
  map('Walking map', 'contour hike hills', 0.25, contourMap(mint, kraft)),
  map('Desert survey', 'contour topographic', 0.45, contourMap(manila, COLOURS.rust)),
  map('Star chart', 'night constellation celestial', 0.12, starChart(navy, butter, 0.44)),
  map('Antique planisphere', 'star constellation celestial', 0.55, starChart(cream, sepia, 0.6)),
]);
