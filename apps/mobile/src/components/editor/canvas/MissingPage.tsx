import { router } from 'expo-router';
import { EmptyState, Screen } from '@/components/ui';
import { goBack } from '@/lib/navigation';

interface MissingPageProps {
  isInBin: boolean;
}

export function MissingPage({ isInBin }: MissingPageProps) {
  return (
    <Screen title="Page">
      {isInBin ? (
        <EmptyState
          icon="trash-outline"
          title="This page was deleted"
          message="It waits in Recently deleted for 30 days, with everything on it."
          action={{ label: 'Open Recently deleted', onPress: () => router.push('/bin') }}
        />
      ) : (
        <EmptyState
          icon="document-outline"
          title="This page is not here"
          message="If it was made on another device, it will appear once both have synced."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
