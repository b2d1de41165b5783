// Fills dist/ with all that the installed package runs. With --command, only the command itself is rebuilt.
import { join } from 'node:path';

import { bundleCommand, bundleServer, replaceFolder } from './bundleCommand.js';
import { root, run } from './run.js';

const dist = join(root, 'dist');

await bundleCommand(dist);
if (!process.argv.includes('--command')) {
  await bundleServer(dist);
  // Quietly, because `npm pack` runs this, and its callers read its output.
  run('npm run --silent build:web --workspace apps/mobile -- --logLevel warn');
  replaceFolder(join(root, 'apps/mobile/dist/web'), join(dist, 'web'));
}
