import { FONTS } from '@junk-journal/records';
import { describe, expect, it } from 'vitest';
import { loadNodePainter } from '../node';
import { largestDifference, place, render, text } from '../testing/pictures';
import { fontsNeeded, TEXT_LINE_HEIGHT, WIDEST_HUGGING_TEXT } from '.';
import { measureText as measureWith } from './paint-text';

const WIDE = { x: -300, y: -40, width: 600, height: 80 };
const LEFT_END = { x: -90, y: -30, width: 30, height: 60 };
const RIGHT_END = { x: 60, y: -30, width: 30, height: 60 };

async function measure(fields) {
  const content = text({ hugsText: true, ...fields });
  return (await loadNodePainter([content])).measureText(content.payload);
}

const written = (fields, setting) => render([place(text(fields))], setting);

describe('text', () => {
  it('has ten fonts that all differ', async () => {
    const pictures = await Promise.all(FONTS.map((font) => written({ text: 'Diary', font })));
    expect(new Set(pictures.map(({ bytes }) => bytes.join())).size).toBe(10);
  });

  it.each([
    ['left', 'i', [true, false]],
    ['right', 'i', [false, true]],
    ['center', 'i', [false, false]],
    ['left', 'ש', [true, false]],
  ])('aligns %s (%s)', async (align, letter, ends) => {
    const { inked } = await written({ text: letter, align });
    expect([inked(LEFT_END) > 0, inked(RIGHT_END) > 0]).toEqual(ends);
    expect(inked()).toBeGreaterThan(20);
  });

  it('hangs from the top of its box', async () => {
    const { inked } = await written({ text: 'Top', height: 180 });
    expect(inked({ x: -100, y: -92, width: 200, height: 56 })).toBe(inked());
  });

  it('lies on a label strip that is larger than its words', async () => {
    const [bare, backed] = [
      await measure({ text: 'Rome' }),
      await measure({ text: 'Rome', backing: '#ff0000' }),
    ];
    expect([backed.width > bare.width, backed.height > bare.height]).toEqual([true, true]);
    const picture = await written({ text: 'Rome', backing: '#ff0000', ...backed }, { name: 'label' });
    expect(picture.at(4 - backed.width / 2, 0)).toEqual([255, 0, 0, 255]);
    expect(picture.within()).toContainEqual([0, 0, 0, 255]);
  });

  it('shows a prompt faintly, and only with guides', async () => {
    const empty = { text: '', prompt: 'Today' };
    expect((await written(empty)).inked()).toBe(0);
    const darkest = (await written(empty, { guides: true }))
      .within()
      .reduce((most, pixel) => Math.max(most, pixel[3]), 0);
    expect(darkest).toBeGreaterThan(60);
    expect(darkest).toBeLessThan(140);
  });
});

describe('measuring', () => {
  const LINE = 40 * TEXT_LINE_HEIGHT;

  it.each(FONTS)('keeps lines evenly spaced in %s, with emoji and other scripts too', async (font) => {
    expect((await measure({ font, text: 'One line of it' })).height).toBe(LINE);
    expect((await measure({ font, text: 'Café 👩‍👩‍👧\r\n東京 한글\nمرحبا 2027 Paris!' })).height).toBe(3 * LINE);
  });

  it('hugs short words, and wraps long ones or at a set width', async () => {
    expect((await measure({ text: 'Hi' })).width).toBeLessThan(60);
    const long = await measure({ text: 'pressed flowers '.repeat(20) });
    expect(long.width).toBeLessThanOrEqual(WIDEST_HUGGING_TEXT + 3);
    expect(long.height).toBeGreaterThan(4 * LINE);
    expect(await measure({ text: 'pressed flowers', hugsText: false, width: 200 })).toEqual({
      width: 200,
      height: 2 * LINE,
    });
  });

  it('gives an empty text, and a last empty line, room for the caret', async () => {
    expect((await measure({ text: '' })).height).toBe(LINE);
    expect((await measure({ text: 'Dear\n' })).height).toBe(2 * LINE);
  });
});

describe('other scripts', () => {
  it('asks for no fallback where none is needed', () => {
    expect(fontsNeeded([text({ text: 'Café, “quoted” – 12 ©' })])).toEqual(['special-elite']);
    expect(fontsNeeded([text({ text: '❤️✨' })])).toEqual(['special-elite', 'noto-color-emoji']);
  });

  it.each([
    ['東', '京'],
    ['한', '글'],
    ['们', '这'],
    ['م', 'ح'],
    ['ש', 'ל'],
    ['क', 'म'],
    ['ก', 'ม'],
    ['ж', 'я'],
    ['→', '←'],
    ['★', '✓'],
  ])('draws %s and %s as themselves, not as the same box', async (one, other) => {
    const [a, b] = [await written({ text: one }), await written({ text: other })];
    expect(largestDifference(a.bytes, b.bytes)).toBeGreaterThan(200);
  });

  it.each(FONTS)('has no boxes, one family and joined Arabic in %s', async (font) => {
    const look = async (words) => (await written({ text: words, font })).bytes;
    const width = async (words) => (await measure({ text: words, font })).width;
    for (const [one, other] of ['éè', '東京', '한글', 'مح']) {
      expect(largestDifference(await look(one), await look(other))).toBeGreaterThan(200);
    }
    expect(await width('👩‍👩‍👧')).toBe(await width('🍓'));
    expect(await width('ببببب')).toBeLessThan((await width('ب')) * 3);
  });

  it('draws emoji in colour, and a family as one', async () => {
    expect(
      (await written({ text: '🍓' }))
        .within()
        .some(([red, green, , alpha]) => alpha === 255 && red > green + 100),
    ).toBe(true);
    expect((await measure({ text: '👩‍👩‍👧' })).width).toBe((await measure({ text: '🍓' })).width);
  });

  it('joins Arabic letters, and starts a right-to-left line at the right', async () => {
    expect((await measure({ text: 'ببببب' })).width).toBeLessThan((await measure({ text: 'ب' })).width * 3);
    const line = (words) =>
      written({ text: words, align: 'right', width: 580 }, { region: WIDE, name: 'right-to-left' });
    const start = { x: 230, y: -40, width: 60, height: 80 };
    expect((await line('مرحبا 2027 Paris!')).within(start)).toEqual((await line('مرحبا')).within(start));
  });
});

it('gives a text room for its words when no font has loaded', () => {
  const fontless = { layOut: () => ({ getLongestLine: () => 0, getHeight: () => 0 }) };
  const payload = { text: 'In a tunnel\nagain', size: 50, width: 50, hugsText: true, backing: null };
  expect(measureWith(fontless, payload)).toEqual({ width: 330, height: 130 });
});
