import { LIMITS, type Journal } from '@junk-journal/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { Confirm, IconButton, Menu, notifyError } from '@/components/ui';
import { deleteJournal, duplicateJournal } from '@/stores/journal-actions';
import { useShelvedJournals } from '@/stores/journal-pages';
import { journalFits } from '@/stores/within-limits';
import { JournalSheet } from './JournalSheet';
import { JournalShelf } from './JournalShelf';
import { ShelfBar } from './ShelfBar';

type Task = { kind: 'new' } | { kind: 'options' | 'rename' | 'cover' | 'delete'; journal: Journal };

export function JournalLibrary() {
  const journals = useShelvedJournals();
  const [task, setTask] = useState<Task>();
  const close = () => setTask(undefined);
  const startJournal = () => journalFits() && setTask({ kind: 'new' });

  return (
    <TabScreen
      title="Library"
      actions={
        <IconButton
          icon="trash-outline"
          label="Recently deleted"
          colour="secondaryText"
          onPress={() => router.push('/bin')}
        />
      }
    >
      <ShelfBar journals={journals} onCreate={startJournal} />
      <JournalShelf
        journals={journals}
        onCreate={startJournal}
        onOptions={(journal) => setTask({ kind: 'options', journal })}
      />
      {task?.kind === 'new' && <JournalSheet onClose={close} />}
      {(task?.kind === 'rename' || task?.kind === 'cover') && (
        <JournalSheet journal={task.journal} focusTitle={task.kind === 'rename'} onClose={close} />
      )}
      {task?.kind === 'options' && (
        <Menu
          title={task.journal.title}
          onClose={close}
          items={[
            { icon: 'text-outline', label: 'Rename', onPress: () => setTask({ ...task, kind: 'rename' }) },
            {
              icon: 'color-palette-outline',
              label: 'Edit cover',
              onPress: () => setTask({ ...task, kind: 'cover' }),
            },
            {
              icon: 'copy-outline',
              label: 'Duplicate',
              onPress: () => void duplicateJournal(task.journal.id).catch(notifyError),
            },
            !task.journal.isDaily && {
              icon: 'trash-outline',
              label: 'Delete',
              destructive: true,
              onPress: () => setTask({ ...task, kind: 'delete' }),
            },
          ]}
        />
      )}
      {task?.kind === 'delete' && (
        <Confirm
          destructive
          title={`Delete ${task.journal.title}?`}
          message={`It stays in Recently deleted, with its pages, for ${LIMITS.daysInBin} days.`}
          confirmLabel="Delete"
          onCancel={close}
          onConfirm={() => {
            close();
            deleteJournal(task.journal);
          }}
        />
      )}
    </TabScreen>
  );
}
