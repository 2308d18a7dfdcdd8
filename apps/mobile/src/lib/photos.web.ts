import type { Size } from '@junk-journal/canvas';
import { JPEG_QUALITY, type OpenedPhoto, type PhotoFile, type PhotoFormat } from './photo-file';
import { contextOf } from './pixels.web';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const readPhotoFile = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await blobAt(uri)).arrayBuffer());

export const discardPhotoFile = (uri: string): void => URL.revokeObjectURL(uri);

// Not Expo's manipulator, which in a browser takes half a file for a whole one, and encodes every photo twice.
async function encode(photo: ImageBitmap, size: Size, format: PhotoFormat): Promise<Uint8Array> {
  const context = contextOf(size);
  context.imageSmoothingQuality = 'high';
  context.drawImage(photo, 0, 0, size.width, size.height);
  const blob = await context.canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function openPhoto(uri: string): Promise<OpenedPhoto> {
  const bitmap = await createImageBitmap(await blobAt(uri));
  return {
    width: bitmap.width,
    height: bitmap.height,
    encode: (size, format) => encode(bitmap, size, format),
    close: () => bitmap.close(),
  };
}

/** Reports files that are pasted or dropped anywhere on the window, until the returned function is called. */
export function watchHandedFiles(onFiles: (files: PhotoFile[]) => void): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  function take(event: Event, transfer: DataTransfer | null): void {
    const files = [...(transfer?.files ?? [])];
    if (files.length === 0) return;
    event.preventDefault();
    onFiles(files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name, bytes: file.size })));
  }
  function allowDrop(event: DragEvent): void {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  }
  function paste(event: ClipboardEvent): void {
    // Office programs copy a picture of the words along with them.
    const isTyping = event.target instanceof HTMLTextAreaElement || event.target instanceof HTMLInputElement;
    if (!isTyping || !event.clipboardData?.types.includes('text/plain')) take(event, event.clipboardData);
  }
  window.addEventListener('paste', paste, options);
  window.addEventListener('dragover', allowDrop, options);
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
  return () => watching.abort();
}
