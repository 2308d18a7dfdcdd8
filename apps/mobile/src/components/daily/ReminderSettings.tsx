import { Linking, Switch } from 'react-native';
import { Card, notifyError, Row } from '@/components/ui';
import { setReminder, turnReminderOn, useReminder, useReminderAccess } from '@/stores/reminder';
import { usePalette } from '@/theme';
import { ReminderTimeRow } from './ReminderTimeRow';

export function ReminderSettings() {
  const palette = usePalette();
  const access = useReminderAccess();
  const { on, time } = useReminder();
  if (access === 'unsupported') {
    return (
      <Card flush>
        <Row
          icon="notifications-off-outline"
          label="Daily reminder"
          detail="A browser cannot send reminders. Set one in the phone app."
        />
      </Card>
    );
  }
  return (
    <Card flush>
      <Row
        icon="notifications-outline"
        label="Daily reminder"
        detail="Only on days when you have not opened the app"
        trailing={
          <Switch
            accessibilityLabel="Daily reminder"
            value={on}
            trackColor={{ true: palette.primary }}
            onValueChange={(wanted) =>
              wanted ? void turnReminderOn().catch(notifyError) : setReminder({ on: false })
            }
          />
        }
      />
      {on && <ReminderTimeRow time={time} onChange={(chosen) => setReminder({ time: chosen })} />}
      {on && (access === 'refused' || access === 'unasked') && (
        <Row
          icon="alert-circle-outline"
          label="Allow notifications"
          detail="They are turned off for this app in your phone’s settings, so no reminder can arrive."
          destructive
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Card>
  );
}
