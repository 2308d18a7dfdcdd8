import { setRequestStatus } from '@junk-journal/backend-client';
import { REQUEST_STATUSES, type FeatureRequest, type RequestStatus } from '@junk-journal/records';
import { useMutation } from '@tanstack/react-query';
import { backend } from '../../lib/session';
import { Failure } from '../ui/Failure';
import { Labelled } from '../ui/Labelled';

interface RequestCardProps {
  request: FeatureRequest;
}

export function RequestCard({ request }: RequestCardProps) {
  const { mutate, error, isPending } = useMutation({
    mutationFn: (status: RequestStatus) => setRequestStatus(backend.request, request.id, status),
  });
  return (
    <>
      <h2 className="font-semibold">{request.title}</h2>
      <p className="grow text-sm whitespace-pre-line text-soft">{request.body}</p>
      <p className="text-sm tabular-nums">Votes: {request.voteCount}</p>
      <div>
        <Labelled label="Status">
          <select
            value={request.status}
            disabled={isPending}
            className="control"
            onChange={({ target }) => mutate(target.value as RequestStatus)}
          >
            {REQUEST_STATUSES.map((status) => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </Labelled>
      </div>
      <Failure error={error} />
    </>
  );
}
