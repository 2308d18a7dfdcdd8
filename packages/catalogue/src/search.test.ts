import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUILT_IN_ASSETS } from './art/assets';
import { createAssetSearch } from './search';

const search = createAssetSearch(BUILT_IN_ASSETS);
const slugs = (query) => search(query).map(({ fileKey }) => fileKey);

test.each([
  ['BUTTERFLY', 'animals/butterfly'],
  ['butterflies', 'animals/butterfly'],
  ['butterf', 'animals/butterfly'],
  ['buterfly', 'animals/butterfly'],
  ['tluip', 'botanicals/tulip'],
  ['cafe', 'print/corner-cafe-receipt'],
  ['  rosé ', 'botanicals/rose'],
  ['fallen leaves', 'botanicals/fallen-leaf'],
  ["baby's breath", 'pressed/pressed-babys-breath'],
  ['washi, gingham', 'tape/gingham-rose'],
  ['doilies daisy', 'lace/daisy-doily'],
  ['pink flowers', 'pressed/pressed-cherry-blossom'],
  ['flower', 'pressed/pressed-daisy'],
  ['pink tape', 'tape/gingham-rose'],
  ['xmas wreath', 'pressed/winter-wreath'],
  ['easter', 'animals/rabbit'],
  ['polaroid', 'frames/instant'],
  ['letter q', 'letters/cut-out-q'],
])('"%s" puts %s among the first results', (query, slug) => {
  expect(slugs(query).slice(0, 10)).toContain(slug);
});

test('things that are named by a word lead, the plainest and the free ones first', () => {
  const hearts = search('heart');
  const leading = hearts.slice(0, 12);
  expect(
    leading.filter(({ name, isPremium }) => isPremium || !/^(heart \w+|\w+ hearts?)$/i.test(name)),
  ).toEqual([]);
  expect(leading.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Watercolour heart', 'Heart doodle']),
  );
  const isNamed = hearts.map(({ name }) => /\bhearts?\b/i.test(name));
  expect(isNamed.lastIndexOf(true)).toBe(isNamed.indexOf(false) - 1);
  expect(['sun', 'stars', 'cat'].map((word) => search(word)[0].name)).toEqual(['Sun', 'Star', 'Cat']);
});

test('a word that matches brings no near misses, and every word must match', () => {
  const found = createAssetSearch(['Rose', 'Rope', 'Red rose'].map((name) => ({ name, tags: [] })));
  const names = (query) => found(query).map(({ name }) => name);
  expect(names('rose')).toEqual(['Rose', 'Red rose']);
  expect(names('rose red')).toEqual(['Red rose']);
  expect(names('rose zeppelin')).toEqual([]);
  expect(names(' ')).toEqual(['Rose', 'Rope', 'Red rose']);
});

test('indexing in steps finds what indexing at once does, wherever a search interrupts it', () => {
  const stepped = createAssetSearch(BUILT_IN_ASSETS);
  expect([stepped.indexMore(), stepped.indexMore()]).toEqual([true, true]);
  expect(stepped('map')).toEqual(search('map'));
  expect(stepped.indexMore()).toBe(false);
});

test('a personal item is found by its own name, in any script', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 30 }), (words) => {
      const item = { name: `scrap ${words}`, tags: [] };
      expect(createAssetSearch([item])(item.name)).toEqual([item]);
    }),
    { seed: 6 },
  );
});
