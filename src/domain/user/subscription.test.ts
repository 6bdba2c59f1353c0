import {
  applyClockTime,
  canStartUnverifiedAccess,
  createSubscription,
  isInvestor,
  NO_SUBSCRIPTION,
  type SubscriptionState,
} from './subscription';

const CHECK_TIME = Date.parse('2027-01-08T12:00Z');
const PURCHASE = { store: 'appStore', purchaseToken: 'first' } as const;

function buildSubscription(state: SubscriptionState) {
  return createSubscription({ state, purchase: PURCHASE, expiresAt: null }, CHECK_TIME);
}

describe('applyClockTime', () => {
  it.each([
    ['keeps access for exactly 7 days', '2027-01-15T12:00Z', true],
    ['ends access after 7 days', '2027-01-15T12:01Z', false],
    ['keeps access if the clock goes back 5 minutes', '2027-01-08T11:55Z', true],
    ['ends access if the clock goes back further', '2027-01-08T11:54Z', false],
  ])('%s', (_rule, now, expected) => {
    expect(isInvestor(applyClockTime(buildSubscription('active'), Date.parse(now)))).toBe(expected);
  });

  it('never restores a stale subscription', () => {
    const staleSubscription = { ...buildSubscription('active'), isStale: true };

    expect(isInvestor(applyClockTime(staleSubscription, CHECK_TIME))).toBe(false);
  });
});

describe('canStartUnverifiedAccess', () => {
  it('allows a first purchase', () => {
    expect(canStartUnverifiedAccess(NO_SUBSCRIPTION, PURCHASE)).toBe(true);
  });

  it('allows a new purchase after an expired one', () => {
    const newPurchase = { ...PURCHASE, purchaseToken: 'second' };

    expect(canStartUnverifiedAccess(buildSubscription('expired'), newPurchase)).toBe(true);
  });

  it.each(['expired', 'refused'] as const)('rejects a purchase that is %s', (state) => {
    expect(canStartUnverifiedAccess(buildSubscription(state), PURCHASE)).toBe(false);
  });

  it('rejects a second unverified period', () => {
    const staleSubscription = { ...buildSubscription('unverified'), isStale: true };

    expect(canStartUnverifiedAccess(staleSubscription, PURCHASE)).toBe(false);
  });
});
