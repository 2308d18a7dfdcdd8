import { JournalLibrary } from '@/components/journals/JournalLibrary';

export default function LibraryTab() {
  return <JournalLibrary />;
}
