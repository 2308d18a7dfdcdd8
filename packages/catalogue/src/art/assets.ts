import type { Asset } from '@junk-journal/records';
import { assetIdOf } from '@junk-journal/rules';
import { CATEGORIES } from '../categories';
import { impliedTags } from './implied-tags';
import type { Piece } from './piece';
import { FAMILIES } from './pieces';
import { STARTER_SLUGS } from './starter-slugs';

const PUBLISHED_AT = '2027-01-06T00:00:00.000Z';

/** Clear room around a sticker for its shadow. */
export const STICKER_MARGIN = 14;

function assetOf(
  { slug, name, category, tags, size, milestone, premium }: Piece,
  type: Asset['type'],
): Asset {
  const id = assetIdOf(slug);
  const margins = type === 'sticker' ? 2 * STICKER_MARGIN : 0;
  return {
    id,
    type,
    name,
    category,
    tags: [...new Set([...tags, ...impliedTags(name)])],
    fileKey: slug,
    width: size[0] + margins,
    height: size[1] + margins,
    // The id decides, so that adding an asset never changes the price of another.
    isPremium: !STARTER_SLUGS.has(slug) && (premium ?? parseInt(id.slice(0, 4), 16) % 100 < 36),
    milestone: milestone ?? null,
    createdAt: PUBLISHED_AT,
  };
}

const pieces = Object.values(FAMILIES).flat();
const entries = CATEGORIES.flatMap(({ id, type }) =>
  pieces.filter(({ category }) => category === id).map((piece) => ({ piece, asset: assetOf(piece, type) })),
);

export const ENTRIES_BY_ID = new Map(entries.map((entry) => [entry.asset.id, entry]));

/** Every built-in asset in browsing order. Its `fileKey` is its slug. */
export const BUILT_IN_ASSETS: readonly Asset[] = entries.map(({ asset }) => asset);

export const isBuiltInAsset = (id: string): boolean => ENTRIES_BY_ID.has(id);
