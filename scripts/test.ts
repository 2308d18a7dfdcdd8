import { findChromium } from './chromium';
import { shell } from './shell';

const STEPS = {
  Lint: 'eslint --max-warnings 0 .',
  'Types of the scripts': 'tsc',
  Types: 'turbo run types --concurrency 2 --continue',
  'Unit, server and phone tests': 'turbo run test --concurrency 1 --continue',
  'iOS and Android bundles': 'turbo run bundle-phones',
  'Web build': 'turbo run build',
};

const failed: string[] = [];

async function step(name: string, command: string): Promise<void> {
  console.log(`\n== ${name}`);
  if ((await shell`${command.split(' ')}`).failed) failed.push(name);
}

for (const [name, command] of Object.entries(STEPS)) await step(name, command);

if (findChromium() || !(await shell`pnpm --filter @junk-journal/e2e exec playwright install chromium`).failed) {
  await step('Browser tests', 'pnpm --filter @junk-journal/e2e run e2e');
} else {
  console.log('\nThe browser tests did not run: there is no Chromium. Put one on PATH, or set CHROMIUM_PATH.');
  if (process.env.CI) failed.push('Browser tests');
}

console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nEvery step that ran has passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
