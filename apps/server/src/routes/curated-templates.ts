import {
  publicationSchema,
  templateListingSchema,
  templateQuerySchema,
  templateRevisionSchema,
  templateSchema,
  templateSourcesSchema,
} from '@junk-journal/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { listTemplates } from '../services/templates/collection';
import { listSources, publishTemplate, reviseTemplate } from '../services/templates/curating';

const config = { access: 'curator' } as const;
const response = { 200: templateSchema };

export const curatedTemplateResource: FastifyPluginAsyncZod = async (api) => {
  api.get(
    '/curator/templates',
    {
      config,
      schema: {
        summary: 'Retired templates',
        querystring: templateQuerySchema,
        response: { 200: templateListingSchema },
      },
    },
    ({ user, query }) => listTemplates(api.db, user, query, { retired: true }),
  );

  api.get(
    '/curator/template-sources',
    { config, schema: { summary: 'Your own journals and pages', response: { 200: templateSourcesSchema } } },
    ({ user }) => listSources(api.db, user.id),
  );

  api.post(
    '/curator/templates',
    {
      config,
      schema: { summary: 'Publish a page or journal of your own', body: publicationSchema, response },
    },
    ({ user, body }) => publishTemplate(api.db, api.settings, user, body),
  );

  api.patch(
    '/curator/templates/:id',
    {
      config,
      schema: {
        summary: 'Label, price, retire or restore a template',
        params: templateSchema.pick({ id: true }),
        body: templateRevisionSchema,
        response,
      },
    },
    ({ user, params, body }) => reviseTemplate(api.db, user, params.id, body),
  );
};
