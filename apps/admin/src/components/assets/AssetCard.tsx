import { assetFileUrl, reviseAsset } from '@junk-journal/backend-client';
import type { Asset, AssetLabels, AssetRevision } from '@junk-journal/records';
import { useMutation } from '@tanstack/react-query';
import { API, backend } from '../../lib/session';
import { Labelled } from '../ui/Labelled';
import { RevisionForm } from '../ui/RevisionForm';
import { Tick } from '../ui/Tick';
import { CategorySelect } from './CategorySelect';

interface AssetCardProps {
  asset: Asset;
  published: boolean;
}

const labelsIn = (form: FormData): AssetLabels => ({
  name: String(form.get('name')),
  category: String(form.get('category')),
  tags: String(form.get('tags'))
    .split(/[,;]/)
    .filter((tag) => tag.trim()),
  isPremium: form.has('premium'),
});

export function AssetCard({ asset, published }: AssetCardProps) {
  const saving = useMutation({
    mutationFn: (revision: AssetRevision) => reviseAsset(backend.request, asset.id, revision),
  });
  return (
    <RevisionForm
      name={asset.name}
      published={published}
      saving={saving}
      onSave={(form, published) => saving.mutate({ ...labelsIn(form), published })}
    >
      <img
        src={assetFileUrl(API, asset.id, 'thumb')}
        alt=""
        loading="lazy"
        className="h-32 rounded-lg bg-paper object-contain p-2"
      />
      <Labelled label="Name">
        <input name="name" defaultValue={asset.name} required className="control" />
      </Labelled>
      <Labelled label="Tags, with commas">
        <input name="tags" defaultValue={asset.tags.join(', ')} className="control" />
      </Labelled>
      <CategorySelect defaultValue={asset.category} />
      <Tick label="Premium" name="premium" defaultChecked={asset.isPremium} />
    </RevisionForm>
  );
}
