import { listWishItems, listWishlists } from '@/db/repositories/wishlists';
import { createTestApp } from '@test/createTestApp';
import { buildCatalogSet, buildWishItem } from '@test/factories';
import { failInserts } from '@test/failInserts';
import { seedWishlists } from '@test/seedWishlists';

import { addWishItem, DuplicateWishError, saveWishItem } from './editWishItems';

const LIST_B = { id: 'B', name: 'B', order: 1 };
const SET = buildCatalogSet();
const DETAILS = { priceType: 'new', targetPrice: null, destination: { name: 'Gifts' } } as const;

describe('saveWishItem', () => {
  it('rejects a duplicate and keeps both records', async () => {
    const app = await createTestApp();
    const wishItem = buildWishItem({ wishlistId: 'A' });
    const wishItems = await seedWishlists(app, { A: [wishItem], B: [{ targetPrice: null }] });

    await expect(saveWishItem(app.runtime, wishItem, LIST_B)).rejects.toThrow(DuplicateWishError);

    expect(await app.runtime.database.read(listWishItems)).toEqual(wishItems);
  });

  it.each([
    ['only the list', {}, true],
    ['the amount', { targetPrice: { cents: 9000, currency: 'USD' } }, false],
    ['the currency', { targetPrice: { cents: 10_000, currency: 'GBP' } }, false],
    ['the price type', { priceType: 'used' }, false],
  ] as const)(
    'after a change of %s (%j), stores alerted as %s',
    async (_field, changes, alerted) => {
      const app = await createTestApp();
      const wishItem = buildWishItem({ wishlistId: 'A', alerted: true });
      await seedWishlists(app, { A: [wishItem], B: [] });

      await saveWishItem(app.runtime, { ...wishItem, ...changes }, LIST_B);

      expect(await app.runtime.database.read(listWishItems)).toMatchObject([{ alerted }]);
    },
  );

  it('re-arms only the price alert of a changed target', async () => {
    const app = await createTestApp();
    const wishItem = buildWishItem({
      wishlistId: 'B',
      alerted: true,
      isAlertDismissed: true,
      retirementAlert: 'dismissed',
    });
    await seedWishlists(app, { B: [wishItem] });

    await saveWishItem(app.runtime, { ...wishItem, priceType: 'used' }, LIST_B);

    expect(await app.runtime.database.read(listWishItems)).toMatchObject([
      { isAlertDismissed: false, retirementAlert: 'dismissed' },
    ]);
  });
});

describe('addWishItem', () => {
  it.each([
    { targetPrice: null, expectedPermission: 'undetermined' },
    { targetPrice: { cents: 100, currency: 'USD' }, expectedPermission: 'granted' },
  ] as const)(
    'asks for the permission only with a target: $expectedPermission',
    async ({ targetPrice, expectedPermission }) => {
      const { runtime, services } = await createTestApp();

      await addWishItem(runtime, SET, { ...DETAILS, targetPrice });
      await jest.advanceTimersByTimeAsync(0);

      expect(services.notifier.permission).toBe(expectedPermission);
    },
  );

  it.each([
    ['available', 'armed'],
    ['retiring', 'fired'],
  ] as const)(
    'for a set that is %s, stores retirementAlert as %s',
    async (status, retirementAlert) => {
      const { runtime } = await createTestApp();

      await addWishItem(runtime, buildCatalogSet({ status }), DETAILS);

      expect(await runtime.database.read(listWishItems)).toMatchObject([{ retirementAlert }]);
    },
  );

  it('creates no list if the item cannot be stored', async () => {
    const app = await createTestApp();
    await failInserts(app, 'wish_items');

    await expect(addWishItem(app.runtime, SET, DETAILS)).rejects.toThrow('disk is full');

    expect(await app.runtime.database.read(listWishlists)).toEqual([]);
  });
});
