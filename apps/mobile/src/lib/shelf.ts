import type { FileShelf } from '@junk-journal/device-store';

export interface AppShelf extends FileShelf {
  /** An address that an image view can show, good for this launch only. Undefined if there is no such file. */
  uriOf(name: string): Promise<string | undefined>;
  names(): Promise<string[]>;
}
