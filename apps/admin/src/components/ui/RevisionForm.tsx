import type { ReactNode } from 'react';
import { Button } from './Button';
import { Failure } from './Failure';

interface RevisionFormProps {
  name: string;
  published: boolean;
  saving: { error: Error | null; isPending: boolean; isSuccess: boolean; reset: () => void };
  onSave: (form: FormData, published: boolean) => void;
  children: ReactNode;
}

/** The fields of something in the Collection, with Save, and Publish or Retire. */
export function RevisionForm({ name, published, saving, onSave, children }: RevisionFormProps) {
  const { error, isPending, isSuccess, reset } = saving;
  return (
    <form
      aria-label={name}
      className="flex flex-col gap-2"
      onChange={reset}
      onSubmit={(event) => {
        event.preventDefault();
        const form = new FormData(event.currentTarget, event.nativeEvent.submitter);
        onSave(form, form.has('flip') ? !published : published);
      }}
    >
      {children}
      <Failure error={error} />
      <div className="flex flex-wrap gap-2">
        <Button type="submit" disabled={isPending}>
          {isSuccess ? 'Saved' : 'Save'}
        </Button>
        <Button type="submit" name="flip" variant={published ? 'plain' : 'filled'} disabled={isPending}>
          {published ? 'Retire' : 'Publish'}
        </Button>
      </div>
    </form>
  );
}
