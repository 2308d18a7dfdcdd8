import { localDate } from '@junk-journal/rules';
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { visitToday } from '@/stores/today';

// No event tells of midnight, a new timezone or a corrected clock.
const DATE_CHECK_MS = 5_000;

/** Visits today on launch, on return to the foreground, and when the date changes while the app is in use. */
export function useDailyVisit(): void {
  useLayoutEffect(() => {
    let visited: string | undefined;
    function check() {
      if (AppState.currentState === 'background' || localDate() === visited) return;
      visited = localDate();
      visitToday();
    }
    check();
    const timer = setInterval(check, DATE_CHECK_MS);
    const subscription = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}
