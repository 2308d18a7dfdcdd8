import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { reportError } from '@/lib/crash-reports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError(error), [error]);
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title="Something went wrong"
        message="Your work is saved on this device."
        action={{ label: 'Carry on', onPress: () => void retry() }}
      />
    </Screen>
  );
}
