import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serve } from '@school-timetable/server';

import { WEB_FOLDER } from './folders';

export type LocalServer = { url: string; close: () => Promise<void> };

/** The real server in local mode, on a free port and an empty database, serving the web build. */
export const startLocalServer = async (): Promise<LocalServer> => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'school-timetable-e2e-'));
  const server = await serve({ local: true, port: 0, dataDir, webRoot: WEB_FOLDER });
  const close = async (): Promise<void> => {
    await server.close();
    await rm(dataDir, { recursive: true, force: true });
  };
  return { url: server.url, close };
};
