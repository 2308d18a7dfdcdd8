import { delimiter } from 'node:path';
import which from 'which';
import { findChromium } from './chromium';
import { startPostgres } from './postgres';
import { shell } from './shell';

const STEPS = {
  Lint: 'eslint --max-warnings 0 .',
  'Dead code': 'knip --no-config-hints',
  'Types of the scripts': 'tsc',
  Types: 'turbo run types --concurrency 2 --continue',
  'Unit, server and phone tests': 'turbo run test --concurrency 1 --continue',
  'iOS and Android bundles': 'turbo run bundle-phones',
  'Web build': 'turbo run build',
};

const failed: string[] = [];
const leftOut: string[] = [];

async function step(name: string, command: string, env = {}): Promise<void> {
  console.log(`\n== ${name}`);
  if ((await shell({ env })`${command.split(' ')}`).failed) failed.push(name);
}

function leaveOut(name: string, reason: string): void {
  leftOut.push(name);
  console.log(`\n== ${name} did not run: ${reason}`);
  if (process.env.CI) failed.push(name);
}

// Without the variable, the server tests use PGlite.
for (const [name, command] of Object.entries(STEPS)) await step(name, command, { TEST_DATABASE_URL: '' });

const SERVER_TESTS = 'pnpm --filter @junk-journal/server run test';
const postgres = await startPostgres();
if (postgres) {
  await step('Server tests on PostgreSQL', SERVER_TESTS, { TEST_DATABASE_URL: postgres.url });
  await postgres.stop();
} else leaveOut('Server tests on PostgreSQL', 'it is not installed. Install it, or set TEST_DATABASE_URL.');

const nginx = which.sync('nginx', { nothrow: true, path: [process.env.PATH, '/usr/sbin'].join(delimiter) });
if (nginx) await step('Proxy tests', `${SERVER_TESTS} nginx`, { TEST_NGINX: nginx });
else leaveOut('Proxy tests', 'nginx is not installed.');

if (
  findChromium() ||
  !(await shell`pnpm --filter @junk-journal/e2e exec playwright install chromium`).failed
) {
  await step('Browser tests', 'pnpm --filter @junk-journal/e2e run e2e');
} else {
  leaveOut('Browser tests', 'there is no Chromium. Put one on PATH, or set CHROMIUM_PATH.');
}

if (leftOut.length > 0) console.log(`\nDid not run: ${leftOut.join(', ')}`);
console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nEvery step that ran has passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
