import type { Page } from '@junk-journal/records';
import { HELD_BACK } from '@/components/journals/HeldBackMark';
import { formatDate } from '@/lib/locale';
import { useIsNewPage } from '@/stores/journal-place';
import { useIsOnlyOnDevice } from '@/stores/sync';

export interface PageMarks {
  isNew: boolean;
  heldBack: boolean;
  /** What a screen reader says of the page, marks included. */
  name: string;
}

export function usePageMarks({ id, date }: Page, index: number): PageMarks {
  const isNew = useIsNewPage(id);
  const heldBack = useIsOnlyOnDevice(id);
  const name = [`Page ${index + 1}`, date && formatDate(date), isNew && 'new', heldBack && HELD_BACK];
  return { isNew, heldBack, name: name.filter(Boolean).join(', ') };
}
