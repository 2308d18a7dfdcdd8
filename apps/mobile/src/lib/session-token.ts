import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'session-token';
// iOS can start the app while the phone is locked. A backup restored to another phone signs in afresh.
const KEEPING = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => getItemAsync(KEY);
export const storeToken = (token: string | null): Promise<void> =>
  token ? setItemAsync(KEY, token, KEEPING) : deleteItemAsync(KEY);
