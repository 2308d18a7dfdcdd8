import { z } from 'zod';
import { fitsCharacters } from './characters';
import { LIMITS } from './limits';

/** Lower case only, so that one id has one spelling. */
export const idSchema = z.uuid().lowercase();
export const instantSchema = z.iso.datetime();
/** A calendar date, `YYYY-MM-DD`, in no timezone. */
export const dateSchema = z.iso.date();
export const colourSchema = z.string().regex(/^#[0-9a-f]{6}$/i, 'Use a colour like #aabbcc');
/** The SHA-256 of a picture's bytes. */
export const mediaKeySchema = z.string().regex(/^[0-9a-f]{64}$/);
export const countSchema = z.int().min(0);

/** A line that someone types, of up to `most` characters. `what` names it in the refusal. */
export const typedLineSchema = (what: string, most: number) =>
  z
    .string()
    .trim()
    .refine((text) => fitsCharacters(text, most), `Keep ${what} to ${most} characters`);

export const titleSchema = typedLineSchema('the title', LIMITS.titleLength).min(1, 'Give it a title');

/** Bookkeeping that sync maintains on every record but an element. */
export const trackedSchema = z.object({
  id: idSchema,
  version: countSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

/** What lists need to know of a record's elements without reading them. */
export const contentSummarySchema = z.object({
  elementCount: countSchema,
  /** Elements that the user made or filled in; an untouched daily template has none. */
  contentCount: countSchema,
  /** Equal for equal elements, so it names a stored thumbnail. */
  fingerprint: z.int(),
});

export type Tracked = z.infer<typeof trackedSchema>;
export type ContentSummary = z.infer<typeof contentSummarySchema>;
