import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a PNG to the system's share sheet. */
export async function sharePicture(bytes: Uint8Array, fileName: string): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next export.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, fileName);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Share your page' });
}
