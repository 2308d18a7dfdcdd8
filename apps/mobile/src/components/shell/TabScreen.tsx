import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SyncSign } from '@/components/sync/SyncSign';
import { IconButton, Screen } from '@/components/ui';

interface TabScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A tab's frame, with the way to Settings in the same corner on each. */
export function TabScreen({ actions, ...screen }: TabScreenProps) {
  return (
    <Screen
      inTabs
      actions={
        <>
          {actions}
          <SyncSign />
          <IconButton
            icon="settings-outline"
            label="Settings"
            colour="secondaryText"
            onPress={() => router.push('/settings')}
          />
        </>
      }
      {...screen}
    />
  );
}
