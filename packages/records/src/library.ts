import { z } from 'zod';
import {
  contentSummarySchema,
  countSchema,
  idSchema,
  instantSchema,
  titleSchema,
  trackedSchema,
} from './basics';
import { LIMITS } from './limits';

/** How an item is filed in the personal library. */
export const filingSchema = z.object({
  name: z.string().trim().max(LIMITS.titleLength),
  tags: z.array(z.string().trim().min(1).max(30)).max(30),
  folderIds: z.array(idSchema).max(200),
  useCount: countSchema,
  usedAt: instantSchema.nullable(),
});

export const favouriteSchema = trackedSchema.extend({
  ...filingSchema.shape,
  userId: idSchema,
  targetType: z.enum(['asset', 'template']),
  targetId: idSchema,
});

/** Something of the user's own. It holds its picture, shape or layout as elements, as a page does. */
export const scrapSchema = trackedSchema.extend({
  ...filingSchema.shape,
  ...contentSummarySchema.shape,
  ownerId: idSchema,
  kind: z.enum(['picture', 'shape', 'component']),
});

export const folderSchema = trackedSchema.extend({ name: titleSchema, position: z.number() });

export type Filing = z.infer<typeof filingSchema>;
export type Favourite = z.infer<typeof favouriteSchema>;
export type Scrap = z.infer<typeof scrapSchema>;
export type Folder = z.infer<typeof folderSchema>;
