import type { FileShelf } from '@junk-journal/device-store';
import type { Background, ContentSummary } from '@junk-journal/records';
import { summarise } from '@junk-journal/rules';
import { LRUCache } from 'lru-cache';
import { reportError } from '@/lib/crash-reports';
import type { AppShelf } from '@/lib/shelf';
import { deviceStore, fileShelf } from '@/stores/account';
import { paintPreview, previewOf, type PaintedPreview, type Preview } from './preview';
import { inPreviewQueue } from './preview-queue';

/** A page, an own template or, without paper, a scrap. */
export interface ThumbnailHolder extends Pick<ContentSummary, 'fingerprint' | 'elementCount'> {
  id: string;
  background?: Background;
}

/** Raise it when the painter's output changes, so that stored thumbnails are painted again. */
const PAINTER_EDITION = 1;

const uris = new LRUCache<string, string>({ max: 500 });

/** The small file that names a holder's latest thumbnail of one width. */
const pointerName = (holderId: string, width: number) => `thumb-${holderId}-${width}`;

export function thumbnailName({ id, fingerprint, background }: ThumbnailHolder, width: number): string {
  const paper = background
    ? [background.type, background.colour, background.spacing, background.lineColour]
    : [];
  return [pointerName(id, width), PAINTER_EDITION, fingerprint >>> 0, ...paper].join('-').replaceAll('#', '');
}

async function latestThumbnail(
  shelf: FileShelf,
  holderId: string,
  width: number,
): Promise<string | undefined> {
  const pointer = await shelf.read(pointerName(holderId, width));
  return pointer && String.fromCharCode(...pointer);
}

function remove(shelf: FileShelf, name: string): Promise<void> {
  uris.delete(name);
  return shelf.remove(name);
}

async function store(shelf: FileShelf, holderId: string, width: number, name: string, bytes: Uint8Array) {
  const previous = await latestThumbnail(shelf, holderId, width);
  await shelf.write(name, bytes);
  await shelf.write(pointerName(holderId, width), new TextEncoder().encode(name));
  if (previous && previous !== name) await remove(shelf, previous);
}

export async function removeThumbnailsExcept(
  shelf: AppShelf,
  isKept: (holderId: string) => boolean,
): Promise<void> {
  for (const name of await shelf.names()) {
    const holderId = /^thumb-(.{36})-/.exec(name)?.[1];
    if (holderId && !isKept(holderId)) await remove(shelf, name);
  }
}

/** A stored picture of a page that is not in the device store. Failing that, `paint` makes one to take its place. */
export async function keptPicture(
  holder: ThumbnailHolder,
  width: number,
  paint: () => Promise<PaintedPreview>,
): Promise<PaintedPreview> {
  const shelf = fileShelf();
  const name = thumbnailName(holder, width);
  const bytes = await shelf.read(name);
  if (bytes) return { bytes, encoding: 'jpeg', errands: [] };
  const painted = await paint();
  if (painted.errands.length === 0)
    await store(shelf, holder.id, width, name, painted.bytes).catch(reportError);
  return painted;
}

/** Known without waiting, so that a thumbnail seen before is there in its first frame. */
export const knownThumbnailUri = (name: string): string | undefined => uris.get(name);

export async function storedThumbnailUri(name: string): Promise<string | undefined> {
  const uri = await fileShelf().uriOf(name);
  if (uri) uris.set(name, uri);
  return uri;
}

/** Paints a thumbnail, and stores it unless something was missing or the holder has changed meanwhile. */
export function paintThumbnail(
  holder: ThumbnailHolder,
  width: number,
  signal: AbortSignal,
): Promise<Preview> {
  return inPreviewQueue(width, signal, async () => {
    const shelf = fileShelf();
    const name = thumbnailName(holder, width);
    const alreadyStored = await storedThumbnailUri(name);
    if (alreadyStored) return { uri: alreadyStored, errands: [] };

    const elements = await deviceStore().readElements(holder.id);
    const painted = await paintPreview({ elements, background: holder.background }, width, signal);
    if (painted.errands.length === 0 && summarise(elements).fingerprint === holder.fingerprint) {
      // A full disk is no reason not to show it.
      await store(shelf, holder.id, width, name, painted.bytes).catch(reportError);
    }
    const uri = await storedThumbnailUri(name);
    return uri ? { uri, errands: [] } : previewOf(painted);
  });
}
