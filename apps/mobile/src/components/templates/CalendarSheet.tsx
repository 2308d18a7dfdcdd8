import { addMonths, datesOfWeek, dayOfMonth, monthGrid } from '@junk-journal/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Stepper } from '@/components/daily/Stepper';
import { Button, Sheet, Text, Touchable } from '@/components/ui';
import { formatDate, weekStart } from '@/lib/locale';
import { useToday } from '@/stores/today';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

interface CalendarSheetProps {
  date: string;
  onChoose: (date: string) => void;
  onClose: () => void;
}

export function CalendarSheet({ date, onChoose, onClose }: CalendarSheetProps) {
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(date);

  function choose(day: string) {
    onChoose(day);
    onClose();
  }

  const cell = (day: string | null, column: number) =>
    day ? (
      <Touchable
        key={column}
        aria-label={formatDate(day, 'full')}
        style={[styles.day, day === today && styles.today, day === date && styles.chosen]}
        onPress={() => choose(day)}
      >
        <Text tabular colour={day === date ? 'onPrimary' : 'text'}>
          {dayOfMonth(day)}
        </Text>
      </Touchable>
    ) : (
      <View key={column} style={styles.day} />
    );

  return (
    <Sheet title="Choose a date" onClose={onClose}>
      <View style={styles.calendar}>
        <Stepper
          title={formatDate(month, 'month-year')}
          unit="month"
          onStep={(step) => setMonth(addMonths(month, step))}
        >
          <Button label="Today" variant="plain" compact onPress={() => choose(today)} />
        </Stepper>
        <View aria-hidden style={styles.week}>
          {datesOfWeek(month, weekStart).map((day) => (
            <Text key={day} variant="caption" colour="secondaryText" centred style={styles.weekday}>
              {formatDate(day, 'narrow-weekday')}
            </Text>
          ))}
        </View>
        <View style={styles.weeks}>
          {monthGrid(month, weekStart).map((week, row) => (
            <View key={row} style={styles.week}>
              {week.map(cell)}
            </View>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  calendar: { marginHorizontal: -space.md },
  // Room for the longest month, so that the arrows stay under the finger.
  weeks: { minHeight: 6 * TOUCH_TARGET, marginTop: space.xs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  today: { backgroundColor: palette.primaryTint },
  chosen: { backgroundColor: palette.primaryStrong },
}));
