import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccount } from '@junk-journal/backend-client';
import { accountDeletionSchema } from '@junk-journal/records';
import { useForm } from 'react-hook-form';
import { Confirm, FormField, notify, notifyError } from '@/components/ui';
import { messageOf } from '@/lib/message-of';
import { backend, forgetAccount } from '@/stores/session';

interface DeleteAccountDialogProps {
  onClose: () => void;
}

export function DeleteAccountDialog({ onClose }: DeleteAccountDialogProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(accountDeletionSchema),
  });
  const submit = handleSubmit(async ({ password }) => {
    try {
      await deleteAccount(backend.request, password);
    } catch (error) {
      return setError('password', { message: messageOf(error) });
    }
    await forgetAccount().then(() => notify('Your account is deleted.'), notifyError);
  });

  return (
    <Confirm
      title="Delete your account?"
      message="Your journals, pages, library and photos are removed from the server and from this device. This cannot be undone."
      confirmLabel="Delete for good"
      destructive
      busy={formState.isSubmitting}
      onConfirm={() => void submit()}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
    </Confirm>
  );
}
