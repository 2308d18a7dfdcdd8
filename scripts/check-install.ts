import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { execa } from 'execa';
import { readyUrl } from '../apps/server/src/testing/ready-url';
import { shell } from './shell';

// Installs the package outside the checkout and uses it. Name `pack` or `git` to check one way alone.

const strictly = shell({ reject: true });
const scratch = await mkdtemp(join(tmpdir(), 'junk-journal-install-'));

const SOURCES = {
  async pack() {
    const { stdout } = await execa({ stderr: 'inherit' })`npm pack --silent --pack-destination ${scratch}`;
    return join(scratch, stdout.trim());
  },
  /** What is committed, which npm clones and builds. */
  git: async () => `git+${pathToFileURL(process.cwd()).href}`,
};

async function filesIn(folder: string): Promise<string[]> {
  const names = (await readdir(folder, { recursive: true })).sort();
  return Promise.all(names.map(async (name) => `${name} ${(await stat(join(folder, name))).mtimeMs}`));
}

/** Asks for one of each thing that needs a file of the package's own. */
async function checkServing(url: string): Promise<void> {
  async function get(path: string, type: string): Promise<Response> {
    const reply = await fetch(url + path);
    assert.ok(reply.ok && reply.headers.get('content-type')?.includes(type), `${path} gave ${reply.status}`);
    return reply;
  }
  const listing = async <Item>(path: string) =>
    ((await (await get(path, 'json')).json()) as { items: Item[] }).items;

  for (const site of ['/', '/admin']) {
    const script = /<script[^>]* src="([^"]+)"/.exec(await (await get(site, 'html')).text())?.[1];
    await get(script ?? '/no-script.js', 'javascript');
  }
  const assets = await listing<{ id: string; fileKey: string }>('/api/assets/all');
  const oneOfEachFamily = new Map(assets.map(({ id, fileKey }) => [fileKey.split('/')[0], id]));
  for (const id of oneOfEachFamily.values()) await get(`/api/assets/${id}/file?size=thumb`, 'webp');
  for (const { previewKey } of await listing<{ previewKey: string }>('/api/templates?limit=3'))
    await get(`/api/template-previews/${previewKey}`, 'webp');

  const body = JSON.stringify({ email: 'wren@example.com', password: 'washi tape and glue' });
  const headers = { 'content-type': 'application/json' };
  assert.ok((await fetch(`${url}/api/auth/sign-up`, { method: 'POST', headers, body })).ok);
}

async function checkCommand(command: string, home: string): Promise<void> {
  const env = { PATH: process.env.PATH, PORT: '0', DRAW_AHEAD: 'false' };
  const run = execa({ cwd: home, env, extendEnv: false, stderr: 'inherit' });
  const server = run(command, { reject: false });
  try {
    await checkServing(await readyUrl(server.stdout));
  } finally {
    server.kill();
  }
  assert.equal((await server).exitCode, 0);
  assert.deepEqual(await readdir(home), ['data']);
  await run`${command} backup all.tar.gz`;
  await run({ env: { ...env, DATA_DIR: 'restored' } })`${command} restore all.tar.gz`;
  await run({ env: { ...env, DATA_DIR: 'restored' } })`${command} curator wren@example.com`;
}

try {
  const chosen = process.argv.slice(2);
  for (const [name, source] of Object.entries(SOURCES)) {
    if (chosen.length > 0 && !chosen.includes(name)) continue;
    console.log(`\n== Installing from ${name}`);
    const [prefix, home] = [join(scratch, name), join(scratch, `${name} home`)];
    await Promise.all([mkdir(prefix), mkdir(home)]);
    await strictly({ cwd: prefix })`npm install --prefix ${prefix} --no-audit --no-fund ${await source()}`;

    const command = join(prefix, 'node_modules/.bin/junk-journal');
    const before = await filesIn(prefix);
    await checkCommand(command, home);
    await strictly({
      env: { INSTALLED_COMMAND: command },
    })`pnpm --filter @junk-journal/e2e run e2e first-journey`;
    assert.deepEqual(await filesIn(prefix), before, 'The command wrote into its own folder');
    console.log(`Installed from ${name}, it runs the core job and keeps its data outside its own folder.`);
  }
} finally {
  await rm(scratch, { recursive: true, force: true });
}
