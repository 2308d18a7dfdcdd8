import { zodResolver } from '@hookform/resolvers/zod';
import { postRequest } from '@junk-journal/backend-client';
import { REQUEST_BODY_LENGTH, requestFormSchema } from '@junk-journal/records';
import { useForm } from 'react-hook-form';
import { Button, FormField, Notice, Sheet } from '@/components/ui';
import { messageOf } from '@/lib/message-of';
import { queryClient } from '@/lib/query-client';
import { backend } from '@/stores/session';
import { REQUESTS_KEY } from './use-requests';

interface RequestSheetProps {
  visible: boolean;
  onClose: () => void;
  onPosted: () => void;
}

/** The form outlives the sheet, so closing it by mistake loses no words. */
export function RequestSheet({ visible, onClose, onPosted }: RequestSheetProps) {
  const { control, handleSubmit, reset, setError, formState } = useForm({
    defaultValues: { title: '', body: '' },
    resolver: zodResolver(requestFormSchema),
  });
  const submit = handleSubmit(async (form) => {
    try {
      await postRequest(backend.request, form);
    } catch (error) {
      return setError('root', { message: messageOf(error) });
    }
    void queryClient.invalidateQueries({ queryKey: REQUESTS_KEY });
    reset();
    onPosted();
  });

  const failure = formState.errors.root?.message;
  return (
    <Sheet
      title="Request a feature"
      visible={visible}
      onClose={onClose}
      footer={<Button label="Post request" busy={formState.isSubmitting} onPress={() => void submit()} />}
    >
      <FormField control={control} name="title" label="Title" hint="5 to 80 characters" />
      <FormField
        control={control}
        name="body"
        label="Details"
        multiline
        hint={`Up to ${REQUEST_BODY_LENGTH} characters. Other users will see this.`}
      />
      {failure && <Notice tone="error" message={failure} />}
    </Sheet>
  );
}
