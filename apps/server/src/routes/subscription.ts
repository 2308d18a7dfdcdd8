import { receiptSchema, standingSchema } from '@junk-journal/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { redeemReceipt, standingOf } from '../services/subscriptions';

const response = { 200: standingSchema };

export const subscriptionResource: FastifyPluginAsyncZod = async (api) => {
  api.get('/subscription', { schema: { summary: 'Your Premium status', response } }, ({ user }) =>
    standingOf(api.db, api.settings, user),
  );

  api.post(
    '/subscription/verify',
    { schema: { summary: 'Turn a store receipt into Premium', body: receiptSchema, response } },
    ({ user, body }) => redeemReceipt(api.db, api.settings, user.id, body.receipt),
  );
};
