import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pictureName, pictureOf } from '@junk-journal/canvas';
import type { TemplatePage } from '@junk-journal/records';
import { elementsFromTemplate } from '@junk-journal/rules';
import { eq } from 'drizzle-orm';
import PQueue from 'p-queue';
import sharp from 'sharp';
import type { Db } from '../../db/database';
import { templates } from '../../db/schema';
import { writeWhole } from '../../lib/files';
import { notFound } from '../../lib/problems';
import { paintPage } from '../../threads';
import { readAssetPicture } from '../asset-pictures';
import { contentOf } from './collection';

const PREVIEW_SIZE = { width: 720, height: 960 };

// Previews take turns, so that one asked for twice is painted once.
const easel = new PQueue({ concurrency: 1 });

/** A published template's own copy of a photo. */
export const templatePhotoFile = (dataDir: string, templateId: string, key: string): string =>
  join(dataDir, 'templates', templateId, key);

async function paintPreview(dataDir: string, id: string, page: TemplatePage, date: string): Promise<Buffer> {
  const elements = elementsFromTemplate(page, id, { date, locale: 'en-GB', weekStart: 1 });
  const files = new Map<string | undefined, Uint8Array>();
  for (const source of elements.flatMap((element) => pictureOf(element) ?? [])) {
    if (files.has(pictureName(source))) continue;
    const { assetId = '', imageKey, width, height } = source;
    const file = await (imageKey
      ? readFile(templatePhotoFile(dataDir, id, imageKey))
      : readAssetPicture(dataDir, assetId, 'full'));
    if (!file) continue;
    const side = Math.min(PREVIEW_SIZE.height, Math.ceil(2 * Math.max(width, height)));
    const shrunk = sharp(file).resize(side, side, { fit: 'inside', withoutEnlargement: true });
    files.set(pictureName(source), await shrunk.png().toBuffer());
  }
  const png = await paintPage({ background: page.background, elements, files, size: PREVIEW_SIZE });
  return sharp(png).webp().toBuffer();
}

/** A template's first page as WebP, filled in for the day that it was published. It is painted once. */
export async function readPreview(db: Db, dataDir: string, previewKey: string): Promise<Buffer> {
  const file = join(dataDir, 'templates', 'previews', `${previewKey}.webp`);
  if (!existsSync(file)) {
    const [row] = await db
      .select({ id: templates.id, publishedAt: templates.publishedAt })
      .from(templates)
      .where(eq(templates.previewKey, previewKey));
    const page = row && (await contentOf(db, row.id)).pages[0];
    if (!page) throw notFound('preview');
    const date = row.publishedAt.toISOString().slice(0, 10);
    await easel.add(async () => {
      if (!existsSync(file)) await writeWhole(file, await paintPreview(dataDir, row.id, page, date));
    });
  }
  return readFile(file);
}
