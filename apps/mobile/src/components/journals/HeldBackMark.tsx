import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { onPaper, radius, space } from '@/theme';

export const HELD_BACK = 'Only on this device';

/** Lies over the foot of a page or cover that the server has not taken. */
export function HeldBackMark() {
  return (
    <View style={styles.mark}>
      <Text variant="caption" centred maxFontSizeMultiplier={1.2} style={styles.words}>
        {HELD_BACK}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: space.xs,
    paddingVertical: 2,
    borderRadius: radius.page,
    backgroundColor: onPaper.premiumTint,
    pointerEvents: 'none',
  },
  words: { color: onPaper.premiumStrong },
});
