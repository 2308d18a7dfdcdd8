import type { Edit } from '@junk-journal/rules';
import { notify, notifyError } from '@/components/ui/notify';
import { deviceStore } from './account';

/** Commits an action and says so in a toast that offers Undo. */
export function commitWithUndo(action: readonly Edit[], message: string, mayUndo = () => true): void {
  const store = deviceStore();
  void store.commit(action);
  notify(message, {
    label: 'Undo',
    onPress: () => void (mayUndo() && store.undo(action).catch(notifyError)),
  });
}
