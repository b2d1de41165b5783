import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** A database or a transaction, on either engine. */
export type Database = PgDatabase<PgQueryResultHKT>;

export type OpenDatabase = {
  db: Database;
  /** Refuses a write of so many bytes that the disk cannot take. */
  makeRoom?: (bytes: number) => void;
  close: () => Promise<void>;
};
