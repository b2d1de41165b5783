// `npm install --global git+URL` prepares a temporary clone, and by mistake links that clone in as the global package.
// It then unpacks through the link and deletes the clone, which leaves nothing installed. A real folder avoids that.
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

import { root } from './run.js';

if (process.env.npm_config_global === 'true' && basename(root).startsWith('git-clone')) {
  const installed = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), process.env.npm_package_name);
  if (existsSync(installed) && realpathSync(installed) === realpathSync(root)) {
    unlinkSync(installed);
    mkdirSync(installed);
  }
}
