import { useMutation } from '@tanstack/react-query';
import { Button, notify, notifyError } from '@/components/ui';
import { restore } from '@/stores/billing';

export function RestoreButton() {
  const { mutate, isPending } = useMutation({
    mutationFn: () => restore(),
    onSuccess: ({ user }) =>
      notify(user.isPremium ? 'Premium is active.' : 'This account has no active purchase.'),
    onError: (error) => notifyError(error),
  });
  return <Button label="Restore purchase" variant="plain" busy={isPending} onPress={() => mutate()} />;
}
