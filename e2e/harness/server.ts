import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serve } from '@school-timetable/server';

import { WEB_FOLDER } from './folders';

export type LocalServer = {
  url: string;
  /** The latest magic link for an address, which local mode writes to its log. */
  linkFor: (email: string) => string | undefined;
  close: () => Promise<void>;
};

/** The real server in local mode, on a free port and an empty database, serving the web build. */
export const startLocalServer = async (): Promise<LocalServer> => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'school-timetable-e2e-'));
  const lines: string[] = [];
  const log = (line: string): void => void lines.push(line);
  const server = await serve({
    local: true,
    port: 0,
    dataDir,
    webRoot: WEB_FOLDER,
    // Keeps tests away from any DATABASE_URL that the shell has.
    environment: {},
    passwordCost: { N: 16, r: 8, p: 1 },
    log,
  });
  const linkFor: LocalServer['linkFor'] = (email) =>
    lines.findLast((line) => line.includes(email))?.match(/http\S+/)?.[0];
  const close = async (): Promise<void> => {
    await server.close();
    await rm(dataDir, { recursive: true, force: true });
  };
  return { url: server.url, linkFor, close };
};
