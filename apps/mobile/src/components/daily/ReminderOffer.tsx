import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Card, notify, notifyError, Text } from '@/components/ui';
import { formatTime } from '@/lib/locale';
import { setReminder, turnReminderOn, useReminder, useReminderAccess } from '@/stores/reminder';
import { space } from '@/theme';

interface ReminderOfferProps {
  /** There is a streak to look after. */
  isDue: boolean;
}

/** Offers the reminder once, so that the phone's own question comes with a reason. */
export function ReminderOffer({ isDue }: ReminderOfferProps) {
  const access = useReminderAccess();
  const { isChosen, time } = useReminder();
  if (!isDue || isChosen || (access !== 'unasked' && access !== 'granted')) return null;

  async function accept() {
    const message = (await turnReminderOn())
      ? `Reminder set for ${formatTime(time)}`
      : 'Notifications are off, so no reminder can arrive';
    notify(message, { label: 'Change', onPress: () => router.push('/settings') });
  }

  return (
    <Card>
      <Text role="heading" variant="strong">
        Would a gentle nudge help?
      </Text>
      <Text variant="small" colour="secondaryText">
        One reminder at {formatTime(time)}, only on days when you have not looked in.
      </Text>
      <View style={styles.choices}>
        <Button label="No, thanks" variant="plain" compact onPress={() => setReminder({ on: false })} />
        <Button label="Remind me" variant="tinted" compact onPress={() => void accept().catch(notifyError)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
