import { Card, Row } from '@/components/ui';

export function ReminderSettings() {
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
