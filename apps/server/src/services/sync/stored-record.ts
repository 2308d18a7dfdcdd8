import type { StrokePayload, SyncedRecord } from '@junk-journal/records';

// Inside a JSON string a quote is escaped, so no user's words can match this.
const POINTS = '"points":[[';

/**
 * A record from its stored JSON. A stroke's points are nearly all of it and most merges never look at them, so they
 * are parsed on first use.
 */
export function parseStoredRecord(json: string): SyncedRecord {
  const found = json.indexOf(POINTS);
  if (found < 0) return JSON.parse(json) as SyncedRecord;
  const start = json.indexOf('[', found);
  const end = json.indexOf(']]', start) + 2;
  const record = JSON.parse(`${json.slice(0, start)}null${json.slice(end)}`) as SyncedRecord & {
    payload: object;
  };
  let points: StrokePayload['points'] | undefined;
  Object.defineProperty(record.payload, 'points', {
    get: () => (points ??= JSON.parse(json.slice(start, end)) as StrokePayload['points']),
  });
  return record;
}
