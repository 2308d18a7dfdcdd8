import { z } from 'zod';
import { countSchema, idSchema, instantSchema, typedLineSchema } from './basics';
import { listingOf, pagingQuerySchema } from './listing';

export const REQUEST_STATUSES = ['open', 'planned', 'done', 'declined'] as const;
export const REQUEST_BODY_LENGTH = 1000;

export const requestFormSchema = z.object({
  title: typedLineSchema('the title', 80).min(5, 'Use at least 5 characters'),
  body: z.string().trim().max(REQUEST_BODY_LENGTH, `Keep it to ${REQUEST_BODY_LENGTH} characters`),
});

export const featureRequestSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  title: z.string(),
  body: z.string(),
  voteCount: countSchema,
  status: z.enum(REQUEST_STATUSES),
  createdAt: instantSchema,
  /** Whether the caller has voted for it. */
  voted: z.boolean(),
});

export const requestQuerySchema = pagingQuerySchema.extend({
  sort: z.enum(['votes', 'newest']).default('votes'),
});
export const requestListingSchema = listingOf(featureRequestSchema);

export type RequestForm = z.infer<typeof requestFormSchema>;
export type FeatureRequest = z.infer<typeof featureRequestSchema>;
export type RequestStatus = FeatureRequest['status'];
export type RequestQuery = z.infer<typeof requestQuerySchema>;
