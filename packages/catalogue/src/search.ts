import type { Asset, Template } from '@junk-journal/records';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { stemmer } from 'stemmer';
import { categoryLabel } from './categories';

export type Searchable = Pick<Asset, 'name' | 'tags'> & { category?: string };

const MAX_QUERY_WORDS = 12;
const MAX_WORD_LENGTH = 40;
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

/**
 * Indexes the items, at the first search, and gives a search that forgives case, accents, plurals and a
 * typo. Every word must match, the best match comes first, and an empty query gives all items in order.
 */
export function createAssetSearch<Item extends Searchable>(
  items: readonly Item[],
): (query: string) => Item[] {
  let index: MiniSearch | undefined;

  const buildIndex = () => {
    const built = new MiniSearch({
      fields: ['name', 'tags', 'category'],
      tokenize: wordsOf,
      processTerm: formsOf,
      searchOptions: { boost: { name: 3, category: 1.5 }, processTerm: (term) => term },
    });
    built.addAll(
      items.map(({ name, tags, category = '' }, id) => ({
        id,
        name,
        tags: tags.join(' '),
        category: categoryLabel(category),
      })),
    );
    return built;
  };

  return (query) => {
    if (query.trim() === '') return [...items];
    const built = (index ??= buildIndex());

    // Near misses count only for a word that matches nothing, or "rose" would find every nose and rope.
    const wordQuery = (word: string): SearchOptions & { queries: string[] } => {
      const asTyped = {
        combineWith: 'OR' as const,
        queries: formsOf(word),
        prefix: (form: string) => form === word,
      };
      if (word.length < 3 || built.search(asTyped).length > 0) return asTyped;
      const swapped = { combineWith: 'OR' as const, queries: withNeighboursSwapped(word).flatMap(formsOf) };
      if (built.search(swapped).length > 0) return swapped;
      return { ...asTyped, fuzzy: word.length > 7 ? 2 : 1 };
    };

    const queries = wordsOf(query).slice(0, MAX_QUERY_WORDS).map(wordQuery);
    return built.search({ combineWith: 'AND', queries }).flatMap(({ id }) => items[Number(id)] ?? []);
  };
}

/** The same search, over templates' titles and categories. */
export function createTemplateSearch<Item extends Pick<Template, 'title' | 'category'>>(
  items: readonly Item[],
): (query: string) => Item[] {
  const search = createAssetSearch(items.map((item) => ({ item, name: item.title, tags: [item.category] })));
  return (query) => search(query).map(({ item }) => item);
}
