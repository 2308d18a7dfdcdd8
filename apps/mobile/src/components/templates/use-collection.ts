import { fetchTemplate, listTemplates, setLike } from '@junk-journal/backend-client';
import type { Template, TemplateQuery } from '@junk-journal/records';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { notifyError } from '@/components/ui';
import { queryClient } from '@/lib/query-client';
import { backend } from '@/stores/session';

export type CollectionFilter = Pick<TemplateQuery, 'q' | 'kind' | 'sort'>;

const PAGE_LENGTH = 100;

export const useCollection = (filter: CollectionFilter) =>
  useInfiniteQuery({
    queryKey: ['collection', filter],
    queryFn: ({ pageParam }) =>
      listTemplates(backend.request, { ...filter, limit: PAGE_LENGTH, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ total }, _pages, offset) =>
      offset + PAGE_LENGTH < total ? offset + PAGE_LENGTH : undefined,
    placeholderData: keepPreviousData,
    // Likes shift templates between pages, so one can arrive twice.
    select: ({ pages }) => [
      ...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values(),
    ],
  });

export const useListedTemplate = (id: string) =>
  useQuery({
    queryKey: ['template', id],
    queryFn: () => fetchTemplate(backend.request, id, { brief: true }),
  });

export const useLikeToggle = () =>
  useMutation({
    mutationFn: ({ id, liked }: Template) => setLike(backend.request, id, !liked),
    onSuccess(template) {
      queryClient.setQueryData(['template', template.id], template);
      void queryClient.invalidateQueries({ queryKey: ['collection'] });
    },
    onError: (error) => notifyError(error),
  });
