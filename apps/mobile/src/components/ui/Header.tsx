import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/lib/navigation';
import { space } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A pushed screen has a Back button and a smaller title than a tab. */
  back?: boolean;
  actions?: ReactNode;
}

export function Header({ title, subtitle, back, actions }: HeaderProps) {
  return (
    <View style={[styles.header, back && styles.withBack]}>
      {back && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      <View style={styles.words}>
        <Text role="heading" variant={back ? 'heading' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant={back ? 'caption' : 'small'} colour="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  withBack: { minHeight: 52, paddingLeft: space.xs },
  words: { flex: 1 },
});
