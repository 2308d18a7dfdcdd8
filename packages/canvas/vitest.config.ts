import { defineConfig } from 'vitest/config';

// Starting Skia and reading fonts can take seconds on a busy machine.
export default defineConfig({ test: { testTimeout: 60_000, hookTimeout: 60_000 } });
