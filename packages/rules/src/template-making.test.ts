import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { summarise } from './content-summary';
import { DEFAULT_PAPER, freshElement } from './fresh';
import { dayElementsFrom } from './template-copy';
import { elementsForTemplate } from './template-making';
import { addPeriods, periodOf } from './template-period';

const element = (kind, payload, fields = {}) =>
  freshElement({ kind, payload }, { id: randomUUID(), pageId: randomUUID(), ...fields });
const field = (format, from = 'date') =>
  element('text', { text: 'then', dateField: { format, from, offset: 0 } });

test('emptying a page keeps its headings, dates and art, and clears answers, photos and ticks', () => {
  const page = [
    element('text', { text: 'To do' }, { locked: true }),
    field('date'),
    element('image', { assetId: 'paper' }),
    element('sticker', { imageKey: 'cut-out' }),
    element('text', { text: 'Milk', prompt: 'First thing' }, { locked: true }),
    element('text', { text: ' Dear diary ' }),
    element('image', { imageKey: 'beach', crop: {}, edge: 'torn' }),
    element('shape', {}, { ticks: ['3'] }),
  ];
  const payloads = (elements) => elements.map(({ payload }) => payload);
  const emptied = elementsForTemplate(page, 'template', { photos: false, texts: false }, randomUUID);
  expect(payloads(emptied)).toEqual([
    ...payloads(page.slice(0, 4)),
    { text: '', prompt: 'First thing' },
    { text: '', prompt: 'Dear diary' },
    { edge: 'torn' },
    {},
  ]);
  const kept = elementsForTemplate(page, 'template', { photos: true, texts: true }, randomUUID);
  expect(payloads(kept)).toEqual(payloads(page));
  expect(kept.flatMap(({ ticks }) => ticks)).toEqual([]);
});

test('a template covers the shortest time that any of its fields tells apart', () => {
  expect(periodOf([field('year'), field('month')])).toBe('month');
  expect(periodOf([field('month'), field('weekday', 'week-start')])).toBe('week');
  expect(periodOf([field('week'), field('weekday')])).toBe('day');
  expect(periodOf([element('text', { text: 'Recipe' })])).toBeUndefined();
  expect([1, 2].map((turn) => addPeriods('2028-01-31', 'month', turn))).toEqual(['2028-02-29', '2028-03-31']);
});

test('a day starts with the same elements on every device, beneath the user’s, and they are no content', () => {
  const template = { background: DEFAULT_PAPER, elements: [field('date'), field('weekday')] };
  const start = (locale) =>
    dayElementsFrom('log', template, 'day', { date: '2028-02-07', locale, weekStart: 1 });
  const [english, german] = [start('en-GB'), start('de-DE')];
  expect(english.map(({ id }) => id)).toEqual(german.map(({ id }) => id));
  expect(Math.max(...english.map(({ z }) => z))).toBeLessThan(0);
  expect(summarise(english)).toMatchObject({ elementCount: 2, contentCount: 0 });
});
