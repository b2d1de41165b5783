import type { Plan } from '@school-timetable/api';

import { type Refusal, refusal } from '../refusal';

/** A subscription as its store sees it now. */
export type Subscription = {
  reference: string;
  plan: Plan;
  /** When Pro ends or ended, with any grace period and refund counted. */
  expiresAt: number;
  /** The user id that the app attached when buying. */
  buyerId?: string;
  /** The reference of a subscription that this one took the place of. */
  replaces?: string;
};

/** Both reject with a refusal when the store denies the purchase, and with any other error when it gives no answer. */
export type StoreClient = {
  verify: (receipt: string) => Promise<Subscription>;
  recheck: (reference: string) => Promise<Subscription>;
};

export const badReceipt = (fault: string): Refusal =>
  refusal('receiptInvalid', `The receipt ${fault}.`, { field: 'receipt' });

export const STORE_PATIENCE = 10_000;

const DENIALS = [400, 404, 410];

export const askStore = async (url: string, bearerToken: string): Promise<unknown> => {
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${bearerToken}` },
    signal: AbortSignal.timeout(STORE_PATIENCE),
  });
  if (response.ok) return response.json();
  await response.body?.cancel();
  if (DENIALS.includes(response.status)) throw badReceipt('is not one that the store knows for this app');
  throw new Error(`the store answered ${response.status}`);
};
