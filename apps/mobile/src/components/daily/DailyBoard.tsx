import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStreak } from '@/stores/streak';
import { space, TABLET_WIDTH } from '@/theme';
import { DailyLinks } from './DailyLinks';
import { MilestoneShelf } from './MilestoneShelf';
import { MonthCalendar } from './MonthCalendar';
import { OnThisDay } from './OnThisDay';
import { ReminderOffer } from './ReminderOffer';
import { StreakFigures } from './StreakFigures';
import { TodayCard } from './TodayCard';
import { useDays } from './use-days';
import { YearGlance } from './YearGlance';

const WIDEST_BOARD = 1040;

/** The Daily tab's cards: one column on a phone, and two on a tablet. */
export function DailyBoard() {
  const days = useDays();
  const streak = useStreak();
  const { left, right } = useSafeAreaInsets();
  const room = Math.min(useWindowDimensions().width - left - right, WIDEST_BOARD);
  const isWide = room >= TABLET_WIDTH;
  const margin = isWide ? space.xl : space.lg;
  const width = isWide ? (room - 2 * margin - space.md) / 2 : room - 2 * margin;

  // A chosen month is let go when the date changes, so that a new day opens on its own.
  const [chosen, setChosen] = useState({ month: days.today, on: days.today });
  const month = chosen.on === days.today ? chosen.month : days.today;
  const showMonth = (date: string) => setChosen({ month: date, on: days.today });
  const scroller = useRef<ScrollView>(null);
  const calendarTop = useRef(0);

  function jumpToMonth(date: string) {
    showMonth(date);
    scroller.current?.scrollTo({ y: calendarTop.current - space.sm });
  }

  const milestones = <MilestoneShelf streak={streak} />;
  return (
    <ScrollView ref={scroller} contentContainerStyle={[styles.board, isWide && styles.wide]}>
      <View style={[styles.column, { width }]}>
        <StreakFigures days={days} streak={streak} />
        <TodayCard days={days} streak={streak} width={width} />
        <ReminderOffer isDue={streak.best > 1} />
        <OnThisDay days={days} />
        {isWide && milestones}
      </View>
      <View
        style={[styles.column, { width }]}
        onLayout={({ nativeEvent }) => (calendarTop.current = nativeEvent.layout.y)}
      >
        <MonthCalendar days={days} month={month} width={width} onChangeMonth={showMonth} />
        <DailyLinks />
        {!isWide && milestones}
        <YearGlance days={days} width={width} onPickMonth={jumpToMonth} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  board: { alignItems: 'center', gap: space.md, paddingTop: space.sm, paddingBottom: space.xl },
  wide: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  column: { gap: space.md },
});
