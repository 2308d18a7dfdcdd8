import { usePathname } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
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
  // The foot of the editor is all tools.
  const position = usePathname().startsWith('/page/') ? 'top' : 'bottom';
  return (
    <Toast
      config={CONFIG}
      position={position}
      topOffset={top + HEADER_CLEARANCE}
      bottomOffset={bottom + TAB_BAR_CLEARANCE}
    />
  );
}
