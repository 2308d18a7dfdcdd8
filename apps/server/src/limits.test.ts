import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { formWithFile } from '@junk-journal/backend-client';
import { LIMITS } from '@junk-journal/records';
import { adding } from '@junk-journal/rules';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildApp } from './app';
import { attempts } from './db/schema';
import { sendMail } from './lib/mail';
import { safeToLog } from './lib/problems';
import { forgetOldAttempts } from './services/attempts';
import { readSettings } from './settings';
import { sampleCanvas, sampleText } from './testing/samples';
import { startTestServer } from './testing/test-server';
import { twoDevices } from './testing/two-devices';

let server;
beforeAll(async () => void (server = await startTestServer({ mediaBytesPerAccount: 2000 })));
afterAll(() => server.close());

const refusalIn = (reply) => [reply.statusCode, reply.json().message];

/** A small file whose header claims any size. */
async function pngClaiming(side) {
  const bytes = await sampleCanvas().png().toBuffer();
  bytes.writeUInt32BE(side, 16);
  bytes.writeUInt32BE(side, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

describe('input past a limit is refused with the limit', () => {
  it('in a body, a push and a listing', async () => {
    const { call } = await server.signUp();
    const changes = Array.from({ length: LIMITS.changesPerPush + 1 }, () => ({ id: randomUUID() }));
    const cases = [
      [['POST', '/requests', { title: 'x'.repeat(1_100_000) }], 413, 'up to 1 MB'],
      [['POST', '/sync', { changes: [], timezone: 'x'.repeat(LIMITS.pushBytes) }], 413, 'up to 2 MB'],
      [['POST', '/sync', { changes }], 400, '500'],
      [['GET', '/assets?limit=201'], 400, '200'],
      [['GET', `/templates?q=${'x'.repeat(201)}`], 400, '200'],
      [['POST', '/auth/sign-in', { email: 'a@example.com', password: 'x'.repeat(201) }], 400, '200'],
    ];
    for (const [request, status, limit] of cases)
      expect(refusalIn(await call(...request))).toEqual([status, expect.stringContaining(limit)]);
  });

  it('in a text and a stroke, while one at the limit is taken', async () => {
    const { a, page } = await twoDevices(server);
    const text = (length) => sampleText(page.id, 'x'.repeat(length));
    const stroke = (length) => {
      const points = Array.from({ length }, () => [1, 1, 1]);
      const payload = { brush: 'pen', colour: '#000000', size: 4, opacity: 1, seed: 1, breaks: [], points };
      return { ...text(0), kind: 'stroke', payload };
    };
    const elements = [0, 1].flatMap((over) => [
      text(LIMITS.textLength + over),
      stroke(LIMITS.strokePoints + over),
    ]);
    await a.store.commit(elements.map((element) => adding('element', element)));
    await a.sync();
    expect(a.store.snapshot.queue.map(({ change, refusal }) => [change.entityId, refusal.message])).toEqual(
      elements.slice(2).map(({ id }) => [id, expect.stringContaining('5000')]),
    );
  });

  it('in a picture’s pixels, before any is decoded, and in an account’s pictures', async () => {
    const { call } = await server.signUp();
    const upload = async (bytes) => call('POST', '/media', formWithFile(await bytes));
    expect(refusalIn(await upload(pngClaiming(60_000)))).toEqual([
      413,
      expect.stringContaining('120 megapixels'),
    ]);
    expect((await upload(sampleCanvas().png().toBuffer())).statusCode).toBe(200);
    expect(refusalIn(await upload(sampleCanvas('#123456', 2000, 2000).png().toBuffer()))).toEqual([
      413,
      expect.stringContaining('no room'),
    ]);
  });
});

describe('sign-in attempts', () => {
  const PROXY = '127.0.0.2';
  let apps;
  beforeAll(async () => {
    const settings = { ...server.app.settings, signInsPerMinute: 3, trustedProxies: [PROXY] };
    const shared = { db: server.app.db, close: async () => undefined };
    apps = [await buildApp(settings, shared), await buildApp(settings, shared)];
  });
  afterAll(() => Promise.all(apps.map((app) => app.close())));

  /** The statuses of one guess for each header, sent to the two servers in turn. */
  async function guesses(remoteAddress, forwardedFor) {
    const statuses = [];
    for (const [turn, header] of forwardedFor.entries()) {
      const payload = { email: 'a@example.com', password: 'a guess' };
      const headers = { 'x-forwarded-for': header };
      const request = { method: 'POST', url: '/api/auth/sign-in', payload, headers, remoteAddress };
      statuses.push((await apps[turn % 2].inject(request)).statusCode);
    }
    return statuses;
  }
  const four = (headerFor) => [1, 2, 3, 4].map(headerFor);

  it('are counted for each client of a trusted proxy, whatever the client adds to the header', async () => {
    expect(
      await guesses(
        PROXY,
        four((n) => `192.0.2.${n}`),
      ),
    ).toEqual([401, 401, 401, 401]);
    expect(
      await guesses(
        PROXY,
        four((n) => `192.0.2.${n}, 192.0.2.50`),
      ),
    ).toEqual([401, 401, 401, 429]);
    expect(
      await guesses(
        PROXY,
        four((n) => `2001:db8::${n}`),
      ),
    ).toEqual([401, 401, 401, 429]);
  });

  it('believe no other sender’s header, and start afresh after a minute', async () => {
    expect(
      await guesses(
        '192.0.2.60',
        four((n) => `198.51.100.${n}`),
      ),
    ).toEqual([401, 401, 401, 429]);
    const age = () => server.app.db.update(attempts).set({ endsAt: new Date(0) });
    await age();
    expect(await guesses('192.0.2.60', four(String))).toEqual([401, 401, 401, 429]);
    await age();
    await forgetOldAttempts(server.app.db);
    expect(await server.app.db.$count(attempts)).toBe(0);
  });
});

describe('the log', () => {
  it('gets a failed query without its values', async () => {
    const error = await server.app.db.execute(sql`select ${'dear diary'}::uuid`).catch((failure) => failure);
    expect(error.message).toContain('dear diary');
    expect(safeToLog(error)).toEqual({ message: 'A query failed with code 22P02', query: 'select $1::uuid' });
  });

  it('gets no reset code in production', async () => {
    const mail = { to: 'a@example.com', subject: 'Code', text: '123456' };
    await expect(sendMail(readSettings({ NODE_ENV: 'production' }), mail)).rejects.toThrow(
      'SMTP_URL is not set',
    );
  });
});
