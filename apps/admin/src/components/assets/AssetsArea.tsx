import { listAssets, listUnpublishedAssets } from '@junk-journal/backend-client';
import { useState } from 'react';
import { usePaged } from '../../lib/server-data';
import { backend } from '../../lib/session';
import { PagedList } from '../ui/PagedList';
import { SearchBox } from '../ui/SearchBox';
import { Tick } from '../ui/Tick';
import { AssetCard } from './AssetCard';
import { CategorySelect } from './CategorySelect';
import { UploadForm } from './UploadForm';

const EVERYTHING = { q: '', category: '', unpublished: false };

export function AssetsArea() {
  const [filter, setFilter] = useState(EVERYTHING);
  const { q, category, unpublished } = filter;
  const paged = usePaged(['assets', filter], async (paging) => {
    const list = unpublished ? listUnpublishedAssets : listAssets;
    const { items, total } = await list(backend.request, { q, category, ...paging });
    return { items: items.map((asset) => ({ ...asset, published: !unpublished })), total };
  });
  return (
    <>
      <UploadForm onUploaded={() => setFilter({ ...EVERYTHING, unpublished: true })} />
      <search className="flex flex-wrap items-end gap-3">
        <SearchBox value={q} onChange={(words) => setFilter({ ...filter, q: words })} />
        <CategorySelect
          value={category}
          onChange={({ target }) => setFilter({ ...filter, category: target.value })}
        >
          <option value="">All</option>
        </CategorySelect>
        <Tick
          label="Unpublished and retired"
          checked={unpublished}
          onChange={({ target }) => setFilter({ ...filter, unpublished: target.checked })}
        />
      </search>
      <PagedList paged={paged} empty="No asset matches.">
        {(asset) => <AssetCard asset={asset} published={asset.published} />}
      </PagedList>
    </>
  );
}
