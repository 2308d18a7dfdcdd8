import { defineConfig } from 'vitest/config';

// Each file starts a database, which takes a while on a busy machine.
export default defineConfig({ test: { testTimeout: 120_000, hookTimeout: 120_000, maxWorkers: 2 } });
