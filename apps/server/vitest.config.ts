import { defaultExclude, defineConfig } from 'vitest/config';

/** Tests that need another program run when their variable names it. `npm test` sets both where it can. */
const NEEDS = { TEST_DATABASE_URL: '**/*.postgres.test.ts', TEST_NGINX: '**/*.nginx.test.ts' };
const unmet = Object.entries(NEEDS).flatMap(([variable, files]) => (process.env[variable] ? [] : files));

// Each file starts a database, which takes a while on a busy machine.
export default defineConfig({
  test: { testTimeout: 120_000, hookTimeout: 120_000, maxWorkers: 2, exclude: [...defaultExclude, ...unmet] },
});
