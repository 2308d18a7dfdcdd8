import type { PendingChange } from '@junk-journal/records';

/** What orders two writes to one field group. */
export type Stamp = Pick<PendingChange, 'version' | 'at' | 'id'>;

/** What the server remembers of how a record came to be as it is. */
export interface Provenance {
  /** The write that each field group last took. */
  stamps?: Record<string, Stamp>;
}
