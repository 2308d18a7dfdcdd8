import { router } from 'expo-router';
import { useState } from 'react';
import { Card, Icon, Row } from '@/components/ui';
import { CreditsSheet } from './CreditsSheet';
import { PrivacySheet } from './PrivacySheet';

const ONWARD = <Icon name="chevron-forward" size={18} colour="secondaryText" />;

export function AboutCard() {
  const [sheet, setSheet] = useState<'credits' | 'privacy'>();
  const close = () => setSheet(undefined);
  return (
    <Card flush>
      <Row
        icon="people-outline"
        label="Community"
        detail="Request features and vote"
        trailing={ONWARD}
        onPress={() => router.push('/community')}
      />
      <Row
        icon="trash-outline"
        label="Recently deleted"
        trailing={ONWARD}
        onPress={() => router.push('/bin')}
      />
      <Row
        icon="shield-checkmark-outline"
        label="What data is collected"
        trailing={ONWARD}
        onPress={() => setSheet('privacy')}
      />
      <Row icon="ribbon-outline" label="Credits" trailing={ONWARD} onPress={() => setSheet('credits')} />
      {sheet === 'credits' && <CreditsSheet onClose={close} />}
      {sheet === 'privacy' && <PrivacySheet onClose={close} />}
    </Card>
  );
}
