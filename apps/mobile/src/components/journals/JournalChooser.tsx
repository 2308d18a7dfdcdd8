import type { Journal } from '@junk-journal/records';
import { useState } from 'react';
import { Button, EmptyState, Notice, Sheet } from '@/components/ui';
import { useShelvedJournals } from '@/stores/journal-pages';
import { journalFits } from '@/stores/within-limits';
import { JournalRow } from './JournalRow';
import { JournalSheet } from './JournalSheet';

interface JournalChooserProps {
  title: string;
  /** A journal that is not offered. */
  exceptId?: string;
  note?: string;
  onChoose: (journal: Journal) => void;
  onClose: () => void;
}

export function JournalChooser({ title, exceptId, note, onChoose, onClose }: JournalChooserProps) {
  const journals = useShelvedJournals().filter(({ id }) => id !== exceptId);
  const [creating, setCreating] = useState(false);
  return (
    <>
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <Button
            label="New journal"
            icon="add"
            variant="tinted"
            onPress={() => setCreating(journalFits())}
          />
        }
      >
        {note && <Notice tone="note" message={note} />}
        {journals.map((journal) => (
          <JournalRow key={journal.id} journal={journal} onPress={() => onChoose(journal)} />
        ))}
        {journals.length === 0 && (
          <EmptyState
            icon="book-outline"
            title="No other journal yet"
            message="Make one, and it is listed here."
          />
        )}
      </Sheet>
      {creating && <JournalSheet onClose={() => setCreating(false)} />}
    </>
  );
}
