import { planOfProduct, PRODUCT_IDS } from '@school-timetable/api';
import { Platform } from 'react-native';
import {
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  parseErrorStringToJsonObj,
  type Purchase,
  type PurchaseAndroid,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  syncIOS,
} from 'react-native-iap';

import type { PaidPurchase, ReceiptResult, StoreBilling } from '../../repositories/billing';
import { hasSuspendedPlan } from './hasSuspendedPlan';
import { fetchOffers, type StoreOffer } from './storeOffers';

const isOurs = ({ productId }: Purchase): boolean => planOfProduct(productId) !== undefined;

const paidAmong = (purchases: Purchase[]): PaidPurchase[] =>
  purchases.filter(isOurs).flatMap((purchase): PaidPurchase[] => {
    if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return [];
    const receipt = { store: Platform.OS === 'ios' ? 'apple' : 'google', receipt: purchase.purchaseToken } as const;
    const finish = async (): Promise<void> => {
      if (!(purchase as PurchaseAndroid).isAcknowledgedAndroid) await finishTransaction({ purchase });
    };
    return [{ receipt, finish }];
  });

const resultOf = (purchases: Purchase[]): ReceiptResult => {
  const paid = paidAmong(purchases);
  if (paid.length > 0) return { kind: 'paid', purchases: paid };
  return {
    kind: purchases.some((each) => isOurs(each) && each.purchaseState === 'pending') ? 'pending' : 'nothingOwned',
  };
};

const findOwned = async (): Promise<ReceiptResult> => {
  const owned = resultOf(await getAvailablePurchases());
  const isSuspended = owned.kind === 'nothingOwned' && Platform.OS === 'android' && (await hasSuspendedPlan());
  return isSuspended ? { kind: 'suspended' } : owned;
};

const resultOfError = (error: unknown): ReceiptResult => {
  switch (parseErrorStringToJsonObj(error).code) {
    case ErrorCode.UserCancelled:
      return { kind: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { kind: 'pending' };
    case ErrorCode.InitConnection:
    case ErrorCode.NetworkError:
    case ErrorCode.NotPrepared:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceError:
    case ErrorCode.ServiceTimeout:
    case ErrorCode.SyncError:
      return { kind: 'storeUnreachable' };
    default:
      return { kind: 'storeRefused' };
  }
};

export const createStoreBilling = (): StoreBilling => {
  const lateListeners = new Set<(purchase: PaidPurchase) => void>();
  let underWay: { productId: string; settle: (result: ReceiptResult) => void } | null = null;
  let isListening = false;

  const hear = (purchase: Purchase): void => {
    if (purchase.productId === underWay?.productId) return underWay.settle(resultOf([purchase]));
    for (const paid of paidAmong([purchase])) lateListeners.forEach((listener) => listener(paid));
  };

  // Play's service may drop the connection at any time, and connecting again while connected does nothing.
  const connect = async (): Promise<void> => {
    if (!isListening) {
      // Otherwise a second try at a transaction that was never finished would get no answer.
      purchaseUpdatedListener(hear, { dedupeTransactionIOS: false });
      purchaseErrorListener((error) => underWay?.settle(resultOfError(error)));
      isListening = true;
    }
    if (!(await initConnection())) throw Object.assign(new Error('No store.'), { code: ErrorCode.InitConnection });
  };

  // The library answers through its listeners, and its promise only says that the request was made.
  const pay = ({ plan, offerToken }: StoreOffer, accountId: string): Promise<ReceiptResult> =>
    new Promise<ReceiptResult>((settle, reject) => {
      const sku = PRODUCT_IDS[plan];
      underWay = { productId: sku, settle };
      const apple = { sku, appAccountToken: accountId, andDangerouslyFinishTransactionAutomatically: false };
      const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
      const google = { skus: [sku], obfuscatedAccountId: accountId, subscriptionOffers };
      requestPurchase({ type: 'subs', request: { apple, google } }).catch(reject);
    }).finally(() => {
      underWay = null;
    });

  const connected = (work: () => Promise<ReceiptResult>): Promise<ReceiptResult> =>
    connect().then(work).catch(resultOfError);

  return {
    getPlans: async () => {
      await connect();
      return (await fetchOffers()).map(({ plan, price }) => ({ plan, price }));
    },

    purchase: (plan, accountId) =>
      connected(async () => {
        // Play would sell the other plan on top of one that is owned, and charge for both.
        const owned = await findOwned();
        if (owned.kind !== 'nothingOwned') return owned;
        const offer = (await fetchOffers()).find((each) => each.plan === plan);
        return offer ? pay(offer, accountId) : { kind: 'storeRefused' };
      }),

    restore: () =>
      connected(async () => {
        if (Platform.OS === 'ios') await syncIOS();
        return findOwned();
      }),

    listUnfinished: async () => {
      await connect();
      if (Platform.OS === 'ios') return paidAmong(await getPendingTransactionsIOS());
      const owned = (await getAvailablePurchases()) as PurchaseAndroid[];
      return paidAmong(owned.filter(({ isAcknowledgedAndroid }) => !isAcknowledgedAndroid));
    },

    onLatePurchase: (listener) => {
      lateListeners.add(listener);
      return () => void lateListeners.delete(listener);
    },
  };
};
