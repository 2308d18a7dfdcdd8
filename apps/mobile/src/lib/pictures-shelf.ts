import { pictureName, type PictureSource } from '@junk-journal/canvas';
import { z } from 'zod';
import { fileShelf } from '@/stores/account';
import { backend } from '@/stores/session';
import { readBundledFile } from './bundled-file';
import { starterAssetModule } from './starter-assets';

const downloads = new Map<string, Promise<boolean>>();

export const shelfNameOf = ({ assetId, imageKey }: PictureSource): string => imageKey ?? `asset-${assetId}`;

export const starterModuleOf = ({ assetId, imageKey }: PictureSource): number | undefined =>
  assetId && !imageKey ? starterAssetModule(assetId) : undefined;

/** A picture's bytes from the starter set or the device's shelf. It never waits for the API. */
export async function readPicture(source: PictureSource): Promise<Uint8Array | undefined> {
  const starter = starterModuleOf(source);
  const bundled = starter === undefined ? undefined : await readBundledFile(starter).catch(() => undefined);
  return bundled ?? fileShelf().read(shelfNameOf(source));
}

async function download({ assetId, imageKey }: PictureSource): Promise<Uint8Array | null> {
  if (imageKey) return backend.downloadMedia(imageKey);
  const path = `/assets/${assetId}/file`;
  return new Uint8Array(
    await backend.request({ method: 'GET', path, binary: true, reply: z.custom<ArrayBuffer>() }),
  );
}

async function shelve(source: PictureSource): Promise<boolean> {
  // Taken first, so that a download that outlasts a sign-out cannot land in the next account.
  const shelf = fileShelf();
  const name = shelfNameOf(source);
  if (await shelf.has(name)) return true;
  const starter = starterModuleOf(source);
  const bytes = await (starter === undefined ? download(source) : readBundledFile(starter));
  if (bytes) await shelf.write(name, bytes);
  return bytes !== null;
}

/** Puts a picture on the device for good, so that it shows offline. False where it cannot be had just now. */
export function keepPicture(source: PictureSource): Promise<boolean> {
  const name = pictureName(source);
  if (!name) return Promise.resolve(false);
  const kept =
    downloads.get(name) ??
    shelve(source)
      .catch(() => false)
      .finally(() => downloads.delete(name));
  downloads.set(name, kept);
  return kept;
}
