import { z } from 'zod';
import { dateSchema, idSchema, trackedSchema } from './basics';

/** A local date on which the app was opened. */
export const visitSchema = trackedSchema.extend({ date: dateSchema });

/** The one record an account of choices that follow the user between devices. */
export const preferencesSchema = trackedSchema.extend({
  /** The streak milestones, in days, that have had their celebration. */
  celebrated: z.array(z.string().regex(/^\d{1,4}$/)).max(50),
  /** Devices that have opened the account. Two are enough to know that there are several. */
  devices: z.array(idSchema).max(50).optional(),
  /** Bids to celebrate a milestone, as "days:device", in the order in which the server got them. */
  claims: z
    .array(z.string().regex(/^\d{1,4}:[\da-f-]{36}$/))
    .max(300)
    .optional(),
  /** The template that a daily page starts from, for each weekday from Sunday. */
  dailyTemplateIds: z.array(idSchema.nullable()).length(7),
});

export type Visit = z.infer<typeof visitSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
