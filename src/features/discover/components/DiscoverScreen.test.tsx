import { fireEvent, screen } from '@testing-library/react-native';

import type { DiscoverListName } from '@/domain/catalog/highlights';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { createTestApp, type TestAppOptions } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { seedWishlists } from '@test/seedWishlists';
import { openRoute, pressButton, pressControl, setSwitch } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

async function createDiscoverApp(
  listName: DiscoverListName,
  options: TestAppOptions = {},
  gains = {},
) {
  const app = await createTestApp(options);
  app.server.setResponse(`GET /discover/${listName}`, {
    status: 200,
    body: { setNumbers: options.sets?.map(({ setNumber }) => setNumber) ?? ['10255'], gains },
  });
  await syncCatalog(app.runtime);
  return app;
}

describe('Discover', () => {
  it('shows a cached list offline', async () => {
    const sets = [buildSetListing({ status: 'retiring', exitDate: '2027-07-31' })];
    const app = await createDiscoverApp('retiring', { sets });
    app.server.isReachable = false;
    await renderApp(app, '/discover');

    await pressControl('tab', 'Retiring soon');

    expect(screen.getByText('Prices as of 8 January')).toBeOnTheScreen();
    expect(screen.getByText('Retires Jul')).toBeOnTheScreen();
  });

  it('marks a set that is owned and on a wishlist', async () => {
    const app = await createDiscoverApp('new', { ownedItems: [buildOwnedItem()] });
    await seedWishlists(app, { Birthday: [{}] });

    await renderApp(app, '/discover');

    expect(screen.getByLabelText('Owned')).toBeOnTheScreen();
    expect(screen.getByLabelText('On a wishlist')).toBeOnTheScreen();
  });

  it('labels an older gain with its period', async () => {
    const gains = { 10255: { percent: 12.5, startDate: '2024-11-03', endDate: '2025-02-22' } };
    await renderApp(await createDiscoverApp('gainers', {}, gains), '/discover');

    await pressControl('tab', 'Fastest gainers');

    expect(screen.getByRole('button', { name: /Assembly Square/ })).toHaveTextContent(
      /Nov 2024 to Feb 2025.*\+12\.5%/,
    );
  });

  it("marks the model's price as an estimate", async () => {
    const sets = [buildSetListing({ newPriceBasis: 'model', newPriceDate: null })];

    await renderApp(await createDiscoverApp('new', { sets }), '/discover');

    expect(screen.getByText('10255 · Estimated')).toBeOnTheScreen();
  });

  it('shows no verdict for a set with low data', async () => {
    const sets = [buildSetListing({ confidence: 10 })];

    await renderApp(await createDiscoverApp('new', { sets }), '/discover');

    expect(screen.getByRole('button', { name: /Assembly Square/ })).not.toHaveTextContent(
      /BUY|WATCH|PASS|Low data/,
    );
  });

  it('explains an empty list', async () => {
    await renderApp(await createDiscoverApp('new'), '/discover');

    await pressControl('tab', 'Coming soon');

    expect(screen.getByText('Nothing announced yet')).toBeOnTheScreen();
  });

  it('selects the list that a link names while it is open', async () => {
    await renderApp(await createDiscoverApp('new'), '/discover?list=upcoming');
    await pressControl('tab', 'Retiring soon');

    await openRoute('/discover?list=upcoming');

    expect(screen.getByRole('tab', { name: 'Coming soon' })).toBeSelected();
  });

  it("opens a theme's page from the rail", async () => {
    await renderApp(
      await createDiscoverApp('new', { ownedItems: [buildOwnedItem()] }),
      '/discover',
    );

    await pressButton(/^Icons/);

    expect(screen.getByRole('tab', { name: 'Owned · 1' })).toBeOnTheScreen();
  });

  it('opens Set Detail from a tile', async () => {
    await renderApp(await createDiscoverApp('new'), '/discover');

    await pressButton(/Assembly Square/);

    expect(screen.getByRole('header', { name: 'Assembly Square' })).toBeOnTheScreen();
  });
});

describe("Discover's filter", () => {
  async function openFilter() {
    const sets = [
      buildSetListing(),
      buildSetListing({ setNumber: '60198', name: 'Cargo Train', theme: 'City' }),
      buildSetListing({ setNumber: '10260', name: 'Downtown Diner', confidence: 10 }),
    ];
    const ownedItems = [buildOwnedItem({ refId: '60198' }), buildOwnedItem({ refId: '10260' })];
    await renderApp(await createDiscoverApp('new', { sets, ownedItems }), '/discover');
    await pressButton('Filter');
  }

  /** The rail has a button of the same name, but without a label. */
  async function pressChip(label: string) {
    fireEvent.press(screen.getByLabelText(label));
    await waitUntilIdle();
  }

  it.each([
    ['theme', () => pressChip('City'), 'Cargo Train'],
    ['verdict', () => pressButton('Low data'), 'Downtown Diner'],
    ['ownership', () => setSwitch('Only sets I don’t own', true), 'Assembly Square'],
  ])('narrows the list by %s', async (_, chooseFilter, expectedName) => {
    await openFilter();

    await chooseFilter();
    await pressButton('Show 1 set');

    expect(screen.getByText('1 of 3 sets · newest first')).toBeOnTheScreen();
    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  it('clears filters that match nothing', async () => {
    await openFilter();
    await pressChip('City');
    await pressButton('Low data');
    await pressButton('Show 0 sets');

    await pressButton('Clear filters');

    expect(screen.getByText('3 sets · newest first')).toBeOnTheScreen();
  });
});
