import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { duration, radius, READING_WIDTH, shadow, space, themedStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Takes most of the screen, and leaves scrolling and margins to its children: for a virtual list. */
  tall?: boolean;
  /** Holds this height where the screen allows, for content that would otherwise move its own controls. */
  height?: number;
  actions?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const RISE = 160;
/** The content starts to show when the card is this near its place. */
const NEARLY_UP = 40;
/** iOS gives no touches to a view that is wholly clear. */
const FAINTEST = 0.02;
const DISMISS_DISTANCE = 90;
const GLIDE = { duration: duration.calm, easing: Easing.out(Easing.cubic) };

export function SheetPanel({ title, onClose, tall, height, actions, footer, children }: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Only the card rises. Its controls fade in where they will stay, so a tap cannot miss however late the frames come.
  const toRise = useSharedValue(useReducedMotion() ? 0 : RISE);
  useEffect(() => toRise.set(withTiming(0, GLIDE)), [toRise]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: toRise.get() }] }));
  const fadingIn = useAnimatedStyle(() => ({
    opacity: interpolate(toRise.get(), [0, NEARLY_UP], [1, FAINTEST], 'clamp'),
  }));
  const drop = useSharedValue(0);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const pull = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withTiming(0, GLIDE));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.panel,
        tall && styles.tall,
        { height, marginTop: insets.top + space.xxl, paddingBottom: insets.bottom },
        dropped,
      ]}
    >
      <Animated.View testID="sheet-card" style={[StyleSheet.absoluteFill, styles.card, rising]} />
      <Animated.View style={[tall ? styles.tall : styles.fitted, fadingIn]}>
        <View style={styles.header}>
          <GestureDetector gesture={pull}>
            <View style={styles.grab}>
              <Text role="heading" variant="heading" numberOfLines={1}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          {actions}
          <IconButton icon="close" label="Close" colour="secondaryText" onPress={onClose} />
        </View>
        <View style={styles.grip} />
        {tall ? (
          <View style={styles.tall}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { width: '100%', maxWidth: READING_WIDTH, flexShrink: 1 },
  card: {
    pointerEvents: 'none',
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadow.lifted,
  },
  tall: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: space.md, paddingRight: space.sm },
  grab: { flex: 1, minHeight: 48, justifyContent: 'center', paddingLeft: space.lg, userSelect: 'none' },
  grip: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: palette.border,
    pointerEvents: 'none',
  },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
  footer: {
    padding: space.lg,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
