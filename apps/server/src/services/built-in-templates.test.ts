import { randomUUID } from 'node:crypto';
import { gridCells, pageBounds } from '@junk-journal/canvas';
import { loadNodePainter } from '@junk-journal/canvas/node';
import { BUILT_IN_TEMPLATES, STARTER_ASSETS } from '@junk-journal/catalogue';
import { PAGE_SIZE, templateContentSchema } from '@junk-journal/records';
import { datesOfMonth, elementsFromTemplate, monthGrid } from '@junk-journal/rules';
import { describe, expect, it } from 'vitest';

const pageTemplates = BUILT_IN_TEMPLATES.filter(({ kind }) => kind === 'page');

// Months of four, five and six rows under each week start, on days with long names.
const DATINGS = [
  { date: '2027-02-24', weekStart: 1, locale: 'en-GB' },
  { date: '2027-09-30', weekStart: 1, locale: 'de-DE' },
  { date: '2027-11-24', weekStart: 1, locale: 'es-ES' },
  { date: '2027-05-26', weekStart: 1, locale: 'fr-FR' },
  { date: '2026-02-23', weekStart: 0, locale: 'pt-BR' },
  { date: '2027-09-29', weekStart: 0, locale: 'en-US' },
  { date: '2027-10-27', weekStart: 0, locale: 'en-US' },
];

it('has enough templates, enough of them free, and no two laid out alike', () => {
  expect(pageTemplates.length).toBeGreaterThanOrEqual(48);
  expect(pageTemplates.filter(({ isPremium }) => !isPremium).length).toBeGreaterThanOrEqual(30);
  expect(BUILT_IN_TEMPLATES.length - pageTemplates.length).toBeGreaterThanOrEqual(8);
  expect(new Set(BUILT_IN_TEMPLATES.map(({ id }) => id)).size).toBe(BUILT_IN_TEMPLATES.length);
  const layouts = pageTemplates.map(({ content }) =>
    content.pages[0].elements.map(({ x, y }) => [x, y]).join(),
  );
  expect(new Set(layouts).size).toBe(pageTemplates.length);
});

it('is checked against months of every height', () => {
  const heights = DATINGS.map(({ date, weekStart }) => `${weekStart}:${monthGrid(date, weekStart).length}`);
  expect([...new Set(heights)].sort()).toEqual(['0:4', '0:5', '0:6', '1:4', '1:5', '1:6']);
});

it('makes free journals of free pages, within the free page limit', () => {
  const premiumPageIds = pageTemplates.filter(({ isPremium }) => isPremium).map(({ id }) => id);
  for (const { content } of BUILT_IN_TEMPLATES.filter(({ isPremium }) => !isPremium)) {
    expect(content.pages.length).toBeLessThanOrEqual(30);
    for (const { elements } of content.pages) expect(premiumPageIds).not.toContain(elements[0].pageId);
  }
});

describe.each(pageTemplates)('$title', ({ content }) => {
  const [page] = content.pages;

  it('is valid, leaves 200 elements to the user, starts locked and uses art that ships with the app', () => {
    templateContentSchema.parse(content);
    expect(page.elements.length).toBeLessThanOrEqual(100);
    expect(page.elements.filter(({ kind, locked }) => kind !== 'sticker' && !locked)).toEqual([]);
    const starterIds = STARTER_ASSETS.map(({ id }) => id);
    for (const { payload } of page.elements)
      if (payload.assetId) expect(starterIds).toContain(payload.assetId);
  });

  it('has nothing off the page or overflowing, whatever the month', async () => {
    const painter = await loadNodePainter();
    const faults = new Set();
    for (const dating of DATINGS) {
      for (const element of elementsFromTemplate(page, randomUUID(), dating)) {
        const { kind, payload } = element;
        const { x, y, width, height } = pageBounds(element);
        if (x < 0 || y < 0 || x + width > PAGE_SIZE.width || y + height > PAGE_SIZE.height)
          faults.add(`${kind} at ${element.x},${element.y} is off the page`);
        if (kind === 'text' && painter.measureText(payload).height > payload.height)
          faults.add(`"${payload.text || payload.prompt}" overflows`);
        if (!payload.grid?.labels) continue;

        const { labels, labelStyle, calendar, monthsAhead } = payload.grid;
        const cells = gridCells(payload, payload.grid);
        if (['month', 'month-days'].includes(calendar) && !monthsAhead)
          expect(cells).toHaveLength(datesOfMonth(dating.date).length);
        for (const cell of cells.filter(({ index }) => labels[index])) {
          const label = {
            ...labelStyle,
            text: labels[cell.index],
            width: cell.width,
            align: 'center',
            backing: null,
          };
          if (painter.measureText(label).height > Math.ceil(cell.height))
            faults.add(`the label "${label.text}" overflows`);
        }
      }
    }
    expect([...faults]).toEqual([]);
  });
});
