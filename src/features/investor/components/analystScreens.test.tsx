import { screen } from '@testing-library/react-native';

import type { ApiSchemas } from '@/api/types';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { createInvestorApp } from '@test/subscription';
import { fillField, pressButton, pressControl, setSwitch } from '@test/userActions';

const EBAY_PRICE: ApiSchemas['PriceSnapshot'] = {
  kind: 'set',
  refId: '10255',
  source: 'auctions',
  date: '2027-01-08',
  isAsking: true,
  newPrice: 290,
  usedPrice: null,
  soldCount: null,
};

async function openVerdictSheet(app: TestApp) {
  await renderApp(app, '/scan/search');
  await fillField('Name, number or barcode', '10255');
  await pressButton(/Assembly Square/);
}

describe('Set Detail', () => {
  it('says how often the range holds, and that it is not advice', async () => {
    await renderApp(await createInvestorApp(), '/set/10255');

    expect(screen.getByText(/about 8 in 10 sets.*not financial advice/)).toBeOnTheScreen();
  });

  it('forecasts the used price on request', async () => {
    await renderApp(await createInvestorApp(), '/set/10255');

    await pressControl('tab', 'Used');

    expect(screen.getByText('likely $160 to $250')).toBeOnTheScreen();
  });

  it('gives no forecast, tier or prediction below confidence 30, and says why', async () => {
    const app = await createInvestorApp({ sets: [buildSetListing({ confidence: 10 })] });

    await renderApp(app, '/set/10255');

    expect(screen.getByText(/too few copies have sold/)).toBeOnTheScreen();
    expect(screen.queryByText(/Tier B|likely \$|\$275/)).toBeNull();
  });

  it('shows the tier of a comparable set', async () => {
    const sets = [
      buildSetListing({ comparables: ['10243'] }),
      buildSetListing({ setNumber: '10243', tier: 'A' }),
    ];

    await renderApp(await createInvestorApp({ sets }), '/set/10255');

    expect(screen.getByText('Tier A')).toBeOnTheScreen();
  });

  it('marks a price that was set aside', async () => {
    const prices = [{ ...EBAY_PRICE, isAsking: false, isNewPriceSetAside: true }];

    await renderApp(await createInvestorApp({ prices }), '/set/10255');

    expect(screen.getByText(/^New price set aside/)).toBeOnTheScreen();
  });

  it('offers a collector only the panels that have data', async () => {
    const sets = [buildSetListing({ confidence: 10 })];

    await renderApp(await createTestApp({ sets, prices: [EBAY_PRICE] }), '/set/10255');

    expect(screen.getByText('1 source')).toBeOnTheScreen();
    expect(screen.queryByText('12-month forecast')).toBeNull();
  });

  it('offers no upgrade for a set that only the model prices', async () => {
    const app = await createTestApp({
      sets: [buildSetListing({ confidence: 10 })],
      prices: [{ ...EBAY_PRICE, source: 'model' }],
    });

    await renderApp(app, '/set/10255');

    expect(screen.queryByText('Unlock with Investor')).toBeNull();
  });

  it('labels asking prices', async () => {
    await renderApp(await createInvestorApp({ prices: [EBAY_PRICE] }), '/set/10255');

    expect(screen.getByText('Asking prices · today')).toBeOnTheScreen();
  });

  it('shows the native retail price as the model’s price of an untraded set on sale', async () => {
    const app = await createInvestorApp({
      sets: [buildSetListing({ newPrice: 299.99, newPriceBasis: 'retail', newPriceDate: null })],
      prices: [{ ...EBAY_PRICE, source: 'model', isAsking: false, newPrice: 299.99 }],
      settings: { currency: 'GBP' },
    });

    await renderApp(app, '/set/10255');

    expect(screen.getByLabelText('New £259.99')).toBeOnTheScreen();
  });

  it('shows "No data" for each source without a price', async () => {
    await renderApp(await createInvestorApp({ prices: [EBAY_PRICE] }), '/set/10255');

    expect(screen.getAllByText('No data')).toHaveLength(3);
  });

  it('offers to turn analyst mode on for an investor who has it off', async () => {
    await renderApp(await createInvestorApp({ settings: { analystMode: false } }), '/set/10255');
    expect(screen.queryByText('12-month forecast')).toBeNull();

    await pressButton('Turn on');

    expect(screen.getByText('Tier B')).toBeOnTheScreen();
  });
});

