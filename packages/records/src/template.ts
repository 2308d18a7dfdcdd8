import { z } from 'zod';
import { countSchema, idSchema, instantSchema, titleSchema } from './basics';
import { elementSchema } from './element';
import { coverSchema } from './journal';
import { backgroundSchema } from './page';

export const templatePageSchema = z.object({
  background: backgroundSchema,
  elements: z.array(elementSchema),
  /** In a journal template, how long after the chosen date this page falls. */
  ahead: z.object({ days: countSchema, months: countSchema }).optional(),
});

/** A page template has one page and no cover. */
export const templateContentSchema = z.object({
  cover: coverSchema.optional(),
  pages: z.array(templatePageSchema).min(1),
});

export const templateSchema = z.object({
  id: idSchema,
  kind: z.enum(['journal', 'page']),
  title: titleSchema,
  category: z.string(),
  previewKey: z.string(),
  content: templateContentSchema,
  isPremium: z.boolean(),
  likeCount: countSchema,
  publishedAt: instantSchema,
});

export type TemplatePage = z.infer<typeof templatePageSchema>;
export type TemplateContent = z.infer<typeof templateContentSchema>;
export type Template = z.infer<typeof templateSchema>;
