import { BackendFailure } from '@junk-journal/backend-client';
import { DeviceStore, memoryShelf, memoryStorage } from '@junk-journal/device-store';
import { waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { newId } from '@/lib/ids';
import { sha256 } from '@/lib/sha256';
import { startSync, useSync } from './sync';

const mockPhone = { store: undefined, folder: 'file:///before', backend: undefined };

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock('@/lib/navigation', () => ({}));
jest.mock('./session', () => ({ backendWith: () => mockPhone.backend, refreshUser: jest.fn() }));
jest.mock('./account', () => ({
  accountId: () => 'account',
  deviceStore: () => mockPhone.store,
  fileShelf: () => ({ uriOf: async (name) => `${mockPhone.folder}/${name}` }),
}));

const until = (check) => waitFor(check, { timeout: 30_000 });

it('uploads a photo that was added offline from where the app’s folder now is, and syncs on waking', async () => {
  const pull = jest.fn().mockRejectedValue(new BackendFailure('offline'));
  const uploadMedia = jest.fn();
  mockPhone.backend = { pull, uploadMedia };
  mockPhone.store = await DeviceStore.open({ storage: memoryStorage(), shelf: memoryShelf(), newId, sha256 });
  const key = await mockPhone.store.pictures.keep(Uint8Array.of(1, 2, 3));
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const stop = startSync('token');
  await until(() => expect(useSync.getState().status).toBe('offline'));

  mockPhone.folder = 'file:///after';
  pull.mockResolvedValue({ rows: [], gone: [], cursor: 1, more: false, user: {} });
  addNetworkStateListener.mock.calls[0][0]({ isConnected: true });
  await until(() => expect(useSync.getState().status).toBe('saved'));
  expect(uploadMedia.mock.calls).toEqual([[expect.objectContaining({ uri: `file:///after/${key}` }), key]]);

  pull.mockClear();
  for (const state of ['background', 'active']) listen.mock.calls[0][1](state);
  await until(() => expect(pull.mock.calls.length).toBeGreaterThanOrEqual(2));
  stop();
});
