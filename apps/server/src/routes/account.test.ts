import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { colourCover, freshJournal } from '@junk-journal/rules';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { media, syncedRows } from '../db/schema';
import { setCurator } from '../services/curators';
import { mediaFolder } from '../services/media';
import { mailResetCode } from '../services/password-reset';
import { startTestServer, TEST_PASSWORD } from '../testing/test-server';

const inbox = [];
const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  async onData(stream, { envelope }, done) {
    inbox.push({ to: envelope.rcptTo[0].address, code: /code is (\d{6})/.exec(await text(stream))[1] });
    done();
  },
});

let server;
beforeAll(async () => {
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  server = await startTestServer({ smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}` });
});
afterAll(async () => {
  await server.close();
  smtp.close();
});
afterEach(() => vi.useRealTimers());

describe('password reset', () => {
  const password = 'a brand new one';
  const reset = (email, code) => server.call('POST', '/auth/reset', { email, code, password });
  const mailTo = (email) => inbox.filter(({ to }) => to === email);

  async function codeFor(email) {
    await server.call('POST', '/auth/reset-code', { email: ` ${email.toUpperCase()}` });
    return vi.waitUntil(() => mailTo(email)[0]?.code, { timeout: 30_000 });
  }

  it('works once, and signs the other devices out', async () => {
    const { user, call } = await server.signUp();
    const code = await codeFor(user.email);
    expect((await reset(user.email, `${code.slice(0, 3)} ${code.slice(3)} `)).json().user.id).toBe(user.id);
    expect((await reset(user.email, code)).statusCode).toBe(400);
    expect((await call('GET', '/subscription')).statusCode).toBe(401);
    expect((await server.call('POST', '/auth/sign-in', { email: user.email, password })).statusCode).toBe(
      200,
    );
  });

  it('ends after five wrong tries', async () => {
    const { user } = await server.signUp();
    const code = await codeFor(user.email);
    await Promise.all(
      Array.from({ length: 5 }, () => reset(user.email, code === '000000' ? '000001' : '000000')),
    );
    expect((await reset(user.email, code)).statusCode).toBe(400);
  });

  it('ends after fifteen minutes', async () => {
    const { user } = await server.signUp();
    const code = await codeFor(user.email);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 15 * 60_000 });
    expect((await reset(user.email, code)).statusCode).toBe(400);
  });

  it('sends five codes a day at most, and answers a stranger as it does a user', async () => {
    const { user } = await server.signUp();
    for (let asked = 0; asked < 7; asked++)
      await mailResetCode(server.app.db, server.app.settings, user.email);
    expect(mailTo(user.email)).toHaveLength(5);
    expect((await server.call('POST', '/auth/reset-code', { email: 'nobody@example.com' })).statusCode).toBe(
      204,
    );
  });
});

it('deletes an account with its journals and pictures, given its password', async () => {
  const { db, settings } = server.app;
  const { user, call } = await server.signUp();
  const record = freshJournal({
    id: randomUUID(),
    ownerId: user.id,
    title: 'Rome',
    ...colourCover('#aabbcc'),
  });
  const envelope = {
    id: randomUUID(),
    pageId: null,
    op: 'upsert',
    attempts: 0,
    version: 1,
    device: randomUUID(),
    seen: 0,
  };
  await call('POST', '/sync', {
    changes: [
      {
        ...envelope,
        at: record.createdAt,
        entity: 'journal',
        entityId: record.id,
        body: { type: 'add', record },
      },
    ],
  });
  const form = new FormData();
  form.append(
    'file',
    new Blob([
      await sharp({ create: { width: 4, height: 4, channels: 3, background: 'pink' } })
        .png()
        .toBuffer(),
    ]),
  );
  await call('POST', '/media', form);
  const held = async () => [
    await db.$count(syncedRows, eq(syncedRows.ownerId, user.id)),
    await db.$count(media, eq(media.ownerId, user.id)),
    existsSync(mediaFolder(settings, user.id)),
  ];

  expect((await call('DELETE', '/account', { password: 'not it' })).statusCode).toBe(403);
  expect(await held()).toEqual([1, 1, true]);
  expect((await call('DELETE', '/account', { password: TEST_PASSWORD })).statusCode).toBe(204);
  expect(await held()).toEqual([0, 0, false]);
  expect((await call('GET', '/subscription')).statusCode).toBe(401);
});

it('makes a curator of an account that exists, and of no bare address', async () => {
  const { user, call } = await server.signUp();
  await expect(setCurator(server.app.db, 'later@example.com', true)).rejects.toThrow('No account');
  await setCurator(server.app.db, user.email.toUpperCase(), true);
  expect((await call('GET', '/curator/assets')).statusCode).toBe(200);
});
