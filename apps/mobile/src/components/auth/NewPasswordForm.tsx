import { zodResolver } from '@hookform/resolvers/zod';
import { resetPassword } from '@junk-journal/backend-client';
import { resetSchema } from '@junk-journal/records';
import { useForm } from 'react-hook-form';
import { Button, FormField, Notice, Text } from '@/components/ui';
import { messageOf } from '@/lib/message-of';
import { backend, beginSession } from '@/stores/session';

interface NewPasswordFormProps {
  email: string;
  onAskAgain: () => void;
}

export function NewPasswordForm({ email, onAskAgain }: NewPasswordFormProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email, code: '', password: '' },
    resolver: zodResolver(resetSchema),
  });
  const submit = handleSubmit((form) =>
    resetPassword(backend.request, form)
      .then(beginSession)
      .catch((error) => setError('root', { message: messageOf(error) })),
  );

  const failure = formState.errors.root?.message;
  return (
    <>
      <Text colour="secondaryText">
        If {email} has an account, a code is on its way. You can ask for five a day, and the newest one
        counts.
      </Text>
      <FormField
        control={control}
        name="code"
        label="Code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <FormField
        control={control}
        name="password"
        label="New password"
        hint="At least 8 characters. Your other devices will be signed out."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        onSubmitEditing={() => void submit()}
      />
      {failure && <Notice tone="error" message={failure} />}
      <Button label="Save and sign in" busy={formState.isSubmitting} onPress={() => void submit()} />
      <Button label="Ask for a new code" variant="plain" onPress={onAskAgain} />
    </>
  );
}
