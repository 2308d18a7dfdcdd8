import { listRequests } from '@junk-journal/backend-client';
import { usePaged } from '../../lib/server-data';
import { backend } from '../../lib/session';
import { PagedList } from '../ui/PagedList';
import { RequestCard } from './RequestCard';

export function RequestsArea() {
  const paged = usePaged(['requests'], (paging) => listRequests(backend.request, paging));
  return (
    <PagedList paged={paged} empty="Nobody has requested a feature yet.">
      {(request) => <RequestCard request={request} />}
    </PagedList>
  );
}
