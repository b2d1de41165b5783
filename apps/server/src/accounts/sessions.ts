import type { Session, User } from '@school-timetable/api';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { sessions } from '../database/schema';
import { type Refusal, refusal } from '../refusal';
import { type Clock, DAY } from '../time';
import { digest, newSecret } from './secrets';

const LIFETIME = 90 * DAY;

export type Caller = { userId: string; tokenHash: string };

export const signedOut = (): Refusal => refusal('unauthenticated', 'Sign in, and send the token as a bearer token.');

export const accountDeleted = (): Refusal =>
  refusal('unauthenticated', 'This account was deleted.', { accountDeleted: true });

export type Sessions = {
  /** With `watchUse`, the session is marked as unused until it is. */
  start: (transaction: Database, user: User, watchUse?: boolean) => Promise<Session>;
  /** Who holds the token. Using a session keeps it alive. */
  identify: (token: string | undefined) => Promise<Caller>;
  end: (caller: Caller) => Promise<void>;
};

export const createSessions = (db: Database, now: Clock): Sessions => {
  const find = db
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt, isUnused: sessions.isUnused })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');
  const nextExpiry = (): Date => new Date(now() + LIFETIME);

  return {
    start: async (transaction, { id, email }, watchUse = false) => {
      const token = newSecret();
      await transaction
        .insert(sessions)
        .values({ tokenHash: digest(token), userId: id, expiresAt: nextExpiry(), isUnused: watchUse });
      return { token, user: { id, email } };
    },
    identify: async (token) => {
      if (!token) throw signedOut();
      const tokenHash = digest(token);
      const [session] = await find.execute({ tokenHash });
      if (!session || session.expiresAt.getTime() <= now()) throw signedOut();
      if (!session.userId) throw accountDeleted();
      if (session.isUnused || session.expiresAt.getTime() < now() + LIFETIME - DAY) {
        await db
          .update(sessions)
          .set({ expiresAt: nextExpiry(), isUnused: false })
          .where(eq(sessions.tokenHash, tokenHash));
      }
      return { userId: session.userId, tokenHash };
    },
    end: async ({ tokenHash }) => {
      await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
  };
};
