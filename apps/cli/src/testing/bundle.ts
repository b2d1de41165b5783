import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { bundleCommand, bundleServer } from '../../../../scripts/bundleCommand.js';

export const BUNDLE_FOLDER = fileURLToPath(new URL('../../dist', import.meta.url));

/** The tests run the command as it is shipped, with a one-line page in place of the web app. */
export const setup = async (): Promise<void> => {
  await bundleCommand(BUNDLE_FOLDER);
  await bundleServer(BUNDLE_FOLDER);
  mkdirSync(join(BUNDLE_FOLDER, 'web'), { recursive: true });
  writeFileSync(join(BUNDLE_FOLDER, 'web/index.html'), '<title>The web app</title>');
};
