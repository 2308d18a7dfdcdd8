import {
  fontsNeeded,
  PAGE_BOX,
  pictureOf,
  scaleSize,
  SK,
  withSurface,
  type Size,
} from '@junk-journal/canvas';
import type { Page } from '@junk-journal/records';
import { paintRequest } from '@/lib/flatten';
import { loadFont, loadPainter } from '@/lib/painter';
import { keepPicture, starterModuleOf } from '@/lib/pictures-shelf';
import { encodeSurface } from '@/lib/raster';
import { deviceStore } from '@/stores/account';

export type ExportScale = 1 | 2;

export const exportSize = (pageCount: number, scale: ExportScale): Size =>
  scaleSize({ width: PAGE_BOX.width * pageCount, height: PAGE_BOX.height }, scale);

export function exportFileName(pages: readonly Page[]): string {
  const parts = ['journal', pages.length > 1 ? 'spread' : 'page', pages[0]?.date];
  return `${parts.filter(Boolean).join('-')}.png`;
}

/** One PNG of the pages side by side. It waits for their fonts and pictures, and rejects without them. */
export async function exportPages(
  pages: readonly Page[],
  scale: ExportScale,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const contents = await Promise.all(
    pages.map(async ({ id, background }) => ({ background, elements: await deviceStore().readElements(id) })),
  );
  const elements = contents.flatMap((content) => content.elements);
  const [{ skia }, fonts, pictures] = await Promise.all([
    loadPainter(),
    Promise.all(fontsNeeded(elements).map(loadFont)),
    Promise.all(
      elements
        .flatMap((element) => pictureOf(element) ?? [])
        .filter((picture) => starterModuleOf(picture) === undefined)
        .map(keepPicture),
    ),
  ]);
  if (fonts.includes(false)) throw new Error('A font has not arrived yet. Go online and try again');
  if (pictures.includes(false))
    throw new Error('A picture has not reached this device yet. Go online and try again');

  return withSurface(skia, exportSize(pages.length, scale), async (surface) => {
    const canvas = surface.getCanvas();
    canvas.scale(scale, scale);
    for (const content of contents) {
      canvas.save();
      canvas.clipRect(PAGE_BOX, SK.intersect, false);
      const missing = await paintRequest(canvas, { ...content, pixelScale: scale, urgent: true, signal });
      if (missing.length > 0) throw new Error('A picture on the page could not be read');
      canvas.restore();
      canvas.translate(PAGE_BOX.width, 0);
    }
    return encodeSurface(surface, 'png');
  });
}
