import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { readToken, storeToken } from './session-token';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after the first unlock',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

it('keeps the token where a locked phone can read it, until the sign-out', async () => {
  await storeToken('secret');
  expect(await readToken()).toBe('secret');
  expect([...mockKeychain.values()]).toMatchObject([
    { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
  await storeToken(null);
  expect(await readToken()).toBeNull();
});
