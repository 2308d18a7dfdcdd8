import { zodResolver } from '@hookform/resolvers/zod';
import { folderSchema, type Folder } from '@junk-journal/records';
import { useForm } from 'react-hook-form';
import { Confirm, FormField } from '@/components/ui';
import { createFolder, folderProblem, renameFolder } from '@/stores/folders';

interface FolderNameDialogProps {
  /** Without one, a folder is created. */
  folder?: Folder;
  onCreated?: (folder: Folder) => void;
  onClose: () => void;
}

const resolver = zodResolver(folderSchema.pick({ name: true }));

export function FolderNameDialog({ folder, onCreated, onClose }: FolderNameDialogProps) {
  const { control, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: { name: folder?.name ?? '' },
  });
  const save = handleSubmit(({ name }) => {
    const message = folderProblem(name, folder);
    if (message) return setError('name', { message });
    if (folder) renameFolder(folder, name);
    else {
      const created = createFolder(name);
      onCreated?.(created);
    }
    onClose();
  });
  return (
    <Confirm
      title={folder ? 'Rename folder' : 'New folder'}
      confirmLabel={folder ? 'Rename' : 'Create'}
      onConfirm={save}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Folder name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
    </Confirm>
  );
}
