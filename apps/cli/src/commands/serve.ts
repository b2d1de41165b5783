import { homedir } from 'node:os';
import { join } from 'node:path';

import { print } from '../text';

export type ServeOptions = { local?: boolean; port: number; data?: string };

/** The build puts the web app and the migrations beside this program. */
const besideProgram = (name: string): string => join(__dirname, name);

export const runServe = async ({ local = false, port, data }: ServeOptions): Promise<void> => {
  // Local mode has a folder of its own, so that its test purchases never reach a real server.
  const dataDir = data ?? join(homedir(), '.school-timetable', local ? 'local' : 'server');
  const { serve } = await import('@school-timetable/server');
  const { url, close } = await serve({
    local,
    port,
    dataDir,
    webRoot: besideProgram('web'),
    migrationsDir: besideProgram('migrations'),
  });
  // The listeners stay, because npm passes on a Ctrl+C that this process has already had.
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  print(process.stdout, [
    `School Timetable is running at ${url}`,
    `Its data is in ${process.env.DATABASE_URL?.trim() ? 'the database at DATABASE_URL' : dataDir}. Ctrl+C stops it.`,
  ]);
  await stopped;
  await close();
};
