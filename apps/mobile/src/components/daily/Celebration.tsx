import type { Snapshot } from '@junk-journal/device-store';
import { celebrationTurn, milestonesDue, preferencesId } from '@junk-journal/rules';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { accountId, deviceStore, useJournals } from '@/stores/account';
import { useUnlockedMilestones } from '@/stores/streak';
import { syncNow, useSync } from '@/stores/sync';
import { MilestoneDialog } from './MilestoneDialog';

const preferencesIn = ({ tables }: Snapshot) => tables.preferences.get(preferencesId(accountId()));

const arePreferencesConfirmed = ({ queue }: Snapshot) =>
  !queue.some(({ change }) => change.entity === 'preferences');

/** Gives the milestone that this device is to celebrate now, if any. */
function takeTurn(reached: readonly number[]): number | undefined {
  const store = deviceStore();
  const preferences = preferencesIn(store.snapshot);
  if (!preferences) return undefined;
  const device = { deviceId: store.deviceId, isConfirmed: arePreferencesConfirmed(store.snapshot) };
  const { edits, days } = celebrationTurn(preferences, reached, device);
  void store.commit(edits);
  return days;
}

/** Celebrates a new milestone once, on the Daily tab, so that it never interrupts a page. */
export function Celebration() {
  const [shown, setShown] = useState<number>();
  const reached = useUnlockedMilestones();
  const preferences = useJournals(preferencesIn);
  const isDue = preferences !== undefined && milestonesDue(preferences, reached).length > 0;
  const isConfirmed = useJournals(arePreferencesConfirmed);
  const hasHistory = useSync((sync) => sync.hasHistory);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isDue || !hasHistory || !isFocused) return;
    let isCurrent = true;
    // Another device may have celebrated already.
    void syncNow().then(() => {
      const days = isCurrent ? takeTurn(reached) : undefined;
      if (days) setShown(days);
    });
    return () => void (isCurrent = false);
  }, [isDue, isConfirmed, hasHistory, isFocused, reached]);

  return shown ? (
    <MilestoneDialog days={shown} occasion="reached" onClose={() => setShown(undefined)} />
  ) : null;
}
