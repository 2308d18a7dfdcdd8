import { BackendFailure } from '@junk-journal/backend-client';
import { messageOf } from '@/lib/message-of';
import { EmptyState } from './EmptyState';

interface LoadFailureProps {
  error: unknown;
  onRetry: () => void;
}

/** What a screen shows when its data could not be fetched from the server. */
export function LoadFailure({ error, onRetry }: LoadFailureProps) {
  const action = { label: 'Try again', onPress: onRetry };
  return error instanceof BackendFailure && error.kind === 'offline' ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="Offline — try again"
      message="Your own journals still work without a connection."
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="That did not load"
      message={messageOf(error)}
      action={action}
    />
  );
}
