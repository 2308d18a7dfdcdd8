import Toast from 'react-native-toast-message';
import { messageOf } from '@/lib/message-of';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

let expiry: ReturnType<typeof setTimeout> | undefined;

/** The library's own timer gives up for good if it ends while a finger is on the toast. */
function show(type: 'info' | 'error', text1: string, action: ToastAction | undefined, ms: number): void {
  Toast.show({ type, text1, props: { action }, autoHide: false });
  clearTimeout(expiry);
  expiry = setTimeout(dismissToast, ms);
}

export function notify(message: string, action?: ToastAction): void {
  show('info', message, action, action ? 8000 : 4000);
}

export function notifyError(error: unknown, action?: ToastAction): void {
  show('error', messageOf(error), action, 8000);
}

/** For when the user has moved on to a sheet, whose rows the toast would cover. */
export function dismissToast(): void {
  clearTimeout(expiry);
  Toast.hide();
}
