import { localDate } from '@junk-journal/rules';
import { RestoreButton } from '@/components/premium/RestoreButton';
import { Button, Card, Row } from '@/components/ui';
import { formatDate } from '@/lib/locale';
import { openPaywall } from '@/lib/navigation';
import { usePremium, useSession } from '@/stores/session';

export function PlanCard() {
  const premium = usePremium();
  const user = useSession((session) => session.user);
  const until = user?.premiumUntil && formatDate(localDate(new Date(user.premiumUntil)));
  return (
    <Card flush>
      <Row icon="mail-outline" label={user?.email ?? ''} />
      <Row
        icon="sparkles-outline"
        label={premium ? 'Premium' : 'Free plan'}
        detail={until ? `${premium ? 'Until' : 'Premium ended on'} ${until}` : undefined}
        trailing={
          !premium && <Button label="See Premium" variant="tinted" compact onPress={() => openPaywall()} />
        }
      />
      <RestoreButton />
    </Card>
  );
}
