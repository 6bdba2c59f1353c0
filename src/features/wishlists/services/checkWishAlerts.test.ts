import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { createTestApp, type TestApp, type TestAppOptions } from '@test/createTestApp';
import {
  buildCatalogSet,
  buildMinifigListing,
  buildSetListing,
  type SetListing,
} from '@test/factories';
import { seedWishlists } from '@test/seedWishlists';

import { addQuickWish } from './addQuickWish';
import { checkWishAlerts } from './checkWishAlerts';

/** Set 10255 costs $250 and has a target of $100. */
async function createAppWithTarget(options?: TestAppOptions) {
  const app = await createTestApp(options);
  app.services.notifier.permission = 'granted';
  await seedWishlists(app, { Birthday: [{}] });
  return app;
}

async function syncListing({ server, runtime }: TestApp, listing: Partial<SetListing>) {
  server.publish({ sets: [buildSetListing(listing)] });
  await syncCatalog(runtime);
  await checkWishAlerts(runtime);
}

describe('checkWishAlerts, after a sync', () => {
  it('notifies with the price, the target and the route of the item', async () => {
    const app = await createAppWithTarget();

    await syncListing(app, { newPrice: 95 });

    expect(app.services.notifier.shownNotifications).toEqual([
      {
        title: 'Assembly Square hit your target',
        body: 'Now $95.00 · target $100.00',
        url: '/set/10255',
      },
    ]);
  });

  it('notifies again only after the price has risen above the target', async () => {
    const app = await createAppWithTarget();

    for (const newPrice of [95, 90, 101, 99]) await syncListing(app, { newPrice });

    expect(app.services.notifier.shownNotifications).toMatchObject([
      { body: 'Now $95.00 · target $100.00' },
      { body: 'Now $99.00 · target $100.00' },
    ]);
  });

  it('states both amounts in the display currency', async () => {
    const app = await createAppWithTarget({ settings: { currency: 'GBP' } });

    await syncListing(app, { newPrice: 95 });

    expect(app.services.notifier.shownNotifications).toMatchObject([
      { body: 'Now £76.00 · target £80.00' },
    ]);
  });

  it('notifies once over two syncs that a set on two lists is retiring', async () => {
    const app = await createAppWithTarget();
    await seedWishlists(app, { Gifts: [{ targetPrice: null }] });

    await syncListing(app, { status: 'retiring', exitDate: '2027-06-30' });
    await syncListing(app, { status: 'retiring', exitDate: '2027-05-31' });

    expect(app.services.notifier.shownNotifications).toEqual([
      {
        title: 'Assembly Square is retiring',
        body: 'Expected to leave shops in Jun 2027',
        url: '/set/10255',
      },
    ]);
  });

  it('notifies for the used price of a minifigure', async () => {
    const app = await createAppWithTarget({ minifigs: [buildMinifigListing()] });
    await seedWishlists(app, {
      Figures: [{ kind: 'minifig', refId: 'fig-014655', priceType: 'used' }],
    });

    await syncCatalog(app.runtime);
    await checkWishAlerts(app.runtime);

    expect(app.services.notifier.shownNotifications).toMatchObject([
      { body: 'Now $6.00 used · target $100.00', url: '/minifig/fig-014655' },
    ]);
  });

  it('joins more than three alerts in one notification', async () => {
    const setNumbers = ['1', '2', '3', '4'];
    const app = await createAppWithTarget({
      sets: setNumbers.map((setNumber) =>
        buildSetListing({ setNumber, name: `Set ${setNumber}`, newPrice: 95 }),
      ),
    });
    await seedWishlists(app, { Imported: setNumbers.map((refId) => ({ refId })) });

    await syncCatalog(app.runtime);
    await checkWishAlerts(app.runtime);

    expect(app.services.notifier.shownNotifications).toEqual([
      { title: '4 targets hit', body: 'Set 1 · Set 2 · Set 3 · Set 4', url: '/' },
    ]);
  });

  it('sends one notification over two checks for 40 retiring sets', async () => {
    const setNumbers = Array.from({ length: 40 }, (_, index) => String(index + 1));
    const app = await createAppWithTarget({
      sets: setNumbers.map((setNumber) => buildSetListing({ setNumber, status: 'retiring' })),
    });
    await seedWishlists(app, { Upgraded: setNumbers.map((refId) => ({ refId })) });
    await syncCatalog(app.runtime);

    await checkWishAlerts(app.runtime);
    await checkWishAlerts(app.runtime);

    expect(app.services.notifier.shownNotifications).toMatchObject([{ title: '40 sets retiring' }]);
  });

  it('does not notify for a set that was retiring before the wish was made', async () => {
    const app = await createTestApp();
    app.services.notifier.permission = 'granted';
    await addQuickWish(app.runtime, buildCatalogSet({ status: 'retiring' }));

    await syncListing(app, { status: 'retiring' });

    expect(app.services.notifier.shownNotifications).toEqual([]);
  });

  it('resolves if the notification fails', async () => {
    const app = await createAppWithTarget();
    jest.spyOn(app.services.notifier, 'showNotification').mockRejectedValue(new Error('Refused'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await expect(syncListing(app, { newPrice: 95 })).resolves.toBeUndefined();
  });
});
