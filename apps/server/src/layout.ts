import { fileURLToPath } from 'node:url';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** The files that come with the server. The package keeps them in the same places, around its one bundle. */
export const LAYOUT = {
  migrations: fromHere('../migrations'),
  web: fromHere('../../mobile/dist'),
  admin: fromHere('../../admin/dist'),
};
