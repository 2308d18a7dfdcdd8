import type { Journal, Page } from '@junk-journal/records';
import { useEffect, useState } from 'react';
import { GridMode } from '@/components/grid/GridMode';
import { usePageCountLabel } from '@/components/journals/page-count';
import { dismissToast, IconButton, Screen } from '@/components/ui';
import { usePagesOf } from '@/stores/journal-pages';
import {
  clearSpotlight,
  END_OF_BOOK,
  FRONT_COVER,
  rememberPlace,
  useJournalPlace,
  type JournalMode,
} from '@/stores/journal-place';
import { pagesFit } from '@/stores/within-limits';
import { BookMode } from './BookMode';
import { JournalBar } from './JournalBar';
import type { PageTask } from './page-task';
import { PageTaskSheet } from './PageTaskSheet';

interface JournalViewProps {
  journal: Journal;
}

/** The page that the journal lies open at. Daily first opens at its latest page. */
function indexOfPlace(journal: Journal, pages: readonly Page[], pageId: string | undefined): number {
  if (pageId === END_OF_BOOK) return pages.length;
  if (pageId === FRONT_COVER) return 0;
  const index = pages.findIndex(({ id }) => id === pageId);
  return Math.max(0, index < 0 && journal.isDaily ? pages.length - 1 : index);
}

export function JournalView({ journal }: JournalViewProps) {
  const journalId = journal.id;
  const pages = usePagesOf(journal);
  const { mode = 'spreads', pageId, closeUp = false } = useJournalPlace(journalId);
  const index = indexOfPlace(journal, pages, pageId);
  const [task, setTask] = useState<PageTask>();
  useEffect(() => clearSpotlight, []);

  function startTask(next: PageTask) {
    dismissToast();
    if (next.kind !== 'add' || pagesFit(journalId, 1)) setTask(next);
  }

  const nearestPage = Math.max(0, Math.min(index, pages.length - 1));
  const leftPage = nearestPage - (nearestPage % 2);
  const addPage = () => startTask({ kind: 'add', side: 'end', pageIndex: nearestPage });
  const exportSpread = () =>
    startTask({ kind: 'export', pageIds: pages.slice(leftPage, leftPage + 2).map(({ id }) => id) });
  const showMode = (next: JournalMode) =>
    rememberPlace(journalId, { mode: next, pageId: next === 'flip' && index < 2 ? FRONT_COVER : pageId });

  const shared = { journal, pages, index, onTask: startTask, onAdd: addPage };
  const bar = <JournalBar mode={mode} onMode={showMode} onAdd={addPage} />;

  return (
    <Screen
      back
      title={journal.title}
      subtitle={usePageCountLabel(journal)}
      actions={
        <IconButton
          icon="share-outline"
          label="Export"
          disabled={pages.length === 0}
          onPress={exportSpread}
        />
      }
    >
      {mode === 'grid' ? (
        <GridMode {...shared} bar={bar} />
      ) : (
        <>
          <BookMode
            {...shared}
            view={mode === 'flip' ? 'flip' : closeUp ? 'close-up' : 'spreads'}
            closed={mode === 'flip' && pageId === FRONT_COVER}
          />
          {bar}
        </>
      )}
      {task && <PageTaskSheet {...shared} task={task} onClose={() => setTask(undefined)} />}
    </Screen>
  );
}
