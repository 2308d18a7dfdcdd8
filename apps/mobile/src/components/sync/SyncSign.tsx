import { router } from 'expo-router';
import { IconButton } from '@/components/ui';
import { useSyncLook } from './sync-looks';

/** The quiet saved, syncing or offline sign. It opens the list of what is not synced. */
export function SyncSign() {
  const { icon, colour, label } = useSyncLook();
  return (
    <IconButton
      icon={icon}
      colour={colour}
      label={`Sync: ${label}`}
      onPress={() => router.push('/not-synced')}
    />
  );
}
