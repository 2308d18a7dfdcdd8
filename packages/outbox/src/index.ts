export { groupHeld, type HeldGroup } from './held';
export { createOutbox, type Outbox, type OutboxState } from './outbox';
export type { OutboxParts } from './parts';
export type { FailedUpload } from './uploads';
