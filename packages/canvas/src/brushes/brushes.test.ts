import { BRUSHES } from '@junk-journal/records';
import { describe, expect, it } from 'vitest';
import { boxContains, paintedBounds, snapToPixels } from '../geometry';
import { inkColour, SK } from '../painter';
import { along, capture, largestDifference, place, render, shape, stroke, text } from '../testing/pictures';
import { InkTrail, isPlainBrush, plainInkLook, plainInkPath, ShownInk } from '.';

const LINE = along(30, (share) => [share * 140 - 70, 0, 0.5]);
const LOOP = along(120, (share) => [Math.cos(share * 7.5) * 60, Math.sin(share * 15) * 45, 0.5]);
const MIDDLE = { x: -40, y: -6, width: 80, height: 12 };

const drawn = (fields, setting) => render([place(stroke(fields))], setting);
const shadesIn = (pixels) => new Set(pixels.map(String)).size;

function trailOf(style, [first, ...rest]) {
  const trail = new InkTrail(style, first);
  for (const point of rest) trail.add(point);
  return trail;
}

describe.each(BRUSHES)('%s', (brush) => {
  it('draws along its line, inside its painted bounds', async () => {
    const element = place(stroke({ brush, points: LOOP.map(([x, y]) => [x, y, 1]) }));
    const picture = await render([element], { name: brush, pixelScale: 2 });
    const { x, y, width, height } = paintedBounds([element]);
    const bounds = { x: Math.floor(x), y: Math.floor(y), width: Math.ceil(width), height: Math.ceil(height) };
    expect(picture.inked({ x: -5, y: -5, width: 10, height: 10 })).toBeGreaterThan(80);
    expect(picture.inked(bounds)).toBe(picture.inked());
  });

  it('makes a dot of each tap, and nothing between taps', async () => {
    const picture = await drawn({
      brush,
      points: [
        [-60, 0, 0.5],
        [60, 0, 0.5],
        [60, 0, 0.5],
      ],
      breaks: [1],
    });
    for (const x of [-80, 40])
      expect(picture.inked({ x, y: -20, width: 40, height: 40 })).toBeGreaterThan(200);
    expect(picture.inked({ x: -25, y: -25, width: 50, height: 50 })).toBe(0);
  });

  it('shows at its smallest size', async () => {
    expect((await drawn({ brush, size: 1, points: LINE })).inked()).toBeGreaterThan(100);
  });

  it('fades as a whole', async () => {
    const alphas = (await drawn({ brush, points: LOOP, opacity: 0.4 }))
      .within()
      .map(([, , , alpha]) => alpha);
    expect(alphas.reduce((a, b) => Math.max(a, b))).toBeLessThanOrEqual(103);
  });

  it('looks the same when grown patch by patch', async () => {
    const [first, ...rest] = LOOP;
    const trail = new InkTrail(stroke({ brush, points: LOOP }).payload, first);
    const shown = new ShownInk();
    const grown = await capture(
      (canvas, painter) => {
        for (const point of rest) {
          trail.add(point);
          const patch = snapToPixels(shown.update([trail]), 1);
          canvas.save();
          canvas.clipRect(patch, SK.intersect, false);
          canvas.clear(inkColour('#ffffff'));
          for (const { pieces } of shown.within(patch)) painter.paintLiveInk(canvas, trail, pieces);
          canvas.restore();
        }
      },
      { ground: '#ffffff' },
    );
    const settled = await drawn({ brush, points: LOOP }, { ground: '#ffffff' });
    // Skia smooths an edge a little differently where a path is cut off.
    const apart = grown.bytes.filter((value, at) => Math.abs(value - settled.bytes[at]) > 64);
    expect(apart).toHaveLength(0);
  });

  it('looks the same when painted whole after each point', async () => {
    const [first, ...rest] = LOOP;
    const trail = new InkTrail(stroke({ brush, points: LOOP }).payload, first);
    const grown = await capture((canvas, painter) => {
      for (const point of rest) {
        trail.add(point);
        canvas.clear(inkColour('#ffffff'));
        painter.paintGrowingInk(canvas, trail);
      }
    });
    const settled = await drawn({ brush, points: LOOP }, { ground: '#ffffff' });
    expect(trail.pieces().length).toBeGreaterThan(2);
    expect(largestDifference(grown.bytes, settled.bytes)).toBeLessThanOrEqual(2);
  });

  it('looks the same live as settled, in whichever element it lands', async () => {
    const shifted = stroke({ brush, points: LOOP.map(([x, y, pressure]) => [x - 32, y + 16, pressure]) });
    const settled = await render([place(shifted, { x: 32, y: -16 })], { ground: '#ffffff' });
    const trail = trailOf(shifted.payload, LOOP);
    const live = await capture((canvas, painter) => painter.paintLiveInk(canvas, trail, trail.pieces()), {
      ground: '#ffffff',
    });
    expect(largestDifference(live.bytes, settled.bytes)).toBeLessThanOrEqual(2);
  });
});

