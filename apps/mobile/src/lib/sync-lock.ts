import type { OutboxParts } from '@junk-journal/outbox';

/** A phone runs one copy of the app, which needs no lock. */
export const syncLockFor: (accountId: string) => OutboxParts['exclusively'] = () => undefined;
