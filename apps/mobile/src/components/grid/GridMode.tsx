import type { Journal, Page } from '@junk-journal/records';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { StartTask } from '@/components/journal/page-task';
import { EmptyState } from '@/components/ui';
import { openPage } from '@/lib/navigation';
import { useMeasuredSize } from '@/lib/use-measured-size';
import { useNote, writeNote } from '@/stores/account';
import { clearSpotlight } from '@/stores/journal-place';
import { deletePages, moveAndFollow } from '@/stores/page-actions';
import { themedStyles } from '@/theme';
import type { CellAction } from './cell-actions';
import { gridLayoutFor, type GridLook } from './grid-layout';
import { GridTools } from './GridTools';
import { PageGrid } from './PageGrid';
import { SelectionActions } from './SelectionActions';
import { SelectionTools } from './SelectionTools';
import { useSelection } from './use-selection';

interface GridModeProps {
  journal: Journal;
  pages: readonly Page[];
  index: number;
  /** Shown under the grid, except while selecting. */
  bar: ReactNode;
  onTask: StartTask;
  onAdd: () => void;
}

const LOOK_NOTE = 'grid-look';
const FIRST_LOOK: GridLook = { size: 'medium', paired: false };

export function GridMode({ journal, pages, index, bar, onTask, onAdd }: GridModeProps) {
  const styles = useStyles();
  const look = useNote<GridLook>(LOOK_NOTE) ?? FIRST_LOOK;
  const { fontScale } = useWindowDimensions();
  const [viewport, onLayout] = useMeasuredSize();
  const layout = useMemo(
    () => viewport && gridLayoutFor(viewport, look, fontScale),
    [viewport, look, fontScale],
  );
  const { selectedIds, select, toggle } = useSelection(pages);

  function press(pageId: string) {
    if (selectedIds) return toggle(pageId);
    clearSpotlight();
    openPage(pageId);
  }

  function act(pageId: string, action: CellAction) {
    if (action === 'press') return press(pageId);
    const pageIds = selectedIds?.has(pageId) ? [...selectedIds] : [pageId];
    if (action === 'options') return onTask({ kind: 'options', pageIds });
    if (action === 'delete') return deletePages(journal.id, pageIds);
    const row = layout?.columns ?? 1;
    const step = { earlier: -1, later: 1, up: -row, down: row, first: -pages.length, last: pages.length }[
      action
    ];
    moveAndFollow(journal.id, pageIds, pages.findIndex(({ id }) => id === pageIds[0]) + step);
  }

  return (
    <>
      {selectedIds ? (
        <SelectionTools pages={pages} selectedIds={selectedIds} onSelect={select} />
      ) : (
        <GridTools
          look={look}
          canSelect={pages.length > 0}
          onLook={(next) => writeNote(LOOK_NOTE, next)}
          onSelect={() => select(new Set())}
        />
      )}
      <View testID="grid-desk" style={styles.desk} onLayout={onLayout}>
        {pages.length === 0 ? (
          <EmptyState
            icon="documents-outline"
            title="No pages yet"
            message="Add a few, then hold and drag them into any order."
            action={{ label: 'Add the first page', onPress: onAdd }}
          />
        ) : (
          layout && (
            <PageGrid
              journalId={journal.id}
              pages={pages}
              index={index}
              layout={layout}
              selectedIds={selectedIds}
              onAction={act}
              onHeld={(pageIds) => select(new Set([...(selectedIds ?? []), ...pageIds]))}
              onAdd={onAdd}
            />
          )
        )}
      </View>
      {selectedIds ? (
        <SelectionActions journalId={journal.id} pageIds={[...selectedIds]} onTask={onTask} />
      ) : (
        bar
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  desk: { flex: 1, backgroundColor: palette.sunken },
}));
