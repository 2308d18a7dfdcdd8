import { createTemplateSearch } from '@junk-journal/catalogue';
import { useMemo } from 'react';
import type { TemplateEntry } from '@/stores/templates';

export function useMatches(entries: readonly TemplateEntry[], query: string): TemplateEntry[] {
  const search = useMemo(() => createTemplateSearch(entries), [entries]);
  return useMemo(() => search(query), [search, query]);
}
