import type { Size } from '@junk-journal/canvas';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { JPEG_QUALITY, type OpenedPhoto, type PhotoFile, type PhotoFormat } from './photo-file';

export const readPhotoFile = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** Removes a copy that the picker or the manipulator left in the cache, and never an original. */
export function discardPhotoFile(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

async function encode(photo: ImageRef, size: Size, format: PhotoFormat): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(photo);
  if (size.width !== photo.width || size.height !== photo.height) context.resize(size);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return readPhotoFile(uri).finally(() => discardPhotoFile(uri));
}

export async function openPhoto(uri: string): Promise<OpenedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    return {
      width: image.width,
      height: image.height,
      encode: (size, format) => encode(image, size, format),
      close: () => image.release(),
    };
  } finally {
    context.release();
  }
}

/** Only a browser has files pasted or dropped on it. */
export const watchHandedFiles: (onFiles: (files: PhotoFile[]) => void) => () => void = () => () => {};
