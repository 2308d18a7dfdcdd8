import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { ToastBar } from './ToastBar';

const CONFIG: ToastConfig = {
  info: (toast) => <ToastBar {...toast} />,
  error: (toast) => <ToastBar {...toast} />,
  success: (toast) => <ToastBar {...toast} />,
};

// Clear of the tab bar and the editor's tools.
const CLEARANCE = 76;

export function Toasts() {
  return <Toast config={CONFIG} position="bottom" bottomOffset={useSafeAreaInsets().bottom + CLEARANCE} />;
}
