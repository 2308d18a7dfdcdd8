import { CATEGORIES, createAssetSearch } from '@junk-journal/catalogue';
import type { Asset, AssetQuery, AssetRevision } from '@junk-journal/records';
import { desc, eq, isNotNull } from 'drizzle-orm';
import sharp from 'sharp';
import type { Db } from '../db/database';
import { assets } from '../db/schema';
import { writeWhole } from '../lib/files';
import { cleanPicture } from '../lib/pictures';
import { HttpProblem, notFound } from '../lib/problems';
import { storableText } from '../lib/storable-text';
import { assetFile } from './asset-pictures';
import { assetOfRow } from './assets';

/** The category decides whether the app lists an asset under Stickers or Images. */
function filedUnder(category: string) {
  const type = CATEGORIES.find(({ id }) => id === category)?.type;
  if (!type) throw new HttpProblem(400, 'invalid', `There is no category "${category}"`);
  return { category, type };
}

export async function listUnpublishedAssets(db: Db, { q, category, limit, offset }: AssetQuery) {
  const rows = await db
    .select()
    .from(assets)
    .where(isNotNull(assets.retiredAt))
    .orderBy(desc(assets.retiredAt));
  const found = createAssetSearch(rows.map(assetOfRow))(q).filter(
    (asset) => !category || asset.category === category,
  );
  return { items: found.slice(offset, offset + limit), total: found.length };
}

export async function addAsset(
  db: Db,
  dataDir: string,
  bytes: Uint8Array,
  labels: Pick<Asset, 'name' | 'category'>,
): Promise<Asset> {
  const filing = filedUnder(labels.category);
  const { data, width, height } = await cleanPicture(bytes);
  const id = crypto.randomUUID();
  await writeWhole(assetFile(dataDir, id, 'full'), await sharp(data).webp({ quality: 90 }).toBuffer());
  const name = storableText(labels.name);
  const draft = {
    id,
    name,
    ...filing,
    tags: [],
    fileKey: `uploads/${id}`,
    width,
    height,
    isPremium: false,
    milestone: null,
  };
  const now = new Date();
  await db.insert(assets).values({ ...draft, createdAt: now, retiredAt: now });
  return { ...draft, createdAt: now.toISOString() };
}

export async function reviseAsset(
  db: Db,
  id: string,
  { name, category, tags, isPremium, published }: AssetRevision,
): Promise<Asset> {
  const [row] = await db
    .update(assets)
    .set({
      id,
      isPremium,
      name: name && storableText(name),
      tags: tags?.map(storableText),
      ...(category !== undefined && filedUnder(category)),
      ...(published !== undefined && { retiredAt: published ? null : new Date() }),
    })
    .where(eq(assets.id, id))
    .returning();
  if (!row) throw notFound('asset');
  return assetOfRow(row);
}
