import * as z from 'zod';

import { revisionSchema, stampSchema } from './fields';

/** Every code that the server refuses with, and its HTTP status. Codes never change meaning. */
export const ERROR_STATUS = {
  invalid: 400,
  linkInvalid: 400,
  linkOtherDevice: 400,
  receiptInvalid: 400,
  purchasePending: 400,
  unauthenticated: 401,
  wrongCredentials: 401,
  freeLimit: 403,
  versionLimit: 403,
  allowanceUsed: 403,
  testReceiptRefused: 403,
  notFound: 404,
  schoolNotFound: 404,
  staleWrite: 409,
  movedOn: 409,
  versionLocked: 409,
  schoolDeleted: 409,
  groupRefused: 409,
  historyLost: 409,
  emailTaken: 409,
  purchaseTaken: 409,
  tooLarge: 413,
  rateLimited: 429,
  internal: 500,
  notConfigured: 501,
  mailFailed: 503,
  storeUnreachable: 503,
  storageFull: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** In English, for logs and developers. The app words the code. */
  message: z.string(),
  /** The field at fault, as a path such as `halfDays.0.day`. */
  field: z.string().optional(),
  /** With `freeLimit` and `versionLimit`: how many are allowed. With `allowanceUsed`: how many bytes. */
  limit: z.number().optional(),
  /** With `rateLimited`. */
  retryAfterSeconds: z.number().optional(),
  /** With `unauthenticated`: the session's account was deleted, so a device erases its copy. */
  accountDeleted: z.boolean().optional(),
  /** With `staleWrite`, `movedOn` and `versionLocked`: the record that stands (null if none), its stamp and revision. */
  record: z.unknown().optional(),
  updatedAt: stampSchema.optional(),
  revision: revisionSchema.optional(),
  /** With `historyLost`: what the server had acknowledged with a higher revision than this, it no longer has. */
  keptUntil: revisionSchema.optional(),
});
export type ErrorBody = z.output<typeof errorSchema>;
