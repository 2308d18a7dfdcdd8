import { useLocalSearchParams } from 'expo-router';
import { Checkout } from '@/components/premium/Checkout';
import { PaywallPitch } from '@/components/premium/PaywallPitch';
import { PlanComparison } from '@/components/premium/PlanComparison';
import { Column, Screen } from '@/components/ui';
import type { PaywallReason } from '@/lib/navigation';

export default function PaywallScreen() {
  const { reason } = useLocalSearchParams<{ reason?: PaywallReason }>();
  return (
    <Screen title="Premium" back>
      <Column testID="paywall">
        <PaywallPitch reason={reason} />
        <PlanComparison />
        <Checkout />
      </Column>
    </Screen>
  );
}
