const DOWNLOAD_GRACE_MS = 60_000;

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

/** Opens the share sheet where the browser has one for files, and downloads the PNG where it has not. */
export async function sharePicture(bytes: Uint8Array, fileName: string): Promise<void> {
  const file = new File([bytes as Uint8Array<ArrayBuffer>], fileName, { type: 'image/png' });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file] }).catch((error: unknown) => {
    // Browsers refuse the sheet when the tap was too long ago; closing it is the user's own choice.
    if (!(error instanceof DOMException && error.name === 'AbortError')) download(file);
  });
}
