import { NotSyncedList } from '@/components/sync/NotSyncedList';
import { Screen } from '@/components/ui';

export default function NotSyncedScreen() {
  return (
    <Screen back title="Sync">
      <NotSyncedList />
    </Screen>
  );
}
