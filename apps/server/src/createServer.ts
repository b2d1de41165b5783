import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { createAccounts } from './accounts/accounts';
import { createMagicLinks, type SendLink } from './accounts/magicLinks';
import { createRateLimits, type RateLimits } from './accounts/rateLimits';
import { PASSWORD_COST, type ScryptCost } from './accounts/secrets';
import { createSessions } from './accounts/sessions';
import { createEntitlements, type StoreClients } from './billing/entitlements';
import type { Database, OpenDatabase } from './database/database';
import { removeExpiredRows } from './database/expiry';
import { addCallRoutes } from './http/callRoutes';
import { createHttp } from './http/createHttp';
import { createHandlers, type Handlers } from './http/handlers';
import { addOperatorRoutes } from './http/operatorRoutes';
import { addPages } from './http/pages';
import { type Log, rootCause } from './log';
import { createChanges } from './sync/changes';
import { eraseDeletedSchools } from './sync/erasure';
import { createHistory } from './sync/history';
import { createRecordTable } from './sync/recordTable';
import { createWrites } from './sync/writes';
import { createTickets } from './tickets';
import { type Clock, HOUR } from './time';

export type ServerParts = {
  db: Database;
  makeRoom?: OpenDatabase['makeRoom'];
  log: Log;
  testReceipts: boolean;
  stores?: StoreClients;
  sendLink?: SendLink;
  webRoot?: string;
  operatorToken?: string;
  trustedProxies?: string;
  now?: Clock;
  rateLimits?: RateLimits;
  passwordCost?: ScryptCost;
};

/** Wires the services to each other and to their routes. */
export const createServer = (parts: ServerParts): FastifyInstance => {
  const { db, log, testReceipts, stores = {}, sendLink, now = Date.now, passwordCost = PASSWORD_COST } = parts;
  const { makeRoom = () => {} } = parts;
  const rateLimits = parts.rateLimits ?? createRateLimits(db, now);
  const sessions = createSessions(db, now);
  const entitlements = createEntitlements({ db, stores, testReceipts, now, log });
  const history = createHistory(db);
  const tickets = createTickets(db, entitlements, now);
  const health: Handlers['health'] = async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok', testReceipts, magicLinks: sendLink !== undefined };
  };
  const handlers = createHandlers({
    health,
    sessions,
    rateLimits,
    entitlements,
    tickets,
    accounts: createAccounts({ db, sessions, rateLimits, passwordCost }),
    magicLinks: createMagicLinks({ db, sessions, rateLimits, sendLink, now }),
    changes: createChanges(db, history, now),
    writes: createWrites({ table: createRecordTable(db), history, entitlements, makeRoom, now }),
  });

  const app = createHttp(parts.trustedProxies, log);
  addCallRoutes(app, handlers, sessions);
  addOperatorRoutes(app, tickets, parts.operatorToken);
  addPages(app, parts.webRoot);

  let sweeping = Promise.resolve();
  const sweep = (): void => {
    sweeping = removeExpiredRows(db, now())
      .then(() => eraseDeletedSchools(db, now()))
      .catch((error: unknown) => log(`Expired rows remain: ${rootCause(error).message}`));
  };
  const timer = setInterval(sweep, HOUR).unref();
  app.addHook('onListen', async () => sweep());
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await sweeping;
  });
  return app;
};
