import { LIMITS } from '@junk-journal/records';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { space, themedStyles } from '@/theme';

const ROWS = [
  ['Journals', `${LIMITS.freeJournals} and Daily`, 'Unlimited'],
  ['Pages a journal', `${LIMITS.freePagesPerJournal}`, 'Unlimited'],
  ['Brushes', 'Pen, pencil, marker', 'Also chalk, highlighter, oil'],
  ['Stickers', 'The free ones', 'All'],
  ['Templates', 'The free ones', 'All'],
  ['Future Premium features', 'No', 'Included'],
] as const;

export function PlanComparison() {
  const styles = useStyles();
  return (
    <Card flush role="table" aria-label="Free and Premium compared" style={styles.table}>
      <View role="row" style={styles.row}>
        <Text role="columnheader" variant="label" colour="secondaryText" style={styles.cell}>
          Plan
        </Text>
        <Text role="columnheader" variant="label" style={styles.cell}>
          Free
        </Text>
        <Text
          role="columnheader"
          variant="label"
          colour="premiumStrong"
          style={[styles.cell, styles.premium]}
        >
          Premium
        </Text>
      </View>
      {ROWS.map(([feature, free, premium]) => (
        <View key={feature} role="row" style={[styles.row, styles.ruled]}>
          <Text role="rowheader" variant="label" style={styles.cell}>
            {feature}
          </Text>
          <Text role="cell" variant="small" colour="secondaryText" style={styles.cell}>
            {free}
          </Text>
          <Text role="cell" variant="small" colour="premiumStrong" style={[styles.cell, styles.premium]}>
            {premium}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  table: { overflow: 'hidden' },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: palette.border },
  cell: { flex: 1, minWidth: 0, paddingHorizontal: space.md, paddingVertical: space.sm + 2 },
  premium: { backgroundColor: palette.premiumTint },
}));
