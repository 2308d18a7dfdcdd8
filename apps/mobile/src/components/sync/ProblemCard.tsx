import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { space } from '@/theme';

interface ProblemCardProps {
  title: string;
  reason: string;
  /** The buttons that lead forward. */
  children: ReactNode;
}

export function ProblemCard({ title, reason, children }: ProblemCardProps) {
  return (
    <Card testID="not-synced-item">
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" colour="secondaryText">
          {reason}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
