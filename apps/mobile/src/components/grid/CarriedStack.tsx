import type { Page } from '@junk-journal/records';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { PageThumbnail } from '@/components/page-view';
import { Text } from '@/components/ui';
import { ownLayer } from '@/lib/own-layer';
import { duration, onPaper, radius, shadow, space } from '@/theme';
import type { Carry } from './drop-index';

interface CarriedStackProps {
  carry: Carry<Page>;
  pageWidth: number;
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** It has been let go, and sinks back to the grid. */
  landing: boolean;
}

const LIFTED_SCALE = 1.08;
const FANNED = ['-6deg', '5deg'];

/** The pages under the finger. */
export const CarriedStack = memo(function CarriedStack({
  carry,
  pageWidth,
  x,
  y,
  landing,
}: CarriedStackProps) {
  const { pages, pageIds, from, span } = carry;
  const onTop = pages.slice(from, from + span);
  const beneath = pages.filter((page) => pageIds.has(page.id) && !onTop.includes(page));
  const scale = useSharedValue(1);
  useEffect(
    () => scale.set(withTiming(landing ? 1 : LIFTED_SCALE, { duration: duration.quick })),
    [scale, landing],
  );
  const carried = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <Animated.View aria-hidden testID="carried-pages" style={[styles.stack, carried]}>
      {FANNED.map((rotate, at) => {
        const page = beneath[at];
        return (
          page && (
            <PageThumbnail
              key={page.id}
              holder={page}
              width={pageWidth}
              style={[styles.fanned, { transform: [{ rotate }] }]}
            />
          )
        );
      })}
      <View style={styles.top}>
        {onTop.map((page) => (
          <PageThumbnail key={page.id} holder={page} width={pageWidth} style={styles.page} />
        ))}
      </View>
      {beneath.length > 0 && (
        <View style={styles.badge}>
          <Text variant="label" centred tabular style={styles.count}>
            {pageIds.size}
          </Text>
        </View>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  stack: { ...ownLayer, position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  top: { flexDirection: 'row', borderRadius: radius.page, boxShadow: shadow.lifted },
  page: { borderRadius: radius.page },
  fanned: { position: 'absolute', borderRadius: radius.page, boxShadow: shadow.paper },
  badge: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm,
    minWidth: 26,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: onPaper.primaryStrong,
  },
  count: { color: onPaper.white },
});
