import type { IconName } from '@/components/ui';
import { useSync } from '@/stores/sync';
import type { ColourName } from '@/theme';
import { useHeldItems } from './held-items';

interface Look {
  icon: IconName;
  colour: ColourName;
  label: string;
  detail: string;
}

const SYNC_LOOKS = {
  saved: {
    icon: 'cloud-done-outline',
    colour: 'secondaryText',
    label: 'Saved',
    detail: 'Everything is saved on this device and in your account.',
  },
  syncing: {
    icon: 'cloud-upload-outline',
    colour: 'secondaryText',
    label: 'Syncing',
    detail: 'Your work is saved on this device, and is on its way to your account.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    colour: 'secondaryText',
    label: 'Offline',
    detail: 'Your work is saved on this device. It syncs by itself when the server can be reached.',
  },
  held: {
    icon: 'alert-circle-outline',
    colour: 'premiumStrong',
    label: 'Not synced',
    detail: 'These are only on this device for now. You can keep editing them.',
  },
} as const satisfies Record<string, Look>;

export function useSyncLook(): Look {
  const status = useSync((sync) => sync.status);
  const hasFailedUploads = useSync((sync) => sync.failedUploads.size > 0);
  const isHeld = useHeldItems().length > 0 || hasFailedUploads;
  return SYNC_LOOKS[isHeld && status !== 'offline' ? 'held' : status];
}
