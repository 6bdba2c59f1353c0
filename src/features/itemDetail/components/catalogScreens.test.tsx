import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSetListing } from '@test/factories';
import { flushPendingWork, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function enterQuery(query) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Name, number/), query);
  await flushPendingWork();
}

describe('Set Detail', () => {
  async function renderSet(listing = {}, { sets = [], ...options } = {}) {
    const app = await createTestApp({ sets: [buildSetListing(listing), ...sets], ...options });
    await renderApp(app, '/set/10255');
  }

  test('an old price shows its date', async () => {
    await renderSet({ newPriceDate: '2025-02-22' });

    expect(screen.getByText('Last price, 22 Feb 2025')).toBeOnTheScreen();
  });

  test('a retail price without a native amount is converted and marked so', async () => {
    await renderSet({ retailPrices: { USD: 100 } }, { settings: { currency: 'GBP' } });

    expect(screen.getByText('£80.00')).toBeOnTheScreen();
    expect(screen.getByText('Converted')).toBeOnTheScreen();
  });

  test('a history that ended over a year ago opens in full', async () => {
    const history = {
      setNumber: '10255',
      startDate: '2022-09-10',
      daySteps: [0],
      newPrices: [220],
      usedPrices: [null],
    };

    await renderSet({ newPriceDate: '2025-02-22' }, { priceHistories: [history] });

    expect(
      screen.getByLabelText(/^New went from \$220\.00 on 10 September 2022 to \$250\.00/),
    ).toBeOnTheScreen();
  });

  test('the prediction shows its change from the current price', async () => {
    await renderSet({ newPrice: 250, prediction24: 280 });

    expect(screen.getByText('+12.0%')).toBeOnTheScreen();
  });

  test('a comparable set shows its gain on retail', async () => {
    const comparable = buildSetListing({
      setNumber: '10243',
      newPrice: 300,
      retailPrices: { USD: 200 },
    });

    await renderSet({ comparables: ['10243'] }, { sets: [comparable] });

    expect(screen.getByText('+50% vs retail')).toBeOnTheScreen();
  });

  test('the figure count includes quantities', async () => {
    await renderSet(
      { minifigIds: ['fig-014655'], minifigQuantities: [3] },
      { minifigs: [buildMinifigListing()] },
    );

    expect(screen.getByText('Minifigures · 3')).toBeOnTheScreen();
  });

  test('"How it works" explains the Brick Score', async () => {
    await renderSet();

    fireEvent.press(screen.getByRole('button', { name: 'How it works' }));

    expect(screen.getByText('How the Brick Score works')).toBeOnTheScreen();
  });

  test('a withdrawn set says that its prices are no longer updated', async () => {
    await renderSet({ isWithdrawn: true });

    expect(screen.getByText(/prices are no longer updated/)).toBeOnTheScreen();
  });

  test('an unknown set number is named in the message', async () => {
    await renderApp(await createTestApp(), '/set/99999');

    expect(screen.getByText('The catalogue on this phone has no set 99999.')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  test('a result opens Set Detail', async () => {
    await renderApp(await createTestApp(), '/search');
    await enterQuery('square assembly');

    fireEvent.press(screen.getByText('Assembly Square'));
    await flushPendingWork();

    expect(screen.getByText('Icons · 2017 · 4,002 pieces')).toBeOnTheScreen();
  });

  test('an owned result is marked', async () => {
    await renderApp(await createTestApp({ ownedItems: [buildOwnedItem()] }), '/search');

    await enterQuery('10255');

    expect(screen.getByText('Owned')).toBeOnTheScreen();
  });

  test('the kind parameter selects minifigures', async () => {
    await renderApp(
      await createTestApp({ minifigs: [buildMinifigListing()] }),
      '/search?kind=minifig',
    );

    await enterQuery('detective');

    expect(screen.getByText('Film Noir Detective')).toBeOnTheScreen();
  });

  test('a misspelled query names the words that were searched for', async () => {
    await renderApp(await createTestApp(), '/search');

    await enterQuery('asembly square');

    expect(screen.getByText('Showing results for “assembly square”')).toBeOnTheScreen();
  });

  test('a query without matching sets can be repeated among minifigures', async () => {
    await renderApp(await createTestApp({ minifigs: [buildMinifigListing()] }), '/search');
    await enterQuery('col424');

    await pressButton('Search minifigures');

    expect(screen.getByText('Film Noir Detective')).toBeOnTheScreen();
  });

  test('a query without matches is repeated in the message', async () => {
    await renderApp(await createTestApp(), '/search');

    await enterQuery('zeppelin');

    expect(screen.getByText(/Nothing was found for “zeppelin”/)).toBeOnTheScreen();
  });
});

describe('during the first download', () => {
  async function renderDownloadingApp(url) {
    const app = await createTestApp({ isFreshInstall: true });
    app.server.addHandler(() => new Promise(() => {}));
    await renderApp(app, url);
  }

  test.each(['/set/10255', '/minifig/fig-014655'])('%s is loading, not unknown', async (url) => {
    await renderDownloadingApp(url);

    expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
  });

  test('a search is loading, not without matches', async () => {
    await renderDownloadingApp('/search');

    await enterQuery('10255');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});
