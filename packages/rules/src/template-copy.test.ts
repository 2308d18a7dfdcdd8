import { PAGE_SIZE } from '@junk-journal/records';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dated, DEFAULT_PAPER, elementsFromTemplate, fieldText, freshElement } from './index';

const dating = { date: '2028-02-10', locale: 'en-GB', weekStart: 1 };
const field = (format, from = 'date', offset = 0) => ({ format, from, offset });
const calendar = (layout, rows, columns) => ({
  kind: 'shape',
  payload: { ...PAGE_SIZE, grid: { calendar: layout, rows, columns } },
});

it('gives February 2028 its 29 days, from a Tuesday', () => {
  const { rows, labels } = dated(calendar('month', 1, 1), dating).payload.grid;
  expect([rows, labels.indexOf('1'), labels.findLast(Boolean)]).toEqual([5, 1, '29']);
  expect(dated(calendar('month', 1, 1), { ...dating, weekStart: 0 }).payload.grid.labels.indexOf('1')).toBe(
    2,
  );
  expect(
    dated(calendar('days-down', 31, 2), dating).payload.grid.labels.filter((label) => label !== null),
  ).toHaveLength(58);
  expect(
    dated(calendar('year-days', 31, 12), dating).payload.grid.labels.filter((label) => label !== null),
  ).toHaveLength(366);
});

it('writes date fields for the locale and its week', () => {
  expect(fieldText(field('weekday'), { ...dating, locale: 'de-DE' })).toBe('Donnerstag');
  expect(fieldText(field('week-range'), dating)).toBe('7 Feb – 13 Feb');
  expect(fieldText(field('day', 'week-start', 0), { ...dating, weekStart: 0 })).toBe('6');
  expect(fieldText(field('month-year', 'month', 11), dating)).toBe('January 2029');
  expect(fieldText(field('week'), { ...dating, date: '2027-01-01' })).toBe('Week 53');
  expect(fieldText(field('week'), { ...dating, date: '2027-01-01', weekStart: 0 })).toBe('Week 1');
});

it('copies a template so that the copy shares no id and no object with it, or with another copy', () => {
  const id = fc.uuid({ version: 4 });
  const property = fc.property(
    fc.uniqueArray(id, { minLength: 4, maxLength: 20 }),
    ([templateId, first, second, ...ids]) => {
      const content = { kind: 'text', payload: { text: '', dateField: field('day') } };
      const page = {
        background: DEFAULT_PAPER,
        elements: ids.map((each) => freshElement(content, { id: each, pageId: templateId })),
      };
      const untouched = structuredClone(page);
      const copies = [first, second].flatMap((pageId) => elementsFromTemplate(page, pageId, dating));
      for (const copy of copies) copy.payload.dateField.offset += 1;

      expect(page).toEqual(untouched);
      expect(new Set(copies.map((copy) => copy.id)).size).toBe(2 * ids.length);
      for (const own of [templateId, ...ids]) expect(JSON.stringify(copies)).not.toContain(own);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 50 });
});
