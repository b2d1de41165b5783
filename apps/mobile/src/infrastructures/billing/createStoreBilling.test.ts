import { FREE_ENTITLEMENT } from '@school-timetable/api';
import { Platform } from 'react-native';
import { resetListenerState } from 'react-native-iap';
import { createStore } from 'zustand/vanilla';

import { failure } from '../../repositories/problem';
import { createPurchases } from '../../usecases/createPurchases';
import { createShops } from './createShops';

// The library's own JavaScript runs. Only its native half is replaced, in the shapes of its RnIap.nitro.ts.
const mockNative = {};
jest.mock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject: () => mockNative } }));

const USER = '00000000-0000-4000-8000-000000000001';
const PRO = { ...FREE_ENTITLEMENT, isPro: true };

const phase = (formattedPrice, billingPeriod, recurrenceMode) => ({ formattedPrice, billingPeriod, recurrenceMode });
const playOffer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const product = (platform, id, displayPrice, offers) => ({
  id,
  platform,
  displayPrice,
  type: 'subs',
  title: 'Pro',
  description: '',
  subscriptionOffers: offers && JSON.stringify(offers),
});
const PRODUCTS = {
  ios: [product('ios', 'pro_yearly', '39,99 €'), product('ios', 'pro_monthly', '4,99 €')],
  android: [
    product('android', 'pro_yearly', 'Free', [
      playOffer('trial', phase('Free', 'P1W', 2), phase('39,99 €', 'P1Y', 1)),
      playOffer('prepaid', phase('45,00 €', 'P1Y', 3)),
      playOffer('yearly-base', phase('39,99 €', 'P1Y', 1)),
    ]),
    product('android', 'pro_monthly', '4,99 €', [playOffer('monthly-base', phase('4,99 €', 'P1M', 1))]),
  ],
};

const nativeError = (code) => new Error(JSON.stringify({ code, message: 'From the store' }));
const refusal = (code) => failure({ kind: 'refused', code, message: code });
const settle = () => new Promise((resolve) => setTimeout(resolve));
const signedIn = (id) => ({ stored: { profile: { session: id && { user: { id } } } } });

beforeAll(() => ['error', 'warn'].forEach((level) => jest.spyOn(console, level).mockImplementation(() => {})));
afterEach(() => {
  global.__DEV__ = true;
});

