import { verifyPurchase } from '@/api/subscriptions';
import { storedSubscription } from '@/db/repositories/subscription';
import {
  applyClockTime,
  createSubscription,
  isInvestor,
  isNewPurchase,
  isPaidFor,
  type Subscription,
  type SubscriptionCheck,
} from '@/domain/user/subscription';
import type { Runtime } from '@/runtime/runtime';
import { saveSettings } from '@/runtime/saveSettings';
import type { BillingStatus } from '@/services/billing';

/** Why a purchase or restore failed, where the cached subscription's state does not say. */
export type BillingFailure =
  'storeUnreachable' | 'declined' | 'nothingToRestore' | 'verificationFailed';

/** A failed write is only logged: it must not lock a buyer out, and the next check repeats it. */
async function saveSubscription(runtime: Runtime, subscription: Subscription): Promise<void> {
  runtime.subscriptionStore.setState(subscription);
  await runtime.database
    .write((sql) => storedSubscription.write(sql, subscription))
    .catch(console.warn);
}

/** Restarts the 7 days. A subscription that has just begun also turns analyst mode on. */
async function saveCheck(runtime: Runtime, check: SubscriptionCheck): Promise<void> {
  const hasBegun = isPaidFor(check) && !isPaidFor(runtime.subscriptionStore.getState());
  // The setting is saved first, so that no screen renders a new investor with the mode off.
  if (hasBegun) await saveSettings(runtime, { analystMode: true }).catch(console.warn);
  await saveSubscription(runtime, createSubscription(check, Date.now()));
}

/**
 * Verifies an active `status` with the server. If the request fails, a new purchase is
 * `unverified`, and a known one gives null, which leaves the cached subscription unchanged.
 */
async function verifyStatus(
  { services, subscriptionStore }: Runtime,
  status: BillingStatus,
  { isJustPaid = false } = {},
): Promise<SubscriptionCheck | null> {
  if (status.state !== 'active') {
    // The last purchase stays cached, so that it is not new if the store reports it again.
    return {
      state: status.state,
      purchase: subscriptionStore.getState().purchase,
      expiresAt: null,
    };
  }
  const { purchase } = status;
  try {
    const verification = await verifyPurchase(services.http, purchase);
    return { state: verification.status, purchase, expiresAt: verification.expiresAt };
  } catch {
    // A store can reuse the token of an expired subscription for a returning subscriber.
    const isNew = isJustPaid || isNewPurchase(subscriptionStore.getState(), purchase);
    return isNew ? { state: 'unverified', purchase, expiresAt: null } : null;
  }
}

async function applyStoreResponse(
  runtime: Runtime,
  status: BillingStatus,
  options?: { isJustPaid: boolean },
): Promise<BillingFailure | null> {
  const check = await verifyStatus(runtime, status, options);
  if (!check) return 'verificationFailed';
  await saveCheck(runtime, check);
  return null;
}

export async function recordClockTime(runtime: Runtime): Promise<void> {
  const cached = runtime.subscriptionStore.getState();
  if (isInvestor(cached)) await saveSubscription(runtime, applyClockTime(cached, Date.now()));
}

/** Refreshes the cached subscription. Offline, it only ages it. */
export async function checkSubscription(runtime: Runtime): Promise<void> {
  const { services, subscriptionStore } = runtime;
  const { checkTime } = subscriptionStore.getState();
  await recordClockTime(runtime);
  const status = await services.billing.getStatus().catch(() => null);
  const check = status && (await verifyStatus(runtime, status));
  // Closing the store's payment sheet starts a check, which must not overwrite the purchase.
  const isSuperseded = subscriptionStore.getState().checkTime !== checkTime;
  if (check && !isSuperseded) await saveCheck(runtime, check);
}

export async function purchaseSubscription(runtime: Runtime): Promise<BillingFailure | null> {
  const status = await runtime.services.billing.purchase().catch(() => null);
  if (!status) return 'storeUnreachable';
  if (status.state === 'refused') return 'declined';
  const isCancelled = status.state === 'none';
  return isCancelled ? null : applyStoreResponse(runtime, status, { isJustPaid: true });
}

export async function restoreSubscription(runtime: Runtime): Promise<BillingFailure | null> {
  const status = await runtime.services.billing.restore().catch(() => null);
  if (!status) return 'storeUnreachable';
  const failure = await applyStoreResponse(runtime, status);
  return status.state === 'none' || status.state === 'expired' ? 'nothingToRestore' : failure;
}
