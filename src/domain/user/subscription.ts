import { MILLISECONDS_PER_DAY } from '../calendar/dates';

const MAX_UNCHECKED_MS = 7 * MILLISECONDS_PER_DAY;
/** A network time correction moves the clock back by less than this. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;

export type Store = 'appStore' | 'googlePlay';

export interface StorePurchase {
  store: Store;
  purchaseToken: string;
}

export type InactiveState = 'none' | 'pending' | 'expired' | 'refused' | 'unavailable';

/** `unverified` is a purchase that the store reports as active, and the server could not check. */
export type SubscriptionState = 'active' | 'unverified' | InactiveState;

export interface SubscriptionCheck {
  state: SubscriptionState;
  purchase: StorePurchase | null;
  /** An ISO instant, for display only: a subscription can renew while the device is offline. */
  expiresAt: string | null;
}

/** The cached result of the last check. Times are epoch milliseconds on the device's clock. */
export interface Subscription extends SubscriptionCheck {
  checkTime: number;
  /** The maximum clock reading since `checkTime`. */
  maxClockTime: number;
  /** The check is over 7 days old, or the clock was set back. Only a new check clears it. */
  isStale: boolean;
}

export function createSubscription(check: SubscriptionCheck, now: number): Subscription {
  return { ...check, checkTime: now, maxClockTime: now, isStale: false };
}

export const NO_SUBSCRIPTION = createSubscription(
  { state: 'none', purchase: null, expiresAt: null },
  0,
);

export function isPaidFor({ state }: SubscriptionCheck): boolean {
  return state === 'active' || state === 'unverified';
}

export function isInvestor(subscription: Subscription): boolean {
  return isPaidFor(subscription) && !subscription.isStale;
}

/** The last time at which `subscription` is honoured without another check. */
export function getCheckDeadline({ checkTime }: Subscription): number {
  return checkTime + MAX_UNCHECKED_MS;
}

/** Updates `maxClockTime` and `isStale` for `now`. A non-investor's subscription is unchanged. */
export function applyClockTime(subscription: Subscription, now: number): Subscription {
  if (!isInvestor(subscription)) return subscription;
  const isClockSetBack = now < subscription.maxClockTime - CLOCK_TOLERANCE_MS;
  return {
    ...subscription,
    maxClockTime: Math.max(subscription.maxClockTime, now),
    isStale: isClockSetBack || now > getCheckDeadline(subscription),
  };
}

/** Whether `purchase` was paid for after the check that produced `cached`. */
export function isNewPurchase(cached: Subscription, purchase: StorePurchase): boolean {
  return cached.state === 'pending' || cached.purchase?.purchaseToken !== purchase.purchaseToken;
}
