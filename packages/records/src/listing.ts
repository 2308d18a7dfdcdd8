import { z } from 'zod';
import { countSchema } from './basics';

export const MAX_LISTING_LIMIT = 200;

export const pagingQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_LISTING_LIMIT).default(50),
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
});

export const listingOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), total: countSchema });
