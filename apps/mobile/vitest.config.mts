import { defineConfig } from 'vitest/config';

// Tests that need no React Native run here, because Jest cannot load the real server.
export default defineConfig({
  test: { include: ['src/**/*.node.test.ts'], testTimeout: 180_000, hookTimeout: 120_000, maxWorkers: 2 },
});
