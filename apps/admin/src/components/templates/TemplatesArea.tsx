import { listRetiredTemplates, listTemplates } from '@junk-journal/backend-client';
import { useState } from 'react';
import { usePaged } from '../../lib/server-data';
import { backend } from '../../lib/session';
import { PagedList } from '../ui/PagedList';
import { SearchBox } from '../ui/SearchBox';
import { Tick } from '../ui/Tick';
import { PublishForm } from './PublishForm';
import { TemplateCard } from './TemplateCard';

const EVERYTHING = { q: '', retired: false };

export function TemplatesArea() {
  const [filter, setFilter] = useState(EVERYTHING);
  const { q, retired } = filter;
  const paged = usePaged(['templates', filter], async (paging) => {
    const list = retired ? listRetiredTemplates : listTemplates;
    const { items, total } = await list(backend.request, { q, sort: 'new', ...paging });
    return { items: items.map((template) => ({ ...template, published: !retired })), total };
  });
  return (
    <>
      <PublishForm onPublished={() => setFilter(EVERYTHING)} />
      <search className="flex flex-wrap items-end gap-3">
        <SearchBox value={q} onChange={(words) => setFilter({ ...filter, q: words })} />
        <Tick
          label="Retired"
          checked={retired}
          onChange={({ target }) => setFilter({ ...filter, retired: target.checked })}
        />
      </search>
      <PagedList paged={paged} empty="No template matches.">
        {(template) => <TemplateCard template={template} published={template.published} />}
      </PagedList>
    </>
  );
}
