import { buildWish } from '@test/factories';

import { containsItem, getWishlistNameKey, reorderWishlists } from './wishlist';

test.each([
  ['case', 'NOËL'],
  ['outer spaces', ' Noël '],
  ['the Unicode form of an accent', 'Noe\u0308l'],
])('the name key ignores %s', (_difference, name) => {
  expect(getWishlistNameKey(name)).toBe('noël');
});

test.each([
  ['set', '10255', true],
  ['set', '75192', false],
  ['minifig', '10255', false],
] as const)('a list of set 10255 contains the %s %s: %p', (kind, refId, expected) => {
  const wishlist = { id: 'A', name: 'A', order: 0, wishes: [buildWish({})] };

  expect(containsItem(wishlist, { kind, refId })).toBe(expected);
});

test('moving a list renumbers every order', () => {
  const wishlists = ['A', 'B', 'C'].map((id, order) => ({ id, name: id, order }));

  expect(reorderWishlists(wishlists, 'A', 2)).toMatchObject([
    { id: 'B', order: 0 },
    { id: 'C', order: 1 },
    { id: 'A', order: 2 },
  ]);
});
