import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sessions } from '../db/schema';
import { startTestServer, TEST_PASSWORD } from '../testing/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const signUp = (email, password) => server.call('POST', '/auth/sign-up', { email, password });
const signIn = (email, password) => server.call('POST', '/auth/sign-in', { email, password });

describe('accounts', () => {
  it('know an address however it is typed, and take it once', async () => {
    const { user } = (await signUp(' Wren@Example.com ', TEST_PASSWORD)).json();
    expect(user).toMatchObject({ email: 'wren@example.com', isPremium: false, isCurator: false });
    expect((await signIn('WREN@example.com', TEST_PASSWORD)).json().user.id).toBe(user.id);
    expect((await signUp('wren@example.com', TEST_PASSWORD)).json().code).toBe('email-taken');
  });

  it('read all of a long password, however its accents are composed', async () => {
    const long = 'café '.repeat(30);
    await signUp('long@example.com', `${long}1`);
    expect((await signIn('long@example.com', `${long}1`.normalize('NFD'))).statusCode).toBe(200);
    expect((await signIn('long@example.com', `${long}2`)).statusCode).toBe(401);
  });

  it('answer alike to a wrong password and an unknown address, and name a bad field', async () => {
    const { user } = await server.signUp();
    expect((await signIn(user.email, 'wrong')).body).toBe((await signIn('nobody@example.com', 'wrong')).body);
    expect((await signUp('short@example.com', 'short')).json().message).toBe(
      'Use at least 8 characters (password)',
    );
  });

  it('store no token, and revoke only the one that signs out', async () => {
    const { user, token, call } = await server.signUp();
    const other = server.callerWith((await signIn(user.email, TEST_PASSWORD)).json().token);
    expect(JSON.stringify(await server.app.db.select().from(sessions))).not.toContain(token);
    expect((await call('POST', '/auth/sign-out')).statusCode).toBe(204);
    expect((await call('GET', '/sync')).statusCode).toBe(401);
    expect((await other('GET', '/sync')).statusCode).toBe(200);
  });
});
