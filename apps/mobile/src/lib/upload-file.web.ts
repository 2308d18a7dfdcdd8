import type { UploadFile } from '@junk-journal/backend-client';
import type { AppShelf } from './shelf';

export const uploadFileOf = (shelf: AppShelf, key: string): Promise<UploadFile | undefined> =>
  shelf.read(key);
