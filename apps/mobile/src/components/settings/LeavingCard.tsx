import { useState } from 'react';
import { useStore } from 'zustand';
import { Card, Confirm, notifyError, Row } from '@/components/ui';
import { deviceStore, useJournals } from '@/stores/account';
import { signOut } from '@/stores/session';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function LeavingCard() {
  const [dialog, setDialog] = useState<'sign-out' | 'delete'>();
  const hasUnsentChanges = useJournals(({ queue }) => queue.length > 0);
  const hasUnsentPictures = useStore(
    deviceStore().pictures.state,
    ({ awaitingUpload }) => awaitingUpload.size > 0,
  );
  const close = () => setDialog(undefined);
  const leave = () => void signOut().catch(notifyError);
  return (
    <Card flush>
      <Row
        icon="log-out-outline"
        label="Sign out"
        onPress={hasUnsentChanges || hasUnsentPictures ? () => setDialog('sign-out') : leave}
      />
      <Row
        icon="close-circle-outline"
        label="Delete account"
        destructive
        onPress={() => setDialog('delete')}
      />
      <Confirm
        visible={dialog === 'sign-out'}
        title="Some work has not synced"
        message="It stays on this device, and is sent when you next sign in here. Until then your other devices will not have it."
        confirmLabel="Sign out anyway"
        onConfirm={leave}
        onCancel={close}
      />
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Card>
  );
}
