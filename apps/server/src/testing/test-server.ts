import { randomUUID } from 'node:crypto';
import type { Session, User } from '@junk-journal/records';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { readSettings, type Settings } from '../settings';
import { buildStandIn } from '../stand-in/build';
import { openTestDatabase } from './test-database';

export const TEST_PASSWORD = 'washi tape and glue';

/** Calls a path below /api, with a JSON or FormData body. */
export type Caller = (
  method: InjectOptions['method'],
  path: string,
  body?: InjectOptions['payload'],
) => Promise<LightMyRequestResponse>;

export interface TestAccount extends Session {
  call: Caller;
}

export interface TestServer {
  app: FastifyInstance;
  /** As nobody. */
  call: Caller;
  callerWith(token: string): Caller;
  /** A new account. Tests that each make their own can share one server. */
  signUp(standing?: Partial<Pick<User, 'isPremium' | 'premiumUntil' | 'isCurator'>>): Promise<TestAccount>;
  close(): Promise<void>;
}

/** The stand-in on an empty database, for route tests. Start one a file. */
export async function startTestServer(settings: Partial<Settings> = {}): Promise<TestServer> {
  const noSites = { WEB_DIR: randomUUID(), ADMIN_DIR: randomUUID() };
  const app = await buildStandIn({ ...readSettings(noSites), ...settings }, await openTestDatabase());
  const callerWith =
    (token?: string): Caller =>
    (method, path, payload) =>
      app.inject({
        method,
        url: `/api${path}`,
        payload,
        headers: token ? { authorization: `Bearer ${token}` } : {},
      });
  const call = callerWith();

  return {
    app,
    call,
    callerWith,
    async signUp(standing) {
      const email = `${randomUUID()}@example.com`;
      const { token, user } = (
        await call('POST', '/auth/sign-up', { email, password: TEST_PASSWORD })
      ).json<Session>();
      return {
        token,
        user: standing ? (await call('PUT', '/stand-in/account', { email, ...standing })).json<User>() : user,
        call: callerWith(token),
      };
    },
    close: () => app.close(),
  };
}
