import type { Shops } from '../../repositories/billing';
import { createStoreBilling } from './createStoreBilling';
import { type Approve, createTestBilling } from './createTestBilling';

export const createShops = (approve: Approve): Shops => ({
  store: createStoreBilling(),
  test: __DEV__ ? createTestBilling(approve) : null,
});
