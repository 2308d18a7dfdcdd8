import DateTimePicker from '@react-native-community/datetimepicker';
import type { TimeOfDay } from '@junk-journal/rules';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Row, Text } from '@/components/ui';
import { formatTime, momentOfTime, uses24HourClock } from '@/lib/locale';
import { useScheme } from '@/theme';

interface ReminderTimeRowProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps) {
  const scheme = useScheme();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Row
        icon="time-outline"
        label="Reminder time"
        trailing={<Text colour="primaryStrong">{formatTime(time)}</Text>}
        onPress={() => setPicking(!isPicking)}
      />
      {isPicking && (
        <DateTimePicker
          testID="reminder-time-picker"
          mode="time"
          display="spinner"
          timeZoneName="UTC"
          value={momentOfTime(time)}
          is24Hour={uses24HourClock}
          themeVariant={scheme}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, moment) => {
            // Android's picker is a dialog that has closed by now; on iOS the wheels stay under the row.
            setPicking(Platform.OS === 'ios');
            onChange({ hour: moment.getUTCHours(), minute: moment.getUTCMinutes() });
          }}
        />
      )}
    </>
  );
}
