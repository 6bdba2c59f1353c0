import { screen } from '@testing-library/react-native';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { listWishItems } from '@/db/repositories/wishlists';
import { createTestApp, type TestApp, type TestAppOptions } from '@test/createTestApp';
import { buildOwnedItem, buildSale } from '@test/factories';
import { allowInserts, failInserts } from '@test/failInserts';
import { renderApp } from '@test/renderApp';
import { seedWishlists } from '@test/seedWishlists';
import { buildSeriesCatalog, buildSingleListing, RANDOM_PACK } from '@test/seriesFixtures';
import { doublePressButton, fillField, pressButton, pressControl } from '@test/userActions';

const NO_FIGURES = { minifigIds: [], minifigQuantities: [] };

async function openSeries(options: TestAppOptions = {}, url = '/series/71045') {
  const app = await createTestApp({ ...buildSeriesCatalog(), ...options });
  app.server.isReachable = false;
  await renderApp(app, url);
  return app;
}

function selectFigure(variant: number) {
  return pressControl('checkbox', new RegExp(`^Figure ${variant} `));
}

function readOwnedItems({ runtime }: TestApp) {
  return runtime.database.read(listOwnedItems);
}

describe('the series checklist', () => {
  it('adds a whole series one figure at a time in at most 16 taps', async () => {
    const app = await openSeries();
    const taps = [
      ...Array.from({ length: 12 }, (_, index) => () => selectFigure(index + 1)),
      () => pressButton('Add 12'),
      () => pressButton('Retail · $4.99'),
      () => pressButton('Add 12 to collection'),
    ];

    for (const tap of taps) await tap();

    expect(taps.length).toBeLessThanOrEqual(16);
    expect(screen.getByText('12 of 12')).toBeOnTheScreen();
    expect(await readOwnedItems(app)).toMatchObject(
      Array(12).fill({ kind: 'minifig', source: 'collectiblePull', purchasePrice: { cents: 499 } }),
    );
  });

  it('selects only the missing figures with one tap', async () => {
    await openSeries({ ownedItems: [buildOwnedItem({ refId: '71045-2' })] });

    await pressButton('Tick all missing');

    expect(screen.getByRole('button', { name: 'Add 11' })).toBeOnTheScreen();
  });

  it('counts a figure and its one-bag set as one entry with spares', async () => {
    await openSeries({
      ownedItems: [
        buildOwnedItem({ refId: '71045-2' }),
        buildOwnedItem({ kind: 'minifig', refId: 'fig-2', quantity: 2 }),
        buildOwnedItem({ kind: 'minifig', refId: 'fig-3', sale: buildSale() }),
      ],
    });

    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
    expect(screen.getByText('2 spares')).toBeOnTheScreen();
    expect(screen.getByText('about $88 to finish')).toBeOnTheScreen();
  });

  it('counts a complete series as one of each bag', async () => {
    await openSeries({ ownedItems: [buildOwnedItem({ refId: '71045-13' })] });

    expect(screen.getByText('12 of 12')).toBeOnTheScreen();
  });

  it('divides a total price among all copies', async () => {
    const app = await openSeries();
    await selectFigure(1);
    await selectFigure(2);
    await pressButton('Add 2');
    await pressButton('One more Figure 2');
    await pressControl('tab', 'Price for all');
    await fillField('Price paid, in total', '10');

    await pressButton('Add 3 to collection');

    expect(await readOwnedItems(app)).toMatchObject([
      { refId: 'fig-1', quantity: 1, purchasePrice: { cents: 334 } },
      { refId: 'fig-2', quantity: 2, purchasePrice: { cents: 333 } },
    ]);
  });

  it.each([
    ['a figure that the catalog lacks', NO_FIGURES],
    ['two figures', { minifigIds: ['fig-1', 'fig-2'], minifigQuantities: [1, 1] }],
    ['a vehicle', { ...NO_FIGURES, isCollectibleFigure: false }],
  ])('adds a bag with %s as its set', async (_, overrides) => {
    const app = await openSeries({ sets: [buildSingleListing(2, overrides)] });
    await selectFigure(2);
    await pressButton('Add 1');

    await pressButton('Add 1 to collection');

    expect(await readOwnedItems(app)).toMatchObject([
      { kind: 'set', refId: '71045-2', purchasePrice: null },
    ]);
  });

  it('adds once on a double tap', async () => {
    const app = await openSeries();
    await selectFigure(1);
    await pressButton('Add 1');

    await doublePressButton('Add 1 to collection');

    expect(await readOwnedItems(app)).toHaveLength(1);
  });

  it('keeps the selection and the price after a failed save', async () => {
    const app = await openSeries();
    await selectFigure(1);
    await pressButton('Add 1');
    await fillField('Price paid, each', '3.50');
    await failInserts(app, 'owned_items');
    await pressButton('Add 1 to collection');
    await allowInserts(app);

    await pressButton('Add 1 to collection');

    expect(await readOwnedItems(app)).toMatchObject([{ purchasePrice: { cents: 350 } }]);
  });

  it('keeps the price and the quantities when the selection changes', async () => {
    const app = await openSeries();
    await selectFigure(2);
    await pressButton('Add 1');
    await fillField('Price paid, each', '3.50');
    await pressButton('One more Figure 2');
    await pressButton('Close');
    await selectFigure(1);
    await pressButton('Add 3');

    await pressButton('Add 3 to collection');

    expect(await readOwnedItems(app)).toMatchObject([
      { refId: 'fig-2', quantity: 2, purchasePrice: { cents: 350 } },
      { refId: 'fig-1', quantity: 1, purchasePrice: { cents: 350 } },
    ]);
  });

  it("starts a second purchase without the first one's price", async () => {
    const app = await openSeries();
    await selectFigure(1);
    await pressButton('Add 1');
    await fillField('Price paid, each', '3.50');
    await pressButton('Add 1 to collection');
    await selectFigure(2);
    await pressButton('Add 1');

    await pressButton('Add 1 to collection');

    expect(await readOwnedItems(app)).toMatchObject([
      { refId: 'fig-1', purchasePrice: { cents: 350 } },
      { refId: 'fig-2', purchasePrice: null },
    ]);
  });

  it('asks before it discards a selection', async () => {
    await openSeries({}, '/series');
    await pressButton(/Series 25/);
    await selectFigure(1);

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('explains a series whose contents are not known yet', async () => {
    await openSeries({ sets: [RANDOM_PACK] });

    expect(screen.getByText('Still under wraps')).toBeOnTheScreen();
  });

  it('opens from Minifigures', async () => {
    await openSeries({}, '/collection');
    await pressControl('tab', /Minifigures/);

    await pressButton('Series checklists');
    await pressButton(/Series 25/);

    expect(screen.getByText('0 of 12')).toBeOnTheScreen();
  });

  it.each(['/set/71045-2', '/minifig/fig-2'])('opens from %s', async (url) => {
    await openSeries({}, url);

    await pressButton(/Series 25 checklist/);

    expect(screen.getByText('0 of 12')).toBeOnTheScreen();
  });
});

describe('a collectible figure and its one-bag set', () => {
  it.each([
    ['/set/71045-2', { kind: 'minifig', refId: 'fig-2' }],
    ['/set/71045-2', { kind: 'set', refId: '71045-13' }],
    ['/minifig/fig-2', { kind: 'set', refId: '71045-2' }],
  ] as const)('shows %s as owned through %j', async (url, item) => {
    await openSeries({ ownedItems: [buildOwnedItem(item)] }, url);

    expect(screen.getByText(/^You own 1\b/)).toBeOnTheScreen();
  });

  it('fulfils a wish for the set when the checklist adds its figure', async () => {
    const app = await createTestApp(buildSeriesCatalog());
    await seedWishlists(app, { Birthday: [{ refId: '71045-2' }] });
    await renderApp(app, '/series/71045');
    await selectFigure(2);
    await pressButton('Add 1');

    await pressButton('Add 1 to collection');

    expect(await app.runtime.database.read(listWishItems)).toEqual([]);
  });

  it("shows a wish for the figure on the set's tile", async () => {
    const app = await createTestApp({ sets: [buildSingleListing(2)] });
    await seedWishlists(app, { Birthday: [{ kind: 'minifig', refId: 'fig-2' }] });

    await renderApp(app, '/theme?theme=Collectible Minifigures');

    expect(screen.getByRole('checkbox', { name: 'Wish for Figure 2' })).toBeChecked();
  });

  it.each([
    ['/set/71045-2', { kind: 'minifig', refId: 'fig-2' }],
    ['/minifig/fig-2', { kind: 'set', refId: '71045-2' }],
  ] as const)('shows %s as wished through %j', async (url, item) => {
    const app = await createTestApp(buildSeriesCatalog());
    await seedWishlists(app, { Birthday: [item] });

    await renderApp(app, url);

    expect(screen.getByRole('button', { name: 'On your wishlist' })).toBeOnTheScreen();
  });

  it('lists a bag in Minifigures while the catalog lacks its figure', async () => {
    const sets = [buildSingleListing(2, NO_FIGURES)];
    await openSeries({ sets, ownedItems: [buildOwnedItem({ refId: '71045-2' })] }, '/collection');

    await pressControl('tab', 'Minifigures · 1');

    expect(screen.getByRole('button', { name: /Figure 2/ })).toHaveTextContent(/\$8\.00/);
  });
});
