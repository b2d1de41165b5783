import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import type { ServeOptions } from '../serve';

export type ServerProcess = { url: string; kill: () => Promise<void> };

/** The real server in a process of its own, which `kill` ends as `kill -9` does. */
export const startServerProcess = async (options: ServeOptions): Promise<ServerProcess> => {
  const entry = fileURLToPath(new URL('./serverProcessEntry.ts', import.meta.url));
  const child = fork(entry, [JSON.stringify(options)], { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [first]: unknown[] = await Promise.race([once(child, 'message'), exit]);
  if (typeof first !== 'string') throw new Error('The server did not start.');
  return {
    url: first,
    kill: async () => {
      child.kill('SIGKILL');
      await exit;
    },
  };
};
