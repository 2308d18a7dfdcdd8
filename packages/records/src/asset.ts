import { z } from 'zod';
import { countSchema, idSchema, instantSchema } from './basics';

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
