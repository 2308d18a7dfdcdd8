import type { Refusal } from '@junk-journal/records';
import { useState } from 'react';
import { Button, Confirm, notifyError } from '@/components/ui';
import { openJournal, openPage, openPaywall, type PaywallReason } from '@/lib/navigation';
import { deviceStore } from '@/stores/account';
import { usePremium } from '@/stores/session';
import { retryHeld } from '@/stores/sync';
import type { HeldItem } from './held-items';
import { ProblemCard } from './ProblemCard';

const WAYS_FORWARD: Record<Refusal['code'], { advice: string; paywall?: PaywallReason }> = {
  'journal-limit': { advice: 'Delete another journal, and this one syncs by itself.', paywall: 'journals' },
  'page-limit': {
    advice: 'Delete a page or move one to another journal, and it syncs by itself.',
    paywall: 'pages',
  },
  'element-limit': { advice: 'Remove something from the page, and it syncs by itself.' },
  'storage-limit': { advice: 'What you delete stops counting after 30 days.' },
  'missing-parent': { advice: 'Copy it to another page to keep it.' },
  invalid: { advice: 'Updating the app may help.' },
};

interface HeldCardProps {
  item: HeldItem;
}

export function HeldCard({ item: { title, refusal, changeIds, pageId, journalId } }: HeldCardProps) {
  const [isDiscarding, setDiscarding] = useState(false);
  const isPremium = usePremium();
  const { advice, paywall } = WAYS_FORWARD[refusal.code];
  const open = pageId && !paywall ? () => openPage(pageId) : journalId && (() => openJournal(journalId));

  return (
    <ProblemCard title={title} reason={`${refusal.message}. ${advice}`}>
      {paywall && !isPremium ? (
        <Button compact label="Get Premium" onPress={() => openPaywall(paywall)} />
      ) : (
        <Button compact label="Try again" onPress={() => void retryHeld(changeIds).catch(notifyError)} />
      )}
      {open ? <Button compact variant="neutral" label="Open" onPress={open} /> : null}
      <Button compact variant="danger" label="Discard" onPress={() => setDiscarding(true)} />
      <Confirm
        visible={isDiscarding}
        destructive
        title="Discard this for good?"
        message="It is only on this device, so it cannot be brought back."
        confirmLabel="Discard for good"
        onConfirm={() => void deviceStore().drop(changeIds).catch(notifyError)}
        onCancel={() => setDiscarding(false)}
      />
    </ProblemCard>
  );
}
