import {
  applyClockTime,
  createSubscription,
  isInvestor,
  isNewPurchase,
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

describe('isNewPurchase', () => {
  it('is true for a first purchase', () => {
    expect(isNewPurchase(NO_SUBSCRIPTION, PURCHASE)).toBe(true);
  });

  it('is true for another token than the cached one', () => {
    const newPurchase = { ...PURCHASE, purchaseToken: 'second' };

    expect(isNewPurchase(buildSubscription('expired'), newPurchase)).toBe(true);
  });

  it.each(['active', 'unverified', 'expired', 'refused'] as const)(
    'is false for a token that is cached as %s',
    (state) => {
      expect(isNewPurchase(buildSubscription(state), PURCHASE)).toBe(false);
    },
  );
});
