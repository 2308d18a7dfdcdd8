import { listRequests, setVote } from '@junk-journal/backend-client';
import type { FeatureRequest, RequestQuery } from '@junk-journal/records';
import { useInfiniteQuery, useMutation, type InfiniteData } from '@tanstack/react-query';
import { notifyError } from '@/components/ui';
import { queryClient } from '@/lib/query-client';
import { backend } from '@/stores/session';

export const REQUESTS_KEY = ['requests'];
const PAGE_LENGTH = 30;

export const useRequests = (sort: RequestQuery['sort']) =>
  useInfiniteQuery({
    queryKey: [...REQUESTS_KEY, sort],
    queryFn: ({ pageParam }) =>
      listRequests(backend.request, { sort, limit: PAGE_LENGTH, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ total }, _pages, offset) =>
      offset + PAGE_LENGTH < total ? offset + PAGE_LENGTH : undefined,
    // Votes shift requests between pages, so one can arrive twice.
    select: ({ pages }) => [
      ...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values(),
    ],
  });

/** In place, so that the list does not reorder under the finger. */
function show(request: FeatureRequest): void {
  queryClient.setQueriesData<InfiniteData<{ items: FeatureRequest[] }>>(
    { queryKey: REQUESTS_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (item.id === request.id ? request : item)),
        })),
      },
  );
}

export const useVoteToggle = () =>
  useMutation({
    mutationFn: ({ id, voted }: FeatureRequest) => setVote(backend.request, id, !voted),
    onSuccess: show,
    onError: (error) => notifyError(error),
  });
