import * as z from 'zod';

import { stampSchema } from './fields';
import type { SyncedType } from './records';

export const PLANS = ['month', 'year'] as const;
export type Plan = (typeof PLANS)[number];

const STORES = ['apple', 'google', 'local'] as const;
export type Store = (typeof STORES)[number];

/** The subscriptions' product ids, the same in both stores. */
export const PRODUCT_IDS = { month: 'pro_monthly', year: 'pro_yearly' } as const satisfies Record<Plan, string>;

export const planOfProduct = (productId: string): Plan | undefined =>
  PLANS.find((plan) => PRODUCT_IDS[plan] === productId);

/** After Pro has ended, `plan`, `expiresAt` and `source` still describe the last purchase. */
export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  expiresAt: stampSchema.nullable(),
  source: z.enum(STORES).nullable(),
});
export type Entitlement = z.output<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, plan: null, expiresAt: null, source: null };

/** A remembered entitlement holds until it expires. */
export const isProAt = ({ isPro, expiresAt }: Entitlement, now: number): boolean =>
  isPro && expiresAt !== null && Date.parse(expiresAt) > now;

/** `receipt` is the purchase's token: the signed transaction on iOS, the purchase token on Android. */
export const receiptSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.enum(['apple', 'google']),
    receipt: z.string().regex(/^\w[\w.-]{0,19999}$/, 'must be the token that the store gave for the purchase'),
  }),
  z.object({ store: z.literal('local'), plan: z.enum(PLANS) }),
]);
export type Receipt = z.output<typeof receiptSchema>;

/** Schools count for each account, and everything else for each school. */
export const FREE_LIMITS = { school: 1, class: 6, teacher: 10, subject: 12, room: 6, version: 1 } as const;
export type LimitedType = keyof typeof FREE_LIMITS;

export const MAX_VERSIONS = 20;

/** What an account may store in all. One that has had Pro keeps its allowance. */
export const ALLOWANCE_BYTES = { free: 20_000_000, pro: 1_000_000_000 } as const;

/** How many records of a type there may be; `Infinity` when there is no cap. */
export const limitOf = (type: SyncedType, isPro: boolean): number => {
  if (isPro) return type === 'version' ? MAX_VERSIONS : Infinity;
  return type === 'requirement' ? Infinity : FREE_LIMITS[type];
};
