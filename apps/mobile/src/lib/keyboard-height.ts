import { useEffect, useState } from 'react';
import { Keyboard, Platform, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the window's foot the keyboard covers. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);
  const { bottom } = useSafeAreaInsets();
  const isIos = Platform.OS === 'ios';
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', ({ endCoordinates }) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [isIos]);
  // Android leaves the navigation bar out of the keyboard's height.
  return height > 0 && !isIos ? height + bottom : height;
}

/** Props for a view whose buttons leave the focus in the text being typed, as a phone's always do. */
export const keepsKeyboardUp: ViewProps = {};
