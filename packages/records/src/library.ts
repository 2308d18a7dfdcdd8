import { z } from 'zod';
import { assetSchema } from './asset';
import {
  contentSummarySchema,
  countSchema,
  idSchema,
  instantSchema,
  titleSchema,
  trackedSchema,
  typedLineSchema,
} from './basics';
import { LIMITS } from './limits';
import { picturePayloadSchema } from './payloads';

/** How an item is filed in the personal library. */
export const filingSchema = z.object({
  name: typedLineSchema('the name', LIMITS.titleLength),
  tags: z
    .array(typedLineSchema('each tag', LIMITS.tagLength).min(1))
    .max(LIMITS.tagsPerItem, `Use up to ${LIMITS.tagsPerItem} tags`),
  folderIds: z.array(idSchema).max(LIMITS.folders),
  useCount: countSchema,
  usedAt: instantSchema.nullable(),
});

export const favouriteSchema = trackedSchema.extend({
  ...filingSchema.shape,
  userId: idSchema,
  targetType: z.enum(['asset', 'template']),
  targetId: idSchema,
  /** The asset as it was when hearted, so that it shows without the catalogue and after it is retired. */
  asset: assetSchema.optional(),
});

/** Something of the user's own. It holds its picture, shape or layout as elements, as a page does. */
export const scrapSchema = trackedSchema.extend({
  ...filingSchema.shape,
  ...contentSummarySchema.shape,
  ownerId: idSchema,
  kind: z.enum(['picture', 'shape', 'component']),
  /** What its elements show, so that a device can fetch the files without reading them. They never change. */
  pictures: z
    .array(picturePayloadSchema.pick({ assetId: true, imageKey: true }))
    .max(LIMITS.mergedElementsPerPage)
    .default([]),
});

export const folderSchema = trackedSchema.extend({ name: titleSchema, position: z.number() });

export type Filing = z.infer<typeof filingSchema>;
export type Favourite = z.infer<typeof favouriteSchema>;
export type Scrap = z.infer<typeof scrapSchema>;
export type Folder = z.infer<typeof folderSchema>;
