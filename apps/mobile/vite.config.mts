import { createRequire } from 'node:module';
import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { reactCompiler } from './scripts/reactCompiler.mjs';

const reactNativeWeb = path.dirname(createRequire(import.meta.url).resolve('react-native-web/package.json'));
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  plugins: [reactCompiler(), react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: reactNativeWeb }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { outDir: 'dist/web', emptyOutDir: true, chunkSizeWarningLimit: 3000, rolldownOptions: { moduleTypes } },
}));
