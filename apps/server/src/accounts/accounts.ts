import type { CallReply, Session } from '@school-timetable/api';
import { and, eq, inArray, ne } from 'drizzle-orm';

import type { Database } from '../database/database';
import * as tables from '../database/schema';
import { type Refusal, refusal } from '../refusal';
import type { RateLimits } from './rateLimits';
import { hashPassword, matchesPassword, type ScryptCost } from './secrets';
import { accountDeleted, type Caller, type Sessions, signedOut } from './sessions';

const { users } = tables;

type Credentials = { email: string; password: string };

export type Accounts = {
  register: (credentials: Credentials) => Promise<Session>;
  login: (credentials: Credentials) => Promise<Session>;
  /** Also ends the account's other sessions. */
  setPassword: (caller: Caller, password: string) => Promise<void>;
  read: (userId: string) => Promise<CallReply<'readAccount'>>;
  remove: (userId: string) => Promise<void>;
};

type Needs = { db: Database; sessions: Sessions; rateLimits: RateLimits; passwordCost: ScryptCost };

const wrongCredentials = (): Refusal => refusal('wrongCredentials', 'The e-mail address or the password is wrong.');

export const createAccounts = ({ db, sessions, rateLimits, passwordCost }: Needs): Accounts => ({
  register: async ({ email, password }) => {
    const passwordHash = await hashPassword(password, passwordCost);
    return db.transaction(async (transaction) => {
      const [user] = await transaction.insert(users).values({ email, passwordHash }).onConflictDoNothing().returning();
      if (!user) throw refusal('emailTaken', 'This e-mail address already has an account.', { field: 'email' });
      return sessions.start(transaction, user);
    });
  },

  login: async ({ email, password }) => {
    await rateLimits.count('passwordForEmail', email);
    const [user] = await db.select().from(users).where(eq(users.email, email));
    const passwordHash = user?.passwordHash;
    if (!user || !passwordHash) {
      // As slow as a wrong password.
      await hashPassword(password, passwordCost);
      throw wrongCredentials();
    }
    if (!(await matchesPassword(password, passwordHash))) throw wrongCredentials();
    await rateLimits.forget('passwordForEmail', email);
    return db.transaction(async (transaction) => {
      // The password may have been dropped or replaced while it was being checked.
      const isUnchanged = and(eq(users.id, user.id), eq(users.passwordHash, passwordHash));
      const [unchanged] = await transaction.select().from(users).where(isUnchanged).for('update');
      if (!unchanged) throw wrongCredentials();
      return sessions.start(transaction, user);
    });
  },

  setPassword: async ({ userId, tokenHash }, password) => {
    await rateLimits.count('newPasswordForUser', userId);
    const passwordHash = await hashPassword(password, passwordCost);
    const { email } = await db.transaction(async (transaction) => {
      const [user] = await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId)).returning();
      if (!user) throw accountDeleted();
      // The session may have been dropped while the password was being hashed.
      const isSignedIn = await transaction.$count(tables.sessions, eq(tables.sessions.tokenHash, tokenHash));
      if (!isSignedIn) throw signedOut();
      await transaction
        .delete(tables.sessions)
        .where(and(eq(tables.sessions.userId, userId), ne(tables.sessions.tokenHash, tokenHash)));
      return user;
    });
    await rateLimits.forget('passwordForEmail', email);
  },

  read: async (userId) => {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    if (!user) throw accountDeleted();
    return { id: user.id, email: user.email, hasPassword: user.passwordHash !== null };
  },

  remove: (userId) =>
    db.transaction(async (transaction) => {
      const email = transaction.select({ email: users.email }).from(users).where(eq(users.id, userId));
      // Links first, as when one is verified, so that the two cannot deadlock.
      await transaction.delete(tables.magicLinks).where(inArray(tables.magicLinks.email, email));
      await transaction.delete(users).where(eq(users.id, userId));
    }),
});
