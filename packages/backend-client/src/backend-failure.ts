import { problemSchema } from '@junk-journal/records';

/**
 * - `offline`: no answer, or none in time. Worth trying again.
 * - `unauthorized`: the session has ended.
 * - `refused`: any other 4xx. It is shown and not retried.
 * - `server`: a 5xx, or an answer that cannot be read. Worth trying again.
 */
export type FailureKind = 'offline' | 'unauthorized' | 'refused' | 'server';

const PLAIN_MESSAGES: Record<FailureKind, string> = {
  offline: 'Offline — try again',
  unauthorized: 'Please sign in again',
  refused: 'The server turned that down',
  server: 'The server is having trouble. Try again in a moment',
};

/** What every backend call throws. `message` is fit to show to the user. */
export class BackendFailure extends Error {
  override readonly name = 'BackendFailure';
  readonly kind: FailureKind;
  readonly code: string;

  constructor(kind: FailureKind, code: string = kind, message: string = PLAIN_MESSAGES[kind]) {
    super(message);
    this.kind = kind;
    this.code = code;
  }
}

/** The failure that a reply with an error status stands for. */
export function failureOf(status: number, body: unknown, needsSession: boolean): BackendFailure {
  const problem = problemSchema.safeParse(body).data;
  // A sign-in has no session to lose: a 401 then means a wrong password.
  const kind = status >= 500 ? 'server' : status === 401 && needsSession ? 'unauthorized' : 'refused';
  return new BackendFailure(kind, problem?.code ?? `http-${status}`, problem?.message);
}
