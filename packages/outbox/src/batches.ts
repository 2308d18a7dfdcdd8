import { LIMITS, type PendingChange } from '@junk-journal/records';

/** In characters. Far below the server's limit, so that a slow connection sends a batch within the timeout. */
export const BATCH_LENGTH = 250_000;

/** The longest run from the start that fits one push; at least one change. */
export function firstBatch(changes: readonly PendingChange[], maxLength: number): PendingChange[] {
  const batch: PendingChange[] = [];
  let length = 0;
  for (const change of changes.slice(0, LIMITS.changesPerPush)) {
    length += JSON.stringify(change).length;
    if (length > maxLength && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}
