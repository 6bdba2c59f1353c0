import { act, screen } from '@testing-library/react-native';

import VERSION_1_BACKUP from '@/features/backup/fixtures/backupVersion1.json';
import { recordClockTime } from '@/features/investor/services/subscription';
import { unavailableBilling } from '@/services/billing';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { relaunchApp, renderApp } from '@test/renderApp';
import { createInvestorApp, setVerifiedStatus } from '@test/subscription';
import { doublePressButton, openRoute, pressButton } from '@test/userActions';

const SET_PATH = '/set/10255';
const SUBSCRIBE_LABEL = 'Subscribe for $4.99 a month';
/** $250 × 1.05, times 0.8 and 1.25. */
const RANGE_TEXT = 'likely $210 to $328';
const BRICKLINK_PRICE = {
  kind: 'set',
  refId: '10255',
  source: 'marketA',
  date: '2027-01-06',
  isAsking: false,
  newPrice: 255.85,
  usedPrice: 205.94,
  soldCount: 41,
} as const;

async function relaunchOffline(app: TestApp, launchTime: Date) {
  app.server.isReachable = false;
  app.services.billing.isReachable = false;
  jest.setSystemTime(launchTime);
  await relaunchApp(app, SET_PATH);
}

test('check 9: locked panels show the bands and sources to an investor in analyst mode', async () => {
  const app = await createTestApp({ prices: [BRICKLINK_PRICE] });
  setVerifiedStatus(app, 'active');
  await renderApp(app, SET_PATH);
  expect(screen.getByText('12-month forecast')).toBeOnTheScreen();
  expect(screen.getByText('Price by source')).toBeOnTheScreen();
  expect(
    screen.queryByText(/\$263|\$210|\$255\.85|Tier B/, { includeHiddenElements: true }),
  ).toBeNull();

  await pressButton('Unlock with Investor');
  await pressButton(SUBSCRIBE_LABEL);
  await pressButton('Done');

  expect(
    screen.getByRole('image', {
      name: 'Forecast of $263 in 12 months, in a range from $210 to $328.',
    }),
  ).toBeOnTheScreen();
  expect(screen.getByText('$255.85')).toBeOnTheScreen();
  expect(screen.getByText('41 sold · 6 Jan 2027')).toBeOnTheScreen();
});

describe('offline', () => {
  it('shows the forecast on day 7', async () => {
    await relaunchOffline(await createInvestorApp(), new Date(2027, 0, 15, 11));

    expect(screen.getByText(RANGE_TEXT)).toBeOnTheScreen();
  });

  it('locks on day 8, and asks for a check instead of a purchase', async () => {
    await relaunchOffline(await createInvestorApp(), new Date(2027, 0, 16, 11));

    expect(screen.queryByText(RANGE_TEXT)).toBeNull();
    expect(screen.getByRole('button', { name: 'Confirm subscription' })).toBeOnTheScreen();
  });

  it('locks when the 7 days end while the app is open', async () => {
    await relaunchOffline(await createInvestorApp(), new Date(2027, 0, 15, 11, 59));

    await act(() => jest.advanceTimersByTimeAsync(120_000));

    expect(screen.getByRole('button', { name: 'Confirm subscription' })).toBeOnTheScreen();
  });

  it('stays locked when the clock is set back after day 8', async () => {
    const app = await createInvestorApp();
    jest.setSystemTime(new Date(2027, 0, 16, 11));
    await recordClockTime(app.runtime);

    await relaunchOffline(app, new Date(2027, 0, 9, 12));

    expect(screen.getByRole('button', { name: 'Confirm subscription' })).toBeOnTheScreen();
  });
});

describe('upgrade screen', () => {
  it.each([
    ['active', 'You’re an investor'],
    ['pending', 'Payment pending'],
    ['refused', 'Payment declined'],
    ['none', SUBSCRIBE_LABEL],
  ] as const)('after a purchase that ends %s, shows "%s"', async (outcome, expectedText) => {
    const app = await createTestApp();
    app.services.billing.purchaseOutcome = outcome;
    await renderApp(app, '/upgrade');

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['expired', 'Your subscription has ended'],
    ['refused', 'Purchase not accepted'],
  ] as const)('explains a subscription that is %s', async (status, expectedText) => {
    const app = await createInvestorApp();
    setVerifiedStatus(app, status);

    await renderApp(app, '/upgrade');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('sells nothing with the production billing', async () => {
    const { services } = await createTestApp();

    await renderApp({ services: { ...services, billing: unavailableBilling } }, '/upgrade');

    expect(screen.getByText('Subscriptions are unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
  });

  it('reports an unreachable store', async () => {
    const app = await createTestApp();
    app.services.billing.isReachable = false;
    await renderApp(app, '/upgrade');

    await pressButton('Subscribe');

    expect(screen.getByText('Can’t reach the app store')).toBeOnTheScreen();
  });

  it('opens one payment sheet on a double tap', async () => {
    const app = await createTestApp();
    const purchase = jest.spyOn(app.services.billing, 'purchase');
    await renderApp(app, '/upgrade');

    await doublePressButton(SUBSCRIBE_LABEL);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['active', 'You’re an investor'],
    ['none', 'No active subscription found'],
  ] as const)('after a restore that finds %s, shows "%s"', async (state, expectedText) => {
    const app = await createTestApp();
    setVerifiedStatus(app, 'active');
    await renderApp(app, '/upgrade');
    app.services.billing.state = state;

    await pressButton('Restore purchase');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('a backup made in analyst mode does not grant the subscription', async () => {
  const app = await createTestApp();
  app.services.files.setPickedFile('backup.json', JSON.stringify(VERSION_1_BACKUP));
  await renderApp(app, '/restore');
  await pressButton('Choose backup file');
  await pressButton(/this backup/);
  expect(app.runtime.settingsStore.getState().analystMode).toBe(true);

  await openRoute(SET_PATH);

  expect(screen.getByRole('button', { name: 'Unlock with Investor' })).toBeOnTheScreen();
});
