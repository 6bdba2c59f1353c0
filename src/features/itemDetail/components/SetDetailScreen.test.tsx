import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSale, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

async function renderSet(listing = {}, { sets = [], ...options } = {}) {
  const app = await createTestApp({ sets: [buildSetListing(listing), ...sets], ...options });
  await renderApp(app, '/set/10255');
}

describe('prices', () => {
  test('a live price shows its trend', async () => {
    await renderSet({ trend90: 4.6 });

    expect(screen.getByText('+4.6% in 90 days')).toBeOnTheScreen();
  });

  test('an old price shows its date', async () => {
    await renderSet({ newPriceDate: '2025-02-22' });

    expect(screen.getByText('Last price, 22 Feb 2025')).toBeOnTheScreen();
  });

  test('choosing Used makes the used price the headline', async () => {
    await renderSet({ usedPrice: 205.94 });

    await pressControl('tab', 'Used');

    expect(screen.getByText('$205.94')).toBeOnTheScreen();
  });

  test('the chart defaults to "All" if the history ended over a year ago', async () => {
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

  test('a link opens the price guide', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderSet();

    await pressControl('link', 'BrickLink price guide');

    expect(openUrl).toHaveBeenCalledWith('https://www.bricklink.com/catalogPG.asp?S=10255-1');
  });
});

describe('the ownership row of a $250 set', () => {
  test('sums the profit of the unsold copies', async () => {
    await renderSet(
      {},
      { ownedItems: [buildOwnedItem({ quantity: 2 }), buildOwnedItem({ sale: buildSale() })] },
    );

    expect(screen.getByText('You own 2 · +$400.00')).toBeOnTheScreen();
  });

  test('labels a profit that comes from an own value', async () => {
    const ownValue = { cents: 90_000, currency: 'USD' };
    await renderSet({}, { ownedItems: [buildOwnedItem({ ownValue })] });

    expect(screen.getByText('You own 1 · +$850.00 at your value')).toBeOnTheScreen();
  });

  test('shows the value if a copy has no price paid', async () => {
    await renderSet(
      {},
      { ownedItems: [buildOwnedItem(), buildOwnedItem({ purchasePrice: null })] },
    );

    expect(screen.getByText('You own 2 · worth $500.00')).toBeOnTheScreen();
  });

  test('shows the realised profit once every copy is sold', async () => {
    await renderSet({}, { ownedItems: [buildOwnedItem({ sale: buildSale() })] });

    expect(screen.getByText('You sold 1 · +$60.00')).toBeOnTheScreen();
  });
});

describe('minifigures', () => {
  const listing = { minifigIds: ['fig-1', 'fig-2'], minifigQuantities: [3, 1] };
  const buildMinifigs = (...prices) =>
    prices.map((newPrice, index) => buildMinifigListing({ figId: `fig-${index + 1}`, newPrice }));

  test('the count and value include quantities', async () => {
    await renderSet(listing, { minifigs: buildMinifigs(8, 5) });

    expect(screen.getByText('Minifigures · 4 worth $29.00')).toBeOnTheScreen();
  });

  test('a partial value says how many it covers', async () => {
    await renderSet(listing, { minifigs: buildMinifigs(8, null) });

    expect(screen.getByText('Minifigures · 4, with 3 priced at $24.00')).toBeOnTheScreen();
  });
});

describe('Brick Score', () => {
  test('a factor without data is unknown', async () => {
    await renderSet({ unknownFactors: ['supply'] });

    expect(screen.getByLabelText('Supply Unknown')).toBeOnTheScreen();
  });

  test('the info sheet gives the past price change of each score band', async () => {
    await renderSet();

    await pressButton('How the Brick Score works');

    expect(screen.getByText('What such scores went on to do')).toBeOnTheScreen();
  });
});

describe('outlook', () => {
  async function renderComparable(startDate) {
    const history = {
      setNumber: '10243',
      startDate,
      daySteps: [0],
      newPrices: [280],
      usedPrices: [null],
    };
    await renderSet(
      { comparables: ['10243'] },
      { sets: [buildSetListing({ setNumber: '10243', newPrice: 420 })], priceHistories: [history] },
    );
  }

  test('the prediction has no cents', async () => {
    await renderSet({ prediction24: 280.4 });

    expect(screen.getByText('$280')).toBeOnTheScreen();
  });

  test('the prediction shows its change from the current price', async () => {
    await renderSet({ newPrice: 250, prediction24: 280 });

    expect(screen.getByText('+12%')).toBeOnTheScreen();
  });

  test('a comparable set shows its change over two years', async () => {
    await renderComparable('2025-02-01');

    expect(screen.getByText('+50%')).toBeOnTheScreen();
  });

  test.each(['2022-09-10', '2026-01-08'])(
    'a comparable set whose only earlier price is of %s shows its price instead',
    async (startDate) => {
      await renderComparable(startDate);

      expect(screen.getByText('$420')).toBeOnTheScreen();
    },
  );
});

test('a withdrawn set says that its prices are no longer updated', async () => {
  await renderSet({ isWithdrawn: true });

  expect(screen.getByText(/prices are no longer updated/)).toBeOnTheScreen();
});

test('an unknown set number is named in the message', async () => {
  await renderApp(await createTestApp(), '/set/99999');

  expect(screen.getByText('The catalogue on this phone has no set 99999.')).toBeOnTheScreen();
});
