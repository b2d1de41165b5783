import { and, eq, lte, max, sql } from 'drizzle-orm';

import { accountDeleted } from '../accounts/sessions';
import type { Database } from '../database/database';
import { pastRevisions, users } from '../database/schema';
import { refusal } from '../refusal';

/** How many of an account's past revisions are kept. Of an older one, the server cannot tell whether it was lost. */
export const REVISIONS_KEPT = 10_000;

const { id, revision, writeCount, bytesUsed } = users;
export const ACCOUNT_COLUMNS = { id, revision, writeCount, bytesUsed };
export type Account = Pick<typeof users.$inferSelect, keyof typeof ACCOUNT_COLUMNS>;

export type History = {
  readAccount: (userId: string) => Promise<Account>;
  /** Refuses a revision that the account never went through: it was given by a state of the database that is gone. */
  checkSeen: (account: Account, seen: number | undefined) => Promise<void>;
};

export const createHistory = (db: Database): History => {
  const findAccount = db
    .select(ACCOUNT_COLUMNS)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_account');

  const lastKept = async (account: Account, seen: number): Promise<number> => {
    if (account.revision <= seen) return account.revision;
    const [past] = await db
      .select({ revision: max(pastRevisions.revision) })
      .from(pastRevisions)
      .where(and(eq(pastRevisions.userId, account.id), lte(pastRevisions.revision, seen)));
    return past!.revision ?? (account.writeCount < REVISIONS_KEPT ? 0 : seen);
  };

  return {
    readAccount: async (userId) => {
      const [account] = await findAccount.execute({ userId });
      if (!account) throw accountDeleted();
      return account;
    },
    checkSeen: async (account, seen) => {
      if (!seen) return;
      const keptUntil = await lastKept(account, seen);
      if (keptUntil === seen) return;
      throw refusal('historyLost', 'The server has lost writes that it acknowledged. Send them again.', { keptUntil });
    },
  };
};
