import { createBackend } from '@junk-journal/backend-client';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { sampleCanvas } from '../testing/samples';
import { startTestServer } from '../testing/test-server';

let server, baseUrl;
beforeAll(async () => {
  server = await startTestServer();
  baseUrl = `${await server.app.listen({ host: '127.0.0.1', port: 0 })}/api`;
});
afterAll(() => server.close());

async function client(timeoutMs = 100_000) {
  const { token, user } = await server.signUp();
  const onUnauthorized = vi.fn();
  const backend = createBackend({ baseUrl, getToken: () => token, onUnauthorized, timeoutMs });
  const fail = (failure, path) =>
    server.call('PUT', '/stand-in/failure', { failure, path, email: user.email });
  return { backend, token, user, onUnauthorized, fail };
}

describe('the backend client against the stand-in', () => {
  it('sends and fetches a picture, and tells a missing one from a failure', async () => {
    const { backend, fail } = await client();
    const key = await backend.uploadMedia(await sampleCanvas().png().toBuffer());
    expect(Buffer.from(await backend.downloadMedia(key)).toString('latin1', 1, 4)).toBe('PNG');
    expect(await backend.downloadMedia('0'.repeat(64))).toBeNull();
    await fail('500', '/api/media');
    await expect(backend.downloadMedia(key)).rejects.toMatchObject({ kind: 'server' });
    expect((await backend.pull(0)).rows).toEqual([]);
  });

  it('reports the token of a 401, for the one account that is switched', async () => {
    const [struck, spared] = [await client(), await client()];
    await struck.fail('401');
    await expect(struck.backend.pull(0)).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(struck.onUnauthorized.mock.calls).toEqual([[struck.token]]);
    expect((await spared.backend.pull(0)).user.id).toBe(spared.user.id);
    await struck.fail(null);
    expect((await struck.backend.pull(0)).user.id).toBe(struck.user.id);
  });

  it('takes a wrong password for a refusal and no answer for being offline', async () => {
    const { backend, user, onUnauthorized } = await client();
    const refusal = { kind: 'refused', code: 'wrong-credentials' };
    await expect(backend.signIn({ email: user.email, password: 'wrong' })).rejects.toMatchObject(refusal);
    expect(onUnauthorized).not.toHaveBeenCalled();

    const hasty = await client(200);
    await hasty.fail('timeout');
    await expect(hasty.backend.push([])).rejects.toMatchObject({
      kind: 'offline',
      message: 'Offline — try again',
    });
  });
});
