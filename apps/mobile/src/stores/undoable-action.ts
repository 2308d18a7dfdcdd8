import type { Edit } from '@junk-journal/rules';
import { notify, notifyError } from '@/components/ui/notify';
import { guardLastTap } from '@/components/ui/tap-guard';
import { deviceStore } from './account';

/** Commits an action and says so in a toast that offers Undo. */
export function commitWithUndo(action: readonly Edit[], message: string, mayUndo = () => true): void {
  const store = deviceStore();
  void store.commit(action);
  guardLastTap();
  notify(message, {
    label: 'Undo',
    onPress: () => void (mayUndo() && store.undo(action).catch(notifyError)),
  });
}
