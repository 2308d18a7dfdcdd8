import { LIMITS } from '@junk-journal/records';
import { Text } from '@/components/ui';
import type { PaywallReason } from '@/lib/navigation';

interface PaywallPitchProps {
  reason?: PaywallReason;
}

const REASONS: Record<PaywallReason, string> = {
  journals: `The free plan holds ${LIMITS.freeJournals} journals.`,
  pages: `A free journal holds ${LIMITS.freePagesPerJournal} pages.`,
  brush: 'That brush is part of Premium.',
  asset: 'That piece is part of Premium.',
  template: 'That template is part of Premium.',
};

export function PaywallPitch({ reason }: PaywallPitchProps) {
  return (
    <>
      <Text role="heading" variant="title">
        Room for everything
      </Text>
      <Text colour="secondaryText">
        {reason && reason in REASONS && `${REASONS[reason]} `}Whatever you make stays yours to edit, with
        Premium or without.
      </Text>
    </>
  );
}
