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
  /** Paused or on hold, so that it may run again however long ago it ended. */
  mayResume?: boolean;
  /** There while the store awaits word that the buyer got Pro, without which it refunds. */
  acknowledge?: () => Promise<unknown>;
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

/** Apple's 404s that mean "ask again": the account, the app or the transaction was not found this time. */
const APPLE_RETRYABLE: unknown[] = [4040002, 4040004, 4040006];

/** With a body, it is a POST. Gives the reply's JSON, if it has any. */
export const askStore = async (url: string, bearerToken: string, body?: object): Promise<unknown> => {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${bearerToken}`, ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(STORE_PATIENCE),
  });
  const reply = (await response.json().catch(() => undefined)) as { errorCode?: unknown } | undefined;
  if (response.ok) return reply;
  if (DENIALS.includes(response.status) && !APPLE_RETRYABLE.includes(reply?.errorCode)) {
    throw badReceipt('is not one that the store knows for this app');
  }
  throw new Error(`the store answered ${response.status}`);
};
