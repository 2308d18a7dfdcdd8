import { scaleSize, type Size } from '@junk-journal/canvas';
import { LIMITS } from '@junk-journal/records';
import { imageMeta } from 'image-meta';
import type { PhotoFile, PhotoFormat } from '@/lib/photo-file';
import { openPhoto, readPhotoFile } from '@/lib/photos';

const MAX_MEGABYTES = 100;
const MAX_MEGAPIXELS = 120;
const BROKEN = 'is damaged or incomplete';

interface Format {
  /** How its files begin. Names and declared types are often wrong. */
  start: RegExp;
  /** Whatever may have clear parts is kept as a PNG. */
  savedAs: PhotoFormat;
  /** Why a file of it would not decode. */
  problem: string;
}

const FORMATS: Format[] = [
  { start: /^\xff\xd8/, savedAs: 'jpeg', problem: BROKEN },
  { start: /^(\x89PNG|GIF8|RIFF.{4}WEBP)/s, savedAs: 'png', problem: BROKEN },
  {
    start: /^.{4}ftyp(hei|hev|mif1)/s,
    savedAs: 'jpeg',
    problem: 'is a HEIC photo, which cannot be opened here. Save it as a JPEG first',
  },
];
const OTHER_FORMAT: Omit<Format, 'start'> = {
  savedAs: 'png',
  problem: 'is not a JPEG, PNG, WebP or GIF picture',
};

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

function withinLimit(photo: Size): Size {
  const { width, height } = scaleSize(
    photo,
    Math.min(1, LIMITS.imageLongEdge / Math.max(photo.width, photo.height)),
  );
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** Encodes a picture afresh: upright, within the size limit, and without its location or other metadata. */
export async function preparePhoto(file: PhotoFile): Promise<PreparedPhoto> {
  const format = await formatOf(file);
  const photo = await openPhoto(file.uri).catch(() => {
    throw new UnusablePhoto(format.problem);
  });
  const size = withinLimit(photo);
  return { ...size, bytes: await photo.encode(size, format.savedAs).finally(photo.close) };
}
