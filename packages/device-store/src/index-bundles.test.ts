import { derivedId, freshPage } from '@junk-journal/rules';
import { expect, it } from 'vitest';
import { ConfirmedRows } from './confirmed-rows';
import { memoryStorage } from './memory';

it('reads ten years of pages in a few values, and loses no neighbour of a changed or purged one', async () => {
  const storage = memoryStorage();
  const journalId = derivedId('journal');
  const pages = Array.from({ length: 3650 }, (_, day) =>
    freshPage({ id: derivedId(String(day)), journalId }),
  );
  const rowsOf = (records) => records.map((record) => ({ entity: 'page', record }));
  async function launch() {
    const confirmed = new ConfirmedRows(storage);
    await confirmed.catchUp();
    return confirmed;
  }

  await (await launch()).absorb({ rows: rowsOf(pages), gone: [], cursor: 1, more: false });
  const [purged, edited, ...others] = pages;
  const changed = { ...edited, version: 2 };
  const gone = [{ entity: 'page', id: purged.id, pageId: null }];
  await (await launch()).absorb({ rows: rowsOf([changed]), gone, cursor: 2, more: false });

  const { tables } = await launch();
  expect(Object.fromEntries(tables.page)).toEqual(
    Object.fromEntries([changed, ...others].map((page) => [page.id, page])),
  );
  expect((await storage.read('index')).size).toBeLessThanOrEqual(256);
});
