import type { Asset, Template } from '@junk-journal/records';
import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';
import { stemmer } from 'stemmer';
import { categoryLabel } from './categories';

export type Searchable = Pick<Asset, 'name' | 'tags'> & Partial<Pick<Asset, 'category' | 'isPremium'>>;

type WordQuery = SearchOptions & { queries: string[] };

const MAX_QUERY_WORDS = 12;
const MAX_WORD_LENGTH = 40;
const ITEMS_PER_STEP = 50;
const IRREGULAR_PLURALS = new Map([
  ['leaves', 'leaf'],
  ['mice', 'mouse'],
  ['geese', 'goose'],
  ['cacti', 'cactus'],
  ['wolves', 'wolf'],
  ['scarves', 'scarf'],
  ['knives', 'knife'],
]);

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s\p{P}]+/u)
    .filter(Boolean)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));

/** A word is found as typed, so that half a word matches, and by its stem, so that plurals do. */
const formsOf = (word: string): string[] => [
  ...new Set([word, stemmer(IRREGULAR_PLURALS.get(word) ?? word)]),
];

const withNeighboursSwapped = (word: string): string[] =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );

export interface AssetSearch<Item> {
  (query: string): Item[];
  /** Indexes a few more items, and says whether any are left. A search indexes all that remain. */
  indexMore(): boolean;
}

const asTyped = (word: string): WordQuery => ({
  combineWith: 'OR',
  queries: formsOf(word),
  prefix: (form) => form === word,
});

/** All of "Pressed flowers" are flowers, but not all of "Hearts & moods" are hearts. */
function isNamedBy(
  { match }: SearchResult,
  { category = '' }: Searchable,
  words: readonly string[],
): boolean {
  const names = (field: string) =>
    field === 'name' || (field === 'category' && !categoryLabel(category).includes('&'));
  return words.every((word) => formsOf(word).some((form) => match[form]?.some(names)));
}

/** The fewer words a name has besides those asked for, the more it is that thing. Free ones lead among equals. */
const plainestFirst = (a: Searchable, b: Searchable): number =>
  a.name.split(' ').length - b.name.split(' ').length || Number(a.isPremium ?? 0) - Number(b.isPremium ?? 0);

/**
 * A search that forgives case, accents, plurals and a typo. Every word must match, items named by the words come
 * first, and an empty query gives all items in order.
 */
export function createAssetSearch<Item extends Searchable>(items: readonly Item[]): AssetSearch<Item> {
  const index = new MiniSearch({
    fields: ['name', 'tags', 'category'],
    tokenize: wordsOf,
    processTerm: formsOf,
    searchOptions: { boost: { name: 3, category: 1.5 }, processTerm: (term) => term },
  });

  function indexMore(): boolean {
    const from = index.documentCount;
    index.addAll(
      items.slice(from, from + ITEMS_PER_STEP).map(({ name, tags, category = '' }, at) => ({
        id: from + at,
        name,
        tags: tags.join(' '),
        category: categoryLabel(category),
      })),
    );
    return index.documentCount < items.length;
  }

  // Near misses count only for a word that matches nothing, or "rose" would find every nose and rope.
  function forgiving(word: string): WordQuery {
    if (word.length < 3 || index.search(asTyped(word)).length > 0) return asTyped(word);
    const swapped: WordQuery = { combineWith: 'OR', queries: withNeighboursSwapped(word).flatMap(formsOf) };
    if (index.search(swapped).length > 0) return swapped;
    return { ...asTyped(word), fuzzy: word.length > 7 ? 2 : 1 };
  }

  function search(query: string): Item[] {
    if (query.trim() === '') return [...items];
    while (indexMore());
    const words = wordsOf(query).slice(0, MAX_QUERY_WORDS);
    const matching = (wordQuery: typeof asTyped) =>
      index.search({ combineWith: 'AND', queries: words.map(wordQuery) });
    const exact = matching(asTyped);
    const results = exact.length > 0 ? exact : matching(forgiving);
    const found = results.flatMap((result) => {
      const item = items[Number(result.id)];
      return item ? { item, at: Number(result.id), isNamed: isNamedBy(result, item, words) } : [];
    });
    const named = found.filter(({ isNamed }) => isNamed);
    named.sort((a, b) => plainestFirst(a.item, b.item) || a.at - b.at);
    return [...named, ...found.filter(({ isNamed }) => !isNamed)].map(({ item }) => item);
  }

  return Object.assign(search, { indexMore });
}

/** The same search, over templates' titles and categories. */
export function createTemplateSearch<Item extends Pick<Template, 'title' | 'category'>>(
  items: readonly Item[],
): (query: string) => Item[] {
  const search = createAssetSearch(items.map((item) => ({ item, name: item.title, tags: [item.category] })));
  return (query) => search(query).map(({ item }) => item);
}
