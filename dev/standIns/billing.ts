import type { Billing, BillingStatus } from '@/services/billing';
import { FakeBilling } from '@test/fakes/billing';

import { readState, writeState } from './storage';

async function callFakeBilling(method: keyof Billing): Promise<BillingStatus> {
  const billing = new FakeBilling();
  billing.state = readState('subscription');
  billing.purchaseOutcome = readState('purchaseOutcome');
  billing.isReachable = readState('isStoreReachable');
  const status = await billing[method]();
  writeState('subscription', billing.state);
  return status;
}

/** The tests' fake store, with a subscription that survives a reload. */
export const persistentFakeBilling: Billing = {
  getStatus: () => callFakeBilling('getStatus'),
  purchase: () => callFakeBilling('purchase'),
  restore: () => callFakeBilling('restore'),
};
