import type { OpenedPhoto, PhotoFile } from './photo-file';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const readPhotoFile = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await blobAt(uri)).arrayBuffer());

export const discardPhotoFile = (uri: string): void => URL.revokeObjectURL(uri);

export async function openPhoto(uri: string): Promise<OpenedPhoto> {
  // The manipulator loads through an <img>, which takes half a file for a whole one. This does not.
  const bitmap = await createImageBitmap(await blobAt(uri));
  const { width, height } = bitmap;
  bitmap.close();
  return { source: uri, width, height, close() {} };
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
