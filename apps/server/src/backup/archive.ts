import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { z } from 'zod';
import { writeWhole } from '../lib/files';

/**
 * A back-up is a gzipped tar: the manifest, then `tables/<table>/<part>.json` with rows as PostgreSQL prints
 * them, then `files/<path in the data folder>`.
 */
export interface Entry {
  name: string;
  data: Buffer;
}

export const MANIFEST = 'junk-journal.json';
export const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json$/;
export const FILE_ENTRY = /^files\/((?:media|assets|templates)\/[\w-]+\/[\w-]+(?:\.webp)?)$/;

export const manifestSchema = z.object({
  /** How many migrations the rows had been through. */
  migrations: z.int().min(1),
  madeAt: z.string(),
});

export const jsonEntry = (name: string, value: unknown): Entry => ({
  name,
  data: Buffer.from(JSON.stringify(value)),
});

export type AddEntry = (entry: Entry) => Promise<void>;

/** The file appears only once `fill` has ended well, and only its owner can read it. */
export async function writeArchive(file: string, fill: (add: AddEntry) => Promise<void>): Promise<void> {
  const pack = tar.pack();
  const add: AddEntry = ({ name, data }) =>
    new Promise((resolve, reject) =>
      pack.entry({ name }, data, (error) => (error ? reject(error) : resolve())),
    );
  const filling = fill(add).then(
    () => pack.finalize(),
    (error: Error) => pack.destroy(error),
  );
  // The reader of the last stream hears of any error.
  const packed = pipeline(pack, createGzip({ level: 1 }), () => undefined);
  await writeWhole(file, packed, 0o600).finally(() => {
    packed.destroy();
    return filling;
  });
}

export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const entries = tar.extract();
  pipeline(createReadStream(file), createGunzip(), entries, () => undefined);
  try {
    for await (const entry of entries) yield { name: entry.header.name, data: await buffer(entry) };
  } catch (cause) {
    throw new Error(`${file} is damaged, or is not a back-up (${(cause as Error).message}).`, { cause });
  }
}
