import { listTemplateSources, publishTemplate } from '@junk-journal/backend-client';
import type { Publication } from '@junk-journal/records';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { backend } from '../../lib/session';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { Labelled } from '../ui/Labelled';
import { LabelFields, labelsIn } from './LabelFields';

interface PublishFormProps {
  onPublished: () => void;
}

export function PublishForm({ onPublished }: PublishFormProps) {
  const sources = useQuery({
    queryKey: ['template-sources'],
    queryFn: () => listTemplateSources(backend.request),
  });
  const [{ journalId, pageId }, setSource] = useState({ journalId: '', pageId: '' });
  const [publishedCount, setPublishedCount] = useState(0);
  const { mutate, error, isPending } = useMutation({
    mutationFn: (publication: Publication) => publishTemplate(backend.request, publication),
    onSuccess() {
      setPublishedCount(publishedCount + 1);
      onPublished();
    },
  });
  const journal = sources.data?.find(({ id }) => id === journalId);
  return (
    <form
      aria-label="Publish a template"
      className="card flex flex-col gap-2"
      onSubmit={(event) => {
        event.preventDefault();
        const labels = labelsIn(new FormData(event.currentTarget));
        if (journal) mutate({ ...labels, journalId: journal.id, pageId: pageId || undefined });
      }}
    >
      <div className="flex flex-wrap items-end gap-3">
        <Labelled label="Journal">
          <select
            value={journalId}
            className="control"
            onChange={({ target }) => setSource({ journalId: target.value, pageId: '' })}
          >
            <option value="">Choose a journal</option>
            {sources.data?.map(({ id, title }) => (
              <option key={id} value={id}>
                {title}
              </option>
            ))}
          </select>
        </Labelled>
        <Labelled label="Page">
          <select
            value={pageId}
            className="control"
            onChange={({ target }) => setSource({ journalId, pageId: target.value })}
          >
            <option value="">The whole journal</option>
            {journal?.pages.map(({ id, date }, index) => (
              <option key={id} value={id}>
                {date ?? `Page ${index + 1}`}
              </option>
            ))}
          </select>
        </Labelled>
        <LabelFields key={publishedCount} kind={pageId ? 'page' : 'journal'} />
        <Button type="submit" variant="filled" disabled={isPending || !journal}>
          Publish
        </Button>
      </div>
      <p className="text-sm text-soft">
        Make the page or journal in the app, with this account. A copy of it goes public, texts and photos
        included.
      </p>
      <Failure error={error ?? sources.error} />
    </form>
  );
}
