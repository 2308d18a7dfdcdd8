import { cp, readdir, readFile, realpath, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve, sep } from 'node:path';
import { build } from 'esbuild';
import { PACKED_MARK, precompress } from '../apps/server/src/lib/sites';

// Fills dist/ for `npm pack`, laid out as apps/ is: see apps/server/src/layout.ts.

const MODULES = 'dist/server/node_modules';
const LICENCE = /^licen[sc]e/i;
/** The fallback fonts are large and seldom fetched, so they go without compressed twins. */
const WORTH_COMPRESSING = /\.(js|css|wasm)$|(?<!Noto[^/]*)\.ttf$/;

/** What workspace packages load by name as they run, which a bundler cannot follow. */
const LOADED_BY_NAME = {
  canvas: {
    files: /^@expo-google-fonts\/[^/]+\/400Regular\/[^/]+\.ttf$/,
    code: [
      '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb',
      '@shopify/react-native-skia/lib/commonjs/skia/Skia.web',
    ],
  },
  catalogue: {
    files:
      /^(@expo-google-fonts\/.+\.ttf|@iconify-json\/.+\.json|doodle-icons\/build\/index\.es\.js|emojibase-data\/(meta\/groups|en\/data)\.json)$/,
    code: ['hero-patterns'],
  },
};

async function dependenciesOf(folder: string): Promise<string[]> {
  const manifest = JSON.parse(await readFile(join(folder, 'package.json'), 'utf8')) as {
    dependencies: object;
  };
  return Object.keys(manifest.dependencies);
}

async function copyFiles(owner: string, wanted: RegExp): Promise<void> {
  for (const name of (await dependenciesOf(owner)).filter((each) => !each.startsWith('@junk-journal/'))) {
    const source = await realpath(join(owner, 'node_modules', name));
    const paths = (await readdir(source, { recursive: true })).map((path) => path.replaceAll(sep, '/'));
    const files = paths.filter((path) => wanted.test(`${name}/${path}`));
    const licences = files.length > 0 ? paths.filter((path) => LICENCE.test(path)) : [];
    for (const path of [...files, ...licences]) await cp(join(source, path), join(MODULES, name, path));
  }
}

// The root's own dependencies hold native code or read files of their own, and are installed with the package.
const common = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: await dependenciesOf('.'),
} as const;

await rm('dist', { recursive: true, force: true });
await build({
  ...common,
  entryPoints: ['main', 'threads/artist', 'threads/painter', 'threads/passwords'].map(
    (name) => `apps/server/src/${name}.ts`,
  ),
  outdir: 'dist/server/src',
  format: 'esm',
  banner: {
    js: `#!/usr/bin/env node\nconst require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
  },
});
await cp('apps/server/migrations', 'dist/server/migrations', { recursive: true });

for (const [name, { files, code }] of Object.entries(LOADED_BY_NAME)) {
  const owner = resolve('packages', name);
  await copyFiles(owner, files);
  const finder = createRequire(join(owner, 'package.json'));
  await build({
    ...common,
    entryPoints: code.map((id) => ({ in: finder.resolve(id), out: id })),
    outdir: MODULES,
    // Skia asks for these only where it runs inside an app.
    external: [...common.external, 'react-native', 'react-native-reanimated'],
  });
}

for (const site of ['mobile/dist', 'admin/dist']) {
  const root = join('dist', site);
  await cp(join('apps', site), root, { recursive: true, filter: (path) => !/\.(gz|br)$/.test(path) });
  await precompress(root, WORTH_COMPRESSING);
  await writeFile(join(root, PACKED_MARK), '');
}
