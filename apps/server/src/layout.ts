import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** The files that come with the server. The package keeps them in the same places, around its bundles. */
export const LAYOUT = {
  migrations: fromHere('../migrations'),
  web: fromHere('../../mobile/dist'),
  admin: fromHere('../../admin/dist'),
  thread: (name: string) => fromHere(`threads/${name}${extname(import.meta.url)}`),
};
