import { assetSchema, type Asset } from '@junk-journal/records';
import records from './starter.json' with { type: 'json' };

/** The assets whose pictures ship inside the app. `pnpm starter` writes them from `art/starter-slugs.ts`. */
export const STARTER_ASSETS: readonly Asset[] = assetSchema.array().parse(records);

/** One sticker for each streak milestone, shortest streak first. */
export const MILESTONE_ASSETS: readonly Asset[] = STARTER_ASSETS.filter(
  ({ milestone }) => milestone !== null,
);
