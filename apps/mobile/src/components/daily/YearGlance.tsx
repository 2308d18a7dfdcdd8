import { addMonths, datesOfMonth, yearOf } from '@junk-journal/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { counted } from '@/lib/counted';
import { radius, space, usePalette } from '@/theme';
import { MiniMonth, YEAR_MARKS } from './MiniMonth';
import { Stepper } from './Stepper';
import { dayState, type Days } from './use-days';

interface YearGlanceProps {
  days: Days;
  width: number;
  onPickMonth: (month: string) => void;
}

const COLUMNS = 4;

export function YearGlance({ days, width, onPickMonth }: YearGlanceProps) {
  const palette = usePalette();
  const [yearsOn, setYearsOn] = useState(0);
  const year = yearOf(days.today) + yearsOn;
  const months = Array.from({ length: 12 }, (_, month) => addMonths(`${year}-01-01`, month));
  const states = months.flatMap(datesOfMonth).map((date) => dayState(days, date));
  const count = (state: string) => states.filter((each) => each === state).length;
  const legend = count('opened') > 0 ? (['filled', 'opened'] as const) : (['filled'] as const);
  const monthWidth = Math.floor((width - 2 * space.lg - (COLUMNS - 1) * space.md - 2) / COLUMNS);

  return (
    <Card flush testID="year-glance">
      <Stepper title={`${year} at a glance`} unit="year" onStep={(step) => setYearsOn(yearsOn + step)} />
      <View style={styles.months}>
        {months.map((month) => (
          <MiniMonth
            key={month}
            days={days}
            month={month}
            width={monthWidth}
            onPress={() => onPickMonth(month)}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {legend.map((state) => (
          <View key={state} style={styles.entry}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: palette[YEAR_MARKS[state].colour], opacity: YEAR_MARKS[state].opacity },
              ]}
            />
            <Text variant="caption" colour="secondaryText">
              {counted(count(state), 'day')} {state === 'filled' ? 'journaled' : 'only opened'}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.sm,
    paddingHorizontal: space.lg,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    padding: space.lg,
    paddingTop: space.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 8, height: 8, borderRadius: radius.round },
});
