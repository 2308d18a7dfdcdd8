import { nextMilestone, type Streak } from '@junk-journal/rules';
import { counted } from '@/lib/counted';

/** One gentle line about the streak. */
export function encouragement({ current, best, previous }: Streak): string {
  if (current <= 1 && best > 1) return `Welcome back. Your best of ${counted(best, 'day')} is yours to keep.`;
  if (current <= 1) {
    return previous > 0
      ? 'Welcome back. Any day is a good day to begin.'
      : 'Day one. Come back tomorrow to make it two.';
  }
  const next = nextMilestone(best);
  if (next === current + 1) return `One more day to your ${next}-day rosette.`;
  return current === best
    ? `${current} days in a row, your longest yet.`
    : `${current} days in a row. Lovely to see you.`;
}
