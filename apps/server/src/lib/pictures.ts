import { LIMITS } from '@junk-journal/records';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';
import { HttpProblem } from './problems';

export const MAX_PICTURE_BYTES = 25_000_000;
const MAX_PICTURE_PIXELS = 120_000_000;
const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

export interface Picture {
  data: Buffer;
  contentType: 'image/jpeg' | 'image/png';
  width: number;
  height: number;
}

/** The bytes of a multipart request's `file` field. */
export async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new HttpProblem(413, 'too-large', `A picture can be up to ${MAX_PICTURE_BYTES / 1e6} MB`);
    }
  }
  throw new HttpProblem(400, 'invalid', 'Send the picture as the multipart field "file"');
}

const unreadable = (message: string) => new HttpProblem(415, 'unreadable-picture', message);

/** Decodes a picture and encodes it afresh: upright, within the size limit, and without metadata. */
export async function cleanPicture(bytes: Uint8Array): Promise<Picture> {
  const open = () => sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const found =
    bytes.length > 0 &&
    (await open()
      .metadata()
      .catch(() => undefined));
  if (!found || !RASTER_FORMATS.includes(found.format)) {
    throw unreadable('That file is not a JPEG, PNG, WebP, GIF, AVIF or TIFF picture');
  }
  if (found.width * found.height > MAX_PICTURE_PIXELS) {
    throw new HttpProblem(
      413,
      'too-large',
      `A picture can have up to ${MAX_PICTURE_PIXELS / 1e6} megapixels`,
    );
  }

  const lossless = found.hasAlpha || found.format === 'png';
  const edge = LIMITS.imageLongEdge;
  const bounded = open().autoOrient().resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
  const { data, info } = await (lossless ? bounded.png() : bounded.jpeg({ quality: 90 }))
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw unreadable(
        found.compression === 'hevc'
          ? 'HEIC photos cannot be read. Save it as a JPEG first'
          : 'That picture is damaged or incomplete',
      );
    });
  return { data, contentType: lossless ? 'image/png' : 'image/jpeg', width: info.width, height: info.height };
}
