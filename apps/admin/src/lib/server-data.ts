import { keepPreviousData, MutationCache, QueryClient, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
  // Any change can move an item between lists.
  mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
});

export interface Paging {
  limit: number;
  offset: number;
}

const PAGE_LENGTH = 24;

/** One page of a listing. It goes back to the first page when `key` changes. */
export function usePaged<Item>(
  key: unknown[],
  fetchPage: (paging: Paging) => Promise<{ items: Item[]; total: number }>,
) {
  const listing = JSON.stringify(key);
  const [place, setPlace] = useState({ listing, offset: 0 });
  const paging = { limit: PAGE_LENGTH, offset: place.listing === listing ? place.offset : 0 };
  const { data, error } = useQuery({
    queryKey: [...key, paging],
    queryFn: () => fetchPage(paging),
    placeholderData: keepPreviousData,
  });
  return { ...paging, data, error, goTo: (offset: number) => setPlace({ listing, offset }) };
}

export type Paged<Item> = ReturnType<typeof usePaged<Item>>;
