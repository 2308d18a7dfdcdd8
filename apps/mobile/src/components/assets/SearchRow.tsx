import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/ui';
import { space } from '@/theme';

interface SearchRowProps extends ComponentProps<typeof SearchField> {
  /** Buttons beside the field. */
  children?: ReactNode;
}

export function SearchRow({ children, ...field }: SearchRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SearchField {...field} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  field: { flex: 1 },
});
