import * as z from 'zod';

import { loginSchema, newPasswordSchema, registrationSchema, sessionSchema, userSchema } from './account';
import { entitlementSchema, receiptSchema } from './entitlement';
import { stampSchema, uuidSchema } from './fields';
import { deviceKeySchema, linkRequestSchema } from './magicLink';
import { changeSchema, recordSchemas, SYNCED_TYPES } from './records';
import { ticketRequestSchema, ticketSchema } from './tickets';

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
    reply: sessionSchema,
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
    input: nothing,
    reply: z.object({
      schools: z.array(recordSchemas.school),
      deleted: z.array(z.object({ id: uuidSchema, updatedAt: stampSchema })),
    }),
  },
  createSchool: { method: 'POST', path: '/schools', input: recordSchemas.school, reply: recordSchemas.school },
  listChanges: {
    method: 'GET',
    path: '/schools/:id/changes',
    input: z.object({
      id: uuidSchema,
      since: z
        .string()
        .regex(/^\d{0,15}$/, 'must be empty, or a cursor from an earlier reply')
        .default(''),
    }),
    reply: z.object({ changes: z.array(changeSchema), cursor: z.string(), more: z.boolean() }),
  },
  putRecord: {
    method: 'PUT',
    path: '/records/:type/:id',
    /** The record's fields beside its `type`, which picks the one of `writeSchemas` that checks them. */
    input: recordAddress.loose(),
    /** The record as stored. */
    reply: z.looseObject({ id: uuidSchema, updatedAt: stampSchema }),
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
