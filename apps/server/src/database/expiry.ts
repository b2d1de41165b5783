import { lte } from 'drizzle-orm';

import type { Database } from './database';
import { attempts, magicLinks, sessions } from './schema';

export const removeExpiredRows = async (db: Database, now: number): Promise<void> => {
  for (const table of [sessions, magicLinks, attempts])
    await db.delete(table).where(lte(table.expiresAt, new Date(now)));
};
