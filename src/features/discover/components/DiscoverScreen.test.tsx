import { screen } from '@testing-library/react-native';

import type { DiscoverListName } from '@/domain/catalog/highlights';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { createTestApp, type TestAppOptions } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { seedWishlists } from '@test/seedWishlists';
import { pressButton } from '@test/userActions';

async function createDiscoverApp(
  listName: DiscoverListName,
  options: TestAppOptions = {},
  gains = {},
) {
  const app = await createTestApp(options);
  app.server.setResponse(`GET /discover/${listName}`, {
    status: 200,
    body: { setNumbers: ['10255'], gains },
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

    await pressButton('Retiring soon');

    expect(screen.getByText('Prices as of 8 January')).toBeOnTheScreen();
    expect(screen.getByText('10255 · Retires in Jul')).toBeOnTheScreen();
  });

  it('marks a set that is owned and on a wishlist', async () => {
    const app = await createDiscoverApp('new', { ownedItems: [buildOwnedItem({ quantity: 2 })] });
    await seedWishlists(app, { Birthday: [{}] });

    await renderApp(app, '/discover');

    expect(screen.getByText('Owned ×2')).toBeOnTheScreen();
    expect(screen.getByLabelText('On a wishlist')).toBeOnTheScreen();
  });

  it('labels an older gain with its period', async () => {
    const gains = { 10255: { percent: 12.5, startDate: '2024-11-03', endDate: '2025-02-22' } };
    await renderApp(await createDiscoverApp('gainers', {}, gains), '/discover');

    await pressButton('Fastest gainers');

    expect(screen.getByRole('button', { name: /Assembly Square/ })).toHaveTextContent(
      /\+12\.5%.*Nov 2024 to Feb 2025/,
    );
  });

  it("marks the model's price as an estimate", async () => {
    const sets = [buildSetListing({ newPriceBasis: 'model', newPriceDate: null })];

    await renderApp(await createDiscoverApp('new', { sets }), '/discover');

    expect(screen.getByText('Estimated')).toBeOnTheScreen();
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

    await pressButton('Coming soon');

    expect(screen.getByText('Nothing announced yet')).toBeOnTheScreen();
  });

  it('opens Set Detail from a tile', async () => {
    await renderApp(await createDiscoverApp('new'), '/discover');

    await pressButton(/Assembly Square/);

    expect(screen.getByRole('header', { name: 'Assembly Square' })).toBeOnTheScreen();
  });
});
