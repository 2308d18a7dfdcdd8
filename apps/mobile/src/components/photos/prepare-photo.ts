import { scaleSize, type Size } from '@junk-journal/canvas';
import { LIMITS } from '@junk-journal/records';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { imageMeta } from 'image-meta';
import type { OpenedPhoto, PhotoFile } from '@/lib/photo-file';
import { discardPhotoFile, openPhoto, readPhotoFile } from '@/lib/photos';

const MAX_MEGABYTES = 100;
const MAX_MEGAPIXELS = 120;
const JPEG_QUALITY = 0.88;
const BROKEN = 'is damaged or incomplete';

interface Format {
  /** How its files begin. Names and declared types are often wrong. */
  start: RegExp;
  /** Whatever may have clear parts is kept as a PNG. */
  savedAs: SaveFormat;
  /** Why a file of it would not decode. */
  problem: string;
}

const FORMATS: Format[] = [
  { start: /^\xff\xd8/, savedAs: SaveFormat.JPEG, problem: BROKEN },
  { start: /^(\x89PNG|GIF8|RIFF.{4}WEBP)/s, savedAs: SaveFormat.PNG, problem: BROKEN },
  {
    start: /^.{4}ftyp(hei|hev|mif1)/s,
    savedAs: SaveFormat.JPEG,
    problem: 'is a HEIC photo, which cannot be opened here. Save it as a JPEG first',
  },
];
const OTHER_FORMAT = { savedAs: SaveFormat.PNG, problem: 'is not a JPEG, PNG, WebP or GIF picture' };

/** Its message continues a sentence that begins with the file's name. */
export class UnusablePhoto extends Error {}

export interface PreparedPhoto extends Size {
  bytes: Uint8Array;
}

/** Read from the header, so that a vast picture is refused before it is decoded. */
function pixelsClaimed(bytes: Uint8Array): number {
  try {
    const { width = 0, height = 0 } = imageMeta(bytes);
    return width * height;
  } catch {
    return 0;
  }
}

async function formatOf(file: PhotoFile): Promise<Omit<Format, 'start'>> {
  if ((file.bytes ?? 0) > MAX_MEGABYTES * 1e6) throw new UnusablePhoto(`is larger than ${MAX_MEGABYTES} MB`);
  const bytes = await readPhotoFile(file.uri);
  if (bytes.length === 0) throw new UnusablePhoto('is empty');
  if (pixelsClaimed(bytes) > MAX_MEGAPIXELS * 1e6) {
    throw new UnusablePhoto(`has more than ${MAX_MEGAPIXELS} megapixels`);
  }
  const beginning = String.fromCharCode(...bytes.subarray(0, 16));
  return FORMATS.find(({ start }) => start.test(beginning)) ?? OTHER_FORMAT;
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
    throw new UnusablePhoto(format.problem);
  });
  return encode(photo, format.savedAs).finally(photo.close);
}
