import { dayPageId } from '@junk-journal/rules';
import { Confirm } from '@/components/ui';
import { formatDate } from '@/lib/locale';
import { openPage } from '@/lib/navigation';
import { accountId, useJournals } from '@/stores/account';
import { ensureDayPage } from '@/stores/today';

interface DayOfferProps {
  date: string;
  today: string;
  onClose: () => void;
}

const OFFERS = {
  deleted: { message: 'This day’s page is in Recently deleted.', confirmLabel: 'Bring it back' },
  past: { message: 'Add a page for this day? Your streak stays as it is.', confirmLabel: 'Create page' },
  coming: {
    message: 'Plan ahead with a page for this day? Your streak stays as it is.',
    confirmLabel: 'Create page',
  },
};

/** Asks before a day without a page gets one. */
export function DayOffer({ date, today, onClose }: DayOfferProps) {
  const isDeleted = useJournals(({ tables }) =>
    Boolean(tables.page.get(dayPageId(accountId(), date))?.deletedAt),
  );
  return (
    <Confirm
      title={formatDate(date, 'full')}
      {...OFFERS[isDeleted ? 'deleted' : date > today ? 'coming' : 'past']}
      cancelLabel="Not now"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        openPage(ensureDayPage(date));
      }}
    />
  );
}
