import type { TestProject } from 'vitest/node';

import { createScratchPostgres } from './scratchPostgres';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

/** With `TEST_DATABASE_URL`, the tests run on a PostgreSQL database that is made for the run. */
export const setup = async (project: TestProject): Promise<(() => Promise<void>) | undefined> => {
  if (!process.env.TEST_DATABASE_URL) return undefined;
  const { url, drop } = await createScratchPostgres(process.env.TEST_DATABASE_URL);
  project.provide('postgresUrl', url);
  return drop;
};
