import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A line in a list of settings or actions. */
export function Row({ label, detail, icon, destructive, disabled, trailing, onPress }: RowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} colour={destructive ? 'error' : 'secondaryText'} />}
      <View style={styles.words}>
        <Text colour={destructive ? 'error' : 'text'}>{label}</Text>
        {detail && (
          <Text variant="small" colour="secondaryText">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} disabled={disabled} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
