import { type Plan, PLANS, PRODUCT_IDS } from '@school-timetable/api';
import { fetchProducts, type ProductSubscription } from 'react-native-iap';

export type StoreOffer = { plan: Plan; price: string; offerToken?: string };

const BILLING_PERIODS = { month: 'P1M', year: 'P1Y' };
/** Play's `RecurrenceMode.INFINITE_RECURRING`. */
const RENEWS_UNTIL_CANCELLED = 1;

/** Play lists trials and prepaid plans beside the base plan, and its `displayPrice` may be any one of theirs. */
const offersOf = (plan: Plan, product: ProductSubscription): StoreOffer[] => {
  if (product.platform === 'ios') return [{ plan, price: product.displayPrice }];
  return product.subscriptionOffers.flatMap(({ offerTokenAndroid: offerToken, pricingPhasesAndroid }) => {
    const [phase] = pricingPhasesAndroid?.pricingPhaseList ?? [];
    const isBasePlan =
      phase?.recurrenceMode === RENEWS_UNTIL_CANCELLED && phase.billingPeriod === BILLING_PERIODS[plan];
    return isBasePlan && offerToken ? [{ plan, price: phase.formattedPrice, offerToken }] : [];
  });
};

/** One offer for each plan that the store sells here. */
export const fetchOffers = async (): Promise<StoreOffer[]> => {
  const products = ((await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' })) ??
    []) as ProductSubscription[];
  return PLANS.flatMap((plan) => {
    const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
    return product ? offersOf(plan, product).slice(0, 1) : [];
  });
};
