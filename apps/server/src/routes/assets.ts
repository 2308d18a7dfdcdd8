import {
  assetListingSchema,
  assetQuerySchema,
  assetSizeSchema,
  idSchema,
  wholeCatalogueSchema,
} from '@junk-journal/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { drawAhead } from '../jobs/draw-ahead';
import { sendJsonText } from '../lib/json-text';
import { notFound } from '../lib/problems';
import { drawingDone, readAssetPicture } from '../services/asset-pictures';
import { listAssets, readCatalogue, seedAssets } from '../services/assets';

const config = { access: 'public' } as const;

export const assetResource: FastifyPluginAsyncZod = async (api) => {
  await seedAssets(api.db);
  if (api.settings.drawAhead) drawAhead(api);
  api.addHook('onClose', () => drawingDone());

  api.get(
    '/assets',
    {
      config,
      schema: {
        summary: 'Browse or search the stickers and images',
        querystring: assetQuerySchema,
        response: { 200: assetListingSchema },
      },
    },
    ({ query }) => listAssets(api.db, query),
  );

  api.get(
    '/assets/all',
    {
      config,
      schema: {
        summary: 'The whole catalogue, for a device to keep',
        description: 'Send the version that you have as "known" to get no items, or its ETag to get a 304.',
        querystring: z.object({ known: z.string().optional() }),
        response: { 200: wholeCatalogueSchema, 304: z.undefined() },
      },
    },
    async ({ query, headers }, reply) => {
      const { version, itemsJson } = await readCatalogue(api.db);
      const etag = `W/"${version}"`;
      reply.headers({ etag, 'cache-control': 'no-cache' });
      if (headers['if-none-match'] === etag) return reply.status(304).send();
      return sendJsonText(
        reply,
        `{"version":"${version}","items":${query.known === version ? null : itemsJson}}`,
      );
    },
  );

  api.get(
    '/assets/:id/file',
    {
      config,
      schema: {
        summary: 'An asset’s picture as WebP, also after the asset is retired',
        params: z.object({ id: idSchema }),
        querystring: z.object({ size: assetSizeSchema.default('full') }),
      },
    },
    async ({ params, query }, reply) => {
      const isWaiting = () => !reply.raw.destroyed;
      const picture = await readAssetPicture(
        api.settings.dataDir,
        params.id.toLowerCase(),
        query.size,
        isWaiting,
      );
      if (!picture) throw notFound('asset');
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(picture);
    },
  );
};
