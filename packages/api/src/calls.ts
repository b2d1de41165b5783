import * as z from 'zod';

import { loginSchema, newPasswordSchema, registrationSchema, sessionSchema, userSchema } from './account';
import { entitlementSchema, receiptSchema } from './entitlement';
import { revisionSchema, stampSchema, uuidSchema } from './fields';
import { deviceKeySchema, linkRequestSchema } from './magicLink';
import { changeSchema, recordSchemas, SYNCED_TYPES } from './records';
import { ticketRequestSchema, ticketSchema } from './tickets';
import { writeResultSchema, writesSchema } from './writes';

export type Call = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** `:name` stands for that field of the input. */
  path: string;
  /** Whether it works without a bearer token. */
  open?: true;
  /** Fields that are not in the path go in the JSON body, or in the query for GET and DELETE. */
  input: z.ZodType<object, object>;
  reply: z.ZodType;
};

const nothing = z.object({});
const recordAddress = z.object({ type: z.enum(SYNCED_TYPES), id: uuidSchema });

/** The highest `revision` of the account that a reply has given. A server that has lost that state says so. */
const seen = z
  .union(
    [
      revisionSchema,
      z
        .string()
        .regex(/^\d{1,16}$/)
        .transform(Number),
    ],
    'must be a revision from an earlier reply',
  )
  .optional();
/** The server's time, and the account's revision. */
const serverState = z.object({ now: stampSchema, revision: revisionSchema });
const stampedId = z.looseObject({ id: uuidSchema, updatedAt: stampSchema });

export const calls = {
  health: {
    method: 'GET',
    path: '/health',
    open: true,
    input: nothing,
    reply: z.object({ status: z.literal('ok'), testReceipts: z.boolean(), magicLinks: z.boolean() }),
  },
  register: { method: 'POST', path: '/auth/register', open: true, input: registrationSchema, reply: sessionSchema },
  login: { method: 'POST', path: '/auth/login', open: true, input: loginSchema, reply: sessionSchema },
  requestMagicLink: {
    method: 'POST',
    path: '/auth/magic-link',
    open: true,
    input: linkRequestSchema,
    reply: z.object({ deviceKey: deviceKeySchema }),
  },
  verifyMagicLink: {
    method: 'POST',
    path: '/auth/magic-link/verify',
    open: true,
    input: z.object({ token: z.string().trim().min(1), deviceKey: deviceKeySchema }),
    /** The first link to an address drops the account's password and its other sessions. */
    reply: sessionSchema.extend({ passwordDropped: z.boolean().default(false) }),
  },
  logout: { method: 'POST', path: '/auth/logout', input: nothing, reply: nothing },
  setPassword: {
    method: 'POST',
    path: '/auth/password',
    input: z.object({ password: newPasswordSchema }),
    reply: nothing,
  },
  readAccount: {
    method: 'GET',
    path: '/account',
    input: nothing,
    reply: userSchema.extend({ hasPassword: z.boolean() }),
  },
  deleteAccount: { method: 'DELETE', path: '/account', input: nothing, reply: nothing },
  listSchools: {
    method: 'GET',
    path: '/schools',
    input: z.object({ seen }),
    /** The schools' other fields are not checked, so that one that cannot be read holds up no other. */
    reply: serverState.extend({ schools: z.array(stampedId), deleted: z.array(stampedId) }),
  },
  createSchool: { method: 'POST', path: '/schools', input: recordSchemas.school, reply: recordSchemas.school },
  listChanges: {
    method: 'GET',
    path: '/schools/:id/changes',
    input: z.object({
      id: uuidSchema,
      since: z
        .string()
        .regex(/^\d{0,16}$/, 'must be empty, or a cursor from an earlier reply')
        .default(''),
      seen,
    }),
    reply: serverState.extend({ changes: z.array(changeSchema), cursor: z.string(), more: z.boolean() }),
  },
  writeRecords: {
    method: 'POST',
    path: '/schools/:id/writes',
    input: z.object({ id: uuidSchema, writes: writesSchema, seen }),
    /** One result for each write, in their order. */
    reply: serverState.extend({ results: z.array(writeResultSchema) }),
  },
  putRecord: {
    method: 'PUT',
    path: '/records/:type/:id',
    /** The record's fields beside its `type`, which picks the one of `writeSchemas` that checks them. */
    input: recordAddress.loose(),
    /** The record as stored. */
    reply: stampedId,
  },
  deleteRecord: {
    method: 'DELETE',
    path: '/records/:type/:id',
    input: recordAddress.extend({
      /** When the user deleted it; now if left out. */
      updatedAt: stampSchema.optional(),
      /** The version's own `unlockedAt`, for an unlock that the server has not seen. */
      unlockedAt: stampSchema.nullish(),
    }),
    reply: nothing,
  },
  readEntitlement: { method: 'GET', path: '/entitlement', input: nothing, reply: entitlementSchema },
  verifyReceipt: { method: 'POST', path: '/entitlement/verify', input: receiptSchema, reply: entitlementSchema },
  createTicket: { method: 'POST', path: '/support-tickets', input: ticketRequestSchema, reply: ticketSchema },
} as const satisfies Record<string, Call>;

export type CallName = keyof typeof calls;
export type CallInput<Name extends CallName> = z.input<(typeof calls)[Name]['input']>;
export type CallReply<Name extends CallName> = z.output<(typeof calls)[Name]['reply']>;

export type HttpRequest = { method: Call['method']; path: string; body?: string };

/** The HTTP request for a call. `path` includes the query, and `body` is JSON. */
export const requestFor = <Name extends CallName>(name: Name, input: CallInput<Name>): HttpRequest => {
  const { method, path: pattern } = calls[name];
  const fields: Record<string, unknown> = { ...input };
  const path = pattern.replace(/:(\w+)/g, (_, field: string) => {
    const value = String(fields[field]);
    delete fields[field];
    return encodeURIComponent(value);
  });
  if (method === 'POST' || method === 'PUT') return { method, path, body: JSON.stringify(fields) };
  const query = Object.entries(fields)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([field, value]) => `${field}=${encodeURIComponent(String(value))}`);
  return { method, path: query.length > 0 ? `${path}?${query.join('&')}` : path };
};
