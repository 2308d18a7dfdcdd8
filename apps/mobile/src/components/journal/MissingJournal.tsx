import { router } from 'expo-router';
import { EmptyState, Screen } from '@/components/ui';

export function MissingJournal() {
  return (
    <Screen back title="Journal">
      <EmptyState
        icon="book-outline"
        title="This journal is not here"
        message="It may have been deleted, or it has not reached this device yet."
        action={{ label: 'Recently deleted', onPress: () => router.push('/bin') }}
      />
    </Screen>
  );
}
