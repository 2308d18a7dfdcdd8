import type { Page } from '@junk-journal/records';
import { useEffect, useRef, useState } from 'react';
import { haptics } from '@/lib/haptics';
import { rememberPlace } from '@/stores/journal-place';
import { movePagesTo, readJournal } from '@/stores/page-actions';
import { duration } from '@/theme';
import { dropIndex, type Carry } from './drop-index';
import type { Lifted } from './grid-layout';
import type { DragEnding } from './use-drag-gesture';

interface CarrySetting {
  journalId: string;
  pages: readonly Page[];
  selectedIds: ReadonlySet<string> | undefined;
  /** Pages were lifted and put straight down again. */
  onHeld: (pageIds: ReadonlySet<string>) => void;
}

/** The journal's side of a drag: which pages are carried, and saving where they land. */
export function useCarry({ journalId, pages, selectedIds, onHeld }: CarrySetting) {
  const [carry, setCarry] = useState<Carry<Page>>();
  // A quick drag can end before React has shown its lift.
  const latest = useRef<Carry<Page>>(undefined);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [landing, setLanding] = useState(false);
  useEffect(() => () => clearTimeout(settling.current), []);

  function show(next: Carry<Page> | undefined) {
    clearTimeout(settling.current);
    latest.current = next;
    setCarry(next);
    setLanding(false);
  }

  function onLift({ from, span }: Lifted) {
    const grabbed = pages.slice(from, from + span).map(({ id }) => id);
    const pageIds = selectedIds && grabbed.some((id) => selectedIds.has(id)) ? selectedIds : new Set(grabbed);
    haptics.lift();
    show({ from, span, pages, pageIds });
  }

  function drop(carried: Carry<Page>, to: number) {
    const { pageIds, from, span } = carried;
    if (to === from && pageIds.size === span) return;
    haptics.tick();
    movePagesTo(journalId, [...pageIds], dropIndex(carried, to, readJournal(journalId).pages));
    rememberPlace(journalId, { pageId: carried.pages[from]?.id });
  }

  function onLetGo(ending: DragEnding, to: number) {
    const carried = latest.current;
    if (!carried) return;
    setLanding(true);
    settling.current = setTimeout(() => show(undefined), duration.calm);
    if (ending === 'dropped') drop(carried, to);
    // In a browser, selecting replaces the cell, which must hear the touch end first or it stays pressed.
    if (ending === 'held') requestAnimationFrame(() => onHeld(carried.pageIds));
  }

  return { carry, landing, onLift, onLetGo };
}