it('converts a minifigure’s source prices', async () => {
  const app = await createInvestorApp({
    minifigs: [buildMinifigListing()],
    prices: [{ ...EBAY_PRICE, kind: 'minifig', refId: 'fig-014655', newPrice: 10 }],
    settings: { currency: 'GBP' },
  });

  await renderApp(app, '/minifig/fig-014655');

  expect(screen.getByLabelText('New £8.00')).toBeOnTheScreen();
});

describe('the figure of an $8 collectible set', () => {
  async function renderFigure(newPrice: number) {
    const collectibleSet = buildSetListing({
      category: 'collectible',
      newPrice: 8,
      usedPrice: 6,
      minifigIds: ['fig-014655'],
      minifigQuantities: [1],
    });
    const app = await createInvestorApp({
      sets: [collectibleSet],
      minifigs: [buildMinifigListing({ newPrice })],
      prices: [EBAY_PRICE],
    });
    await renderApp(app, '/minifig/fig-014655');
  }

  it('shows the sources of that set if it has the same price', async () => {
    await renderFigure(8);

    expect(screen.getByText('$290.00')).toBeOnTheScreen();
  });

  it('omits the sources of that set if it has a price of its own', async () => {
    await renderFigure(7);

    expect(screen.queryByText('$290.00')).toBeNull();
  });
});

describe('a collection of two sealed copies', () => {
  const ownedItems = [buildOwnedItem({ quantity: 2 })];

  it('has its outlook on Today', async () => {
    await renderApp(await createInvestorApp({ ownedItems }));

    expect(screen.getByLabelText(/Forecast of \$525 .* \$420 to \$656/)).toBeOnTheScreen();
  });

  it('has a locked outlook for a collector', async () => {
    await renderApp(await createTestApp({ ownedItems }));

    expect(screen.getByRole('button', { name: 'Unlock with Investor' })).toBeOnTheScreen();
    expect(screen.queryByText('$525', { includeHiddenElements: true })).toBeNull();
  });

  it('has the tier and forecast in its row', async () => {
    await renderApp(await createInvestorApp({ ownedItems }), '/collection');

    expect(screen.getByRole('button', { name: /Assembly Square/ })).toHaveTextContent(
      /Tier B\+5\.0% forecast/,
    );
  });

  it('has no tier in its row for a collector', async () => {
    await renderApp(await createTestApp({ ownedItems }), '/collection');

    expect(screen.getByRole('button', { name: /Assembly Square/ })).not.toHaveTextContent(/Tier/);
  });
});

it('shows the margins of the low and high case in the Profit Checker', async () => {
  await renderApp(await createInvestorApp(), '/profit-check?setNumber=10255');

  await fillField('Asking price', '200');

  expect(screen.getByText('−$7')).toBeOnTheScreen();
  expect(screen.getByText('+$185')).toBeOnTheScreen();
});

describe('Verdict sheet', () => {
  it('closes under the upgrade screen', async () => {
    await openVerdictSheet(await createTestApp());

    await pressButton('Unlock the 2-year range');

    expect(screen.getByText('See where prices are heading')).toBeOnTheScreen();
    expect(screen.queryByText('Confidence', { includeHiddenElements: true })).toBeNull();
  });

  it('returns with the low and high case after a purchase', async () => {
    await openVerdictSheet(await createTestApp());

    await pressButton('Unlock the 2-year range');
    await pressButton(/^Subscribe/);
    await pressButton('Done');

    expect(screen.getByText('$193')).toBeOnTheScreen();
    expect(screen.getByText('$385')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('dates the subscription and its last check', async () => {
    await renderApp(await createInvestorApp(), '/settings');

    expect(screen.getByText('Active · paid until 8 Feb 2027')).toBeOnTheScreen();
    expect(
      screen.getByText('Last checked 8 January. Works offline until 15 January.'),
    ).toBeOnTheScreen();
  });

  it('turns analyst mode off', async () => {
    const app = await createInvestorApp();
    await renderApp(app, '/settings');

    await setSwitch('Analyst mode', false);

    expect(app.runtime.settingsStore.getState().analystMode).toBe(false);
  });

  it('disables the switch for a collector', async () => {
    await renderApp(await createTestApp(), '/settings');

    expect(screen.getByLabelText('Analyst mode')).toHaveProp('disabled', true);
  });
});
