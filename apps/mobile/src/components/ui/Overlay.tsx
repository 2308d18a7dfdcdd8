import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { duration, themedStyles } from '@/theme';
import { useOverlay } from './overlays';

interface OverlayProps {
  place: 'bottom' | 'centre';
  /** Leaves the screen undimmed, so that a change to the page can be seen as it is made. */
  clear?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

export function Overlay({ place, clear, onDismiss, children }: OverlayProps) {
  const styles = useStyles();
  useOverlay(
    <>
      {!clear && (
        <Animated.View
          entering={FadeIn.duration(duration.quick)}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
      )}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="overlay-backdrop"
        style={StyleSheet.absoluteFill}
        onPress={onDismiss}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, styles[place]]}>
        {children}
      </KeyboardAvoidingView>
    </>,
    onDismiss,
  );
  return null;
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center' },
}));
