import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createRequester } from './request';

// The path names the status to answer with.
const server = createServer(({ url, headers }, response) => {
  if (url === '/never') return;
  response.writeHead(Number(url.slice(1)), { 'content-type': 'application/json' });
  response.end(JSON.stringify({ code: 'scripted', message: headers.authorization ?? 'No token' }));
});
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

function callerWith(options = {}) {
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const request = createRequester({ baseUrl, getToken: () => 'abc', onUnauthorized() {}, ...options });
  return (path, call = {}) => request({ method: 'GET', path, ...call });
}

it('sends the token, and checks the reply', async () => {
  const call = callerWith();
  expect(await call('/200', { reply: z.object({ message: z.string() }) })).toEqual({ message: 'Bearer abc' });
  await expect(call('/200', { reply: z.object({ key: z.string() }) })).rejects.toMatchObject({
    kind: 'server',
  });
});

it('tells a refusal from a fault and from no answer', async () => {
  await expect(callerWith()('/409')).rejects.toMatchObject({ kind: 'refused', code: 'scripted' });
  await expect(callerWith()('/503')).rejects.toMatchObject({ kind: 'server' });
  await expect(callerWith({ timeoutMs: 20 })('/never')).rejects.toMatchObject({ kind: 'offline' });
});

it('names the token that a 401 ended, and takes a wrong password for a refusal', async () => {
  const onUnauthorized = vi.fn();
  const call = callerWith({ onUnauthorized });
  await expect(call('/401', { anonymous: true })).rejects.toMatchObject({
    kind: 'refused',
    message: 'No token',
  });
  await expect(call('/401')).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(onUnauthorized.mock.calls).toEqual([['abc']]);
});
