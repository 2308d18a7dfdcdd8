import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildApp } from './app';
import { openEmbedded } from './db/embedded';
import { readSettings } from './settings';
import { TEST_PASSWORD } from './testing/test-server';

const SCRIPT = 'console.log("hello");'.repeat(500);
const FILES = {
  'web/index.html': 'the app',
  'web/_expo/static/entry-1a2b.js': SCRIPT,
  'admin/index.html': 'the admin area',
};

let folder, settings, app;
const start = async () => buildApp(settings, await openEmbedded(settings.dataDir));
const get = (url, headers) => app.inject({ url, headers });
const post = (url, payload) => app.inject({ method: 'POST', url, payload });

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'junk-journal-'));
  for (const [name, text] of Object.entries(FILES)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), text);
  }
  const sites = {
    WEB_DIR: 'web',
    ADMIN_DIR: 'admin',
    EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example/1',
  };
  settings = { ...readSettings({ INIT_CWD: folder, ...sites }), passwordCost: 4 };
  app = await start();
});
afterAll(async () => {
  await app.close();
  await rm(folder, { recursive: true });
});

describe('a normal start', () => {
  it('serves both sites at any screen’s address, and scripts compressed and cached for good', async () => {
    const screens = {
      '/': 'the app',
      '/page/1?x=a.b': 'the app',
      '/admin': 'the admin area',
      '/admin/assets/new': 'the admin area',
    };
    for (const [url, text] of Object.entries(screens)) {
      const { body, headers } = await get(url);
      expect([body, headers['cache-control']]).toEqual([text, 'no-cache']);
    }
    const script = await get('/_expo/static/entry-1a2b.js', { 'accept-encoding': 'gzip' });
    expect(gunzipSync(script.rawPayload).toString()).toBe(SCRIPT);
    expect(script.headers['cache-control']).toContain('immutable');
    for (const url of ['/_expo/static/gone.js', '/api/gone']) expect((await get(url)).statusCode).toBe(404);
  });

  it('lets the app reach only itself and its crash reports, and lets data run nothing', async () => {
    const policyOf = async (url) => (await get(url)).headers['content-security-policy'].split(';');
    for (const url of ['/', '/page/1', '/_expo/static/entry-1a2b.js']) {
      expect(await policyOf(url)).toContain("script-src 'self' 'wasm-unsafe-eval'");
      expect(await policyOf(url)).toContain("connect-src 'self' blob: data: https://sentry.example");
    }
    for (const url of ['/admin', '/admin/assets/new']) {
      expect(await policyOf(url)).toContain("default-src 'self'");
      expect((await policyOf(url)).join()).not.toMatch(/unsafe|sentry/);
    }
    for (const url of ['/api/health', `/api/media/${'0'.repeat(64)}`])
      expect(await policyOf(url)).toContain("default-src 'none'");
  });

  it('describes its API, which has no switches and admits no other origin', async () => {
    const { paths } = (await get('/api/openapi.json')).json();
    expect(paths['/api/sync'].post.security).toEqual([{ bearer: [] }]);
    expect(
      (await app.inject({ method: 'PUT', url: '/api/stand-in/failure', payload: { failure: '500' } }))
        .statusCode,
    ).toBe(404);
    const health = await get('/api/health', { origin: 'https://elsewhere.example' });
    expect([health.statusCode, health.headers['access-control-allow-origin']]).toEqual([200, undefined]);
  });

  it('keeps its data folder to itself, and its accounts over a restart', async () => {
    const { token } = (
      await post('/api/auth/sign-up', { email: 'kept@example.com', password: TEST_PASSWORD })
    ).json();
    await expect(start()).rejects.toThrow('Another process is using the data folder');
    await app.close();
    app = await start();
    expect((await get('/api/sync', { authorization: `Bearer ${token}` })).json().user.email).toBe(
      'kept@example.com',
    );
  });

  it('limits sign-in attempts', async () => {
    const attempts = Array.from({ length: settings.signInsPerMinute + 1 }, () =>
      post('/api/auth/sign-in', { email: 'kept@example.com', password: 'a guess' }),
    );
    const codes = (await Promise.all(attempts)).map((response) => response.json().code);
    expect(codes.filter((code) => code === 'too-many-attempts')).toHaveLength(1);
  });
});
