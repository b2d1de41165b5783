import { defineConfig } from 'vitest/config';

// One process for all files, so that they share a database.
export default defineConfig({
  test: {
    isolate: false,
    fileParallelism: false,
    globalSetup: 'src/testing/postgresSetup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
