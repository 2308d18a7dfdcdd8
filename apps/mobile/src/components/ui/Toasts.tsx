import { usePathname } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useKeyboardHeight } from '@/lib/keyboard-height';
import { space } from '@/theme';
import { useBusyFoot } from './toast-place';
import { ToastBar } from './ToastBar';

const CONFIG: ToastConfig = {
  info: (toast) => <ToastBar {...toast} />,
  error: (toast) => <ToastBar {...toast} />,
  success: (toast) => <ToastBar {...toast} />,
};

const TAB_BAR_CLEARANCE = 76;
const HEADER_CLEARANCE = 56;

export function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const isFootBusy = useBusyFoot((foot) => foot.claims > 0);
  // The foot of the editor is all tools.
  const position = usePathname().startsWith('/page/') || isFootBusy ? 'top' : 'bottom';
  return (
    <Toast
      config={CONFIG}
      position={position}
      topOffset={top + HEADER_CLEARANCE}
      // Its own way round the keyboard is for iOS alone.
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom + TAB_BAR_CLEARANCE, keyboard + space.md)}
    />
  );
}
