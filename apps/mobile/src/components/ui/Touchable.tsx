import { useRef } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/lib/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it shrinks a little and ticks. */
export function Touchable({ style, onPress, onLongPress, disabled, ...props }: TouchableProps) {
  const wasHeld = useRef(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        haptics.tick();
        onPress?.(event);
      }}
      {...(onLongPress && {
        onLongPress(event) {
          wasHeld.current = true;
          onLongPress(event);
        },
        onTouchStart: () => (wasHeld.current = false),
        // A browser may still count the hold as a tap, and click whatever has opened under the finger.
        onTouchEnd: (event) => wasHeld.current && event.preventDefault(),
      })}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
