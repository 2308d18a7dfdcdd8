import { BackendFailure } from '@junk-journal/backend-client';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

const isWorthRetrying = (failures: number, error: Error) =>
  failures < 1 && error instanceof BackendFailure && error.kind === 'server';

/** For data that lives on the server. Offline, a query fails at once so that its screen can say so. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: isWorthRetrying, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** Fetches again when the connection or the user comes back. By itself the library hears only a browser's events. */
export function refetchOnReturn(): () => void {
  const listeners = [
    addNetworkStateListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}
