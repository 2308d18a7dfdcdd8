import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, IconButton } from '@/components/ui';
import { space } from '@/theme';

interface ChipRowProps extends ComponentProps<typeof Chips<string | null>> {
  /** Stays in view at the end of the row. */
  button: ComponentProps<typeof IconButton>;
}

export function ChipRow({ button, ...chips }: ChipRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <Chips {...chips} />
      </View>
      <IconButton {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.lg },
  chips: { flex: 1 },
});
