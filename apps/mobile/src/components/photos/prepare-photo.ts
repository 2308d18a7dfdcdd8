import { scaleSize, type Size } from '@junk-journal/canvas';
import { LIMITS } from '@junk-journal/records';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { imageMeta } from 'image-meta';
import type { OpenedPhoto, PhotoFile } from '@/lib/photo-file';
import { discardPhotoFile, openPhoto, readPhotoFile } from '@/lib/photos';

const MAX_MEGABYTES = 100;
const MAX_MEGAPIXELS = 120;
const JPEG_QUALITY = 0.88;
/** Any other format may have clear parts, so it is kept as a PNG. */
const CAMERA_FORMATS = ['jpg', 'heic'];
const BROKEN = 'is damaged or incomplete';
const UNSUPPORTED = 'is not a JPEG, PNG, WebP or GIF picture';
const DECODING_PROBLEMS: Record<string, string> = {
  jpg: BROKEN,
  png: BROKEN,
  webp: BROKEN,
  gif: BROKEN,
  heic: 'is a HEIC photo, which cannot be opened here. Save it as a JPEG first',
};

/** Its message continues a sentence that begins with the file's name. */
export class UnusablePhoto extends Error {}

export interface PreparedPhoto extends Size {
  bytes: Uint8Array;
}

/** Goes by the file's content, since names and declared types are often wrong. */
function headerOf(bytes: Uint8Array): Partial<Size> & { type?: string } {
  try {
    return imageMeta(bytes);
  } catch (error) {
    // The decoder has the last word. A header that breaks off still names its format.
    return { type: /heic|jpg|png|webp|gif/i.exec(String(error))?.[0].toLowerCase() };
  }
}

async function formatOf(file: PhotoFile): Promise<string> {
  if ((file.bytes ?? 0) > MAX_MEGABYTES * 1e6) throw new UnusablePhoto(`is larger than ${MAX_MEGABYTES} MB`);
  const bytes = await readPhotoFile(file.uri);
  if (bytes.length === 0) throw new UnusablePhoto('is empty');
  const { type = '', width = 0, height = 0 } = headerOf(bytes);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new UnusablePhoto(`has more than ${MAX_MEGAPIXELS} megapixels`);
  }
  return type;
}

async function encode(photo: OpenedPhoto, format: SaveFormat): Promise<PreparedPhoto> {
  const context = ImageManipulator.manipulate(photo.source);
  const shrink = LIMITS.imageLongEdge / Math.max(photo.width, photo.height);
  if (shrink < 1) {
    const { width, height } = scaleSize(photo, shrink);
    context.resize({ width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) });
  }
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY }).finally(() => {
    // In a browser, the rendered image has an address of its own.
    if ('uri' in image) discardPhotoFile(String(image.uri));
    image.release();
  });
  return { width, height, bytes: await readPhotoFile(uri).finally(() => discardPhotoFile(uri)) };
}

/** Encodes a picture afresh: upright, within the size limit, and without its location or other metadata. */
export async function preparePhoto(file: PhotoFile): Promise<PreparedPhoto> {
  const format = await formatOf(file);
  const photo = await openPhoto(file.uri).catch(() => {
    throw new UnusablePhoto(DECODING_PROBLEMS[format] ?? UNSUPPORTED);
  });
  return encode(photo, CAMERA_FORMATS.includes(format) ? SaveFormat.JPEG : SaveFormat.PNG).finally(
    photo.close,
  );
}
