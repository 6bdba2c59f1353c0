import type { InactiveState, StorePurchase } from '@/domain/user/subscription';

export type BillingStatus =
  | { state: 'active'; purchase: StorePurchase }
  | {
      state: InactiveState;
      /** The price as the store formats it for this user, such as `$4.99`. */
      monthlyPrice?: string;
    };

/** The app stores' billing. Each method rejects if the store is unreachable. */
export interface Billing {
  /** Shows no prompt, and may answer from the store's cache on the device. */
  getStatus(): Promise<BillingStatus>;
  /** Opens the payment sheet. `none` means that the user cancelled, `refused` a failed payment. */
  purchase(): Promise<BillingStatus>;
  /** Asks the store's server, never its cache, and may prompt the user to sign in. */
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
