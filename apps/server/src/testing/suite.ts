import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inject, onTestFinished } from 'vitest';

import type { ServerParts } from '../createServer';
import type { Database, OpenDatabase } from '../database/database';
import { openInMemory } from '../database/embedded';
import { openPostgres } from '../database/postgres';
import { MIGRATIONS_DIR } from '../migrationsDir';
import { type StandIn, startStandIn } from './standIn';

let opening: Promise<OpenDatabase> | undefined;

/** Tests keep apart by making accounts of their own. */
const sharedDatabase = async (): Promise<Database> => {
  const url = inject('postgresUrl');
  opening ??= url ? openPostgres(url, MIGRATIONS_DIR, () => {}) : openInMemory(MIGRATIONS_DIR);
  return (await opening).db;
};

export type TestServer = StandIn & { db: Database; logged: string[]; passTime: (ms: number) => void };

/** A server for the running test, with a clock that the test can move. */
export const startTestServer = async (parts: Partial<ServerParts> = {}): Promise<TestServer> => {
  const db = parts.db ?? (await sharedDatabase());
  const logged: string[] = [];
  let ahead = 0;
  const server = await startStandIn({ db, log: (line) => logged.push(line), now: () => Date.now() + ahead, ...parts });
  onTestFinished(server.close);
  return { ...server, db, logged, passTime: (ms) => void (ahead += ms) };
};

export const scratchFolder = (): string => {
  const folder = mkdtempSync(path.join(tmpdir(), 'timetable-server-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};
