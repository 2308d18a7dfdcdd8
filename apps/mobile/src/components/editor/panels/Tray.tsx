import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoProgress } from '@/components/photos/add-photos';
import { keepsKeyboardUp, useKeyboardHeight } from '@/lib/keyboard-height';
import { space } from '@/theme';
import { TOOLBAR_HEIGHT } from './dock-layout';
import { TrayHint } from './TrayHint';

interface TrayProps {
  isTyping: boolean;
  children: ReactNode;
}

/** Floats above the toolbar, or above the keyboard while a text is typed, and takes no room from the page. */
export function Tray({ isTyping, children }: TrayProps) {
  const { bottom, left, right } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const { done, total } = usePhotoProgress();
  const progress = total > 1 ? `Adding photo ${done + 1} of ${total}…` : 'Adding the photo…';
  return (
    <View
      testID="tray"
      {...(isTyping && keepsKeyboardUp)}
      style={[
        styles.tray,
        { left, right, bottom: Math.max(bottom + TOOLBAR_HEIGHT, isTyping ? keyboard : 0) },
      ]}
    >
      {total > 0 && !isTyping ? <TrayHint busy message={progress} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: 'absolute',
    alignItems: 'center',
    padding: space.xs,
    paddingBottom: 6,
    pointerEvents: 'box-none',
  },
});
