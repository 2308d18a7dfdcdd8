import { useEffect } from 'react';
import { useSession } from '@/stores/session';
import { startSync } from '@/stores/sync';
import { SaveFailureBanner } from './SaveFailureBanner';

export function SyncService() {
  const token = useSession((session) => session.token);
  useEffect(() => (token ? startSync(token) : undefined), [token]);
  return <SaveFailureBanner />;
}
