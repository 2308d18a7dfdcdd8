// Writes the starter set: its records into this package, and its pictures into the app.
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { BUILT_IN_ASSETS, drawAsset } from '../src/art';
import { STARTER_SLUGS } from '../src/art/starter-slugs';

const folder = new URL('../../../apps/mobile/assets/starter/', import.meta.url);
const starters = BUILT_IN_ASSETS.filter(({ fileKey }) => STARTER_SLUGS.has(fileKey));

const unknown = [...STARTER_SLUGS].filter((slug) => !starters.some(({ fileKey }) => fileKey === slug));
if (unknown.length > 0) throw new Error(`These starter slugs name no asset: ${unknown.join(', ')}`);

await mkdir(folder, { recursive: true });
for (const file of await readdir(folder)) {
  if (!starters.some(({ id }) => file === `${id}.webp`)) await rm(new URL(file, folder));
}
for (const { id } of starters) {
  const file = new URL(`${id}.webp`, folder);
  if (!existsSync(file)) await writeFile(file, await drawAsset(id));
}
const lines = starters.map((asset) => JSON.stringify(asset)).join(',\n');
await writeFile(new URL('../src/starter.json', import.meta.url), `[\n${lines}\n]\n`);
console.log(`The starter set has ${starters.length} assets.`);
