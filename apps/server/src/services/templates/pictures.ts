import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  canvasShowing,
  PAGE_BOX,
  pictureFromImage,
  pictureName,
  pictureOf,
  withSurface,
  type DecodedPicture,
  type PictureSource,
} from '@junk-journal/canvas';
import { loadNodePainter } from '@junk-journal/canvas/node';
import type { TemplatePage } from '@junk-journal/records';
import { elementsFromTemplate } from '@junk-journal/rules';
import { eq } from 'drizzle-orm';
import PQueue from 'p-queue';
import sharp from 'sharp';
import type { Db } from '../../db/database';
import { templates } from '../../db/schema';
import { writeWhole } from '../../lib/files';
import { notFound } from '../../lib/problems';
import { readAssetPicture } from '../asset-pictures';
import { contentOf } from './collection';

const PREVIEW_SIZE = { width: 720, height: 960 };

// Skia paints on the main thread, so previews take turns and other requests get in between.
const easel = new PQueue({ concurrency: 1 });

/** A published template's own copy of a photo. */
export const templatePhotoFile = (dataDir: string, templateId: string, key: string): string =>
  join(dataDir, 'templates', templateId, key);

async function paintPreview(dataDir: string, id: string, page: TemplatePage, date: string): Promise<Buffer> {
  const elements = elementsFromTemplate(page, id, { date, locale: 'en-GB', weekStart: 1 });
  const painter = await loadNodePainter(elements);
  const { skia } = painter;
  const pictures = new Map<string | undefined, DecodedPicture>();

  async function decode({ assetId = '', imageKey, width, height }: PictureSource & typeof PREVIEW_SIZE) {
    const file = await (imageKey
      ? readFile(templatePhotoFile(dataDir, id, imageKey))
      : readAssetPicture(dataDir, assetId, 'full'));
    if (!file) return null;
    const side = Math.min(PREVIEW_SIZE.height, Math.ceil(2 * Math.max(width, height)));
    const shrunk = await sharp(file)
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer();
    const data = skia.Data.fromBytes(shrunk);
    return skia.Image.MakeImageFromEncoded(data);
  }

  try {
    for (const source of elements.flatMap((element) => pictureOf(element) ?? [])) {
      const image = pictures.has(pictureName(source)) ? null : await decode(source);
      if (image) pictures.set(pictureName(source), pictureFromImage(skia, image));
    }
    const png = await withSurface(skia, PREVIEW_SIZE, (surface) => {
      const options = { guides: true, picture: (source: PictureSource) => pictures.get(pictureName(source)) };
      painter.paintPage(canvasShowing(surface, PAGE_BOX), { background: page.background, elements }, options);
      const snapshot = surface.makeImageSnapshot();
      const bytes = snapshot.encodeToBytes();
      snapshot.dispose();
      return bytes;
    });
    return await sharp(png).webp().toBuffer();
  } finally {
    for (const picture of pictures.values()) picture.dispose();
  }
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
