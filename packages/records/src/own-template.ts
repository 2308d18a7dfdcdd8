import type { z } from 'zod';
import { contentSummarySchema, idSchema, titleSchema, trackedSchema } from './basics';
import { backgroundSchema } from './page';

/** A user's private page template. It holds elements, as a page does. */
export const ownTemplateSchema = trackedSchema.extend({
  ...contentSummarySchema.shape,
  ownerId: idSchema,
  title: titleSchema,
  background: backgroundSchema,
});

export type OwnTemplate = z.infer<typeof ownTemplateSchema>;
