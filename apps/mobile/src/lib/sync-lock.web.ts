import type { OutboxParts } from '@junk-journal/outbox';

export const syncLockFor =
  (accountId: string): OutboxParts['exclusively'] =>
  async (pass) =>
    navigator.locks.request(`sync-${accountId}`, pass);
