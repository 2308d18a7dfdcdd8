import { sessionSchema, signInSchema, signUpSchema, type Session } from '@junk-journal/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { UserRow } from '../db/schema';
import { bearerToken } from '../lib/access';
import { authenticate, createAccount, toUser } from '../services/accounts';
import { openSession, revokeSession } from '../services/sessions';

export const authResource: FastifyPluginAsyncZod = async (api) => {
  const { db, settings } = api;
  const config = { access: 'public', rateLimit: { max: settings.signInsPerMinute } } as const;
  const response = { 200: sessionSchema };
  const sessionFor = async (user: UserRow): Promise<Session> => ({
    token: await openSession(db, user.id),
    user: toUser(user),
  });

  api.post(
    '/auth/sign-up',
    { config, schema: { summary: 'Create an account', body: signUpSchema, response } },
    async ({ body }) => sessionFor(await createAccount(db, body, settings.passwordCost)),
  );

  api.post(
    '/auth/sign-in',
    { config, schema: { summary: 'Open a session', body: signInSchema, response } },
    async ({ body }) => sessionFor(await authenticate(db, body, settings.passwordCost)),
  );

  api.post('/auth/sign-out', { schema: { summary: 'Revoke this session' } }, async (request, reply) => {
    await revokeSession(db, bearerToken(request) ?? '');
    return reply.status(204).send();
  });
};
