import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { haptics } from '@/lib/haptics';
import { usePalette } from '@/theme';

interface FanfareProps {
  children: ReactNode;
}

const CONFETTI_COLOURS = ['accent', 'premium', 'primary'] as const;
const CONFETTI = Array.from({ length: 18 }, (_, piece) => {
  const [angle, reach] = [(piece * Math.PI) / 9 + 0.2, piece % 2 ? 1 : 0.8];
  return [
    { translateX: Math.cos(angle) * reach * 125 },
    { translateY: Math.sin(angle) * reach * 100 },
    { rotate: `${piece * 47}deg` },
  ];
});

/** Bounces its child in amid paper confetti. With reduced motion the spring ends at once. */
export function Fanfare({ children }: FanfareProps) {
  const palette = usePalette();
  const arrival = useSharedValue(0);
  useEffect(() => {
    haptics.cheer();
    arrival.set(withSpring(1, { mass: 1, damping: 9, stiffness: 120 }));
  }, [arrival]);
  const bouncing = useAnimatedStyle(() => ({
    transform: [{ scale: arrival.get() }, { rotate: `${(1 - arrival.get()) * -40}deg` }],
  }));
  return (
    <Animated.View style={[styles.centre, bouncing]}>
      {CONFETTI.map((transform, piece) => (
        <View
          key={piece}
          style={[
            styles.piece,
            { transform, backgroundColor: palette[CONFETTI_COLOURS[piece % 3] ?? 'accent'] },
          ]}
        />
      ))}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', width: 11, height: 6, borderRadius: 1 },
});
