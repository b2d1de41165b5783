import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { build, transform } from 'esbuild';

import { root } from './run.js';

const SERVER = '@school-timetable/server';
const EXCHANGE = '@school-timetable/exchange';
const { version, dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

// The CommonJS libraries in a bundle expect `require`.
const REQUIRE = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

const forNode = { absWorkingDir: root, bundle: true, platform: 'node', target: 'node20', logLevel: 'warning' };

/** V8 parses an inner arrow function twice, but skips any other inner function until it is called. */
const engineWithoutArrows = {
  name: 'engine-without-arrows',
  setup: ({ onLoad }) =>
    onLoad({ filter: /packages.timetable.src.*\.ts$/ }, async ({ path }) => ({
      contents: (await transform(readFileSync(path), { loader: 'ts', supported: { arrow: false } })).code,
    })),
};

/**
 * CommonJS starts sooner than a module does. The server stays in a file of its own, which only `serve` loads, and so
 * does what only `import` and `export` need.
 */
export const bundleCommand = (folder) =>
  Promise.all([
    build({
      ...forNode,
      entryPoints: ['apps/cli/src/main.ts'],
      outfile: join(folder, 'school-timetable.cjs'),
      format: 'cjs',
      mainFields: ['module', 'main'],
      minify: true,
      plugins: [engineWithoutArrows],
      define: { VERSION: JSON.stringify(version) },
      alias: { [SERVER]: './server.mjs', [EXCHANGE]: './exchange.mjs' },
      external: ['./server.mjs', './exchange.mjs'],
    }),
    build({
      ...forNode,
      entryPoints: ['packages/exchange/src/index.ts'],
      outfile: join(folder, 'exchange.mjs'),
      format: 'esm',
      minify: true,
      banner: { js: REQUIRE },
    }),
  ]);

/** The root package's dependencies are left out: they load WebAssembly or native code from their own folders. */
export const bundleServer = async (folder) => {
  await build({
    ...forNode,
    stdin: { contents: `export { serve } from '${SERVER}';`, resolveDir: join(root, 'apps/cli') },
    outfile: join(folder, 'server.mjs'),
    format: 'esm',
    banner: { js: REQUIRE },
    external: Object.keys(dependencies),
  });
  replaceFolder(join(root, 'apps/server/migrations'), join(folder, 'migrations'));
};

export const replaceFolder = (source, target) => {
  rmSync(target, { recursive: true, force: true });
  cpSync(source, target, { recursive: true });
};
