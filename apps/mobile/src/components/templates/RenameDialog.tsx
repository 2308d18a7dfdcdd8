import type { OwnTemplate } from '@junk-journal/records';
import { Confirm, FormField } from '@/components/ui';
import { renameTemplate } from '@/stores/own-templates';
import { useTitleForm } from './use-title-form';

interface RenameDialogProps {
  template: OwnTemplate;
  onClose: () => void;
}

export function RenameDialog({ template, onClose }: RenameDialogProps) {
  const { control, handleSubmit } = useTitleForm(template.title);
  const save = handleSubmit(({ title }) => {
    renameTemplate(template, title);
    onClose();
  });
  return (
    <Confirm title="Rename template" confirmLabel="Rename" onConfirm={save} onCancel={onClose}>
      <FormField control={control} name="title" label="Title" autoFocus onSubmitEditing={() => void save()} />
    </Confirm>
  );
}
