import { uploadAsset } from '@junk-journal/backend-client';
import { LIMITS } from '@junk-journal/records';
import { useMutation } from '@tanstack/react-query';
import { backend } from '../../lib/session';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { Labelled } from '../ui/Labelled';
import { CategorySelect } from './CategorySelect';

interface UploadFormProps {
  onUploaded: () => void;
}

const nameOf = (file: File) =>
  file.name
    .replace(/\.\w+$/, '')
    .replace(/[-_]+/g, ' ')
    .slice(0, LIMITS.titleLength)
    .trim() || 'Untitled';

/** One bad file does not stop the rest. */
async function uploadAll(form: FormData): Promise<void> {
  const category = String(form.get('category'));
  const failures: string[] = [];
  for (const file of form.getAll('pictures') as File[]) {
    await uploadAsset(backend.request, file, { name: nameOf(file), category }).catch((error: Error) =>
      failures.push(`${file.name}: ${error.message}`),
    );
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

export function UploadForm({ onUploaded }: UploadFormProps) {
  const { mutate, error, isPending } = useMutation({ mutationFn: uploadAll, onSettled: onUploaded });
  return (
    <form aria-label="Upload assets" className="card flex flex-col gap-2" action={(form) => mutate(form)}>
      <div className="flex flex-wrap items-end gap-3">
        <Labelled label="Pictures">
          <input
            name="pictures"
            type="file"
            accept="image/*"
            multiple
            required
            className="control py-2.5 file:mr-3 file:font-semibold file:text-primary"
          />
        </Labelled>
        <CategorySelect />
        <Button type="submit" variant="filled" disabled={isPending}>
          Upload
        </Button>
      </div>
      <p className="text-sm text-soft">Uploads stay unpublished until you publish them.</p>
      <Failure error={error} />
    </form>
  );
}
