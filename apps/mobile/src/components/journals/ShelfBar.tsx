import { LIMITS, type Journal } from '@junk-journal/records';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { counted } from '@/lib/counted';
import { usePremium } from '@/stores/session';
import { space } from '@/theme';

interface ShelfBarProps {
  journals: readonly Journal[];
  onCreate: () => void;
}

export function ShelfBar({ journals, onCreate }: ShelfBarProps) {
  const count = journals.filter(({ isDaily }) => !isDaily).length;
  return (
    <View style={styles.bar}>
      <Text variant="small" colour="secondaryText" tabular style={styles.count}>
        {usePremium() ? counted(count, 'journal') : `${count} of ${LIMITS.freeJournals} journals`}
      </Text>
      <Button compact icon="add" label="New journal" onPress={onCreate} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  count: { flexGrow: 1 },
});
