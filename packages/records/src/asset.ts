import { z } from 'zod';
import { countSchema, idSchema, instantSchema } from './basics';
import { listingOf, pagingQuerySchema } from './listing';

export const assetSchema = z.object({
  id: idSchema,
  type: z.enum(['sticker', 'image', 'shape']),
  name: z.string(),
  category: z.string(),
  tags: z.array(z.string()),
  fileKey: z.string(),
  /** The picture's size in pixels. */
  width: z.int().positive(),
  height: z.int().positive(),
  isPremium: z.boolean(),
  /** The streak, in days, that alone unlocks it. */
  milestone: countSchema.nullable(),
  createdAt: instantSchema,
});

export type Asset = z.infer<typeof assetSchema>;

export const assetQuerySchema = pagingQuerySchema.extend({
  q: z.string().max(200).default(''),
  type: assetSchema.shape.type.optional(),
  category: z.string().optional(),
  /** `featured` is the browsing order, or the best match first when there is a `q`. */
  sort: z.enum(['featured', 'newest', 'name']).default('featured'),
});

export type AssetQuery = z.infer<typeof assetQuerySchema>;

export const assetListingSchema = listingOf(assetSchema);

/** Every listed asset. `items` is null when the caller already has this version. */
export const wholeCatalogueSchema = z.object({ version: z.string(), items: z.array(assetSchema).nullable() });

export const assetSizeSchema = z.enum(['full', 'thumb']);

export type AssetSize = z.infer<typeof assetSizeSchema>;
