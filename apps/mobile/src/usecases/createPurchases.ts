import type { Plan } from '@school-timetable/api';

import type { Billing, Offer, PaidPurchase, ReceiptResult, Shops } from '../repositories/billing';
import { userIdOf } from '../repositories/deviceData';
import { failure, isRefusedWith } from '../repositories/problem';
import type { Surroundings } from '../repositories/surroundings';
import type { DataServices } from './createDataServices';

export type PurchaseOutcome =
  | Exclude<ReceiptResult['kind'], 'paid'>
  | 'pro'
  /** The receipt is good, but its subscription is over. */
  | 'ended'
  /** The store was paid, and the backend has yet to confirm it. That is tried again without the user. */
  | 'unverified';

/** `buy` and `restore` reject when the backend refuses a receipt for good. */
export type Purchases = {
  /** Null where nothing can be bought, as in a browser. */
  listOffers: () => Promise<Offer[] | null>;
  buy: (plan: Plan) => Promise<PurchaseOutcome>;
  restore: () => Promise<PurchaseOutcome>;
  /** Keeps picking up pending and interrupted purchases. Gives the function that stops it. */
  start: () => () => void;
};

type Dependencies = Pick<DataServices, 'state' | 'account'> & { shops: Shops; onWake: Surroundings['onWake'] };

const FINAL_REFUSALS = ['receiptInvalid', 'purchaseTaken', 'testReceiptRefused'] as const;

const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 300_000;

export const createPurchases = ({ state, account, shops: { store, test }, onWake }: Dependencies): Purchases => {
  const accountId = (): string | undefined => userIdOf(state.getState().stored);

  const chooseShop = async (): Promise<Billing | null> =>
    test && (await account.readServerFeatures()).testReceipts ? test : store;

  /** The timers of the receipts that wait for another try. */
  const retries = new Map<string, ReturnType<typeof setTimeout>>();

  const stopRetrying = (): void => {
    retries.forEach((timer) => clearTimeout(timer));
    retries.clear();
  };

  const redeem = async (purchase: PaidPurchase, retryMs = FIRST_RETRY_MS): Promise<PurchaseOutcome> => {
    const { receipt, finish } = purchase;
    const key = JSON.stringify(receipt);
    const buyer = accountId();
    const retryLater = (): void => {
      const retry = (): void => redeemQuietly(purchase, Math.min(2 * retryMs, LONGEST_RETRY_MS));
      clearTimeout(retries.get(key));
      if (accountId() === buyer) retries.set(key, setTimeout(retry, retryMs));
    };
    clearTimeout(retries.get(key));
    try {
      const { isPro } = await account.verifyReceipt(receipt);
      // If this fails, the store presents the purchase again at the next pick-up.
      await finish().catch(() => undefined);
      return isPro ? 'pro' : 'ended';
    } catch (error) {
      if (FINAL_REFUSALS.some((code) => isRefusedWith(error, code))) throw error;
      // Nothing presents a test purchase again, so there is no retry to promise.
      if (receipt.store === 'local') throw error;
      retryLater();
      return isRefusedWith(error, 'purchasePending') ? 'pending' : 'unverified';
    }
  };

  const shopFor = async (ask: (shop: Billing, buyer: string) => Promise<ReceiptResult>): Promise<PurchaseOutcome> => {
    const shop = await chooseShop();
    const buyer = accountId();
    if (!shop || !buyer) throw failure({ kind: 'missing' });
    const result = await ask(shop, buyer);
    if (result.kind !== 'paid') return result.kind;
    const redemptions = result.purchases.map((purchase) => redeem(purchase));
    const settled = await Promise.allSettled(redemptions);
    return settled.some((each) => each.status === 'fulfilled' && each.value === 'pro') ? 'pro' : redemptions[0]!;
  };

  const redeemQuietly = (purchase: PaidPurchase, retryMs?: number): void => {
    if (accountId()) redeem(purchase, retryMs).catch(() => undefined);
  };

  const pickUp = (): void => {
    if (!accountId()) return;
    store?.listUnfinished().then(
      (purchases) => purchases.forEach((purchase) => redeemQuietly(purchase)),
      () => undefined,
    );
  };

  return {
    listOffers: async () => (await chooseShop())?.getPlans() ?? null,
    buy: (plan) => shopFor((shop, buyer) => shop.purchase(plan, buyer)),
    restore: () => shopFor((shop) => shop.restore()),
    start: () => {
      const stops = [
        store?.onLatePurchase(redeemQuietly),
        onWake(pickUp),
        stopRetrying,
        state.subscribe((now, before) => {
          const isBackOnline = ['offline', 'serverFailed'].includes(before.syncPhase) && now.syncPhase === 'idle';
          const isOtherAccount = userIdOf(now.stored) !== userIdOf(before.stored);
          if (isOtherAccount) stopRetrying();
          if (isBackOnline || isOtherAccount) pickUp();
        }),
      ];
      pickUp();
      return () => stops.forEach((stop) => stop?.());
    },
  };
};
