import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** A reader, or a crash, finds the whole file or none of it. */
export async function writeWhole(file: string, data: Parameters<typeof writeFile>[1]): Promise<void> {
  const draft = `${file}.${randomUUID()}.part`;
  await mkdir(dirname(file), { recursive: true });
  await writeFile(draft, data, { flush: true });
  await rename(draft, file);
}
