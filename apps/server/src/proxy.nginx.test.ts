import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { formWithFile } from '@junk-journal/backend-client';
import { execa } from 'execa';
import getPort from 'get-port';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { buildApp } from './app';
import { MAX_PICTURE_BYTES } from './lib/pictures';
import { readSettings } from './settings';
import { sampleCanvas } from './testing/samples';
import { openTestDatabase } from './testing/test-database';
import { TEST_PASSWORD } from './testing/test-server';

const host = '127.0.0.1';
let folder, app, nginx, plainPort, port, ca;

/** The shipped configuration, with only its ports and paths changed. */
async function writeConfiguration() {
  const site = (await readFile(new URL('../../../docker/nginx/site.conf', import.meta.url), 'utf8'))
    .replace('server:4000', `${host}:${app.server.address().port}`)
    .replace('listen 80', `listen ${host}:${plainPort}`)
    .replace('listen 443', `listen ${host}:${port}`)
    .replace(/\/etc\/nginx\/tls|\/var\/log\/nginx/g, folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  const main = `daemon off; pid nginx.pid; events {} http { access_log off; ${scratch.join(' ')} ${site} }`;
  await writeFile(join(folder, 'nginx.conf'), main);
}

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'junk-journal-'));
  // Started by root, nginx's workers run as another user.
  await chmod(folder, 0o755);
  const settings = readSettings({ INIT_CWD: folder, WEB_DIR: 'none', ADMIN_DIR: 'none', TRUST_PROXY: host });
  app = await buildApp(
    { ...settings, drawAhead: false, passwordCost: 4, signInsPerMinute: 2 },
    await openTestDatabase(),
  );
  await app.listen({ host, port: 0 });

  const inFolder = execa({ cwd: folder });
  await inFolder`openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=journal -addext subjectAltName=IP:${host} -keyout privkey.pem -out fullchain.pem`;
  ca = await readFile(join(folder, 'fullchain.pem'));
  [plainPort, port] = [await getPort({ host }), await getPort({ host })];
  await writeConfiguration();
  const flags = ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'];
  await inFolder(process.env.TEST_NGINX, [...flags, '-t']);
  nginx = inFolder(process.env.TEST_NGINX, flags, { reject: false });
  await vi.waitFor(() => overTls('/api/health'), { timeout: 60_000 });
});
afterAll(async () => {
  nginx?.kill();
  await nginx;
  await app.close();
  await rm(folder, { recursive: true });
});

async function overTls(path, { body, headers, ...options } = {}) {
  const method = body ? 'POST' : 'GET';
  const [reply] = await once(
    request({ host, port, ca, path, method, headers, agent: false, ...options }).end(body),
    'response',
  );
  return { status: reply.statusCode, headers: reply.headers, json: JSON.parse(await text(reply)) };
}

const postJson = (path, fields, headers) =>
  overTls(path, {
    body: JSON.stringify(fields),
    headers: { 'content-type': 'application/json', ...headers },
  });

describe('behind nginx', () => {
  it('plain HTTP is sent to HTTPS, which is remembered and has no old versions', async () => {
    const plain = await fetch(`http://${host}:${plainPort}/page/1?a=b`, { redirect: 'manual' });
    expect([plain.status, plain.headers.get('location')]).toEqual([308, `https://${host}/page/1?a=b`]);
    const { status, headers } = await overTls('/api/health');
    expect([status, headers['strict-transport-security'], headers.server]).toEqual([
      200,
      'max-age=31536000',
      'nginx',
    ]);
    const old = { minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT@SECLEVEL=0' };
    await expect(overTls('/api/health', old)).rejects.toThrow('alert protocol version');
  });

  it('the largest picture gets through, and a larger one is refused in words that the app can show', async () => {
    const { token } = (
      await postJson('/api/auth/sign-up', { email: 'a@example.com', password: TEST_PASSWORD })
    ).json;
    const padded = Buffer.concat([await sampleCanvas().jpeg().toBuffer()], MAX_PICTURE_BYTES);
    const form = new Response(formWithFile(padded));
    const headers = { authorization: `Bearer ${token}`, 'content-type': form.headers.get('content-type') };
    expect(
      (await overTls('/api/media', { headers, body: Buffer.from(await form.arrayBuffer()) })).status,
    ).toBe(200);
    const tooLarge = await overTls('/api/media', {
      headers: { ...headers, 'content-length': 2 * MAX_PICTURE_BYTES },
      body: 'x',
    });
    expect([tooLarge.status, tooLarge.json.message]).toEqual([
      413,
      `A picture can be up to ${MAX_PICTURE_BYTES / 1e6} MB`,
    ]);
  });

  it('a client cannot choose the address that its sign-in attempts count against', async () => {
    const statuses = [];
    for (const claimed of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
      const guess = { email: 'b@example.com', password: 'a guess' };
      statuses.push((await postJson('/api/auth/sign-in', guess, { 'x-forwarded-for': claimed })).status);
    }
    expect(statuses).toEqual([401, 401, 429]);
  });

  it('a search is not logged', async () => {
    await overTls('/api/assets?q=heartache');
    const log = () => readFile(join(folder, 'access.log'), 'utf8');
    await vi.waitUntil(async () => (await log()).includes('/api/assets'), { timeout: 60_000 });
    expect(await log()).not.toContain('heartache');
  });
});
