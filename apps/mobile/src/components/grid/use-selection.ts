import type { Page } from '@junk-journal/records';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { takeBackKey } from '@/lib/back-key';

/** The selected pages, in the journal's order, or undefined while not selecting. */
export function useSelection(pages: readonly Page[]) {
  const [picked, setPicked] = useState<ReadonlySet<string>>();
  const selectedIds = useMemo(
    () => picked && new Set(pages.flatMap(({ id }) => (picked.has(id) ? id : []))),
    [pages, picked],
  );
  // Once the pages that were picked have all left the journal, the job is done.
  if (picked?.size && selectedIds?.size === 0) setPicked(undefined);

  const isFocused = useIsFocused();
  const takesBack = picked !== undefined && isFocused;
  useEffect(() => (takesBack ? takeBackKey(() => setPicked(undefined)) : undefined), [takesBack]);

  function toggle(pageId: string) {
    const next = new Set(selectedIds);
    if (!next.delete(pageId)) next.add(pageId);
    setPicked(next);
  }

  return { selectedIds, select: setPicked, toggle };
}
