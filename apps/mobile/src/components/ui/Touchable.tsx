import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/lib/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it shrinks a little and ticks. */
export function Touchable({ style, onPress, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        haptics.tick();
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
