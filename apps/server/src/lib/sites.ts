import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { ContentPolicy } from './content-policy';
import { writeWhole } from './files';
import { notFound } from './problems';

/** Marks a site that was compressed as it was packed. An installed package is never written to. */
export const PACKED_MARK = 'packed.txt';

const COMPRESSIBLE = /\.(js|css|wasm|json|svg|ttf|otf)$/;
/** Expo and Vite name the files in these folders by their content. */
const NAMED_BY_CONTENT = /^(\/admin)?\/(_expo\/static|assets)\//;

const ENCODERS = {
  gz: promisify(gzip),
  br: (data: Buffer) => promisify(brotliCompress)(data, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
};

/** Writes compressed twins beside a build's files, where they are missing or older. */
export async function precompress(root: string, wanted = COMPRESSIBLE): Promise<void> {
  if (existsSync(join(root, PACKED_MARK))) return;
  const files = (await readdir(root, { recursive: true })).filter((name) => wanted.test(name));
  for (const file of files.map((name) => join(root, name))) {
    const source = await stat(file);
    if (!source.isFile()) continue;
    await Promise.all(
      Object.entries(ENCODERS).map(async ([ending, encode]) => {
        const twin = `${file}.${ending}`;
        if (existsSync(twin) && (await stat(twin)).mtimeMs >= source.mtimeMs) return;
        await writeWhole(twin, await encode(await readFile(file)));
      }),
    );
  }
}

/** Serves a built single-page app, if it has been built. */
export async function serveSite(
  site: FastifyInstance,
  { root, policy }: { root: string; policy: ContentPolicy },
): Promise<void> {
  if (!existsSync(join(root, 'index.html'))) return;
  await precompress(root).catch((error: Error) =>
    site.log.warn(`${root} is served uncompressed: ${error.message}`),
  );
  const header = Object.entries(policy)
    .map((directive) => directive.flat().join(' '))
    .join(';');
  site.addHook('onRequest', async (_request, reply) => void reply.header('content-security-policy', header));
  await site.register(fastifyStatic, {
    root,
    preCompressed: true,
    // Expo keeps pnpm's `.pnpm` folder in the paths of assets.
    dotfiles: 'allow',
    cacheControl: false,
    setHeaders(reply) {
      const lasting = NAMED_BY_CONTENT.test(reply.request.url) && /\.\w+$/.test(reply.request.url);
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  if (site.prefix) site.get('/', (_request, reply) => reply.sendFile('index.html'));
  site.setNotFoundHandler((request, reply) => {
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !/^[^?]*\.\w+(\?|$)/.test(request.url);
    if (!isScreen) throw notFound('file');
    return reply.sendFile('index.html');
  });
}
