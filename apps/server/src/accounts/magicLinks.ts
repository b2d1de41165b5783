import { type Language, MAGIC_LINK_MINUTES, type Session } from '@school-timetable/api';
import { and, eq, gt } from 'drizzle-orm';

import type { Database } from '../database/database';
import * as tables from '../database/schema';
import { refusal } from '../refusal';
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
  verify: (input: { token: string; deviceKey: string }) => Promise<Session>;
};

type Needs = { db: Database; sessions: Sessions; rateLimits: RateLimits; sendLink?: SendLink; now: Clock };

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
      const [link] = await transaction
        .delete(magicLinks)
        .where(and(eq(magicLinks.tokenHash, digest(token)), gt(magicLinks.expiresAt, new Date(now()))))
        .returning();
      if (!link) throw refusal('linkInvalid', 'This link has expired or was used. Ask for a new one.');
      // Throwing rolls the deletion back, so the link still works on the right device.
      if (link.deviceKeyHash !== digest(deviceKey)) {
        throw refusal('linkOtherDevice', 'Open this link on the device that asked for it.');
      }
      const { email } = link;
      const [newlyProven] = await transaction
        .insert(users)
        .values({ email, emailProven: true })
        .onConflictDoUpdate({
          target: users.email,
          set: { emailProven: true, passwordHash: null },
          setWhere: eq(users.emailProven, false),
        })
        .returning();
      // Whoever set a password before now may not own the address.
      if (newlyProven) await transaction.delete(tables.sessions).where(eq(tables.sessions.userId, newlyProven.id));
      const [user] = await transaction.select().from(users).where(eq(users.email, email));
      return sessions.start(transaction, user!);
    }),
});
