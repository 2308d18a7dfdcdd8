import type { Streak } from '@junk-journal/rules';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { space } from '@/theme';
import type { Days } from './use-days';

interface StreakFiguresProps {
  days: Days;
  streak: Streak;
}

const FIGURES = [
  { key: 'current', label: 'Day streak', icon: 'flame', mark: 'accent', ink: 'accentStrong' },
  { key: 'best', label: 'Best streak', icon: 'ribbon', mark: 'premium', ink: 'premiumStrong' },
  { key: 'journaled', label: 'Days journaled', icon: 'book', mark: 'primary', ink: 'primaryStrong' },
] as const;

export function StreakFigures({ days, streak }: StreakFiguresProps) {
  let journaled = 0;
  days.pages.forEach((page, date) => {
    if (page.contentCount > 0 && date <= days.today) journaled += 1;
  });
  const values = { ...streak, journaled };
  return (
    <View style={styles.row}>
      {FIGURES.map(({ key, label, icon, mark, ink }) => (
        <Card key={key} flush accessible style={styles.figure}>
          <View style={styles.value}>
            <Icon name={icon} size={18} colour={mark} />
            <Text testID={`streak-${key}`} variant="title" colour={ink} tabular maxFontSizeMultiplier={1.3}>
              {values[key]}
            </Text>
          </View>
          <Text variant="caption" colour="secondaryText" centred>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  figure: { flex: 1, alignItems: 'center', paddingVertical: space.sm, paddingHorizontal: 2 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
  },
});
