import { zodResolver } from '@hookform/resolvers/zod';
import { askForResetCode } from '@junk-journal/backend-client';
import { resetRequestSchema } from '@junk-journal/records';
import { useForm } from 'react-hook-form';
import { Button, Notice, Text } from '@/components/ui';
import { messageOf } from '@/lib/message-of';
import { backend } from '@/stores/session';
import { EmailField } from './EmailField';

interface ResetCodeFormProps {
  email: string;
  onSent: (email: string) => void;
}

export function ResetCodeForm({ email, onSent }: ResetCodeFormProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email },
    resolver: zodResolver(resetRequestSchema),
  });
  const submit = handleSubmit((form) =>
    askForResetCode(backend.request, form.email).then(
      () => onSent(form.email),
      (error) => setError('root', { message: messageOf(error) }),
    ),
  );

  const failure = formState.errors.root?.message;
  return (
    <>
      <Text colour="secondaryText">We will mail you a six-digit code.</Text>
      <EmailField control={control} name="email" onSubmitEditing={() => void submit()} />
      {failure && <Notice tone="error" message={failure} />}
      <Button label="Send code" busy={formState.isSubmitting} onPress={() => void submit()} />
    </>
  );
}
