import { act, screen } from '@testing-library/react-native';

import { listPortfolioPoints, savePortfolioPoints } from '@/db/repositories/portfolioPoints';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { failInserts } from '@test/failInserts';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

const UNREACHABLE_MESSAGE = 'Studbook couldn’t connect. Check your connection or Wi-Fi sign-in.';
const SERVER_ERROR_MESSAGE = 'Prices are unavailable right now. Try again later.';
const STORAGE_MESSAGE = 'The new prices couldn’t be saved. Check your free storage.';

/** Owns one set that is cached at $250, and that the server has since repriced to $270. */
async function createStaleApp() {
  const app = await createTestApp({ ownedItems: [buildOwnedItem()] });
  app.server.publish({ sets: [buildSetListing({ newPrice: 270 })] });
  return app;
}

function expectCollectionValue(amount: string) {
  expect(screen.getByLabelText(`Collection value ${amount}`)).toBeOnTheScreen();
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));

describe('a failed refresh', () => {
  // A toast that is still showing would appear in the next test.
  afterEach(() => act(() => jest.advanceTimersByTimeAsync(10_000)));

  it.each([
    ['a refused connection or a timeout', 'noResponse', UNREACHABLE_MESSAGE],
    ['status 500', { status: 500 }, SERVER_ERROR_MESSAGE],
    ['truncated JSON', { status: 200, body: '{"catalogId": "test-ca' }, UNREACHABLE_MESSAGE],
    ['a captive portal page', { status: 200, body: '<html>Sign in</html>' }, UNREACHABLE_MESSAGE],
  ])('explains %s beside the cached value', async (_description, response, expectedMessage) => {
    const app = await createStaleApp();
    app.server.addHandler(({ params }) => (params.cursor ? response : undefined));
    await renderApp(app);

    await pressButton('Retry');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expectCollectionValue('$250.00');
  });

  it('explains a failed write of new prices beside the cached value', async () => {
    const app = await createStaleApp();
    await failInserts(app, 'current_prices');
    await renderApp(app);

    await pressButton('Retry');

    expect(screen.getByText(STORAGE_MESSAGE)).toBeOnTheScreen();
    expectCollectionValue('$250.00');
  });
});

it('shows the cached value while the server is slow', async () => {
  const app = await createStaleApp();
  app.server.addHandler(() => new Promise(() => undefined));

  await renderApp(app);

  expectCollectionValue('$250.00');
});

describe('a first download', () => {
  it('reports a full disk instead of a connection failure', async () => {
    const app = await createTestApp({ isFreshInstall: true });
    await failInserts(app, 'current_prices');

    await renderApp(app);

    expect(screen.getByText(STORAGE_MESSAGE)).toBeOnTheScreen();
  });

  it('reports a server error instead of a connection failure', async () => {
    const app = await createTestApp({ isFreshInstall: true });
    app.server.setResponse('GET /catalog', { status: 503 });

    await renderApp(app);

    expect(screen.getByText(SERVER_ERROR_MESSAGE)).toBeOnTheScreen();
  });
});

describe('after 40 days offline', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await createStaleApp();
    app.server.isReachable = false;
    jest.setSystemTime(new Date(2027, 1, 17, 12));
    await renderApp(app);
  });

  it('shows the date of the cached prices', () => {
    expect(screen.getByText('Prices as of 8 January')).toBeOnTheScreen();
  });

  it('applies every missed version in one sync', async () => {
    app.server.isReachable = true;

    await pressButton('Retry');

    expectCollectionValue('$270.00');
  });
});

it("keeps a past day's portfolio point if the device clock is set back to that day", async () => {
  const app = await createStaleApp();
  const point = {
    date: '2026-12-01',
    valueUsdCents: 21000,
    investedUsdCents: 5000,
    copyCount: 1,
    checksum: 1,
  };
  await savePortfolioPoints(app.connection, [point]);
  jest.setSystemTime(new Date(2026, 11, 1, 12));

  await renderApp(app);
  await waitUntilIdle();

  expect(await listPortfolioPoints(app.connection)).toEqual([point]);
});

it('keeps the value of an owned set that the catalog withdraws', async () => {
  const app = await createTestApp({ ownedItems: [buildOwnedItem()] });
  app.server.publish({ sets: [buildSetListing({ isWithdrawn: true, newPrice: 260 })] });

  await renderApp(app);

  expectCollectionValue('$260.00');
});

it('values the collection in US dollars, and says so, if the chosen currency has no rate', async () => {
  const app = await createTestApp({
    ownedItems: [buildOwnedItem()],
    settings: { currency: 'ILS' },
  });

  await renderApp(app);

  expect(screen.getByText(/no ILS exchange rate yet/)).toBeOnTheScreen();
  expectCollectionValue('$250.00');
});

it.each([
  ['2025-02-22', ['Prices as of 22 February 2025']],
  ['2027-01-07', []],
])('dates a catalog published today by its newest market price, %s', async (date, expected) => {
  const sets = [buildSetListing({ newPriceDate: date, usedPriceDate: '2024-05-01' })];

  await renderApp(await createTestApp({ sets }));

  const banners = screen.queryAllByText(/^Prices as of/);
  expect(banners.map((banner) => banner.props.children)).toEqual(expected);
});
