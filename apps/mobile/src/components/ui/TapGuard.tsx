import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/theme';
import { useGuardedSpot } from './tap-guard';

/** An unseen patch that takes the second half of a double tap. The rest of the screen stays live. */
export function TapGuard() {
  const spot = useGuardedSpot((state) => state.spot);
  if (!spot) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.patch, { left: spot.x, top: spot.y }]}
      // A browser aims its click anew when the finger lifts, by when the patch may have gone.
      onTouchEnd={(event) => event.preventDefault()}
    />
  );
}

const styles = StyleSheet.create({
  patch: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, margin: -TOUCH_TARGET / 2 },
});
