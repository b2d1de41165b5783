import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { globalSetup: 'src/testing/bundle.ts', testTimeout: 120_000, maxWorkers: 2 },
});
