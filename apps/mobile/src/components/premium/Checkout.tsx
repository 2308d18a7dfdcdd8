import { useEffect, useState } from 'react';
import { Button, Card, LoadFailure, Notice, Segments, Skeleton, Text } from '@/components/ui';
import { testStore, type TestCard } from '@/lib/app-store';
import { goBack } from '@/lib/navigation';
import { resetCheckout, startPurchase, useCheckout, useStanding } from '@/stores/billing';
import { usePremium } from '@/stores/session';
import { RestoreButton } from './RestoreButton';

const CARDS = [
  { value: 'approved', label: 'Approved card' },
  { value: 'declined', label: 'Declined card' },
] as const;

export function Checkout() {
  const { state, failure } = useCheckout();
  const standing = useStanding();
  const premium = usePremium();
  const [card, setCard] = useState<TestCard>('approved');
  useEffect(() => resetCheckout, []);

  if (premium) {
    return (
      <>
        <Notice
          tone="good"
          message={state === 'success' ? 'Success! Premium is yours.' : 'You have Premium.'}
        />
        <Button label="Carry on" onPress={goBack} />
      </>
    );
  }
  if (standing.error) return <LoadFailure error={standing.error} onRetry={() => void standing.refetch()} />;
  if (!standing.data) return <Skeleton style={{ height: 160 }} />;
  if (!standing.data.store) return <Notice tone="note" message="Premium is not on sale from this server." />;
  return (
    <>
      <Card>
        <Text variant="strong">Test store</Text>
        <Text variant="small" colour="secondaryText">
          No money is taken. An approved card gives a month of Premium.
        </Text>
        <Segments label="Test card" options={CARDS} value={card} onChange={setCard} />
        {state === 'failed' && <Notice tone="error" message={`Payment failed. ${failure}`} />}
        <Button
          label={state === 'processing' ? 'Processing' : 'Get Premium'}
          icon="sparkles"
          busy={state === 'processing'}
          onPress={() => void startPurchase(testStore(card))}
        />
      </Card>
      <RestoreButton />
    </>
  );
}
