import { z } from 'zod';
import { countSchema, dateSchema, idSchema, instantSchema, titleSchema } from './basics';
import { elementSchema } from './element';
import { coverSchema } from './journal';
import { listingOf, pagingQuerySchema } from './listing';
import { anchorSchema, backgroundSchema } from './page';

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
  category: z.string().trim().min(1, 'Choose a category').max(40),
  previewKey: z.string(),
  /** Null where it was not asked for, is too large for a listing, or needs a Premium that the caller lacks. */
  content: templateContentSchema.nullable(),
  cover: coverSchema.nullable(),
  /** The first page's background. */
  paper: backgroundSchema,
  pageCount: countSchema,
  isPremium: z.boolean(),
  likeCount: countSchema,
  /** By the caller. */
  liked: z.boolean(),
  publishedAt: instantSchema,
});

export const templateQuerySchema = pagingQuerySchema.extend({
  q: z.string().max(200).default(''),
  kind: templateSchema.shape.kind.optional(),
  category: z.string().optional(),
  sort: z.enum(['popular', 'new']).default('popular'),
  /** Leaves out every `content`. */
  brief: z.stringbool().default(false),
});

export const templateListingSchema = listingOf(templateSchema);

function isLocale(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

export const templateImportSchema = z.object({
  /** The id that the new journal or page takes. A request that repeats it adds nothing. */
  copyId: idSchema,
  date: dateSchema.refine((date) => date >= '1000' && date < '9000', 'Choose a year from 1000 to 8999'),
  locale: z.string().max(100).refine(isLocale, 'Use a language tag like en-GB'),
  /** 0 is Sunday. */
  weekStart: z.literal([0, 1, 2, 3, 4, 5, 6]),
  /** For a page template. */
  place: z.object({ journalId: idSchema, anchor: anchorSchema }).optional(),
});

export const importedSchema = z.object({ journalId: idSchema, pageIds: z.array(idSchema) });

const templateLabelsSchema = templateSchema.pick({ title: true, category: true, isPremium: true });

/** Without a `pageId`, the whole journal is published. */
export const publicationSchema = templateLabelsSchema.extend({
  journalId: idSchema,
  pageId: idSchema.optional(),
});
export const templateRevisionSchema = templateLabelsSchema.extend({ published: z.boolean() }).partial();

/** A curator's own journals, to publish from. */
export const templateSourcesSchema = z.array(
  z.object({
    id: idSchema,
    title: z.string(),
    pages: z.array(z.object({ id: idSchema, date: dateSchema.nullable() })),
  }),
);

export type TemplatePage = z.infer<typeof templatePageSchema>;
export type TemplateContent = z.infer<typeof templateContentSchema>;
export type Template = z.infer<typeof templateSchema>;
export type TemplateQuery = z.infer<typeof templateQuerySchema>;
export type TemplateImport = z.infer<typeof templateImportSchema>;
export type Imported = z.infer<typeof importedSchema>;
export type Publication = z.infer<typeof publicationSchema>;
export type TemplateRevision = z.infer<typeof templateRevisionSchema>;
