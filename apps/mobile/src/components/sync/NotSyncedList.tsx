import { Button, Column } from '@/components/ui';
import { retryUpload, useSync } from '@/stores/sync';
import { useHeldItems } from './held-items';
import { HeldCard } from './HeldCard';
import { ProblemCard } from './ProblemCard';
import { SyncSummary } from './SyncSummary';

export function NotSyncedList() {
  const held = useHeldItems();
  const failedUploads = useSync((sync) => sync.failedUploads);
  const [firstFailure] = failedUploads.values();
  const { size } = failedUploads;

  return (
    <Column>
      <SyncSummary />
      {firstFailure && (
        <ProblemCard
          title={`${size === 1 ? 'A photo' : `${size} photos`} did not upload`}
          reason={firstFailure.message}
        >
          <Button
            compact
            label="Try again"
            onPress={() => failedUploads.forEach((_, key) => void retryUpload(key))}
          />
        </ProblemCard>
      )}
      {held.map((item) => (
        <HeldCard key={item.change.id} item={item} />
      ))}
    </Column>
  );
}
