import { type Entitlement, FREE_ENTITLEMENT, type Receipt, type Store, uuidSchema } from '@school-timetable/api';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { purchases, users } from '../database/schema';
import { type Log, rootCause } from '../log';
import { isRefusal, refusal } from '../refusal';
import { type Clock, DAY, HOUR, MINUTE } from '../time';
import type { StoreClient, Subscription } from './storeClient';

type Purchase = typeof purchases.$inferSelect;

export type StoreClients = Partial<Record<Store, StoreClient>>;

/** What an account may store. */
export type Standing = { hasProLimits: boolean; hasHadPro: boolean };

/** Pro's limits outlast it by this much, so that work which was queued offline still arrives. */
const GRACE = 7 * DAY;

export type Entitlements = {
  /** Asks the store again when that is due, and keeps the last answer when the store gives none. */
  read: (userId: string) => Promise<Entitlement>;
  standingOf: (userId: string) => Promise<Standing>;
  verify: (userId: string, receipt: Receipt) => Promise<Entitlement>;
};

const TEST_PLAN_LENGTH = { month: 30 * DAY, year: 365 * DAY };

/** A running subscription is asked about for refunds, and an ended one for renewal while stores retry a payment. */
const isCheckDue = (purchase: Purchase, now: number): boolean => {
  const expiresAt = purchase.expiresAt.getTime();
  const checkedAt = purchase.checkedAt.getTime();
  if (purchase.isUnsettled && now - checkedAt > 5 * MINUTE) return true;
  if (now < expiresAt) return now - checkedAt > 6 * HOUR;
  return checkedAt < expiresAt || (now - checkedAt > 5 * MINUTE && checkedAt - expiresAt < 60 * DAY);
};

type Needs = { db: Database; stores: StoreClients; testReceipts: boolean; now: Clock; log: Log };

export const createEntitlements = ({ db, stores, testReceipts, now, log }: Needs): Entitlements => {
  const findPurchases = db
    .select()
    .from(purchases)
    .where(eq(purchases.userId, sql.placeholder('userId')))
    .prepare('find_purchases');
  const purchasesOf = async (userId: string): Promise<Purchase[]> =>
    (await findPurchases.execute({ userId })).filter(({ store }) => testReceipts || store !== 'local');

  const isBoughtByOther = async (userId: string, { buyerId }: Subscription): Promise<boolean> =>
    buyerId !== userId && uuidSchema.safeParse(buyerId).success && (await db.$count(users, eq(users.id, buyerId!))) > 0;

  const logSilence = (store: Store, error: unknown): void => {
    log(`The ${store} store could not confirm a purchase: ${rootCause(error).message}`);
  };

  const noteCheck = async (reference: string, isUnsettled: boolean): Promise<void> => {
    await db
      .update(purchases)
      .set({ checkedAt: new Date(now()), isUnsettled })
      .where(eq(purchases.reference, reference));
  };

  /** A subscription serves the account that bought it or, when there is none, the first to show its receipt. */
  const claim = async (userId: string, store: Store, subscription: Subscription): Promise<boolean> => {
    if (await isBoughtByOther(userId, subscription)) return false;
    const { reference, plan, expiresAt, buyerId, replaces, mayResume = false, acknowledge } = subscription;
    const isUnsettled = mayResume || !!acknowledge;
    const state = { userId, plan, expiresAt: new Date(expiresAt), checkedAt: new Date(now()), isUnsettled };
    const claimed = await db
      .insert(purchases)
      .values({ reference, store, ...state })
      .onConflictDoUpdate({
        target: purchases.reference,
        set: state,
        setWhere: buyerId === userId ? undefined : eq(purchases.userId, userId),
      })
      .returning();
    if (claimed.length === 0) return false;
    if (replaces) await db.delete(purchases).where(eq(purchases.reference, replaces));
    // Only once the account has Pro. If it fails, the purchase stays unsettled, and the next check tries again.
    await acknowledge?.().then(
      () => noteCheck(reference, false),
      (error: unknown) => logSilence(store, error),
    );
    return true;
  };

  const recheck = async ({ userId, store, reference }: Purchase): Promise<void> => {
    const subscription = await stores[store]!.recheck(reference).catch((error: unknown) => {
      logSilence(store, error);
      // An outage settles nothing, whereas a denial does.
      return noteCheck(reference, !isRefusal(error));
    });
    if (subscription && !(await claim(userId, store, subscription))) {
      await db.delete(purchases).where(eq(purchases.reference, reference));
    }
  };

  const read: Entitlements['read'] = async (userId) => {
    const known = await purchasesOf(userId);
    const due = known.filter((purchase) => stores[purchase.store] && isCheckDue(purchase, now()));
    await Promise.all(due.map(recheck));
    const current = due.length > 0 ? await purchasesOf(userId) : known;
    const [longest] = current.toSorted((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime());
    if (!longest) return FREE_ENTITLEMENT;
    const { plan, expiresAt, store } = longest;
    return { isPro: expiresAt.getTime() > now(), plan, expiresAt: expiresAt.toISOString(), source: store };
  };

  const subscriptionOf = async (userId: string, receipt: Receipt): Promise<Subscription> => {
    const { store } = receipt;
    if (store === 'local') {
      if (!testReceipts) throw refusal('testReceiptRefused', 'This server takes no test receipts.', { field: 'store' });
      return { reference: `local:${userId}`, plan: receipt.plan, expiresAt: now() + TEST_PLAN_LENGTH[receipt.plan] };
    }
    const client = stores[store];
    if (!client)
      throw refusal('notConfigured', `This server lacks its ${store.toUpperCase()}_ settings for purchases.`);
    return client.verify(receipt.receipt).catch((error: unknown) => {
      if (isRefusal(error)) throw error;
      logSilence(store, error);
      throw refusal('storeUnreachable', 'The store did not answer. Try again later.');
    });
  };

  return {
    read,
    standingOf: async (userId) => {
      const { expiresAt } = await read(userId);
      return {
        hasProLimits: expiresAt !== null && now() < Date.parse(expiresAt) + GRACE,
        hasHadPro: expiresAt !== null,
      };
    },
    verify: async (userId, receipt) => {
      if (await claim(userId, receipt.store, await subscriptionOf(userId, receipt))) return read(userId);
      throw refusal('purchaseTaken', 'This purchase belongs to another account.');
    },
  };
};
