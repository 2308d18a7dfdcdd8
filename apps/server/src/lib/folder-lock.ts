import { closeSync, openSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

// Held at 1.4: 1.6 crashes Node 20 as it loads.
const { tryLock } = createRequire(import.meta.url)('fs-native-extensions') as {
  tryLock(descriptor: number): boolean;
};

/** Takes the operating system's lock, which a crash releases. Gives the function that unlocks. */
export function lockFolder(folder: string): () => void {
  const descriptor = openSync(join(folder, 'lock'), 'a');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new Error(
    `Another process is using the data folder ${folder}. Stop it first, or set DATA_DIR to another folder.`,
  );
}
