import { setTimeout as delay } from 'node:timers/promises';

import { calls, type Plan } from '@school-timetable/api';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { signedOut } from '../accounts/sessions';
import { createServer, type ServerParts } from '../createServer';
import { openInMemory } from '../database/embedded';
import { purchases, users } from '../database/schema';
import { MIGRATIONS_DIR } from '../migrationsDir';
import { refusal } from '../refusal';
import { eraseDeletedSchools } from '../sync/erasure';
import { backUp } from './backUp';
import { createTestClient, type TestClient } from './client';

/** They act on the API's calls, never on pages, and can be changed at any time. */
export type Switches = {
  delayMs: number;
  /** `error` answers 500. The others cut the connection, before or after the call takes effect. */
  failure: 'none' | 'error' | 'dropRequest' | 'dropReply';
  /** Every call that needs a token answers 401. */
  unauthorized: boolean;
};

export type StandIn = TestClient & {
  url: string;
  switches: Switches;
  /** The address of the last magic link that was sent there. */
  lastLinkFor: (email: string) => string | undefined;
  /** Replaces the account's purchases. `expiresAt` may be in the past, and null makes it free. */
  setEntitlement: (email: string, pro: { plan: Plan; expiresAt: string } | null) => Promise<void>;
  /** Notes the records of one account, or of all, and gives a function that restores them as a backup would. */
  backUp: (userId?: string) => Promise<() => Promise<void>>;
  /** What the server does every hour. */
  eraseDeletedSchools: () => Promise<void>;
  close: () => Promise<void>;
};

const addSwitches = (app: FastifyInstance, switches: Switches): void => {
  const callAt = new Map(Object.values(calls).map((call) => [call.path as string | undefined, call]));
  app.addHook('onRequest', async (request, reply) => {
    const call = callAt.get(request.routeOptions.url);
    if (!call) return;
    if (switches.delayMs > 0) await delay(switches.delayMs);
    if (switches.failure === 'dropRequest') reply.hijack().raw.destroy();
    else if (switches.failure === 'error') throw refusal('internal', 'The stand-in was told to fail.');
    else if (switches.unauthorized && !('open' in call)) throw signedOut();
  });
  app.addHook('onSend', async (request, reply) => {
    if (switches.failure === 'dropReply' && callAt.has(request.routeOptions.url)) reply.raw.destroy();
  });
};

/** The real routes on loopback, over a database in memory, with no rate limits and a quick password hash. */
export const startStandIn = async (options: Partial<ServerParts> & { port?: number } = {}): Promise<StandIn> => {
  const database = options.db ? { db: options.db, close: async () => {} } : await openInMemory(MIGRATIONS_DIR);
  const { db } = database;
  const links = new Map<string, string>();
  const switches: Switches = { delayMs: 0, failure: 'none', unauthorized: false };

  const app = createServer({
    log: console.error,
    testReceipts: true,
    sendLink: async ({ email, path, askedAt }) => void links.set(email, askedAt + path),
    rateLimits: { count: async () => {}, forget: async () => {} },
    passwordCost: { N: 16, r: 8, p: 1 },
    ...options,
    db,
  });
  addSwitches(app, switches);
  const url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });

  return {
    ...createTestClient(url),
    url,
    switches,
    lastLinkFor: (email) => links.get(email.trim().toLowerCase()),
    setEntitlement: async (email, pro) => {
      const [user] = await db.select().from(users).where(eq(users.email, email.trim().toLowerCase()));
      if (!user) throw new Error(`${email} has no account.`);
      await db.delete(purchases).where(eq(purchases.userId, user.id));
      if (!pro) return;
      const times = { expiresAt: new Date(pro.expiresAt), checkedAt: new Date() };
      await db
        .insert(purchases)
        .values({ reference: `local:${user.id}`, store: 'local', userId: user.id, plan: pro.plan, ...times });
    },
    backUp: (userId) => backUp(db, userId),
    eraseDeletedSchools: () => eraseDeletedSchools(db, (options.now ?? Date.now)()),
    close: async () => {
      const closing = app.close();
      // A browser may hold a connection open on which it never sends anything.
      app.server.closeAllConnections();
      await closing;
      await database.close();
    },
  };
};
