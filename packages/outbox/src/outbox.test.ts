import { createHash, randomUUID } from 'node:crypto';
import { BackendFailure } from '@junk-journal/backend-client';
import { DeviceStore, memoryShelf, memoryStorage } from '@junk-journal/device-store';
import { adding, freshTracking } from '@junk-journal/rules';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { firstBatch } from './batches';
import { COMMIT_DELAY_MS, createOutbox, POLL_MS } from './outbox';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const wait = (ms) => vi.advanceTimersByTimeAsync(ms);
const folder = (name = 'Tapes') => adding('folder', { ...freshTracking(randomUUID()), name, position: 1 });
const ACCEPTED = { refused: [], keptBothOn: [], missingMedia: [] };

/** Merging is the server's part, and is tested there: this one accepts everything and has nothing. */
async function started() {
  const sha256 = async (bytes) => createHash('sha256').update(bytes).digest('hex');
  const store = await DeviceStore.open({
    storage: memoryStorage(),
    shelf: memoryShelf(),
    newId: randomUUID,
    sha256,
  });
  const backend = {
    push: vi.fn(async () => ACCEPTED),
    pull: vi.fn(async () => ({ rows: [], gone: [], cursor: 1, more: false, user: {} })),
    uploadMedia: vi.fn(async (_, key) => key),
  };
  const outbox = createOutbox({ store, backend, fileOf: (key) => store.pictures.read(key) });
  outbox.start();
  await wait(0);
  return { store, backend, outbox, state: outbox.state.getState };
}

describe('the outbox', () => {
  it('sends a burst of commits as one push, and polls only in the foreground', async () => {
    const { store, backend, outbox, state } = await started();
    await store.commit([folder()]);
    await store.commit([folder()]);
    expect(state().status).toBe('syncing');
    await wait(COMMIT_DELAY_MS);
    expect(backend.push.mock.calls.map(([changes]) => changes.length)).toEqual([2]);
    expect(state().status).toBe('saved');

    backend.pull.mockClear();
    await wait(3 * POLL_MS);
    expect(backend.pull).toHaveBeenCalledTimes(3);
    outbox.setForeground(false);
    await wait(10 * POLL_MS);
    expect(backend.pull).toHaveBeenCalledTimes(4);
  });

  it('backs off from 5 s to 10 min, and tries at once when the network is back', async () => {
    const { store, backend, outbox, state } = await started();
    const tries = [];
    backend.push.mockImplementation(async () => {
      tries.push(Date.now() / 1000);
      throw new BackendFailure('offline');
    });
    await store.commit([folder()]);
    await wait(1_900_000);
    expect(tries.slice(1).map((at, before) => Math.round(at - tries[before]))).toEqual([
      5, 10, 20, 40, 80, 160, 320, 600, 600,
    ]);
    expect(state()).toMatchObject({ status: 'offline', trouble: null });

    backend.push.mockResolvedValue(ACCEPTED);
    outbox.setOnline(true);
    await wait(0);
    expect([state().status, store.snapshot.queue]).toEqual(['saved', []]);
  });

  it('asks for the next page while storing one, and asks again if it pushes in between', async () => {
    const { store, backend, outbox } = await started();
    const asked = [];
    backend.pull.mockImplementation(async (since) => {
      asked.push({ since, stored: store.cursor, pushes: backend.push.mock.calls.length });
      if (asked.length === 2) void store.commit([folder()]);
      return { rows: [], gone: [], cursor: since + 1, more: since === 1, user: {} };
    });
    await outbox.syncNow();
    expect(asked).toEqual([
      { since: 1, stored: 1, pushes: 0 },
      { since: 2, stored: 1, pushes: 0 },
      { since: 2, stored: 2, pushes: 1 },
    ]);
    expect([store.cursor, store.snapshot.queue]).toEqual([3, []]);
  });

  it('keeps an accepted change until a whole pull has followed it', async () => {
    const { store, backend, outbox } = await started();
    backend.pull.mockResolvedValueOnce({ rows: [], gone: [], cursor: 2, more: true, user: {} });
    backend.pull.mockRejectedValueOnce(new BackendFailure('server'));
    await store.commit([folder()]);
    await outbox.syncNow();
    expect(store.snapshot.queue).toHaveLength(1);
    await outbox.syncNow();
    expect([store.snapshot.queue, backend.push.mock.calls.length]).toEqual([[], 1]);
  });

  it('shows a 4xx and does not retry it', async () => {
    const { store, backend, state } = await started();
    backend.push.mockRejectedValue(new BackendFailure('refused', 'forbidden', 'Not from here'));
    await store.commit([folder()]);
    await wait(3_600_000);
    expect([state().trouble, backend.push.mock.calls.length, store.snapshot.queue.length]).toEqual([
      'Not from here',
      1,
      1,
    ]);
  });

  it('holds only the change that a whole push is refused for', async () => {
    const { store, backend, outbox } = await started();
    backend.push.mockImplementation(async (changes) => {
      if (changes.some(({ body }) => body.record.name === 'Huge'))
        throw new BackendFailure('refused', 'too-large', 'Too large');
      return ACCEPTED;
    });
    await store.commit(['One', 'Two', 'Huge', 'Four', 'Five'].map((name) => folder(name)));
    await outbox.syncNow();
    expect(store.snapshot.queue).toMatchObject([
      { change: { body: { record: { name: 'Huge' } } }, refusal: { message: 'Too large' } },
    ]);
  });

  it('retries a failed upload by itself and a refused one on request, holding up no other', async () => {
    const { store, backend, outbox, state } = await started();
    backend.uploadMedia.mockRejectedValueOnce(new BackendFailure('offline'));
    backend.uploadMedia.mockRejectedValueOnce(new BackendFailure('refused', 'storage-limit', 'No room'));
    const keys = [];
    for (const byte of [1, 2, 3]) keys.push(await store.pictures.keep(Uint8Array.of(byte)));
    await wait(COMMIT_DELAY_MS);
    expect([...state().failedUploads.keys()]).toEqual(keys.slice(0, 2));
    await wait(3_600_000);
    expect([...state().failedUploads]).toMatchObject([[keys[1], { message: 'No room' }]]);
    await outbox.retryUpload(keys[1]);
    expect([state().failedUploads.size, store.pictures.state.getState().awaitingUpload.size]).toEqual([0, 0]);
  });

  it('stores no late reply and sends nothing more once stopped', async () => {
    const { store, backend, outbox } = await started();
    backend.pull.mockImplementation(async () => {
      outbox.stop();
      return { rows: [], gone: [], cursor: 9, more: true, user: {} };
    });
    await outbox.syncNow();
    await store.commit([folder()]);
    await wait(3_600_000);
    expect([store.cursor, backend.push.mock.calls.length, backend.pull.mock.calls.length]).toEqual([1, 0, 2]);
  });

  it('batches by size and by count, and never leaves a large change behind', () => {
    const changes = (count, length) => Array.from({ length: count }, () => ({ body: 'x'.repeat(length) }));
    expect(firstBatch(changes(9, 300), 1000)).toHaveLength(3);
    expect(firstBatch(changes(2, 5000), 1000)).toHaveLength(1);
    expect(firstBatch(changes(900, 1), 1e6)).toHaveLength(500);
  });
});
