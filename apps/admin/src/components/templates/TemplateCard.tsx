import { reviseTemplate, templatePreviewUrl } from '@junk-journal/backend-client';
import type { Template, TemplateRevision } from '@junk-journal/records';
import { useMutation } from '@tanstack/react-query';
import { API, backend } from '../../lib/session';
import { RevisionForm } from '../ui/RevisionForm';
import { LabelFields, labelsIn } from './LabelFields';

interface TemplateCardProps {
  template: Template;
  published: boolean;
}

export function TemplateCard({ template, published }: TemplateCardProps) {
  const { id, title, kind, pageCount, likeCount, previewKey } = template;
  const saving = useMutation({
    mutationFn: (revision: TemplateRevision) => reviseTemplate(backend.request, id, revision),
  });
  return (
    <RevisionForm
      name={title}
      published={published}
      saving={saving}
      onSave={(form, published) => saving.mutate({ ...labelsIn(form), published })}
    >
      <img src={templatePreviewUrl(API, previewKey)} alt="" loading="lazy" className="h-56 object-contain" />
      <p className="text-sm text-soft">
        {kind === 'page' ? 'Page' : `Journal, pages: ${pageCount}`} · Likes: {likeCount}
      </p>
      <LabelFields {...template} />
    </RevisionForm>
  );
}
