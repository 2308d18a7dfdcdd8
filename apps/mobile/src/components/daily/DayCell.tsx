import type { Page } from '@junk-journal/records';
import { dayOfMonth } from '@junk-journal/rules';
import { View } from 'react-native';
import { PageThumbnail } from '@/components/page-view';
import { Text, Touchable } from '@/components/ui';
import { formatDate } from '@/lib/locale';
import { radius, shadow, themedStyles } from '@/theme';
import type { DayState } from './use-days';

interface DayCellProps {
  date: string;
  today: string;
  state: DayState;
  page: Page | undefined;
  width: number;
  onPress: () => void;
}

const SPOKEN_STATES: Record<DayState, string> = {
  filled: 'journaled',
  opened: 'opened',
  started: 'blank page',
  empty: 'no page',
};

const INSET = 3;

export function DayCell({ date, today, state, page, width, onPress }: DayCellProps) {
  const styles = useStyles();
  const isToday = date === today;
  const isFilled = state === 'filled' && page;
  const pageWidth = width - 2 * INSET;
  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={`${formatDate(date, 'full')}, ${isToday ? 'today, ' : ''}${SPOKEN_STATES[state]}`}
      style={[styles.cell, { width, height: (pageWidth * 4) / 3 + 2 * INSET }]}
      onPress={onPress}
    >
      {isFilled && (
        <PageThumbnail holder={page} width={pageWidth} testID="day-thumbnail" style={styles.thumbnail} />
      )}
      <View style={[styles.number, isFilled && styles.corner, isToday && styles.today]}>
        <Text
          variant={isFilled ? 'caption' : isToday ? 'label' : 'small'}
          colour={isToday ? 'onPrimary' : date > today ? 'secondaryText' : 'text'}
          tabular
          maxFontSizeMultiplier={1.3}
        >
          {dayOfMonth(date)}
        </Text>
      </View>
      {(state === 'opened' || state === 'started') && (
        <View testID={`day-${state}`} style={[styles.dot, styles[state]]} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { alignItems: 'center', justifyContent: 'center' },
  thumbnail: { borderRadius: radius.page, boxShadow: `0 0 0 1px ${palette.border}, ${shadow.card}` },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  corner: {
    position: 'absolute',
    top: INSET,
    left: INSET,
    minWidth: 18,
    minHeight: 16,
    borderRadius: 0,
    borderTopLeftRadius: radius.page - 1,
    borderBottomRightRadius: radius.input,
    backgroundColor: palette.card,
  },
  today: { backgroundColor: palette.primaryStrong },
  dot: { position: 'absolute', top: '50%', marginTop: 16, width: 6, height: 6, borderRadius: radius.round },
  opened: { backgroundColor: palette.primary },
  started: { borderWidth: 1, borderColor: palette.outline },
}));
