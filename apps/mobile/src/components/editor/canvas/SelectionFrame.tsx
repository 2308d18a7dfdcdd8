import {
  CORNER_HANDLES,
  HEIGHT_HANDLES,
  shownFrame,
  TURN_HANDLE_GAP,
  turnHandleSide,
  WIDTH_HANDLES,
  type Handle,
  type Size,
} from '@junk-journal/canvas';
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { ownLayer } from '@/lib/own-layer';
import { onPaper, radius, shadow } from '@/theme';
import type { Live } from './live';

interface SelectionFrameProps {
  live: Live;
  canvas: Size;
}

const TURN_HANDLE = 26;
const SIDE_NAMES = { x: ['left', '', 'right'], y: ['top', '', 'bottom'] };

function knobs(handles: readonly Handle[], width: number, height: number) {
  return handles.map(({ side }) => {
    const name = [SIDE_NAMES.y[side.y + 1], SIDE_NAMES.x[side.x + 1]].filter(Boolean).join('-');
    const place: ViewStyle = { left: `${50 + side.x * 50}%`, top: `${50 + side.y * 50}%` };
    const size = { width, height, marginLeft: -width / 2, marginTop: -height / 2 };
    return <View key={name} testID={`handle-${name}`} style={[styles.knob, place, size]} />;
  });
}

const shownIf = (isShown: boolean) => {
  'worklet';
  return { display: isShown ? 'flex' : 'none' } as const;
};

/** The frame and handles of what is selected or held. The canvas's own gesture finds which handle is touched. */
export function SelectionFrame({ live: { frame, frameLook, view, guides }, canvas }: SelectionFrameProps) {
  const shown = useDerivedValue(() => {
    const onPage = frame.get();
    return onPage && shownFrame(onPage, view.get());
  });
  const turnSide = useDerivedValue(() => {
    const now = shown.get();
    return now ? turnHandleSide(now, canvas) : -1;
  });

  const place = useAnimatedStyle(() => {
    const now = shown.get();
    const { x, y, width, height, rotation } = now ?? { x: 0, y: 0, width: 0, height: 0, rotation: 0 };
    const transform = [
      { translateX: x - width / 2 },
      { translateY: y - height / 2 },
      { rotate: `${rotation}deg` },
    ];
    return { ...shownIf(now !== null), width, height, transform };
  });
  const outline = useAnimatedStyle(() => ({
    borderColor: frameLook.get().locked ? onPaper.outline : onPaper.primary,
  }));
  const handles = useAnimatedStyle(() => shownIf(frameLook.get().handles));
  const widthHandles = useAnimatedStyle(() => shownIf(frameLook.get().stretch !== 'none'));
  const heightHandles = useAnimatedStyle(() => shownIf(frameLook.get().stretch === 'both'));
  const lock = useAnimatedStyle(() => shownIf(frameLook.get().locked));
  const level = useAnimatedStyle(() => shownIf(guides.get().angle));
  const turn = useAnimatedStyle(() => ({
    top: turnSide.get() < 0 ? '0%' : '100%',
    transform: [{ translateY: turnSide.get() * TURN_HANDLE_GAP }],
  }));

  return (
    <Animated.View aria-hidden testID="selection-frame" style={[styles.frame, place]}>
      <Animated.View style={[styles.outline, outline]} />
      <Animated.View style={[styles.level, level]} />
      <Animated.View style={[StyleSheet.absoluteFill, handles]}>
        <Animated.View style={[StyleSheet.absoluteFill, widthHandles]}>
          {knobs(WIDTH_HANDLES, 8, 18)}
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, heightHandles]}>
          {knobs(HEIGHT_HANDLES, 18, 8)}
        </Animated.View>
        {knobs(CORNER_HANDLES, 14, 14)}
        <Animated.View testID="handle-turn" style={[styles.knob, styles.round, turn]}>
          <Ionicons name="sync" size={15} color={onPaper.primaryStrong} />
        </Animated.View>
      </Animated.View>
      <Animated.View testID="selection-lock" style={[styles.knob, styles.round, styles.lock, lock]}>
        <Ionicons name="lock-closed" size={13} color={onPaper.secondaryText} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { ...ownLayer, position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  outline: { position: 'absolute', inset: -0.75, borderWidth: 1.5, borderRadius: 3 },
  level: {
    position: 'absolute',
    left: -24,
    right: -24,
    top: '50%',
    height: 1,
    backgroundColor: onPaper.accent,
  },
  knob: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: onPaper.primary,
    borderRadius: radius.round,
    backgroundColor: onPaper.white,
    boxShadow: shadow.card,
  },
  round: {
    left: '50%',
    width: TURN_HANDLE,
    height: TURN_HANDLE,
    marginLeft: -TURN_HANDLE / 2,
    marginTop: -TURN_HANDLE / 2,
  },
  lock: { top: 0, borderColor: onPaper.outline },
});
