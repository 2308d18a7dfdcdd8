import { monthGrid } from '@junk-journal/rules';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text, Touchable } from '@/components/ui';
import { counted } from '@/lib/counted';
import { formatDate, weekStart } from '@/lib/locale';
import { space, usePalette } from '@/theme';
import { dayState, type Days } from './use-days';

interface MiniMonthProps {
  days: Days;
  month: string;
  width: number;
  onPress: () => void;
}

/** The marks differ in size too, so that they do not rest on colour alone. */
export const YEAR_MARKS = {
  filled: { colour: 'primaryStrong', opacity: 1, size: 0.82 },
  opened: { colour: 'primary', opacity: 0.5, size: 0.6 },
  empty: { colour: 'outline', opacity: 0.45, size: 0.28 },
} as const;

type Mark = keyof typeof YEAR_MARKS;

const MOST_WEEKS = 6;

/** A month as dots, drawn as one path for each kind of day. */
export function MiniMonth({ days, month, width, onPress }: MiniMonthProps) {
  const palette = usePalette();
  const dots: Record<Mark, string[]> = { filled: [], opened: [], empty: [] };
  monthGrid(month, weekStart).forEach((week, row) =>
    week.forEach((date, column) => {
      if (!date) return;
      const state = dayState(days, date);
      dots[state === 'started' ? 'empty' : state].push(`M${column + 0.5} ${row + 0.5}h0.01`);
    }),
  );
  const isCurrent = days.today.startsWith(month.slice(0, 8));

  return (
    <Touchable
      aria-label={`${formatDate(month, 'month-year')}, ${counted(dots.filled.length, 'day')} journaled`}
      style={[styles.month, { width }]}
      onPress={onPress}
    >
      <Text
        variant="caption"
        colour={isCurrent ? 'primaryStrong' : 'secondaryText'}
        numberOfLines={1}
        style={isCurrent && styles.current}
      >
        {formatDate(month, 'short-month')}
      </Text>
      <Svg width={width} height={(width * MOST_WEEKS) / 7} viewBox={`0 0 7 ${MOST_WEEKS}`}>
        {Object.entries(YEAR_MARKS)
          .filter(([mark]) => dots[mark as Mark].length > 0)
          .map(([mark, { colour, opacity, size }]) => (
            <Path
              key={mark}
              d={dots[mark as Mark].join('')}
              stroke={palette[colour]}
              strokeOpacity={opacity}
              strokeWidth={size}
              strokeLinecap="round"
            />
          ))}
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: { gap: space.xs },
  current: { fontWeight: '700' },
});
