import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { purchaseOf } from '../services/receipts';
import { readSettings } from '../settings';
import { startTestServer } from '../testing/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const newReceipt = () => `test-store:${randomUUID()}`;
const verify = (account, receipt) => account.call('POST', '/subscription/verify', { receipt });

it('gives Premium to one account for a receipt, until its period ends', async () => {
  const [buyer, other, receipt] = [await server.signUp(), await server.signUp(), newReceipt()];
  const { user, subscription } = (await verify(buyer, receipt)).json();
  expect(user).toMatchObject({ isPremium: true, premiumUntil: subscription.periodEnd });
  expect((await verify(other, receipt)).statusCode).toBe(409);
  expect((await other.call('GET', '/subscription')).json().user.isPremium).toBe(false);

  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(user.premiumUntil) + 1 });
  expect((await verify(buyer, receipt)).json()).toMatchObject({
    user: { isPremium: false },
    subscription: { status: 'expired' },
  });
});

it('leaves the user free when the receipt is no good', async () => {
  const account = await server.signUp();
  expect((await verify(account, 'made up')).statusCode).toBe(402);
  expect((await account.call('GET', '/subscription')).json()).toMatchObject({
    user: { isPremium: false },
    subscription: null,
  });
});

it.each([
  { HOST: '0.0.0.0' },
  { DATABASE_URL: 'postgres://db/journal' },
  { NODE_ENV: 'production' },
  { TRUST_PROXY: 'loopback' },
])('refuses test store receipts on a server deployed with %o', (environment) =>
  expect(purchaseOf(readSettings(environment), newReceipt())).rejects.toThrow('does not take test store'),
);
