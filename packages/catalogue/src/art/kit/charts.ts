import type { Draw } from '../piece';
import { warped } from './finishes';
import { engraving } from './icons';
import { arcText, text } from './lettering';
import { compassRose } from './ornaments';
import { blob, polar, polygon, polyline, ringOf, star } from './outlines';
import { COLOURS, darker, lighter } from './palette';
import { MONTHS, PLACES } from './prose';
import { cycle, type Random } from './random';
import {
  around,
  circle,
  clipped,
  dashed,
  faded,
  grid,
  line,
  path,
  pen,
  placed,
  range,
  rect,
  times,
  type Point,
} from './svg';

const { sepia, cream, red } = COLOURS;

/** Gives an outline at any radius with the same headlands and bays. */
function coast(centre: Point, random: Random, detail: number): (radius: number) => string {
  const waves = [2, 3, 4, 5, 7, 9, 13, 19, 29, 43, 67]
    .slice(0, detail)
    .map((count) => ({ count, phase: random.between(0, 7), size: random.between(0.15, 0.42) / count }));
  const reach = (at: number) =>
    waves.reduce(
      (sum, { count, phase, size }) => sum + size * Math.sin((count * at * Math.PI) / 130 + phase),
      1,
    );
  return (radius) => polygon(ringOf(260, (at) => radius * reach(at), centre));
}

const town = (name: string, x: number, y: number) =>
  circle(x, y, 5, { fill: red, stroke: sepia }) +
  text(name, x, y - 12, { face: 'italic', size: 25, colour: darker(sepia, 0.4) });

const graticule = (w: number, h: number, ink: string) =>
  faded(
    0.35,
    times(w / 180, (at) => line(at * 180 + 90, 0, at * 180 + 90, h, pen(ink, 1.2))),
    times(h / 180, (at) => line(0, at * 180 + 90, w, at * 180 + 90, pen(ink, 1.2))),
  );

export const seaChart =
  (sea: string, lands: string[], title: string, isles: [x: number, y: number, radius: number][]): Draw =>
  (w, h, random) => {
    const shores = isles.map(([x, y, size]) => {
      const centre: Point = [x * w, y * h];
      return { centre, radius: size * w, outline: coast(centre, random, 11)(size * w) };
    });
    const allShores = shores.map(({ outline }) => outline).join('');
    const ripples = [64, 38, 16].map(
      (width) =>
        path(allShores, pen(darker(sea, 0.22), width + 2)) +
        path(allShores, pen(lighter(sea, 0.3 - width / 250), width)),
    );
    const land = shores.map(({ centre, radius, outline }, at) => {
      const colour = cycle(lands, at);
      const spot = (reach: number) =>
        polar(radius * Math.sqrt(random.between(0, reach)), random.between(0, 1), centre);
      const hills = times(radius / 9, () =>
        placed(...spot(0.6), path('M-14 6L0-12L14 6M0-12L3 4M5-5L8 5', pen(sepia, 1.3, { opacity: 0.6 }))),
      );
      const towns = times(Math.floor(radius / 75), (index) =>
        town(cycle(PLACES, at * 3 + index), ...polar(radius * 0.48, index * 0.27 + at * 0.2, centre)),
      );
      return (
        path(outline, { fill: colour, stroke: sepia, 'stroke-width': 2.4 }) +
        clipped(outline, path(outline, pen(darker(colour, 0.16), 18)), hills) +
        towns
      );
    });
    const rose = (content: string) => placed(w * 0.8, h * 0.85, content);
    return (
      rect(0, 0, w, h, sea) +
      ripples.join('') +
      faded(0.3, rose(around(32, () => line(0, 0, 0, h * 1.3, pen(sepia, 1))))) +
      land.join('') +
      graticule(w, h, sepia) +
      rose(compassRose(w * 0.12, sepia, cream)) +
      engraving('caravel', w * 0.52, h * 0.88, w * 0.1, sepia) +
      text(title, w * 0.5, h * 0.53, { face: 'antique', size: w * 0.042, tracking: 0.18, colour: sepia })
    );
  };

