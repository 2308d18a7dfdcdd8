import { useDailyVisit } from '@/components/daily/use-daily-visit';
import { useReminders } from '@/components/daily/use-reminders';
import { usePagePainting } from '@/components/page-view/use-page-painting';
import { SyncService } from '@/components/sync/SyncService';
import { useKeptLibraryFiles } from '@/stores/library-files';
import { useReceiptRetries } from '@/stores/billing';
import { useKeptTemplates } from '@/stores/template-content';

/** What runs for as long as somebody is signed in, whichever screen shows. */
export function SignedInServices() {
  useDailyVisit();
  useReminders();
  usePagePainting();
  useKeptLibraryFiles();
  useKeptTemplates();
  useReceiptRetries();
  return <SyncService />;
}
