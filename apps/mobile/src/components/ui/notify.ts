import Toast from 'react-native-toast-message';
import { messageOf } from '@/lib/message-of';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function notify(message: string, action?: ToastAction): void {
  Toast.show({ type: 'info', text1: message, props: { action }, visibilityTime: action ? 8000 : 4000 });
}

export function notifyError(error: unknown, action?: ToastAction): void {
  Toast.show({ type: 'error', text1: messageOf(error), props: { action }, visibilityTime: 8000 });
}

/** For when the user has moved on to a sheet, whose rows the toast would cover. */
export const dismissToast = (): void => Toast.hide();
