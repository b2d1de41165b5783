import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command line in the repository's root, and ends this process if it fails. */
export const run = (commandLine, env = {}) => {
  const { status } = spawnSync(commandLine, {
    cwd: root,
    // Under `npm install --global`, a nested npm would inherit that flag.
    env: { ...process.env, npm_config_global: 'false', ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
};
