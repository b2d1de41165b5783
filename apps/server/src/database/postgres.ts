import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { type Log, rootCause } from '../log';
import type { OpenDatabase } from './database';

const MIGRATION_LOCK = 1;

export const openPostgres = async (url: string, migrationsFolder: string, log: Log): Promise<OpenDatabase> => {
  const pool = new pg.Pool({ connectionString: url, max: 20, connectionTimeoutMillis: 10_000 });
  // Unheard, the error of a lost connection would end the process. The pool opens another.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (error) => log(`A database connection was lost: ${error.message}`));
  try {
    const client = await pool.connect();
    try {
      // Servers that start together migrate in turn. Closing the connection lets go of the lock.
      await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
      await migrate(drizzle(client), { migrationsFolder });
    } finally {
      client.release(true);
    }
  } catch (error) {
    await pool.end();
    throw new Error(`The database at DATABASE_URL could not be opened: ${rootCause(error).message}`);
  }
  return { db: drizzle(pool), close: () => pool.end() };
};
