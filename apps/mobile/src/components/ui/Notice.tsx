import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  good: { icon: 'checkmark-circle', ground: 'primaryTint', ink: 'primaryStrong' },
  note: { icon: 'information-circle', ground: 'premiumTint', ink: 'premiumStrong' },
  error: { icon: 'alert-circle', ground: 'errorTint', ink: 'error' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
}

export function Notice({ tone, message }: NoticeProps) {
  const { icon, ground, ink } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: usePalette()[ground] }]}
    >
      <Icon name={icon} size={20} colour={ink} />
      <Text variant="small" colour={ink} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.card },
  message: { flex: 1 },
});
