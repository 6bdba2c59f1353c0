import { isInvestor } from '@/domain/user/subscription';
import { getRuntime } from '@/runtime/runtime';
import type { BillingStatus } from '@/services/billing';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { createInvestorApp, setVerifiedStatus, VERIFY_ROUTE } from '@test/subscription';

import { checkSubscription, purchaseSubscription, restoreSubscription } from './subscription';

const DAY_MS = 86_400_000;
const PURCHASE_TIME = new Date(2027, 0, 8, 12).getTime();

function hasAccess({ runtime }: Pick<TestApp, 'runtime'>) {
  return isInvestor(runtime.subscriptionStore.getState());
}

function checkAfter({ runtime }: TestApp, elapsedMs: number) {
  jest.setSystemTime(PURCHASE_TIME + elapsedMs);
  return checkSubscription(runtime);
}

describe('offline, while the store answers "active" from its cache', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await createInvestorApp();
    app.server.isReachable = false;
  });

  it.each([
    ['exactly 7 days later', 7 * DAY_MS, true],
    ['a millisecond after that', 7 * DAY_MS + 1, false],
    ['after a clock correction of a minute', -60_000, true],
    ['with the clock set back an hour', -3_600_000, false],
  ])('decides access %s', async (_name, elapsedMs, expectedAccess) => {
    await checkAfter(app, elapsedMs);

    expect(hasAccess(app)).toBe(expectedAccess);
  });

  it('does not restart the 7 days', async () => {
    await checkAfter(app, 6 * DAY_MS);
    await checkAfter(app, 8 * DAY_MS);

    expect(hasAccess(app)).toBe(false);
  });

  it('detects a clock that was set back while the app was closed', async () => {
    await checkAfter(app, 6 * DAY_MS);
    jest.setSystemTime(PURCHASE_TIME + DAY_MS);

    expect(hasAccess({ runtime: await getRuntime({ ...app.services }) })).toBe(false);
  });

  it('regains access with the next online check', async () => {
    await checkAfter(app, 8 * DAY_MS);
    app.server.isReachable = true;

    await checkSubscription(app.runtime);

    expect(hasAccess(app)).toBe(true);
  });
});

describe('online', () => {
  it('sends the server only the store and the token', async () => {
    const { server } = await createInvestorApp();

    expect(server.requests.at(-1)?.body).toEqual({
      store: 'appStore',
      purchaseToken: 'test-active',
    });
  });

  it.each(['none', 'pending', 'expired', 'refused', 'unavailable'] as const)(
    'ends access when the store reports %s',
    async (state) => {
      const app = await createInvestorApp();
      app.services.billing.state = state;

      await checkSubscription(app.runtime);

      expect(hasAccess(app)).toBe(false);
    },
  );

  it.each(['pending', 'expired', 'refused'] as const)(
    'ends access when the server reports %s',
    async (status) => {
      const app = await createInvestorApp();
      setVerifiedStatus(app, status);

      await checkSubscription(app.runtime);

      expect(hasAccess(app)).toBe(false);
    },
  );

  it('keeps a purchase that completes during a slower check', async () => {
    const app = await createTestApp();
    setVerifiedStatus(app, 'active');
    app.services.billing.getStatus = async (): Promise<BillingStatus> => {
      await purchaseSubscription(app.runtime);
      return { state: 'none' };
    };

    await checkSubscription(app.runtime);

    expect(hasAccess(app)).toBe(true);
  });
});

describe('while verification fails', () => {
  it.each([{ status: 503 }, 'noResponse'] as const)(
    'grants a new purchase access after %j',
    async (response) => {
      const app = await createTestApp();
      app.server.setResponse(VERIFY_ROUTE, response);

      await purchaseSubscription(app.runtime);

      expect(hasAccess(app)).toBe(true);
    },
  );

  it('does not renew a subscription that is past its 7 days', async () => {
    const app = await createInvestorApp();
    app.server.setResponse(VERIFY_ROUTE, { status: 503 });

    await checkAfter(app, 20 * DAY_MS);

    expect(hasAccess(app)).toBe(false);
  });

  it.each(['none', 'unavailable', 'expired'] as const)(
    'does not restart the 7 days of a purchase that the store briefly reported as %s',
    async (state) => {
      const app = await createInvestorApp();
      app.server.setResponse(VERIFY_ROUTE, { status: 503 });
      app.services.billing.state = state;
      await checkAfter(app, 8 * DAY_MS);
      app.services.billing.state = 'active';

      await checkAfter(app, 9 * DAY_MS);

      expect(hasAccess(app)).toBe(false);
    },
  );

  it('grants access to a new purchase that reuses the expired token', async () => {
    const app = await createInvestorApp();
    setVerifiedStatus(app, 'expired');
    await checkSubscription(app.runtime);
    app.server.setResponse(VERIFY_ROUTE, { status: 503 });

    await purchaseSubscription(app.runtime);

    expect(hasAccess(app)).toBe(true);
  });

  it.each([{ message: 'maintenance' }, { status: 'paused', expiresAt: null }])(
    'keeps a valid subscription after the response %j',
    async (body) => {
      const app = await createInvestorApp();
      app.server.setResponse(VERIFY_ROUTE, { status: 200, body });

      await checkSubscription(app.runtime);

      expect(app.runtime.subscriptionStore.getState().state).toBe('active');
    },
  );

  it('ends unverified access after 7 days, even on a restore', async () => {
    const app = await createTestApp();
    app.server.setResponse(VERIFY_ROUTE, { status: 503 });
    await purchaseSubscription(app.runtime);
    await checkAfter(app, 8 * DAY_MS);

    expect(await restoreSubscription(app.runtime)).toBe('verificationFailed');
    expect(hasAccess(app)).toBe(false);
  });

  it.each([
    ['pending', true],
    ['refused', false],
  ] as const)('gives a purchase last verified as %s access: %s', async (status, expectedAccess) => {
    const app = await createTestApp();
    setVerifiedStatus(app, status);
    await purchaseSubscription(app.runtime);
    app.server.setResponse(VERIFY_ROUTE, { status: 503 });

    await checkSubscription(app.runtime);

    expect(hasAccess(app)).toBe(expectedAccess);
  });
});

describe('analyst mode', () => {
  it('is turned on by a purchase', async () => {
    const app = await createTestApp();
    setVerifiedStatus(app, 'active');

    await purchaseSubscription(app.runtime);

    expect(app.runtime.settingsStore.getState().analystMode).toBe(true);
  });

  it('stays off through a check once the subscriber has turned it off', async () => {
    const app = await createInvestorApp({ settings: { analystMode: false } });

    await checkSubscription(app.runtime);

    expect(app.runtime.settingsStore.getState().analystMode).toBe(false);
  });
});
