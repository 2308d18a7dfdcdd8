import { useDeferredValue, useMemo, useState } from 'react';
import { placeIn, rememberPlace, START, type BrowserTab, type Place } from '@/stores/asset-browser';
import { NoMatches } from './NoMatches';

/** A grid's search, filter and scroll position. With a tab, they are found again as they were left. */
export function usePlace(tab?: BrowserTab) {
  const [place, setPlace] = useState<Place>(() => (tab ? placeIn(tab) : START));
  // Typing stays ahead of the grid.
  const { query, group } = useDeferredValue(place);

  // These never change, so that a keystroke renders the field alone.
  const { moveTo, choose, showAll, onScrolled, noMatches } = useMemo(() => {
    function moveTo(next: Partial<Place>): void {
      setPlace((last) => ({ ...last, ...next, index: 0 }));
      if (tab) rememberPlace(tab, { ...next, index: 0 });
    }
    const showAll = () => moveTo(START);
    return {
      moveTo,
      showAll,
      choose: (chosen: string | null) => moveTo({ group: chosen }),
      onScrolled: (index: number) => tab && rememberPlace(tab, { index }),
      noMatches: <NoMatches onShowAll={showAll} />,
    };
  }, [tab]);

  return {
    query,
    group,
    /** A new search looks everywhere; a group chosen after that narrows it. */
    searchField: {
      value: place.query,
      onChangeText: (text: string) => moveTo({ query: text, ...(place.query === '' && { group: null }) }),
    },
    chips: { value: place.group, onChange: choose },
    grid: {
      listing: `${group} ${query}`,
      startIndex: place.index,
      onScrolled,
    },
    showAll,
    noMatches,
  };
}
