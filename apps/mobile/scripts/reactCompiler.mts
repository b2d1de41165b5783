import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const COMPILER = 'babel-plugin-react-compiler';
const { version } = createRequire(import.meta.url)(`${COMPILER}/package.json`) as { version: string };

const compile = async (source: string, filename: string): Promise<{ code: string; map: string }> => {
  const compiled = await transformAsync(source, {
    filename,
    configFile: false,
    parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: [COMPILER],
    sourceMaps: true,
  });
  return { code: compiled!.code!, map: JSON.stringify(compiled!.map) };
};

/**
 * Gives the web build the compiler that babel.config.js gives the phones. Vite's own Babel plugin needs Node 22.
 * Compiling is most of a build's time, so each file's result is kept.
 */
export const reactCompiler = (): Plugin => {
  let cache: string;
  return {
    name: 'react-compiler',
    enforce: 'pre',
    configResolved: async ({ cacheDir, mode }) => {
      cache = path.join(cacheDir, `react-compiler-${version}-${mode}`);
      await mkdir(cache, { recursive: true });
    },
    transform: {
      filter: { id: /\/mobile\/src\/(?!web\/).*\.tsx?$/, code: /\buse[A-Z]|\/>|<\// },
      handler: async (source, filename) => {
        const kept = path.join(cache, createHash('sha256').update(filename).update(source).digest('hex'));
        try {
          return JSON.parse(await readFile(kept, 'utf8'));
        } catch {
          const compiled = await compile(source, filename);
          await writeFile(kept, JSON.stringify(compiled));
          return compiled;
        }
      },
    },
  };
};
