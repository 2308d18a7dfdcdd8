import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { useSync } from '@/stores/sync';
import { visitToday } from '@/stores/today';

// No event tells of midnight, a new timezone or a corrected clock.
const DATE_CHECK_MS = 5_000;

function visitIfInUse(): void {
  if (AppState.currentState !== 'background') visitToday();
}

/** Visits today on launch, on return to the foreground, and when the date changes while the app is in use. */
export function useDailyVisit(): void {
  const mayStartPage = useSync(({ hasHistory, status }) => hasHistory || status === 'offline');
  useLayoutEffect(() => {
    visitIfInUse();
    const timer = setInterval(visitIfInUse, DATE_CHECK_MS);
    const subscription = AppState.addEventListener('change', visitIfInUse);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [mayStartPage]);
}
