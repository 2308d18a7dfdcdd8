import { randomUUID } from 'node:crypto';
import { failureOf, formWithFile } from '@junk-journal/backend-client';
import { DeviceStore, memoryShelf, memoryStorage, type DeviceStoreParts } from '@junk-journal/device-store';
import { createOutbox, type OutboxParts } from '@junk-journal/outbox';
import { mediaReplySchema, pullReplySchema, pushReplySchema } from '@junk-journal/records';
import type { z } from 'zod';
import { sha256 } from '../lib/hash';
import type { Caller } from './test-server';

/** The outbox's transport, straight into the server's routes. */
export function backendOver(call: Caller): OutboxParts['backend'] {
  async function request<Reply>(schema: z.ZodType<Reply>, ...args: Parameters<Caller>): Promise<Reply> {
    const response = await call(...args);
    if (response.statusCode !== 200) throw failureOf(response.statusCode, response.json(), true);
    return schema.parse(response.json());
  }
  return {
    push: (changes, timezone) => request(pushReplySchema, 'POST', '/sync', { changes, timezone }),
    pull: (since) => request(pullReplySchema, 'GET', `/sync?since=${since}`),
    pullDay: (date) => request(pullReplySchema, 'GET', `/sync/days/${date}`),
    uploadMedia: async (file, key) =>
      (await request(mediaReplySchema, 'POST', `/media?key=${key}`, formWithFile(file))).key,
  };
}

/** The real device store and outbox, without screens or timers. */
export async function openTestDevice(backend: OutboxParts['backend'], parts: Partial<DeviceStoreParts> = {}) {
  const store = await DeviceStore.open({
    storage: memoryStorage(),
    shelf: memoryShelf(),
    newId: randomUUID,
    sha256: async (bytes) => sha256(bytes),
    ...parts,
  });
  const told = { keptBothOn: [] as string[], spared: 0 };
  const outbox = createOutbox({
    store,
    backend,
    fileOf: (key) => store.pictures.read(key),
    onKeptBoth: (holderIds) => told.keptBothOn.push(...holderIds),
    onSpared: () => told.spared++,
  });
  return {
    store,
    outbox,
    told,
    /** Rejects unless a whole pass gets through. */
    async sync(): Promise<void> {
      await outbox.syncNow();
      const { status, trouble } = outbox.state.getState();
      if (status === 'offline') throw new Error(`The sync failed: ${trouble}`);
    },
  };
}
