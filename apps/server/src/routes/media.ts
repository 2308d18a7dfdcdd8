import { mediaKeySchema, mediaReplySchema } from '@junk-journal/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { sha256 } from '../lib/hash';
import { uploadedFile } from '../lib/pictures';
import { notFound } from '../lib/problems';
import { readMedia, storeMedia } from '../services/media';

export const mediaResource: FastifyPluginAsyncZod = async (api) => {
  api.post(
    '/media',
    {
      schema: {
        summary: 'Store the picture in the multipart field "file"',
        description:
          'Its key is the SHA-256 of the bytes as sent. A device that sends back a picture it once downloaded ' +
          'names the key, because those bytes were encoded afresh.',
        consumes: ['multipart/form-data'],
        querystring: z.object({ key: mediaKeySchema.optional() }),
        response: { 200: mediaReplySchema },
      },
    },
    async (request) => {
      const bytes = await uploadedFile(request);
      const key = request.query.key ?? sha256(bytes);
      await storeMedia(api.db, api.settings, { ownerId: request.user.id, key, bytes });
      return { key };
    },
  );

  api.get(
    '/media/:key',
    { schema: { summary: 'One of your own pictures', params: mediaReplySchema } },
    async ({ user, params }, reply) => {
      const picture = await readMedia(api.db, api.settings, user.id, params.key);
      if (!picture) throw notFound('picture');
      return reply.type(picture.contentType).send(picture.data);
    },
  );
};
