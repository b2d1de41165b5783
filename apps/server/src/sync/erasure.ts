import { and, eq, exists, lte, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../database/database';
import { records, users } from '../database/schema';
import { DAY } from '../time';
import { jsonBytes, ROW_BYTES } from './recordTable';

/** For so long, a deleted school can come back whole. */
export const ERASURE_DELAY = 30 * DAY;

const contents = alias(records, 'contents');

/** Leaves only the tombstones of schools that were deleted long enough ago, and frees their accounts' allowance. */
export const eraseDeletedSchools = async (db: Database, now: number): Promise<void> => {
  const isInside = and(eq(contents.schoolId, records.id), ne(contents.id, records.id));
  const isDue = and(lte(records.eraseAt, new Date(now)), exists(db.select().from(contents).where(isInside)));
  for (const { id, userId } of await db.select().from(records).where(isDue)) {
    await db.transaction(async (transaction) => {
      const isOwner = eq(users.id, userId);
      await transaction.select().from(users).where(isOwner).for('no key update');
      // The school may have come back meanwhile.
      if ((await transaction.$count(records, and(eq(records.id, id), isDue))) === 0) return;
      const erased = await transaction
        .delete(records)
        .where(and(eq(records.schoolId, id), ne(records.id, id)))
        .returning({ bytes: jsonBytes });
      const freed = erased.reduce((sum, { bytes }) => sum + ROW_BYTES + bytes, 0);
      await transaction
        .update(users)
        .set({ bytesUsed: sql`${users.bytesUsed} - ${freed}` })
        .where(isOwner);
    });
  }
};
