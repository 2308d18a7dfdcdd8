import { defineConfig } from 'vitest/config';

// Drawing takes a while on a busy machine.
export default defineConfig({ test: { testTimeout: 120_000, maxWorkers: 2 } });
