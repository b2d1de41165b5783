import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { pastRevisions, records, users } from '../database/schema';

const backUpAccount = async (db: Database, user: typeof users.$inferSelect): Promise<() => Promise<void>> => {
  const { id, revision, writeCount, bytesUsed } = user;
  const tables = [records, pastRevisions];
  const kept = await Promise.all(tables.map((table) => db.select().from(table).where(eq(table.userId, id))));
  return () =>
    db.transaction(async (transaction) => {
      await transaction.update(users).set({ revision, writeCount, bytesUsed }).where(eq(users.id, id));
      for (const [i, table] of tables.entries()) {
        await transaction.delete(table).where(eq(table.userId, id));
        for (const row of kept[i]!) await transaction.insert(table).values(row);
      }
    });
};

/** Sessions and purchases stay as they are. */
export const backUp = async (db: Database, userId?: string): Promise<() => Promise<void>> => {
  const accounts = await db
    .select()
    .from(users)
    .where(userId ? eq(users.id, userId) : undefined);
  const restores = await Promise.all(accounts.map((user) => backUpAccount(db, user)));
  return async () => {
    for (const restore of restores) await restore();
  };
};
