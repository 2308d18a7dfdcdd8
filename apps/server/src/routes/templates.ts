import { readFile } from 'node:fs/promises';
import {
  importedSchema,
  mediaKeySchema,
  templateImportSchema,
  templateListingSchema,
  templateQuerySchema,
  templateSchema,
} from '@junk-journal/records';
import { photoKeysOf } from '@junk-journal/rules';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { notFound } from '../lib/problems';
import { listTemplates, readTemplate, setLike, usableTemplate } from '../services/templates/collection';
import { importTemplate } from '../services/templates/import';
import { readPreview, templatePhotoFile } from '../services/templates/pictures';
import { seedTemplates } from '../services/templates/storing';

const config = { access: 'public' } as const;
const params = templateSchema.pick({ id: true });
const response = { 200: templateSchema };

export const templateResource: FastifyPluginAsyncZod = async (api) => {
  await seedTemplates(api.db);

  api.get(
    '/templates',
    {
      config,
      schema: {
        summary: 'Browse or search the Collection',
        querystring: templateQuerySchema,
        response: { 200: templateListingSchema },
      },
    },
    ({ viewer, query }) => listTemplates(api.db, viewer, query),
  );

  api.get(
    '/templates/:id',
    {
      config,
      schema: {
        summary: 'One template',
        params,
        querystring: templateQuerySchema.pick({ brief: true }),
        response,
      },
    },
    ({ viewer, params, query }) => readTemplate(api.db, viewer, params.id, query),
  );

  api.get(
    '/template-previews/:key',
    {
      config,
      schema: { summary: 'The WebP behind a previewKey', params: z.object({ key: mediaKeySchema }) },
    },
    async ({ params }, reply) => {
      const preview = await readPreview(api.db, api.settings.dataDir, params.key);
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(preview);
    },
  );

  api.get(
    '/templates/:id/photos/:key',
    {
      schema: {
        summary: 'A photo in a template that you may use',
        params: params.extend({ key: mediaKeySchema }),
      },
    },
    async ({ user, params: { id, key } }, reply) => {
      const { content } = await usableTemplate(api.db, user, id);
      if (!photoKeysOf(content).includes(key)) throw notFound('picture');
      return reply.send(await readFile(templatePhotoFile(api.settings.dataDir, id, key)));
    },
  );

  api.route({
    method: ['PUT', 'DELETE'],
    url: '/templates/:id/like',
    schema: { summary: 'Give or take back your like', params, response },
    handler: ({ user, params, method }) => setLike(api.db, user, params.id, method === 'PUT'),
  });

  api.post(
    '/templates/:id/import',
    {
      schema: {
        summary: 'Copy a template into a new journal or page of your own',
        params,
        body: templateImportSchema,
        response: { 200: importedSchema },
      },
    },
    ({ user, params, body }) => importTemplate(api.db, api.settings, user, params.id, body),
  );
};
