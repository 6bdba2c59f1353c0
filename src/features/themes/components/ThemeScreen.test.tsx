import { screen } from '@testing-library/react-native';

import { listWishItems, listWishlists } from '@/db/repositories/wishlists';
import { createTestApp, type TestAppOptions } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { seedWishlists } from '@test/seedWishlists';
import { buildSeriesCatalog } from '@test/seriesFixtures';
import { fillField, pressButton, pressControl } from '@test/userActions';

const THEME_URL = '/theme?theme=Icons';
const SETS = [
  buildSetListing(),
  buildSetListing({ setNumber: '10260', name: 'Downtown Diner', year: 2018, newPrice: 400 }),
  buildSetListing({ setNumber: '10264', name: 'Corner Garage', year: 2019, newPrice: 300 }),
];

/** The user owns Assembly Square, and is offline. */
async function openTheme(options: TestAppOptions = {}, url = THEME_URL) {
  const app = await createTestApp({ sets: SETS, ownedItems: [buildOwnedItem()], ...options });
  app.server.isReachable = false;
  await renderApp(app, url);
  return app;
}

describe('a theme page', () => {
  it('shows the completion and the cost to finish', async () => {
    await openTheme();

    expect(screen.getByLabelText('You own 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText('2 missing · about $700 to finish')).toBeOnTheScreen();
  });

  it('counts the missing sets without a price', async () => {
    const unpricedSet = buildSetListing({
      setNumber: '10190',
      newPrice: null,
      newPriceBasis: null,
    });

    await openTheme({ sets: [...SETS, unpricedSet] });

    expect(screen.getByText('3 missing · about $700 + 1 unpriced')).toBeOnTheScreen();
  });

  it("adds an owned bundle to the theme's value but not to its completion", async () => {
    const bundle = buildSetListing({ setNumber: '5005', category: 'bundle', newPrice: 99.99 });
    const ownedItems = [buildOwnedItem({ condition: 'built' }), buildOwnedItem({ refId: '5005' })];

    await openTheme({ sets: [...SETS, bundle], ownedItems });

    expect(screen.getByText('$299.99')).toBeOnTheScreen();
    expect(screen.getByLabelText('You own 1 of 3')).toBeOnTheScreen();
  });

  it('values a standalone collectible figure with its one-bag set', async () => {
    const ownedItems = [
      buildOwnedItem({ kind: 'minifig', refId: 'fig-2', condition: 'opened' }),
      buildOwnedItem({ refId: '71045-3' }),
    ];

    await openTheme(
      { ...buildSeriesCatalog(), ownedItems },
      '/theme?theme=Collectible Minifigures',
    );

    expect(screen.getByText('$14.00')).toBeOnTheScreen();
  });

  it('counts the outdated prices in the cost to finish', async () => {
    await openTheme({
      sets: [...SETS, buildSetListing({ setNumber: '10190', newPriceDate: '2026-11-01' })],
    });

    await pressButton('About these totals');

    expect(screen.getByText('1 last priced over 30 days ago')).toBeOnTheScreen();
  });

  it('hides owned sets under Missing', async () => {
    await openTheme();

    await pressControl('tab', 'Missing · 2');

    expect(screen.getByText('Downtown Diner')).toBeOnTheScreen();
    expect(screen.queryByText('Assembly Square')).toBeNull();
  });

  it('wishes for sets with one tap each, on one new list', async () => {
    const { runtime } = await openTheme();

    await pressControl('checkbox', 'Wish for Downtown Diner');
    await pressControl('checkbox', 'Wish for Corner Garage');

    expect(await runtime.database.read(listWishlists)).toMatchObject([{ name: 'My wishlist' }]);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('removes a wished set from every list', async () => {
    const app = await createTestApp();
    await seedWishlists(app, { Birthday: [{}], Grails: [{}] });
    await renderApp(app, THEME_URL);

    await pressControl('checkbox', 'Wish for Assembly Square');

    expect(await app.runtime.database.read(listWishItems)).toEqual([]);
  });

  it('opens a subtheme with only its sets', async () => {
    const subthemeSet = buildSetListing({ setNumber: '10230', subtheme: 'Mini / Micro' });
    await openTheme({ sets: [...SETS, subthemeSet] });

    await pressButton('Mini / Micro · 0 of 1');

    expect(screen.getByRole('header', { name: 'Icons: Mini / Micro' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'All · 1' })).toBeOnTheScreen();
  });

  it.each(['Disney / Cars', 'Make & Create', '100% Bricks', '4+ #1?'])(
    'opens "%s" from Set Detail',
    async (theme) => {
      await openTheme({ sets: [buildSetListing({ theme })] }, '/set/10255');

      await pressControl('link', theme);

      expect(screen.getByLabelText('You own 1 of 1')).toBeOnTheScreen();
    },
  );

  it("opens from Insights' legend", async () => {
    await openTheme({}, '/insights');

    await pressButton(/^Icons/);

    expect(screen.getByLabelText('You own 1 of 3')).toBeOnTheScreen();
  });

  it('explains a theme that the catalog lacks', async () => {
    await openTheme({}, '/theme?theme=Unknown');

    expect(screen.getByText('No sets to collect here')).toBeOnTheScreen();
  });
});

describe('the list of themes', () => {
  const sets = [...SETS, buildSetListing({ setNumber: '60', theme: 'City', status: 'available' })];

  it("puts the user's own themes first", async () => {
    await openTheme({ sets }, '/themes');

    expect(screen.getAllByRole('button', { name: /City|Icons/ })[0]).toHaveTextContent(
      /Icons.*1 of 3/,
    );
  });

  it('narrows to a search', async () => {
    await openTheme({ sets }, '/themes');

    await fillField('Search themes', 'cit');

    expect(screen.getByRole('button', { name: /City|Icons/ })).toHaveTextContent(/City/);
  });
});
