import { BackendFailure } from '@junk-journal/backend-client';
import { QueryClient } from '@tanstack/react-query';

const isWorthRetrying = (failures: number, error: Error) =>
  failures < 1 && error instanceof BackendFailure && error.kind === 'server';

/** For data that lives on the server. Offline, a query fails at once so that its screen can say so. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: isWorthRetrying, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
