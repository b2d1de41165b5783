import type { Plan, Receipt } from '@school-timetable/api';

/** `price` is in the store's own words and currency, or null for a test purchase. */
export type Offer = { plan: Plan; price: string | null };

/** Call `finish` only once the backend has verified the receipt. Until then, the store keeps presenting it. */
export type PaidPurchase = { receipt: Receipt; finish: () => Promise<void> };

export type ReceiptResult =
  | { kind: 'paid'; purchases: PaidPurchase[] }
  /** The store waits for a cash payment or for a parent's approval. */
  | { kind: 'pending' }
  /** A plan is paused, or on hold after a failed payment. It is resumed in the store. */
  | { kind: 'suspended' }
  | { kind: 'cancelled' }
  | { kind: 'nothingOwned' }
  | { kind: 'storeUnreachable' }
  | { kind: 'storeRefused' };

/** A shop that sells Pro. It only hands out receipts: the backend alone turns one into an entitlement. */
export type Billing = {
  getPlans: () => Promise<Offer[]>;
  purchase: (plan: Plan, accountId: string) => Promise<ReceiptResult>;
  restore: () => Promise<ReceiptResult>;
};

export type StoreBilling = Billing & {
  listUnfinished: () => Promise<PaidPurchase[]>;
  /** Hears of renewals, and of payments that complete later. Gives the function that stops listening. */
  onLatePurchase: (listener: (purchase: PaidPurchase) => void) => () => void;
};

/** What this build can buy from. */
export type Shops = { store: StoreBilling | null; test: Billing | null };
