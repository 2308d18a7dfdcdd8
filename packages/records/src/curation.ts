import { z } from 'zod';
import { titleSchema } from './basics';

/** What a curator says of an asset. */
export const assetLabelsSchema = z.object({
  name: titleSchema,
  category: z.string().trim().min(1, 'Choose a category').max(40),
  tags: z.array(z.string().trim().toLowerCase().min(1).max(30, 'Keep each tag to 30 characters')).max(30),
  isPremium: z.boolean(),
});

export const assetRevisionSchema = assetLabelsSchema.extend({ published: z.boolean() }).partial();

export type AssetLabels = z.infer<typeof assetLabelsSchema>;
export type AssetRevision = z.infer<typeof assetRevisionSchema>;
