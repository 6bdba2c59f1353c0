import { buildOwnedItem, buildSale, buildWishItem } from '@test/factories';

import { countUnsoldItems, EMPTY_USER_DATA } from './userData';

describe('countUnsoldItems', () => {
  it('counts the copies of each kind, and the wish items', () => {
    const ownedItems = [
      buildOwnedItem({ quantity: 2 }),
      buildOwnedItem({ kind: 'minifig', quantity: 3 }),
    ];
    const userData = { ...EMPTY_USER_DATA, ownedItems, wishItems: [buildWishItem()] };

    expect(countUnsoldItems(userData)).toEqual({ setCount: 2, minifigCount: 3, wishCount: 1 });
  });

  it('excludes sold copies', () => {
    const ownedItems = [buildOwnedItem({ sale: buildSale() })];

    expect(countUnsoldItems({ ...EMPTY_USER_DATA, ownedItems }).setCount).toBe(0);
  });
});
