import type { Shops } from '../../repositories/billing';
import { type Approve, createTestBilling } from './createTestBilling';

export const createShops = (approve: Approve): Shops => ({ store: null, test: createTestBilling(approve) });
