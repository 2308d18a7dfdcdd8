import { createBackend } from '@junk-journal/backend-client';
import { userSchema, type Session, type User } from '@junk-journal/records';
import { hasPremium } from '@junk-journal/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dequal } from 'dequal/lite';
import { create } from 'zustand';
import { addressProblem } from '@/lib/address-problem';
import { reportError } from '@/lib/crash-reports';
import { messageOf } from '@/lib/message-of';
import { joinOtherTabs } from '@/lib/other-tabs';
import { queryClient } from '@/lib/query-client';
import { serverAddress } from '@/lib/server-address';
import { readToken, storeToken } from '@/lib/session-token';
import { deviceStore, openAccount } from './account';

const USER_KEY = 'user';

interface SessionState {
  phase: 'launching' | 'failed' | 'signed-out' | 'signed-in';
  failure: string | null;
  token: string | null;
  /** Stays after a sign-out, to fill in the e-mail address and to let screens leave in peace. */
  user: User | null;
  /** A sign-in lands on Library, and a later launch on Daily. */
  justSignedIn: boolean;
  /** The server ended the session, not the user. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({
  phase: 'launching',
  failure: null,
  token: null,
  user: null,
  justSignedIn: false,
  expired: false,
}));

const otherTabs = joinOtherTabs('session', () => void launch());

export const backendWith = (getToken: () => string | null) =>
  createBackend({
    baseUrl: `${serverAddress}/api`,
    getToken,
    onUnauthorized(failedToken) {
      // A late reply to an older token must not end a newer session.
      if (failedToken === useSession.getState().token) void endSession({ expired: true }).catch(reportError);
    },
  });

export const backend = backendWith(() => useSession.getState().token);

/** Opens the stored session, with no network. */
export async function launch(): Promise<void> {
  useSession.setState({ phase: 'launching', token: null });
  queryClient.clear();
  try {
    const problem = __DEV__ ? undefined : addressProblem(serverAddress);
    if (problem) throw new Error(problem);
    const [token, storedUser] = await Promise.all([readToken(), AsyncStorage.getItem(USER_KEY)]);
    const user = storedUser ? userSchema.parse(JSON.parse(storedUser)) : null;
    if (!token || !user) return useSession.setState({ phase: 'signed-out', user });
    await openAccount(user.id);
    useSession.setState({ phase: 'signed-in', token, user });
  } catch (error) {
    useSession.setState({ phase: 'failed', failure: messageOf(error) });
  }
}

export async function beginSession({ token, user }: Session): Promise<void> {
  await openAccount(user.id);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
  await storeToken(token);
  queryClient.clear();
  useSession.setState({ phase: 'signed-in', token, user, justSignedIn: true, expired: false });
  otherTabs.announce();
}

/** Clears the token alone: unsent work waits for the account's next sign-in. */
async function endSession({ expired }: { expired: boolean }): Promise<void> {
  useSession.setState({ phase: 'signed-out', token: null, expired });
  await storeToken(null);
  otherTabs.announce();
}

/** Signing out works offline too; the server then learns nothing, and the token is gone from here. */
export async function signOut(): Promise<void> {
  backend.signOut().catch(() => undefined);
  await endSession({ expired: false });
}

/** Removes a deleted account from this device. */
export async function forgetAccount(): Promise<void> {
  await endSession({ expired: false });
  await deviceStore().erase();
  await AsyncStorage.removeItem(USER_KEY);
}

/** Takes the server's latest word on the signed-in user. */
export function refreshUser(user: User): void {
  const known = useSession.getState().user;
  if (known?.id !== user.id || dequal(known, user)) return;
  useSession.setState({ user });
  AsyncStorage.setItem(USER_KEY, JSON.stringify(user)).catch(reportError);
}

const isPremiumIn = ({ user }: SessionState) => user !== null && hasPremium(user);

export const isPremium = (): boolean => isPremiumIn(useSession.getState());
export const usePremium = (): boolean => useSession(isPremiumIn);
