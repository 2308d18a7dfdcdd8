import { z } from 'zod';
import { colourSchema, contentSummarySchema, dateSchema, idSchema, trackedSchema } from './basics';
import { PAGE_SIZE } from './limits';

export const PAPER_TYPES = ['solid', 'dots', 'grid', 'ruled'] as const;

export const backgroundSchema = z.object({
  type: z.enum(PAPER_TYPES),
  colour: colourSchema,
  spacing: z.int().min(12).max(240),
  lineColour: colourSchema,
});

export const pageSchema = trackedSchema.extend({
  ...contentSummarySchema.shape,
  journalId: idSchema,
  date: dateSchema.nullable(),
  background: backgroundSchema,
  width: z.literal(PAGE_SIZE.width),
  height: z.literal(PAGE_SIZE.height),
  thumbnailKey: z.string().max(100).nullable(),
});

/** Where a page lands in its journal. `date` is after the latest earlier dated page. */
export const anchorSchema = z.union([z.enum(['start', 'end', 'date']), z.object({ after: idSchema })]);

export type Background = z.infer<typeof backgroundSchema>;
export type Page = z.infer<typeof pageSchema>;
export type Anchor = z.infer<typeof anchorSchema>;
