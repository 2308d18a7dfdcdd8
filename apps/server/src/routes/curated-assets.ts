import {
  assetLabelsSchema,
  assetListingSchema,
  assetQuerySchema,
  assetRevisionSchema,
  assetSchema,
} from '@junk-journal/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { uploadedFile } from '../lib/pictures';
import { addAsset, listUnpublishedAssets, reviseAsset } from '../services/curated-assets';

const config = { access: 'curator' } as const;
const response = { 200: assetSchema };

export const curatedAssetResource: FastifyPluginAsyncZod = async (api) => {
  api.get(
    '/curator/assets',
    {
      config,
      schema: {
        summary: 'Assets that are retired or not yet published',
        querystring: assetQuerySchema,
        response: { 200: assetListingSchema },
      },
    },
    ({ query }) => listUnpublishedAssets(api.db, query),
  );

  api.post(
    '/curator/assets',
    {
      config,
      schema: {
        summary: 'Add the picture in the multipart field "file" as an unpublished asset',
        consumes: ['multipart/form-data'],
        querystring: assetLabelsSchema.pick({ name: true, category: true }),
        response,
      },
    },
    async (request) => addAsset(api.db, api.settings.dataDir, await uploadedFile(request), request.query),
  );

  api.patch(
    '/curator/assets/:id',
    {
      config,
      schema: {
        summary: 'Label, price, publish or retire an asset',
        params: assetSchema.pick({ id: true }),
        body: assetRevisionSchema,
        response,
      },
    },
    ({ params, body }) => reviseAsset(api.db, params.id, body),
  );
};
