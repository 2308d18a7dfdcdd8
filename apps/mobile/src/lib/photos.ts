import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import type { OpenedPhoto, PhotoFile } from './photo-file';

export const readPhotoFile = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** Removes a copy that the picker or the manipulator left in the cache, and never an original. */
export function discardPhotoFile(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

export async function openPhoto(uri: string): Promise<OpenedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    return { source: image, width: image.width, height: image.height, close: () => image.release() };
  } finally {
    context.release();
  }
}

/** Only a browser has files pasted or dropped on it. */
export const watchHandedFiles: (onFiles: (files: PhotoFile[]) => void) => () => void = () => () => {};
