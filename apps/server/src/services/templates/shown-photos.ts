import {
  boxCorners,
  growBox,
  PAGE_BOX,
  pageToLocal,
  pictureFrame,
  shownPart,
  type Box,
  type Size,
} from '@junk-journal/canvas';
import { PAGE_SIZE, type ElementOf, type TemplateContent } from '@junk-journal/records';
import sharp from 'sharp';

/** Keeps the edge of a mask outside the edge that the painter draws, in page units. */
const BLEED = 1;

function wholePixelsIn(part: Box, image: Size) {
  const [left, top] = [
    Math.min(Math.round(part.x), image.width - 1),
    Math.min(Math.round(part.y), image.height - 1),
  ];
  const length = (wanted: number, room: number) => Math.max(1, Math.min(Math.round(wanted), room));
  return {
    left,
    top,
    width: length(part.width, image.width - left),
    height: length(part.height, image.height - top),
  };
}

/** Opaque where the picture shows: inside its edge, and on the page. */
function maskOf(element: ElementOf<'image' | 'sticker'>, { width, height }: Size): Buffer {
  const { opening, window } = pictureFrame(element.payload);
  const page = boxCorners(growBox(PAGE_BOX, BLEED))
    .map((corner) => pageToLocal(element, corner))
    .map(({ x, y }) => `${x},${y}`);
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" preserveAspectRatio="none"
      viewBox="${window.x} ${window.y} ${window.width} ${window.height}">
      <clipPath id="page"><polygon points="${page.join(' ')}"/></clipPath>
      <path d="${opening}" stroke="#000" stroke-width="${2 * BLEED}" clip-path="url(#page)"/>
    </svg>`,
  );
}

async function cutToShown(photo: Buffer, element?: ElementOf<'image' | 'sticker'>): Promise<Buffer> {
  const image = await sharp(photo).metadata();
  const window = element ? pictureFrame(element.payload).window : PAGE_SIZE;
  const region = wholePixelsIn(shownPart(image, window, element?.payload.crop), image);
  const { data, info } = await sharp(photo)
    .extract(region)
    .ensureAlpha()
    .composite(element ? [{ input: maskOf(element, region), blend: 'dest-in' }] : [])
    .raw()
    .toBuffer({ resolveWithObject: true });
  const cut = sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  // The painter gives a shadow only to a picture with solid corners, so a solid one stays solid.
  if ((await sharp(photo).stats()).isOpaque) cut.flatten({ background: '#ffffff' });
  return (image.format === 'jpeg' ? cut.jpeg({ quality: 90 }) : cut.png()).toBuffer();
}

interface PhotoShelves {
  read(key: string): Promise<Buffer>;
  /** Gives the new picture's key. */
  keep(photo: Buffer): Promise<string>;
}

/** A copy of the content whose photos hold only what shows, so that nothing cropped away goes public. */
export async function withShownPhotos(source: TemplateContent, { read, keep }: PhotoShelves) {
  const content = structuredClone(source);
  const { cover, pages } = content;
  if (cover?.coverImageKey)
    cover.coverImageKey = await keep(await cutToShown(await read(cover.coverImageKey)));
  for (const element of pages.flatMap(({ elements }) => elements)) {
    if (element.kind !== 'image' && element.kind !== 'sticker') continue;
    const { payload } = element;
    if (!payload.imageKey) continue;
    payload.imageKey = await keep(await cutToShown(await read(payload.imageKey), element));
    delete payload.crop;
  }
  return content;
}
