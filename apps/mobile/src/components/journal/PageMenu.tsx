import type { Journal, Page } from '@junk-journal/records';
import { canLeaveJournal } from '@junk-journal/rules';
import { Menu, notifyError } from '@/components/ui';
import { counted } from '@/lib/counted';
import { pageLabel } from '@/stores/journal-pages';
import { deletePages, duplicatePages } from '@/stores/page-actions';
import type { StartTask } from './page-task';

interface PageMenuProps {
  journal: Journal;
  pages: readonly Page[];
  chosen: readonly Page[];
  onTask: StartTask;
  onClose: () => void;
}

export function PageMenu({ journal, pages, chosen, onTask, onClose }: PageMenuProps) {
  const [first, last] = [chosen[0], chosen.at(-1)];
  if (!first || !last) return null;
  const pageIds = chosen.map(({ id }) => id);
  return (
    <Menu
      title={first === last ? pageLabel(first, pages.indexOf(first)) : counted(chosen.length, 'page')}
      onClose={onClose}
      items={[
        {
          icon: 'arrow-back-circle-outline',
          label: 'Add page before',
          onPress: () => onTask({ kind: 'add', side: 'before', pageIndex: pages.indexOf(first) }),
        },
        {
          icon: 'arrow-forward-circle-outline',
          label: 'Add page after',
          onPress: () => onTask({ kind: 'add', side: 'after', pageIndex: pages.indexOf(last) }),
        },
        {
          icon: 'copy-outline',
          label: 'Duplicate',
          onPress: () => void duplicatePages(journal.id, pageIds).catch(notifyError),
        },
        chosen.length < pages.length && {
          icon: 'swap-horizontal',
          label: 'Move to',
          onPress: () => onTask({ kind: 'move-to', pageIds }),
        },
        {
          icon: 'albums-outline',
          label: 'Copy to journal',
          onPress: () => onTask({ kind: 'copy', pageIds }),
        },
        chosen.some(canLeaveJournal) && {
          icon: 'exit-outline',
          label: 'Move to journal',
          onPress: () => onTask({ kind: 'move', pageIds }),
        },
        first === last &&
          first.elementCount > 0 && {
            icon: 'bookmark-outline',
            label: 'Save as template',
            onPress: () => onTask({ kind: 'template', pageIds }),
          },
        chosen.length <= 2 && {
          icon: 'share-outline',
          label: 'Export',
          onPress: () => onTask({ kind: 'export', pageIds }),
        },
        {
          icon: 'trash-outline',
          label: 'Delete',
          destructive: true,
          onPress: () => deletePages(journal.id, pageIds),
        },
      ]}
    />
  );
}
