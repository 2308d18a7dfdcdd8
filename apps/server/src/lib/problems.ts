import type { Problem } from '@junk-journal/records';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

/** Throw one to answer with a 4xx. The app shows `message` as it is. */
export class HttpProblem extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const notFound = (what: string): HttpProblem =>
  new HttpProblem(404, 'not-found', `That ${what} was not found`);

export const signedOut = (): HttpProblem => new HttpProblem(401, 'unauthorized', 'Please sign in again');

/** A failed query's message holds its parameters, which are users' content. */
export function safeToLog(error: unknown): { message: string; query?: string; stack?: string } {
  if (error instanceof DrizzleQueryError) {
    const { code } = (error.cause ?? {}) as { code?: string };
    return { message: `A query failed with code ${code}`, query: error.query.slice(0, 300) };
  }
  return error instanceof Error ? { message: error.message, stack: error.stack } : { message: String(error) };
}

function describe(error: FastifyError, request: FastifyRequest): [number, Problem] | undefined {
  if (error instanceof HttpProblem) return [error.statusCode, { code: error.code, message: error.message }];
  if (hasZodFastifySchemaValidationErrors(error)) {
    const { instancePath = '', message = 'Invalid input' } = error.validation[0] ?? {};
    const field = instancePath.slice(1);
    return [400, { code: 'invalid', message: field ? `${message} (${field})` : message }];
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = Math.floor(request.routeOptions.bodyLimit / 1e6);
    return [413, { code: 'too-large', message: `This request can be up to ${megabytes} MB` }];
  }
  const status = error.statusCode ?? 500;
  if (status < 400 || status >= 500) return undefined;
  return [status, { code: status === 413 ? 'too-large' : 'invalid', message: error.message }];
}

export function replyWithProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const known = describe(error, request);
  if (!known) request.log.error(safeToLog(error));
  const [status, problem] = known ?? [
    500,
    { code: 'server', message: 'The server is having trouble. Try again in a moment' },
  ];
  void reply.status(status).send(problem);
}
