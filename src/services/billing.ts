export type Store = 'appStore' | 'googlePlay';

export interface StorePurchase {
  store: Store;
  purchaseToken: string;
}

export type BillingStatus =
  | { state: 'active'; purchase: StorePurchase }
  | { state: 'none' | 'pending' | 'expired' | 'refused' | 'unavailable' };

/** The app stores' billing. Each method rejects if the store is unreachable. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}

async function reportUnavailable(): Promise<BillingStatus> {
  return { state: 'unavailable' };
}

/** The billing of a build without a store binding. It never grants a subscription. */
export const unavailableBilling: Billing = {
  getStatus: reportUnavailable,
  purchase: reportUnavailable,
  restore: reportUnavailable,
};
