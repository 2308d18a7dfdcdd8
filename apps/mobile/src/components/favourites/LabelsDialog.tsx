import { zodResolver } from '@hookform/resolvers/zod';
import { filingSchema, type Filing } from '@junk-journal/records';
import { parseTags } from '@junk-journal/rules';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Confirm, FormField } from '@/components/ui';

type Labels = Pick<Filing, 'name' | 'tags'>;

interface LabelsDialogProps {
  title: string;
  labels: Labels;
  /** The name that is shown while none is given. */
  placeholder: string;
  onSave: (labels: Labels) => void;
  onClose: () => void;
}

const resolver = zodResolver(
  z.object({
    name: filingSchema.shape.name,
    tags: z.string().transform((text, context) => {
      const tags = parseTags(text);
      const problem = filingSchema.shape.tags.safeParse(tags).error?.issues[0];
      if (problem) context.addIssue(problem.message);
      return tags;
    }),
  }),
);

export function LabelsDialog({ title, labels, placeholder, onSave, onClose }: LabelsDialogProps) {
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { name: labels.name, tags: labels.tags.join(', ') },
  });
  const save = handleSubmit((saved) => {
    onSave(saved);
    onClose();
  });
  return (
    <Confirm title={title} confirmLabel="Save" onConfirm={save} onCancel={onClose}>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder={placeholder}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
      <FormField
        control={control}
        name="tags"
        label="Tags"
        hint="Put commas between them"
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
    </Confirm>
  );
}
