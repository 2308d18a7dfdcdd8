import { CATEGORIES, createAssetSearch } from '@junk-journal/catalogue';
import { BUILT_IN_ASSETS } from '@junk-journal/catalogue/art';
import type { Asset, AssetQuery } from '@junk-journal/records';
import { isNull, sql, sum } from 'drizzle-orm';
import type { Db } from '../db/database';
import { assets, type AssetRow } from '../db/schema';
import { sha256 } from '../lib/hash';

export interface Catalogue {
  /** Changes whenever the items do. */
  version: string;
  itemsJson: string;
  search(query: string): Asset[];
}

/** Adds the built-in assets that the table lacks, and leaves alone what curators did to the others. */
export async function seedAssets(db: Db): Promise<void> {
  // One JSON parameter is many times quicker than a parameter for each value.
  await db.execute(sql`
    insert into ${assets} (id, type, name, category, tags, file_key, width, height, is_premium, milestone, created_at)
    select * from jsonb_to_recordset(${JSON.stringify(BUILT_IN_ASSETS)}::text::jsonb) as built_in (
      id uuid, type text, name text, category text, tags text[], "fileKey" text, width int, height int,
      "isPremium" boolean, milestone int, "createdAt" timestamptz)
    on conflict (id) do nothing`);
}

export const assetOfRow = (row: AssetRow): Asset => ({
  id: row.id,
  type: row.type,
  name: row.name,
  category: row.category,
  tags: row.tags,
  fileKey: row.fileKey,
  width: row.width,
  height: row.height,
  isPremium: row.isPremium,
  milestone: row.milestone,
  createdAt: row.createdAt.toISOString(),
});

const placesOf = (list: readonly { id: string }[]) => new Map(list.map(({ id }, place) => [id, place]));
const categoryPlaces = placesOf(CATEGORIES);
const builtInPlaces = placesOf(BUILT_IN_ASSETS);
const categoryPlace = ({ category }: Asset) => categoryPlaces.get(category) ?? CATEGORIES.length;
const builtInPlace = ({ id }: Asset) => builtInPlaces.get(id) ?? -1;

const newestFirst = (a: Asset, b: Asset) => Date.parse(b.createdAt) - Date.parse(a.createdAt);
const { compare } = new Intl.Collator('en', { numeric: true });

/** By category, with what curators added ahead of the built-in assets. */
const browsingOrder = (a: Asset, b: Asset) =>
  categoryPlace(a) - categoryPlace(b) || builtInPlace(a) - builtInPlace(b) || newestFirst(a, b);

const ORDERS: Record<AssetQuery['sort'], (a: Asset, b: Asset) => number> = {
  featured: () => 0,
  newest: newestFirst,
  name: (a, b) => compare(a.name, b.name),
};

const catalogues = new WeakMap<Db, { revision: string | null | undefined; catalogue: Catalogue }>();

/** The listed assets and their search index, read again only after the table has changed. */
export async function readCatalogue(db: Db): Promise<Catalogue> {
  const [table] = await db.select({ revision: sum(assets.revision) }).from(assets);
  const kept = catalogues.get(db);
  if (kept && kept.revision === table?.revision) return kept.catalogue;

  const rows = await db.select().from(assets).where(isNull(assets.retiredAt)).orderBy(assets.id);
  const items = rows.map(assetOfRow).sort(browsingOrder);
  const itemsJson = JSON.stringify(items);
  const catalogue = {
    version: sha256(itemsJson).slice(0, 20),
    itemsJson,
    search: createAssetSearch(items),
  };
  catalogues.set(db, { revision: table?.revision, catalogue });
  return catalogue;
}

export async function listAssets(
  db: Db,
  { q, type, category, sort, limit, offset }: AssetQuery,
): Promise<{ items: Asset[]; total: number }> {
  const found = (await readCatalogue(db))
    .search(q)
    .filter((asset) => (!type || asset.type === type) && (!category || asset.category === category))
    .sort(ORDERS[sort]);
  return { items: found.slice(offset, offset + limit), total: found.length };
}
