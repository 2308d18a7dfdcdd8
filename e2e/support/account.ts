import { createHash, randomUUID } from 'node:crypto';
import { createBackend } from '@junk-journal/backend-client';
import { DeviceStore, memoryShelf, memoryStorage } from '@junk-journal/device-store';
import { LIMITS } from '@junk-journal/records';
import type { Edit } from '@junk-journal/rules';
import { SERVER_URL } from './server';

export const PASSWORD = 'pressed flowers';
export const newEmail = () => `${randomUUID()}@example.com`;

/** A new account, and a device of its own without a screen, to put things on the server and to see what is there. */
export async function createAccount(serverUrl = SERVER_URL) {
  const email = newEmail();
  const session: { token: string | null } = { token: null };
  const backend = createBackend({
    baseUrl: `${serverUrl}/api`,
    getToken: () => session.token,
    onUnauthorized() {},
    timeoutMs: 120_000,
  });
  const { token, user } = await backend.signUp({ email, password: PASSWORD });
  session.token = token;
  const store = await DeviceStore.open({
    storage: memoryStorage(),
    shelf: memoryShelf(),
    newId: randomUUID,
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  });
  const setSwitch = (name: string, body: object) =>
    backend.request({ method: 'PUT', path: `/stand-in/${name}`, body: { email, ...body } });

  /** The device store, brought level with the server. */
  async function onServer() {
    for (let more = true; more;) {
      const reply = await backend.pull(store.cursor);
      await store.absorb(reply);
      more = reply.more;
    }
    return store;
  }

  async function seed(edits: readonly Edit[]) {
    await store.commit(edits);
    const changes = store.snapshot.queue.map(({ change }) => change);
    const batchSize = LIMITS.changesPerPush / 5;
    for (let start = 0; start < changes.length; start += batchSize) {
      const { refused } = await backend.push(changes.slice(start, start + batchSize));
      if (refused[0]) throw new Error(`The server refused a seed: ${refused[0].message}`);
    }
    await onServer();
    await store.drop(changes.map(({ id }) => id));
  }

  return {
    email,
    user,
    backend,
    seed,
    onServer,
    /** A browser profile that is signed in with a session of its own. */
    async storageState() {
      const signedIn = await backend.signIn({ email, password: PASSWORD });
      const localStorage = [
        { name: 'session-token', value: signedIn.token },
        { name: 'user', value: JSON.stringify(signedIn.user) },
      ];
      return { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
    },
    makePremium: (premiumUntil = '2099-01-01T00:00:00.000Z') =>
      setSwitch('account', { isPremium: true, premiumUntil }),
    makeCurator: () => setSwitch('account', { isCurator: true }),
    /** 'timeout', '401', '500', or null for none. */
    failWith: (failure: string | null, path = '/api') => setSwitch('failure', { failure, path }),
  };
}
