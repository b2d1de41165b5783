import { and, eq, lte, max } from 'drizzle-orm';

import { accountDeleted } from '../accounts/sessions';
import type { Database } from '../database/database';
import { pastRevisions, users } from '../database/schema';
import { refusal } from '../refusal';

/** How many of an account's past revisions are kept. Of an older one, the server cannot tell whether it was lost. */
export const REVISIONS_KEPT = 10_000;

export type Account = Pick<typeof users.$inferSelect, 'id' | 'revision' | 'writeCount' | 'bytesUsed'>;

/** A revision that the account never went through was given by a state of the database that is gone. */
const checkSeen = async (db: Database, account: Account, seen: number): Promise<void> => {
  let keptUntil = account.revision;
  if (seen < keptUntil) {
    const [past] = await db
      .select({ revision: max(pastRevisions.revision) })
      .from(pastRevisions)
      .where(and(eq(pastRevisions.userId, account.id), lte(pastRevisions.revision, seen)));
    keptUntil = past!.revision ?? seen;
  }
  if (keptUntil === seen) return;
  throw refusal('historyLost', 'The server has lost writes that it acknowledged. Send them again.', { keptUntil });
};

type Reading = { seen?: number; toWrite?: boolean };

/**
 * `toWrite` holds the account until the transaction ends. Its writes thus take turns, their revisions become visible
 * in order, and no cursor can pass a write that is still on its way.
 */
export const readAccount = async (db: Database, userId: string, { seen, toWrite }: Reading): Promise<Account> => {
  const query = db
    .select({ id: users.id, revision: users.revision, writeCount: users.writeCount, bytesUsed: users.bytesUsed })
    .from(users)
    .where(eq(users.id, userId));
  const [account] = await (toWrite ? query.for('no key update') : query);
  if (!account) throw accountDeleted();
  if (seen) await checkSeen(db, account, seen);
  return account;
};

/** Never behind the clock, in microseconds, so that no revision that a restore lost is given again. */
export const nextRevisionOf = (account: Account): number => Math.max(account.revision + 1, Date.now() * 1000);

export const advanceAccount = async (
  db: Database,
  account: Account,
  after: Pick<Account, 'revision' | 'bytesUsed'>,
): Promise<void> => {
  const { id: userId, revision, writeCount } = account;
  const advanced = db.$with('advanced').as(
    db
      .update(users)
      .set({ ...after, writeCount: writeCount + 1 })
      .where(eq(users.id, userId))
      .returning({ id: users.id }),
  );
  await db
    .with(advanced)
    .insert(pastRevisions)
    .values({ userId, slot: writeCount % REVISIONS_KEPT, revision })
    .onConflictDoUpdate({ target: [pastRevisions.userId, pastRevisions.slot], set: { revision } });
};
