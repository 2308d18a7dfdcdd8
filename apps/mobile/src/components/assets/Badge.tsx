import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { onPaper, radius } from '@/theme';

const KINDS = {
  premium: { icon: 'lock-closed', ground: onPaper.premiumTint, ink: onPaper.premiumStrong },
  milestone: { icon: 'flame', ground: onPaper.accentTint, ink: onPaper.accentStrong },
  hearted: { icon: 'heart', ground: onPaper.white, ink: onPaper.accent },
  unhearted: { icon: 'heart-outline', ground: onPaper.white, ink: onPaper.secondaryText },
  send: { icon: 'add', ground: onPaper.primaryStrong, ink: onPaper.white },
  selected: { icon: 'checkmark', ground: onPaper.primaryStrong, ink: onPaper.white },
  unselected: { icon: 'ellipse-outline', ground: onPaper.white, ink: onPaper.secondaryText },
} as const;

export type BadgeKind = keyof typeof KINDS;

interface BadgeProps {
  kind: BadgeKind;
  style?: StyleProp<ViewStyle>;
}

/** A small round mark that can be read over any picture. */
export const Badge = memo(function Badge({ kind, style }: BadgeProps) {
  const { icon, ground, ink } = KINDS[kind];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: ground }, style]}>
      <Ionicons name={icon} size={15} color={ink} />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
