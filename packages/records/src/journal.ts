import { z } from 'zod';
import { colourSchema, idSchema, mediaKeySchema, titleSchema, trackedSchema } from './basics';

export const coverSchema = z.object({
  coverType: z.enum(['colour', 'gradient', 'image']),
  coverColour: colourSchema.nullable(),
  coverGradient: z
    .object({ stops: z.tuple([colourSchema, colourSchema]), angle: z.int().min(0).max(360) })
    .nullable(),
  coverImageKey: mediaKeySchema.nullable(),
});

export const journalSchema = trackedSchema.extend({
  ...coverSchema.shape,
  ownerId: idSchema,
  title: titleSchema,
  isDaily: z.boolean(),
  /** A deleted page keeps its place here until it is purged, so that it can be restored to it. */
  pageOrder: z.array(idSchema),
});

export type Cover = z.infer<typeof coverSchema>;
export type Journal = z.infer<typeof journalSchema>;
