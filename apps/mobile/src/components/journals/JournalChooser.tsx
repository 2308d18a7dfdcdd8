import type { Journal } from '@junk-journal/records';
import { EmptyState, Notice, Sheet } from '@/components/ui';
import { useShelvedJournals } from '@/stores/journal-pages';
import { JournalRow } from './JournalRow';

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
  return (
    <Sheet title={title} onClose={onClose}>
      {note && <Notice tone="note" message={note} />}
      {journals.map((journal) => (
        <JournalRow key={journal.id} journal={journal} onPress={() => onChoose(journal)} />
      ))}
      {journals.length === 0 && (
        <EmptyState
          icon="book-outline"
          title="No other journal yet"
          message="Make one in the Library, then come back."
        />
      )}
    </Sheet>
  );
}
