import {
  featureRequestSchema,
  idSchema,
  requestFormSchema,
  requestListingSchema,
  requestQuerySchema,
} from '@junk-journal/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRequest, listRequests, setRequestStatus, setVote } from '../services/community';

const params = z.object({ id: idSchema });
const response = { 200: featureRequestSchema };

export const communityResource: FastifyPluginAsyncZod = async (api) => {
  api.get(
    '/requests',
    {
      schema: {
        summary: 'Feature requests',
        querystring: requestQuerySchema,
        response: { 200: requestListingSchema },
      },
    },
    ({ user, query }) => listRequests(api.db, user.id, query),
  );

  api.post(
    '/requests',
    { schema: { summary: 'Request a feature', body: requestFormSchema, response } },
    ({ user, body }) => createRequest(api.db, user.id, body),
  );

  api.route({
    method: ['PUT', 'DELETE'],
    url: '/requests/:id/vote',
    schema: { summary: 'Give or take back your vote', params, response },
    handler: ({ user, params, method }) => setVote(api.db, user.id, params.id, method === 'PUT'),
  });

  api.patch(
    '/curator/requests/:id',
    {
      config: { access: 'curator' },
      schema: {
        summary: 'Set a request’s status',
        params,
        body: featureRequestSchema.pick({ status: true }),
        response,
      },
    },
    ({ user, params, body }) => setRequestStatus(api.db, user.id, params.id, body.status),
  );
};
