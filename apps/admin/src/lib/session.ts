import { createBackend } from '@junk-journal/backend-client';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const API = '/api';

/** Kept for this tab alone, apart from the app's own session. */
export const useToken = create(
  persist<{ token: string | null }>(() => ({ token: null }), {
    name: 'curator',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

const forgetToken = () => useToken.setState({ token: null });

export const backend = createBackend({
  baseUrl: API,
  getToken: () => useToken.getState().token,
  onUnauthorized: forgetToken,
});

export const signOut = (): Promise<void> => backend.signOut().finally(forgetToken);
