import type { UploadFile } from '@junk-journal/backend-client';
import type { AppShelf } from './shelf';

/** The address is asked for at each upload, because the app's folder can move. The server finds the format itself. */
export async function uploadFileOf(shelf: AppShelf, key: string): Promise<UploadFile | undefined> {
  const uri = await shelf.uriOf(key);
  return uri ? { uri, name: key, type: 'application/octet-stream' } : undefined;
}
