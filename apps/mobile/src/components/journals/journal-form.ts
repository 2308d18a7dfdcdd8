import { colourSchema, coverSchema, journalSchema, type Journal } from '@junk-journal/records';
import type { z } from 'zod';
import type { JournalDetails } from '@/stores/journal-actions';
import { bookbinding } from '@/theme';

/** The form holds all three kinds of cover, so that trying another kind loses nothing. */
export const journalFormSchema = journalSchema
  .pick({ title: true, coverType: true, coverImageKey: true })
  .extend({ coverColour: colourSchema, coverGradient: coverSchema.shape.coverGradient.unwrap() })
  .refine(({ coverType, coverImageKey }) => coverType !== 'image' || coverImageKey !== null, {
    path: ['coverImageKey'],
    message: 'Choose a picture for the cover',
  });

export type JournalFormValues = z.infer<typeof journalFormSchema>;

/** Each new journal starts in the next cloth, so that a shelf is not all one colour. */
export const formValuesOf = (journal: Journal | undefined, shelfLength: number): JournalFormValues => ({
  title: journal?.title ?? '',
  coverType: journal?.coverType ?? 'colour',
  coverColour:
    journal?.coverColour ?? bookbinding.cloths[shelfLength % bookbinding.cloths.length] ?? bookbinding.board,
  coverGradient: journal?.coverGradient ?? { stops: [...bookbinding.firstGradient], angle: 135 },
  coverImageKey: journal?.coverImageKey ?? null,
});

export const detailsOf = ({ title, coverType, ...covers }: JournalFormValues): JournalDetails => ({
  title,
  coverType,
  coverColour: coverType === 'colour' ? covers.coverColour : null,
  coverGradient: coverType === 'gradient' ? covers.coverGradient : null,
  coverImageKey: coverType === 'image' ? covers.coverImageKey : null,
});
