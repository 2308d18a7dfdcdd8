import type { SyncedRecord } from '@junk-journal/records';

/** The key of the user's own picture that a record, or some of its fields, shows. */
export function mediaKeyOf(record: Partial<SyncedRecord>): string | undefined {
  if ('coverImageKey' in record) return record.coverImageKey ?? undefined;
  return 'payload' in record && record.payload && 'imageKey' in record.payload
    ? record.payload.imageKey
    : undefined;
}
