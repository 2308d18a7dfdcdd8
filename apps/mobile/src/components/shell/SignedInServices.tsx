import { useDailyVisit } from '@/components/daily/use-daily-visit';

/** What runs for as long as somebody is signed in, whichever screen shows. */
export function SignedInServices() {
  useDailyVisit();
  return null;
}