export const townPlan =
  (blocks: string, degrees: number, step: number): Draw =>
  (w, h, random) => {
    const span = Math.hypot(w, h) + step * 2;
    const streets = grid(span / step, span / step, (column, row) => {
      const [x, y, side] = [column * step - span / 2, row * step - span / 2, step - 16];
      const block = (fill: string, top = 0, height = side) =>
        rect(x, y + top, side, height, { fill, stroke: sepia, 'stroke-width': 1.2 }, 3);
      const kind = random.whole(0, 9);
      if (kind === 0)
        return (
          block(COLOURS.sage) +
          times(9, () =>
            circle(x + random.between(10, side - 10), y + random.between(10, side - 10), 5, COLOURS.olive),
          )
        );
      if (kind < 5)
        return (
          block(lighter(blocks, random.between(0, 0.4)), 0, side * 0.44) +
          block(blocks, side * 0.54, side * 0.46)
        );
      return (
        block(lighter(blocks, random.between(0, 0.4))) +
        rect(x + side * 0.3, y + side * 0.3, side * 0.4, side * 0.4, {
          fill: cream,
          stroke: sepia,
          'stroke-width': 0.8,
        })
      );
    });
    const river = `M-60 ${h * random.between(0.5, 0.8)}C${w * 0.4} ${h} ${w * 0.5} ${h * 0.45} ${w + 60} ${h * random.between(0.5, 0.8)}`;
    const avenue = (name: string) =>
      rect(-17, 0, 34, span, { fill: cream, stroke: sepia }) +
      placed(7, 220, text(name, 0, 0, { face: 'antique', size: 23, tracking: 0.14 }), -90);
    const circus =
      around(5, (at) => avenue(`${cycle(PLACES, at + step)} Road`)) +
      circle(0, 0, 64, { fill: cream, stroke: sepia }) +
      circle(0, 0, 32, { fill: COLOURS.sage, stroke: sepia });
    return (
      rect(0, 0, w, h, cream) +
      placed(w / 2, h / 2, streets, degrees) +
      path(river, pen(cream, 112)) +
      path(river, pen(sepia, 84)) +
      path(river, pen(COLOURS.sky, 80)) +
      placed(w * random.between(0.35, 0.65), h * 0.3, circus, degrees + 20)
    );
  };

export const contourMap =
  (ground: string, ink: string): Draw =>
  (w, h, random) => {
    const peaks = range(7).map((at) => {
      const centre: Point = [w * (0.15 + (at % 2) * 0.6 + random.spread(0.2)), h * (at / 6)];
      return { centre, outline: coast(centre, random, 6), rings: random.whole(11, 17) };
    });
    // Each level is outlined and then filled over, which merges the rings of neighbouring hills.
    const levels = times(17, (level) => {
      const rings = peaks
        .map(({ outline, rings: count }) => (count > level ? outline((count - level) * 24) : ''))
        .join('');
      return path(rings, pen(ink, level % 4 ? 2.4 : 5)) + path(rings, lighter(ground, level / 30));
    });
    const trail = polyline(range(14).map((at): Point => [w * (0.45 + random.spread(0.09)), (h * at) / 13]));
    return (
      rect(0, 0, w, h, ground) +
      levels +
      warped(
        0.02,
        20,
        random,
        path(blob(w * 0.1, 0.5, random, [w * 0.3, h * 0.5]), {
          fill: COLOURS.sky,
          stroke: COLOURS.blue,
          'stroke-width': 2,
        }),
        path(trail, dashed(red, 3.5, 12, 10)),
      ) +
      graticule(w, h, COLOURS.blue) +
      peaks.map(({ centre }, at) => town(`${cycle(PLACES, at)} Fell`, ...centre)).join('')
    );
  };

export const starChart =
  (ground: string, ink: string, size: number): Draw =>
  (w, h, random) => {
    const radius = w * size;
    const constellation = (index: number) => {
      let point = polar(radius * 0.86 * Math.sqrt((index + 0.5) / 17), index * 0.382);
      const points = range(random.whole(4, 6)).map(
        (at) =>
          (point = at
            ? polar(random.between(30, 58), index * 0.3 + at * 0.16 + random.spread(0.14), point)
            : point),
      );
      return (
        path(polyline(points), pen(ink, 1.3)) +
        points.map((at) => path(star(4, random.between(6, 12), 2.6, at), ink)).join('')
      );
    };
    const dial =
      [1.1, 1.02, 1].map((share) => circle(0, 0, radius * share, pen(ink, 2))).join('') +
      faded(
        0.4,
        times(4, (ring) => circle(0, 0, (radius * (ring + 1)) / 5, pen(ink, 1))),
        around(12, () => line(0, 0, 0, radius * 1.1, pen(ink, 1))),
      ) +
      around(120, () => line(0, radius, 0, radius * 1.02, pen(ink, 1.4))) +
      placed(
        0,
        0,
        around(12, (month) =>
          arcText(cycle(MONTHS, month), radius * 1.042, {
            face: 'antique',
            size: radius * 0.056,
            tracking: 0.15,
            colour: ink,
          }),
        ),
        15,
      ) +
      times(17, constellation);
    return (
      rect(0, 0, w, h, ground) +
      faded(
        0.7,
        times((w * h) / 2600, () =>
          circle(random.between(0, w), random.between(0, h), random.between(0.6, 2.2), ink),
        ),
      ) +
      placed(w / 2, h / 2, dial)
    );
  };
