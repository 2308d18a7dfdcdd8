import {
  dateSchema,
  LIMITS,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@junk-journal/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { sendJsonText } from '../lib/json-text';
import { pull, pullDay } from '../services/sync/pull';
import { push } from '../services/sync/push';

export const syncResource: FastifyPluginAsyncZod = async (api) => {
  const { db, settings } = api;
  const response = { 200: pullReplySchema };

  api.post(
    '/sync',
    {
      bodyLimit: LIMITS.pushBytes,
      schema: {
        summary: 'Merge queued changes',
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    ({ user, body }) => push(db, settings, user.id, body),
  );

  api.get(
    '/sync',
    {
      schema: {
        summary: 'One page of the records that changed after a cursor',
        querystring: z.object({ since: z.coerce.number().int().min(0).default(0) }),
        response,
      },
    },
    async ({ user, query }, reply) => sendJsonText(reply, await pull(db, settings, user, query.since)),
  );

  api.get(
    '/sync/days/:date',
    {
      schema: {
        summary: 'A daily page with the visits and preferences, ahead of a long pull',
        params: z.object({ date: dateSchema }),
        response,
      },
    },
    async ({ user, params }, reply) => sendJsonText(reply, await pullDay(db, user, params.date)),
  );
};
