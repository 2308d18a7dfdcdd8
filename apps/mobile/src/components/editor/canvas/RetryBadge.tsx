import { clamp, PAGE_BOX, placementOf, localToPage, toScreen } from '@junk-journal/canvas';
import type { ElementOf } from '@junk-journal/records';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Touchable } from '@/components/ui';
import { retryUpload } from '@/stores/sync';
import { onPaper, radius, shadow, TOUCH_TARGET } from '@/theme';
import type { Live } from './live';

interface RetryBadgeProps {
  photo: ElementOf<'image' | 'sticker'>;
  imageKey: string;
  live: Live;
}

/** Page units from the photo's corner and from the page's edge, which keeps it clear of the handles. */
const INSET = 100;

/** Rides on a photo whose upload failed. */
export function RetryBadge({ photo, imageKey, live: { view, placements } }: RetryBadgeProps) {
  const { id, scale, payload } = photo;
  const saved = placementOf(photo);
  const corner = {
    x: Math.max(0, payload.width / 2 - INSET / scale),
    y: -Math.max(0, payload.height / 2 - INSET / scale),
  };
  const place = useAnimatedStyle(() => {
    const { x, y } = localToPage(placements.get()[id] ?? saved, corner);
    const onPage = { x: clamp(x, 0, PAGE_BOX.width - INSET / 2), y: clamp(y, 0, PAGE_BOX.height) };
    const onScreen = toScreen(view.get(), onPage);
    return { transform: [{ translateX: onScreen.x }, { translateY: onScreen.y }] };
  });
  return (
    <Animated.View style={[styles.place, place]}>
      <Touchable aria-label="Retry upload" style={styles.target} onPress={() => void retryUpload(imageKey)}>
        <View style={styles.badge}>
          <Ionicons aria-hidden name="refresh" size={18} color={onPaper.white} />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: -TOUCH_TARGET / 2, top: -TOUCH_TARGET / 2 },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  badge: {
    padding: 4,
    borderWidth: 2,
    borderColor: onPaper.white,
    borderRadius: radius.round,
    backgroundColor: onPaper.error,
    boxShadow: shadow.page,
  },
});
