import { rm } from 'node:fs/promises';
import { accountDeletionSchema, resetRequestSchema, resetSchema, sessionSchema } from '@junk-journal/records';
import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { users } from '../db/schema';
import { HttpProblem, safeToLog } from '../lib/problems';
import { passwordMatches, toUser } from '../services/accounts';
import { mediaFolder } from '../services/media';
import { mailResetCode, resetPassword } from '../services/password-reset';
import { openSession } from '../services/sessions';

export const accountResource: FastifyPluginAsyncZod = async (api) => {
  const { db, settings } = api;
  const rateLimit = { max: settings.signInsPerMinute };
  const config = { access: 'public', rateLimit } as const;

  api.post(
    '/auth/reset-code',
    { config, schema: { summary: 'Mail a code that resets the password', body: resetRequestSchema } },
    async ({ body, log }, reply) => {
      // The answer goes first, so that neither it nor its timing tells who has an account.
      await reply.status(204).send();
      await mailResetCode(db, settings, body.email).catch((error) => log.error(safeToLog(error)));
    },
  );

  api.post(
    '/auth/reset',
    {
      config,
      schema: {
        summary: 'Set a new password with a mailed code',
        body: resetSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => {
      const user = await resetPassword(db, settings, body);
      return { token: await openSession(db, user.id), user: toUser(user) };
    },
  );

  api.delete(
    '/account',
    {
      config: { rateLimit },
      schema: { summary: 'Delete your account and all that it holds', body: accountDeletionSchema },
    },
    async ({ user, body }, reply) => {
      if (!(await passwordMatches(body.password, user)))
        throw new HttpProblem(403, 'wrong-credentials', 'The password is wrong');
      await db.delete(users).where(eq(users.id, user.id));
      await rm(mediaFolder(settings, user.id), { recursive: true, force: true });
      return reply.status(204).send();
    },
  );
};
