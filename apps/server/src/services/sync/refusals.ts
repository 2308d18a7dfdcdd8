import { ENTITY_SCHEMAS, type Entity, type Refusal, type SyncedRecord } from '@junk-journal/records';
import type { ZodError } from 'zod';

/** Turns one change down. It is thrown before the change has altered any row. */
export class Refused extends Error {
  constructor(
    readonly code: Refusal['code'],
    message: string,
  ) {
    super(message);
  }
}

export const invalid = (message: string): Refused => new Refused('invalid', message);

export const missingParent = (): Refused =>
  new Refused('missing-parent', 'It belongs to something that has not reached your account yet');

export function describeIssue({ issues: [issue] }: ZodError): string {
  return issue?.path.length
    ? `${issue.message} (${issue.path.join('.')})`
    : (issue?.message ?? 'Invalid input');
}

/** A list can outgrow its schema one member at a time, and no device could then read the record. */
export function checkStillValid(entity: Entity, record: SyncedRecord): void {
  const { error } = ENTITY_SCHEMAS[entity].safeParse(record);
  if (error) throw invalid(describeIssue(error));
}
