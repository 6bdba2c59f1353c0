import { act, screen } from '@testing-library/react-native';

import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { buildSetListing, type SetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { seedWishlists } from '@test/seedWishlists';
import { fillField, pressButton } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

const TARGET_TITLE = 'Assembly Square hit your target';
const DISMISS_LABEL = 'Dismiss the price alert for Assembly Square';

/** Each set is on two lists, with a target of $100. */
async function renderToday(...listings: Partial<SetListing>[]) {
  const sets = listings.map((listing) => buildSetListing(listing));
  const wishItems = sets.map(({ setNumber }) => ({ refId: setNumber }));
  const app = await createTestApp({ sets });
  await seedWishlists(app, { A: wishItems, B: wishItems });
  await renderApp(app);
  return app;
}

async function syncPrice({ server, runtime }: TestApp, newPrice: number) {
  server.publish({ sets: [buildSetListing({ newPrice })] });
  await act(() => syncCatalog(runtime));
  await waitUntilIdle();
}

describe('a price alert on Today', () => {
  it('appears without a refresh for a target that is already met', async () => {
    await renderApp(await createTestApp(), '/wish/add?kind=set&refId=10255');

    await fillField('Target price', '260');
    await pressButton('Save');

    expect(screen.getByText('Now $250.00 · target $260.00')).toBeOnTheScreen();
  });

  it('is removed once its set is added', async () => {
    await renderToday({ newPrice: 95 });
    await pressButton(/hit your target/);

    for (const name of ['Add to collection', 'Save', 'Back']) await pressButton(name);

    expect(screen.getByText('Collection value')).toBeOnTheScreen();
    expect(screen.queryByText(TARGET_TITLE)).not.toBeOnTheScreen();
  });

  it('stays dismissed when the price falls further', async () => {
    const app = await renderToday({ newPrice: 95 });

    await pressButton(DISMISS_LABEL);
    await syncPrice(app, 90);

    expect(screen.queryByText(TARGET_TITLE)).not.toBeOnTheScreen();
  });

  it('reappears after a dismissal once the price has been above the target', async () => {
    const app = await renderToday({ newPrice: 95 });
    await pressButton(DISMISS_LABEL);

    await syncPrice(app, 101);
    await syncPrice(app, 99);

    expect(screen.getByText(TARGET_TITLE)).toBeOnTheScreen();
  });
});

describe('a retirement alert on Today', () => {
  it('appears once for two lists', async () => {
    await renderToday({ status: 'retiring' });

    expect(screen.getAllByText('Assembly Square is retiring')).toHaveLength(1);
  });

  it('can be dismissed', async () => {
    await renderToday({ status: 'retiring' });

    await pressButton('Dismiss the retirement alert for Assembly Square');

    expect(screen.queryByText('Assembly Square is retiring')).not.toBeOnTheScreen();
  });
});

describe('many alerts', () => {
  beforeEach(() =>
    renderToday(...['1', '2', '3'].map((setNumber) => ({ setNumber, newPrice: 95 })), {
      status: 'retiring',
    }),
  );

  it('show as the first alert and a count of the others', () => {
    expect(screen.getAllByText(TARGET_TITLE)).toHaveLength(1);
    expect(screen.getByText('Also 2 targets hit · 1 set retiring')).toBeOnTheScreen();
  });

  it('are dismissed together in their sheet', async () => {
    await pressButton(/^Also/);

    await pressButton('Dismiss all');

    expect(screen.queryAllByText(/hit your target|is retiring|Wishlist alerts/)).toEqual([]);
  });
});