describe.each([
  ['ios', 'apple'],
  ['android', 'google'],
])('on %s', (platform, store) => {
  const transaction = (changes) => ({
    id: '2000001',
    transactionId: '2000001',
    productId: 'pro_yearly',
    purchaseToken: 'signed.token',
    purchaseState: 'purchased',
    transactionDate: 1_800_000_000_000,
    quantity: 1,
    isAutoRenewing: true,
    store,
    ...changes,
  });
  let shop, account, state, wake, purchases, stop;

  const launch = () => {
    stop?.();
    resetListenerState();
    const onWake = (listener) => ((wake = listener), () => {});
    purchases = createPurchases({ state, account, onWake, shops: createShops(async () => true) });
    stop = purchases.start();
    return settle();
  };

  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  beforeEach(() => {
    Platform.OS = platform;
    shop = {
      owned: [],
      finished: [],
      deliver: (purchase) => {
        shop.owned = [purchase];
        shop.onPurchase(purchase);
      },
      answer: () => shop.deliver(transaction()),
    };
    const isFinished = ({ id, purchaseToken }) => shop.finished.includes(platform === 'ios' ? id : purchaseToken);
    Object.assign(mockNative, {
      initConnection: async () => true,
      endConnection: async () => true,
      addPurchaseUpdatedListener: (listener) => ((shop.onPurchase = listener), 1),
      addPurchaseErrorListener: (listener) => void (shop.onError = listener),
      fetchProducts: async () => PRODUCTS[platform],
      syncIOS: jest.fn(async () => true),
      requestPurchase: jest.fn(async () => (setTimeout(shop.answer), [])),
      getPendingTransactionsIOS: async () => shop.owned.filter((each) => !isFinished(each)),
      getAvailablePurchases: async ({ android }) =>
        android?.type === 'in-app'
          ? []
          : shop.owned
              // HybridRnIap.kt passes the option on only when no type is named.
              .filter((each) => !each.isSuspendedAndroid || (android?.includeSuspended && !android.type))
              .map((each) => ({ ...each, isAcknowledgedAndroid: isFinished(each) })),
      finishTransaction: async ({ ios, android }) => {
        if (android?.isConsumable) throw nativeError('developer-error');
        shop.finished.push(ios?.transactionId ?? android.purchaseToken);
        return true;
      },
    });
    account = { verifyReceipt: jest.fn(async () => PRO), readServerFeatures: async () => ({ testReceipts: false }) };
    state = createStore(() => ({ ...signedIn(USER), syncPhase: 'idle' }));
    return launch();
  });

  it("offers each plan at the store's price for its renewing base plan", async () => {
    expect(await purchases.listOffers()).toEqual([
      { plan: 'month', price: '4,99 €' },
      { plan: 'year', price: '39,99 €' },
    ]);
  });

  it('buys for the account, and finishes only after the backend has verified', async () => {
    account.verifyReceipt.mockImplementation(async () => {
      await settle();
      return shop.finished.length === 0 ? PRO : FREE_ENTITLEMENT;
    });
    expect(await purchases.buy('year')).toBe('pro');
    expect(account.verifyReceipt.mock.calls).toEqual([[{ store, receipt: 'signed.token' }]]);
    expect(shop.finished).toHaveLength(1);
    const sku = 'pro_yearly';
    expect(mockNative.requestPurchase.mock.calls[0][0][store]).toEqual(
      platform === 'ios'
        ? { sku, appAccountToken: USER, andDangerouslyFinishTransactionAutomatically: false }
        : { skus: [sku], obfuscatedAccountId: USER, subscriptionOffers: [{ sku, offerToken: 'yearly-base' }] },
    );
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'storeUnreachable'],
    ['service-disconnected', 'storeUnreachable'],
    ['billing-unavailable', 'storeRefused'],
    ['purchase-error', 'storeRefused'],
  ])('takes the error event %s as %s, and can buy afterwards', async (code, outcome) => {
    shop.answer = () => shop.onError({ code, message: 'From the store', responseCode: -1 });
    expect(await purchases.buy('year')).toBe(outcome);
    expect(account.verifyReceipt).not.toHaveBeenCalled();

    shop.answer = () => shop.deliver(transaction());
    expect(await purchases.buy('year')).toBe('pro');
  });

  it.each(['initConnection', 'getAvailablePurchases', 'fetchProducts', 'requestPurchase'])(
    'says that the store is out of reach when %s rejects',
    async (method) => {
      mockNative[method] = () => Promise.reject(nativeError('network-error'));
      expect(await purchases.buy('year')).toBe('storeUnreachable');
    },
  );

  it('gives nothing for a pending payment, and Pro once it completes', async () => {
    shop.answer = () => shop.deliver(transaction({ purchaseState: 'pending' }));
    expect(await purchases.buy('year')).toBe('pending');
    await launch();
    expect(account.verifyReceipt).not.toHaveBeenCalled();

    shop.deliver(transaction());
    await settle();
    expect(account.verifyReceipt).toHaveBeenCalledTimes(1);
    expect(shop.finished).toHaveLength(1);
  });

  it.each([
    ['at the next start', launch],
    ['on coming to the foreground', () => wake()],
    ['when the server is back', () => ['offline', 'idle'].forEach((syncPhase) => state.setState({ syncPhase }))],
    ['at the next sign-in', () => [null, USER].forEach((id) => state.setState(signedIn(id)))],
  ])('picks up a purchase that could not be verified %s, and only once', async (_, trigger) => {
    account.verifyReceipt.mockRejectedValueOnce(failure({ kind: 'offline' }));
    expect(await purchases.buy('year')).toBe('unverified');
    expect(shop.finished).toEqual([]);

    await trigger();
    await settle();
    expect(shop.finished).toHaveLength(1);
    await launch();
    expect(account.verifyReceipt).toHaveBeenCalledTimes(2);
  });

  it.each(['storeUnreachable', 'notConfigured', 'purchasePending', 'receiptInvalid', 'purchaseTaken'])(
    'leaves a transaction unfinished when the backend answers %s',
    async (code) => {
      account.verifyReceipt.mockRejectedValue(refusal(code));
      const outcome = await purchases.buy('year').catch(({ problem }) => problem.code);
      const unsettled = { storeUnreachable: 'unverified', notConfigured: 'unverified', purchasePending: 'pending' };
      expect(outcome).toBe(unsettled[code] ?? code);
      expect(shop.finished).toEqual([]);
    },
  );

  it('checks a purchase again, ever less often, while the app stays open and the store is out', async () => {
    jest.useFakeTimers();
    shop.owned = [transaction()];
    account.verifyReceipt.mockRejectedValue(refusal('storeUnreachable'));
    expect(await purchases.buy('year')).toBe('unverified');
    await jest.advanceTimersByTimeAsync(70_000);
    expect(account.verifyReceipt).toHaveBeenCalledTimes(4);

    account.verifyReceipt.mockResolvedValue(PRO);
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(account.verifyReceipt).toHaveBeenCalledTimes(5);
    expect(shop.finished).toHaveLength(1);
  });

  if (platform === 'android')
    it('sells no plan on top of one that is paused or on hold', async () => {
      shop.owned = [transaction({ productId: 'pro_monthly', isSuspendedAndroid: true })];
      expect([await purchases.buy('year'), await purchases.restore()]).toEqual(['suspended', 'suspended']);
      expect(mockNative.requestPurchase).not.toHaveBeenCalled();
    });

  it('keeps a purchase that arrives while nobody is signed in', async () => {
    state.setState(signedIn(null));
    shop.deliver(transaction());
    await settle();
    expect(account.verifyReceipt).not.toHaveBeenCalled();
    expect(shop.finished).toEqual([]);
  });

  it('does not charge for a second plan when one is owned', async () => {
    shop.owned = [transaction({ productId: 'pro_monthly' })];
    expect(await purchases.buy('year')).toBe('pro');
    expect(mockNative.requestPurchase).not.toHaveBeenCalled();
  });

  it('restores what the store account owns, if it is ours and still runs', async () => {
    shop.owned = [transaction({ productId: 'another_product' })];
    expect(await purchases.restore()).toBe('nothingOwned');
    expect(mockNative.syncIOS).toHaveBeenCalledTimes(platform === 'ios' ? 1 : 0);

    shop.owned = [transaction()];
    expect(await purchases.restore()).toBe('pro');
    account.verifyReceipt.mockResolvedValue(FREE_ENTITLEMENT);
    expect(await purchases.restore()).toBe('ended');
  });

  it('makes test purchases on a local server, but never in a release build', async () => {
    account.readServerFeatures = async () => ({ testReceipts: true });
    await purchases.buy('year');
    global.__DEV__ = false;
    await launch();
    await purchases.buy('year');
    expect(account.verifyReceipt.mock.calls.map(([receipt]) => receipt.store)).toEqual(['local', store]);
  });
});
