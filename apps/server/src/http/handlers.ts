import type { CallName, CallReply, calls } from '@school-timetable/api';
import type * as z from 'zod';

import type { Accounts } from '../accounts/accounts';
import type { MagicLinks } from '../accounts/magicLinks';
import type { RateLimits } from '../accounts/rateLimits';
import type { Caller, Sessions } from '../accounts/sessions';
import type { Entitlements } from '../billing/entitlements';
import type { Changes } from '../sync/changes';
import type { Writes } from '../sync/writes';
import type { Tickets } from '../tickets';

/** Where an open call came from: the client's network address, and the origin that it named. */
export type Visitor = { address: string; origin: string };

/** A handler gives its reply, the reply as JSON text, or nothing for an empty one. */
export type Handlers = {
  [Name in CallName]: (
    input: z.output<(typeof calls)[Name]['input']>,
    from: (typeof calls)[Name] extends { open: true } ? Visitor : Caller,
  ) => Promise<CallReply<Name> | string | void>;
};

type Services = {
  health: Handlers['health'];
  accounts: Accounts;
  sessions: Sessions;
  magicLinks: MagicLinks;
  rateLimits: RateLimits;
  changes: Changes;
  writes: Writes;
  entitlements: Entitlements;
  tickets: Tickets;
};

export const createHandlers = (services: Services): Handlers => {
  const { health, accounts, sessions, magicLinks, rateLimits, changes, writes, entitlements, tickets } = services;
  return {
    health,
    register: async (credentials, { address }) => {
      await rateLimits.count('signInFromAddress', address);
      return accounts.register(credentials);
    },
    login: async (credentials, { address }) => {
      await rateLimits.count('signInFromAddress', address);
      return accounts.login(credentials);
    },
    requestMagicLink: async (request, { address, origin }) => {
      await rateLimits.count('linkFromAddress', address);
      return { deviceKey: await magicLinks.request(request, origin) };
    },
    verifyMagicLink: async (link, { address }) => {
      await rateLimits.count('signInFromAddress', address);
      return magicLinks.verify(link);
    },
    logout: (_, caller) => sessions.end(caller),
    setPassword: ({ password }, caller) => accounts.setPassword(caller, password),
    readAccount: (_, { userId }) => accounts.read(userId),
    deleteAccount: (_, { userId }) => accounts.remove(userId),

    listSchools: ({ seen }, { userId }) => changes.listSchools(userId, seen),
    createSchool: (school, { userId }) => writes.put(userId, 'school', school),
    listChanges: (call, { userId }) => changes.listSince(userId, call),
    writeRecords: (call, { userId }) => writes.writeMany(userId, call),
    putRecord: (record, { userId }) => writes.put(userId, record.type, record),
    deleteRecord: (deletion, { userId }) => writes.remove(userId, deletion),

    readEntitlement: (_, { userId }) => entitlements.read(userId),
    verifyReceipt: async (receipt, { userId }) => {
      await rateLimits.count('receiptForUser', userId);
      return entitlements.verify(userId, receipt);
    },
    createTicket: async (ticket, { userId }) => {
      await rateLimits.count('ticketForUser', userId);
      return tickets.create(userId, ticket);
    },
  };
};
