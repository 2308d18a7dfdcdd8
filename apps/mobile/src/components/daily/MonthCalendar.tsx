import { addMonths, datesOfWeek, monthGrid, startOfMonth } from '@junk-journal/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { formatDate, weekStart } from '@/lib/locale';
import { openPage } from '@/lib/navigation';
import { hasJustSwiped } from '@/lib/use-swiping';
import { space, TOUCH_TARGET } from '@/theme';
import { DayCell } from './DayCell';
import { DayOffer } from './DayOffer';
import { Stepper } from './Stepper';
import { SwipePager } from './SwipePager';
import { dayState, type Days } from './use-days';

interface MonthCalendarProps {
  days: Days;
  /** Any date in the month to show. */
  month: string;
  width: number;
  onChangeMonth: (month: string) => void;
}

const BORDERS = 2;

export function MonthCalendar({ days, month, width, onChangeMonth }: MonthCalendarProps) {
  const [offered, setOffered] = useState<string>();
  const first = startOfMonth(month);
  // On the narrowest phones the margin goes to the days, which need it more.
  const margin = width >= 7 * TOUCH_TARGET + 2 * space.sm ? space.sm : 0;
  const cellWidth = Math.floor((width - BORDERS - 2 * margin) / 7);
  const step = (months: number) => onChangeMonth(addMonths(first, months));

  function openDay(date: string) {
    if (hasJustSwiped()) return;
    const page = days.pages.get(date);
    if (page) openPage(page.id);
    else setOffered(date);
  }

  return (
    <Card flush testID="month-calendar" style={styles.card}>
      <Stepper title={formatDate(first, 'month-year')} unit="month" onStep={step}>
        {first !== startOfMonth(days.today) && (
          <Button label="Today" variant="plain" compact onPress={() => onChangeMonth(days.today)} />
        )}
      </Stepper>
      <View aria-hidden testID="weekday-names" style={styles.week}>
        {datesOfWeek(first, weekStart).map((date, column) => (
          <Text key={column} variant="caption" colour="secondaryText" centred style={{ width: cellWidth }}>
            {formatDate(date, 'narrow-weekday')}
          </Text>
        ))}
      </View>
      <SwipePager width={width} onStep={step}>
        {monthGrid(first, weekStart).map((week, row) => (
          <View key={`${first} ${row}`} style={styles.week}>
            {week.map((date, column) =>
              date ? (
                <DayCell
                  key={column}
                  date={date}
                  today={days.today}
                  state={dayState(days, date)}
                  page={days.pages.get(date)}
                  width={cellWidth}
                  onPress={() => openDay(date)}
                />
              ) : (
                <View key={column} style={{ width: cellWidth }} />
              ),
            )}
          </View>
        ))}
      </SwipePager>
      {offered && <DayOffer date={offered} today={days.today} onClose={() => setOffered(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingBottom: space.sm },
  week: { flexDirection: 'row', justifyContent: 'center', marginBottom: 2 },
});
