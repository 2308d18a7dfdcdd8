import { useLocalSearchParams } from 'expo-router';
import { JournalView } from '@/components/journal/JournalView';
import { MissingJournal } from '@/components/journal/MissingJournal';
import { useJournal } from '@/stores/journal-pages';

export default function JournalRoute() {
  const journal = useJournal(useLocalSearchParams<{ id: string }>().id);
  return journal ? <JournalView key={journal.id} journal={journal} /> : <MissingJournal />;
}
