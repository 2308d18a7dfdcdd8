import { randomUUID } from 'node:crypto';
import { scrapSchema } from '@junk-journal/records';
import { describe, expect, it } from 'vitest';
import { freshElement, freshTracking } from './fresh';
import {
  addingScrap,
  byFolderPosition,
  lockOf,
  movingFolder,
  parseTags,
  scrapIdFor,
  sortLibrary,
  UNFILED,
} from './library';

const [owner, other, assetId] = [randomUUID(), randomUUID(), randomUUID()];
const imageKey = 'a'.repeat(64);
const photo = { kind: 'image', payload: { imageKey, width: 640, height: 480 } };
const tape = { kind: 'sticker', payload: { assetId, width: 300, height: 80 } };
const star = {
  kind: 'shape',
  payload: {
    shapeType: 'star',
    width: 9,
    height: 9,
    fill: '#aabbcc',
    borderColour: '#000000',
    borderWidth: 0,
  },
};
const altered = (content, fields) => ({ ...content, payload: { ...content.payload, ...fields } });

describe('scraps', () => {
  it('gives one picture one id, however it is sized, and another to another owner', () => {
    expect(scrapIdFor(owner, altered(photo, { width: 10 }))).toBe(scrapIdFor(owner, photo));
    expect(scrapIdFor(other, photo)).not.toBe(scrapIdFor(owner, photo));
    expect(scrapIdFor(owner, tape)).toBeUndefined();
  });

  it('tells shapes apart by their colours', () => {
    expect(scrapIdFor(owner, altered(star, { fill: '#AABBCC' }))).toBe(scrapIdFor(owner, star));
    expect(scrapIdFor(owner, altered(star, { fill: '#112233' }))).not.toBe(scrapIdFor(owner, star));
  });

  it('holds unlocked copies with the same ids on every device, and lists each picture once', () => {
    const fields = { id: randomUUID(), ownerId: owner, kind: 'component' };
    const onPage = () =>
      [photo, tape, tape, star].map((content) =>
        freshElement(content, { id: randomUUID(), pageId: other, locked: true }),
      );
    const [scrap, ...copies] = addingScrap(fields, onPage()).map(({ after }) => after);
    expect(scrapSchema.parse(scrap).pictures).toEqual([{ imageKey }, { assetId }]);
    expect(copies.map(({ pageId, locked }) => [pageId, locked])).toEqual(Array(4).fill([fields.id, false]));
    expect(
      addingScrap(fields, onPage())
        .slice(1)
        .map(({ after }) => after),
    ).toEqual(copies);
  });
});

it.each([
  [{ isPremium: false, milestone: null }, false, 0, undefined],
  [{ isPremium: true, milestone: null }, false, 999, 'premium'],
  [{ isPremium: true, milestone: null }, true, 0, undefined],
  [{ isPremium: false, milestone: 7 }, true, 6, 'milestone'],
  [{ isPremium: true, milestone: 7 }, false, 7, undefined],
])('locks %o, given premium %s and a best streak of %i, by %s', (asset, premium, bestStreak, lock) => {
  expect(lockOf(asset, { premium, bestStreak })).toBe(lock);
});

it('reads tags as people type them', () => {
  expect(parseTags(' Paris,, #paris #Old   Town;東京、cafe\u0301，café ')).toEqual([
    'café',
    'old town',
    'paris',
    '東京',
  ]);
});

it('sorts by recent, most used or name, and can put one day’s scraps first', () => {
  const noon = (day) => new Date(2027, 0, day, 12).toISOString();
  const item = (name, entity, day, fields) => ({
    name,
    entity,
    record: { ...freshTracking(randomUUID(), noon(day)), ...UNFILED, ...fields },
  });
  const items = [
    item('Ticket 10', 'scrap', 1, { useCount: 1, usedAt: noon(9) }),
    item('ticket 2', 'scrap', 5),
    item('Éclair', 'favourite', 5, { useCount: 4, usedAt: noon(6) }),
  ];
  const names = (...how) => sortLibrary(items, ...how).map(({ name }) => name);
  expect(names('recent')).toEqual(['Ticket 10', 'Éclair', 'ticket 2']);
  expect(names('most-used')).toEqual(['Éclair', 'Ticket 10', 'ticket 2']);
  expect(names('name')).toEqual(['Éclair', 'ticket 2', 'Ticket 10']);
  expect(names('most-used', '2027-01-05')).toEqual(['ticket 2', 'Éclair', 'Ticket 10']);
});

it('moves a folder, also among folders that two devices gave one position', () => {
  const folders = ['a', 'b', 'c'].map((id) => ({ ...freshTracking(id), name: id, position: 0 }));
  const moved = movingFolder(folders, folders[2], 1).map(({ after }) => after);
  expect(moved.sort(byFolderPosition).map(({ id }) => id)).toEqual(['a', 'c', 'b']);
});
