import type { Journal, Page } from '@junk-journal/records';
import { canLeaveJournal } from '@junk-journal/rules';
import { AddPageSheet } from '@/components/add-page/AddPageSheet';
import { ExportSheet } from '@/components/export/ExportSheet';
import { JournalChooser } from '@/components/journals/JournalChooser';
import { SaveTemplateSheet } from '@/components/templates/SaveTemplateSheet';
import { notifyError } from '@/components/ui';
import { spotlightPages } from '@/stores/journal-place';
import { sendPages, moveAndFollow } from '@/stores/page-actions';
import type { PageTask, StartTask } from './page-task';
import { PageMenu } from './PageMenu';
import { PositionSheet } from './PositionSheet';

interface PageTaskSheetProps {
  journal: Journal;
  pages: readonly Page[];
  index: number;
  task: PageTask;
  onTask: StartTask;
  onClose: () => void;
}

export function PageTaskSheet({ journal, pages, index, task, onTask, onClose }: PageTaskSheetProps) {
  if (task.kind === 'add')
    return <AddPageSheet journal={journal} side={task.side} pageIndex={task.pageIndex} onClose={onClose} />;
  if (task.kind === 'go-to') {
    return (
      <PositionSheet
        title="Go to page"
        label="Page number"
        action="Go"
        index={index}
        count={pages.length}
        pageAt={(at) => pages[at]}
        onChoose={(at) =>
          spotlightPages(
            journal.id,
            pages.slice(at, at + 1).map(({ id }) => id),
            false,
          )
        }
        onClose={onClose}
      />
    );
  }

  const { kind, pageIds } = task;
  const wanted = new Set(pageIds);
  const chosen = pages.filter(({ id }) => wanted.has(id));
  switch (kind) {
    case 'options':
      return <PageMenu journal={journal} pages={pages} chosen={chosen} onTask={onTask} onClose={onClose} />;
    case 'export':
      return <ExportSheet visible pages={chosen} onClose={onClose} />;
    case 'template':
      return chosen[0] && <SaveTemplateSheet page={chosen[0]} onClose={onClose} />;
    case 'move-to':
      return (
        <PositionSheet
          title="Move to"
          label="Position"
          action="Move"
          index={pages.findIndex(({ id }) => wanted.has(id))}
          count={pages.length - chosen.length + 1}
          pageAt={() => chosen[0]}
          onChoose={(at) => moveAndFollow(journal.id, pageIds, at)}
          onClose={onClose}
        />
      );
    default:
      return (
        <JournalChooser
          title={kind === 'copy' ? 'Copy to journal' : 'Move to journal'}
          exceptId={journal.id}
          note={
            kind === 'move' && !chosen.every(canLeaveJournal)
              ? 'Daily pages are copied, so that each day keeps its page.'
              : undefined
          }
          onChoose={(to) => {
            onClose();
            sendPages(journal.id, pageIds, to.id, kind).catch(notifyError);
          }}
          onClose={onClose}
        />
      );
  }
}