describe('each medium', () => {
  it('pen is flat, and swells with pressure', async () => {
    expect(shadesIn((await drawn({ brush: 'pen', points: LINE })).within(MIDDLE))).toBe(1);
    const swelling = await drawn({
      brush: 'pen',
      points: along(30, (share) => [share * 140 - 70, 0, share]),
    });
    const widthAt = (x) => swelling.inked({ x, y: -50, width: 1, height: 100 });
    expect(widthAt(55)).toBeGreaterThan(widthAt(-55) * 1.8);
  });

  it.each(['pencil', 'chalk'])('%s lets the paper show through its grain', async (brush) => {
    const alphas = (await drawn({ brush, points: LINE })).within(MIDDLE).map(([, , , alpha]) => alpha);
    expect(Math.min(...alphas)).toBeLessThan(110);
    expect(Math.max(...alphas)).toBeGreaterThan(220);
  });

  it('marker is darker at its rim', async () => {
    const picture = await drawn({ brush: 'marker', size: 60, points: LINE }, { ground: '#ffffff' });
    const lightest = Math.max(...picture.within({ x: 0, y: -20, width: 1, height: 40 }).map(([red]) => red));
    expect(picture.at(0, 27)[0]).toBeLessThan(lightest - 8);
  });

  it('oil covers, with lighter and darker streaks', async () => {
    const pixels = (await drawn({ brush: 'oil', size: 50, points: LINE })).within(MIDDLE);
    expect(pixels.every(([, , , alpha]) => alpha >= 254)).toBe(true);
    expect(pixels.some(([, , blue]) => blue > 0x88)).toBe(true);
    expect(pixels.some(([, , blue]) => blue < 0x78)).toBe(true);
  });

  it.each(['pencil', 'chalk', 'oil'])('%s takes its texture from the seed alone', async (brush) => {
    const [a, b, other] = await Promise.all([1, 1, 2].map((seed) => drawn({ brush, seed, points: LINE })));
    expect(largestDifference(a.bytes, b.bytes)).toBe(0);
    expect(largestDifference(a.bytes, other.bytes)).toBeGreaterThan(30);
  });
});

describe('highlighter', () => {
  const highlight = (points, colour = '#ffe030') => place(stroke({ brush: 'highlighter', colour, points }));

  it('leaves text black', async () => {
    const words = place(text({ text: 'MMMM', font: 'permanent-marker' }));
    const pixels = (await render([words, highlight(LINE)], { ground: '#ffffff' })).within(MIDDLE);
    expect(pixels).toContainEqual([0, 0, 0, 255]);
    expect(pixels.some(([red, , blue]) => red === 255 && blue < 150)).toBe(true);
  });

  it('is no darker where it crosses itself', async () => {
    const picture = await render([highlight(LOOP)], { ground: '#ffffff' });
    const darkest = picture.within().reduce((least, [, , blue]) => Math.min(least, blue), 255);
    expect(darkest).toBe(picture.at(LOOP[40][0], LOOP[40][1])[2]);
  });

  it('gives the same page when painted in a clear layer, as tint and body', async () => {
    const square = (fill, x, opacity) =>
      place(shape({ shapeType: 'rectangle', width: 60, fill }), { x, opacity });
    const below = [square('#303030', -50, 1)];
    const above = [
      square('#2080ff', -10, 0.6),
      highlight(LOOP),
      highlight(LINE, '#ff70c0'),
      square('#00a060', 60, 0.5),
    ];
    const ground = { ground: '#fdfaf3' };
    const whole = await render([...below, ...above], ground);
    const [tint, body] = [await render(above, { pass: 'tint' }), await render(above, { pass: 'body' })];
    const stacked = await capture((canvas, painter) => {
      painter.paintElements(canvas, below);
      const multiplying = painter.skia.Paint();
      multiplying.setBlendMode(SK.multiply);
      canvas.drawImage(tint.image, -100, -100, multiplying);
      canvas.drawImage(body.image, -100, -100);
    }, ground);
    expect(largestDifference(stacked.bytes, whole.bytes)).toBeLessThanOrEqual(4);
  });
});

describe('a growing pen-down', () => {
  const style = stroke({ brush: 'oil', size: 20, points: LINE }).payload;

  it('changes only near its tip, however long it is', () => {
    const trail = trailOf(
      style,
      along(3000, (share) => [share * 9000, 0, 0.5]),
    );
    const shown = new ShownInk();
    shown.update([trail]);
    expect(shown.update([trail])).toBeNull();
    trail.add([9004, 0, 0.5]);
    const changed = shown.update([trail]);
    expect(changed.width).toBeLessThan(70);
    expect(boxContains(changed, { x: 9004, y: 0 })).toBe(true);
    expect(shown.within(changed)[0].pieces.length).toBeLessThanOrEqual(4);
    expect(shown.update([]).width).toBeGreaterThan(9000);
  });

  it('gives a plain brush the same picture through its SVG attributes', async () => {
    expect(BRUSHES.filter(isPlainBrush)).toEqual(['pen']);
    const trail = trailOf({ ...style, brush: 'pen' }, LOOP);
    const [d, { fill }] = [plainInkPath(trail.pieces()), plainInkLook(trail.style)];
    const live = await capture((canvas, { skia }) => {
      canvas.clear(inkColour('#ffffff'));
      const paint = skia.Paint();
      paint.setColor(skia.Color(fill));
      canvas.translate(trail.origin.x, trail.origin.y);
      canvas.drawPath(skia.Path.MakeFromSVGString(d), paint);
    });
    const settled = await drawn({ ...trail.style, points: LOOP }, { ground: '#ffffff' });
    // Path data is rounded to hundredths, which can move an edge by one of Skia's quarter pixels.
    expect(largestDifference(live.bytes, settled.bytes)).toBeLessThanOrEqual(64);
  });
});
