import { changing, preferencesId } from '@junk-journal/rules';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { accountId, deviceStore, useJournals } from '@/stores/account';
import { useUnlockedMilestones } from '@/stores/streak';
import { syncNow, useSync } from '@/stores/sync';
import { MilestoneDialog } from './MilestoneDialog';

/** Notes the milestones as celebrated on every device, and gives the highest that was not yet. */
function claim(reached: readonly number[]): number | undefined {
  const preferences = deviceStore().snapshot.tables.preferences.get(preferencesId(accountId()));
  if (!preferences) return undefined;
  const due = reached.filter((days) => !preferences.celebrated.includes(String(days)));
  const celebrated = [...preferences.celebrated, ...due.map(String)];
  void deviceStore().commit([changing('preferences', preferences, { celebrated })]);
  return due.at(-1);
}

/** Celebrates a new milestone once, on the Daily tab, so that it never interrupts a page. */
export function Celebration() {
  const [shown, setShown] = useState<number>();
  const reached = useUnlockedMilestones();
  const isDue = useJournals(({ tables }) => {
    const celebrated = tables.preferences.get(preferencesId(accountId()))?.celebrated;
    return reached.some((days) => celebrated?.includes(String(days)) === false);
  });
  const hasHistory = useSync((sync) => sync.hasHistory);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isDue || !hasHistory || !isFocused) return;
    let isCurrent = true;
    // Another device may have celebrated already.
    void syncNow().then(() => isCurrent && setShown(claim(reached)));
    return () => void (isCurrent = false);
  }, [isDue, hasHistory, isFocused, reached]);

  return shown ? (
    <MilestoneDialog days={shown} occasion="reached" onClose={() => setShown(undefined)} />
  ) : null;
}
