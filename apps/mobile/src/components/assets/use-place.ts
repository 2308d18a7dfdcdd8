import { useDeferredValue, useState } from 'react';
import { placeIn, rememberPlace, START, type BrowserTab, type Place } from '@/stores/asset-browser';

/** A grid's search, filter and scroll position. With a tab, they are found again as they were left. */
export function usePlace(tab?: BrowserTab) {
  const [place, setPlace] = useState<Place>(() => (tab ? placeIn(tab) : START));
  // Typing stays ahead of the grid.
  const { query, group } = useDeferredValue(place);

  function moveTo(next: Partial<Place>): void {
    setPlace((last) => ({ ...last, ...next, index: 0 }));
    if (tab) rememberPlace(tab, { ...next, index: 0 });
  }

  return {
    query,
    group,
    /** A new search looks everywhere; a group chosen after that narrows it. */
    searchField: {
      value: place.query,
      onChangeText: (text: string) => moveTo({ query: text, ...(place.query === '' && { group: null }) }),
    },
    chips: { value: place.group, onChange: (chosen: string | null) => moveTo({ group: chosen }) },
    grid: {
      listing: `${group} ${query}`,
      startIndex: place.index,
      onScrolled: (index: number) => tab && rememberPlace(tab, { index }),
    },
    showAll: () => moveTo(START),
  };
}
