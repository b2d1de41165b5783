import { eq, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { attempts } from '../database/schema';
import { refusal } from '../refusal';
import { type Clock, MINUTE } from '../time';
import { digest } from './secrets';

const WINDOW = 15 * MINUTE;

/** Attempts allowed in a window. A whole staff room may share one network address. */
const ALLOWED = {
  signInFromAddress: 300,
  linkFromAddress: 60,
  passwordForEmail: 10,
  linkForEmail: 5,
  newPasswordForUser: 10,
  receiptForUser: 60,
  ticketForUser: 20,
};
type Kind = keyof typeof ALLOWED;

export type RateLimits = {
  /** Counts an attempt, and refuses it when it is one too many. */
  count: (kind: Kind, who: string) => Promise<void>;
  forget: (kind: Kind, who: string) => Promise<void>;
};

/** Counted in the database, so that they hold over restarts and across servers. */
export const createRateLimits = (db: Database, now: Clock): RateLimits => {
  const keyOf = (kind: Kind, who: string): string => digest(`${kind} ${who}`);
  return {
    count: async (kind, who) => {
      const isOver = sql`${attempts.expiresAt} <= ${new Date(now()).toISOString()}`;
      const [attempt] = await db
        .insert(attempts)
        .values({ keyHash: keyOf(kind, who), count: 1, expiresAt: new Date(now() + WINDOW) })
        .onConflictDoUpdate({
          target: attempts.keyHash,
          set: {
            count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
            expiresAt: sql`case when ${isOver} then excluded.expires_at else ${attempts.expiresAt} end`,
          },
        })
        .returning();
      if (attempt!.count <= ALLOWED[kind]) return;
      const retryAfterSeconds = Math.ceil((attempt!.expiresAt.getTime() - now()) / 1000);
      throw refusal('rateLimited', `Too many attempts. Try again in ${retryAfterSeconds} s.`, { retryAfterSeconds });
    },
    forget: async (kind, who) => {
      await db.delete(attempts).where(eq(attempts.keyHash, keyOf(kind, who)));
    },
  };
};
