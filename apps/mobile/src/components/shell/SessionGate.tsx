import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { launch, useSession } from '@/stores/session';

interface SessionGateProps {
  children: ReactNode;
}

/** Holds the screens back until the stored session and its journals have been read. */
export function SessionGate({ children }: SessionGateProps) {
  const phase = useSession((session) => session.phase);
  const failure = useSession((session) => session.failure);
  useEffect(() => void launch().then(hideAsync), []);

  if (phase === 'launching') return null;
  if (phase !== 'failed') return children;
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Your journals did not open"
        message={`${failure} Nothing has been changed.`}
        action={{ label: 'Try again', onPress: () => void launch() }}
      />
    </Screen>
  );
}
