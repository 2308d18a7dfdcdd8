import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET, usePalette, type ColourName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  filled: { ground: 'primaryStrong', ink: 'onPrimary' },
  tinted: { ground: 'primaryTint', ink: 'primaryStrong' },
  neutral: { ground: 'border', ink: 'text' },
  plain: { ground: null, ink: 'primaryStrong' },
  danger: { ground: 'errorTint', ink: 'error' },
} as const satisfies Record<string, { ground: ColourName | null; ink: ColourName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const { ground, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        ground && { backgroundColor: palette[ground] },
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} colour={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, gap: space.xs },
  label: { flexShrink: 1 },
});
