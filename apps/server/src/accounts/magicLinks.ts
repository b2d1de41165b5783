import { type CallReply, type Language, MAGIC_LINK_MINUTES } from '@school-timetable/api';
import { and, eq, gt } from 'drizzle-orm';

import type { Database } from '../database/database';
import * as tables from '../database/schema';
import { type Refusal, refusal } from '../refusal';
import { type Clock, MINUTE } from '../time';
import type { RateLimits } from './rateLimits';
import { digest, newSecret } from './secrets';
import type { Sessions } from './sessions';

const { magicLinks, users } = tables;

export const LINK_PAGE_PATH = '/auth/link';

/** `path` is the link without an origin. `askedAt` is the origin that the request named, which anyone can forge. */
export type SendLink = (link: { email: string; language: Language; path: string; askedAt: string }) => Promise<void>;

export type MagicLinks = {
  /** Sends a link, and gives the key without which it does not work. */
  request: (input: { email: string; language: Language; deviceKey?: string }, askedAt: string) => Promise<string>;
  verify: (input: { token: string; deviceKey: string }) => Promise<CallReply<'verifyMagicLink'>>;
};

type Needs = { db: Database; sessions: Sessions; rateLimits: RateLimits; sendLink?: SendLink; now: Clock };

const linkInvalid = (): Refusal => refusal('linkInvalid', 'This link has expired or was used. Ask for a new one.');

/** Marks the address as proven, making its account if there is none. Gives whether a password was dropped. */
const proveAddress = async (transaction: Database, email: string): Promise<boolean> => {
  await transaction.insert(users).values({ email }).onConflictDoNothing();
  const [user] = await transaction.select().from(users).where(eq(users.email, email)).for('update');
  if (user!.emailProven) return false;
  // Whoever set a password before now may not own the address.
  await transaction.update(users).set({ emailProven: true, passwordHash: null }).where(eq(users.id, user!.id));
  await transaction.delete(tables.sessions).where(eq(tables.sessions.userId, user!.id));
  return user!.passwordHash !== null;
};

/** A link's session that was never used may never have reached the device, which then gets another in its place. */
const takeBackSession = async (transaction: Database, tokenHash: string): Promise<void> => {
  const isUnused = and(eq(tables.sessions.tokenHash, tokenHash), eq(tables.sessions.isUnused, true));
  if ((await transaction.delete(tables.sessions).where(isUnused).returning()).length === 0) throw linkInvalid();
};

export const createMagicLinks = ({ db, sessions, rateLimits, sendLink, now }: Needs): MagicLinks => ({
  request: async ({ email, language, deviceKey = newSecret() }, askedAt) => {
    if (!sendLink) {
      throw refusal('notConfigured', 'This server sends no mail: it lacks SMTP_URL, MAIL_FROM and PUBLIC_URL.');
    }
    await rateLimits.count('linkForEmail', email);
    const token = newSecret();
    const expiresAt = new Date(now() + MAGIC_LINK_MINUTES * MINUTE);
    await db
      .insert(magicLinks)
      .values({ tokenHash: digest(token), deviceKeyHash: digest(deviceKey), email, expiresAt });
    await sendLink({ email, language, path: `${LINK_PAGE_PATH}?language=${language}&token=${token}`, askedAt });
    return deviceKey;
  },

  verify: ({ token, deviceKey }) =>
    db.transaction(async (transaction) => {
      const isThis = eq(magicLinks.tokenHash, digest(token));
      const [link] = await transaction
        .select()
        .from(magicLinks)
        .where(and(isThis, gt(magicLinks.expiresAt, new Date(now()))))
        .for('update');
      if (!link) throw linkInvalid();
      if (link.deviceKeyHash !== digest(deviceKey)) {
        throw link.sessionHash
          ? linkInvalid()
          : refusal('linkOtherDevice', 'Open this link on the device that asked for it.');
      }
      const droppedPassword = (await proveAddress(transaction, link.email)) || link.droppedPassword;
      if (link.sessionHash) await takeBackSession(transaction, link.sessionHash);
      const [user] = await transaction.select().from(users).where(eq(users.email, link.email));
      const session = await sessions.start(transaction, user!, true);
      await transaction
        .update(magicLinks)
        .set({ sessionHash: digest(session.token), droppedPassword })
        .where(isThis);
      return { ...session, passwordDropped: droppedPassword };
    }),
});
