import { createWishSchema, type WishFields } from './wishSchema';

function parseFields(overrides: Partial<WishFields>) {
  const fields = {
    priceType: 'new',
    target: '',
    currency: 'USD',
    wishlistId: '1',
    newListName: '',
  };
  return createWishSchema([{ id: '1', name: 'Birthday', order: 0 }]).safeParse({
    ...fields,
    ...overrides,
  });
}

describe('createWishSchema', () => {
  it('reads a blank target as none', () => {
    expect(parseFields({ target: ' ' }).data?.targetPrice).toBeNull();
  });

  it('keeps the currency of the target', () => {
    const { data } = parseFields({ target: '1.299,50', currency: 'EUR' });

    expect(data?.targetPrice).toEqual({ cents: 129_950, currency: 'EUR' });
  });

  it.each(['0', '-5', 'cheap'])('rejects the target "%s"', (target) => {
    expect(parseFields({ target }).error?.issues).toMatchObject([{ path: ['target'] }]);
  });

  it('rejects a new list whose name is taken', () => {
    const { error } = parseFields({ wishlistId: null, newListName: 'birthday' });

    expect(error?.issues).toMatchObject([{ path: ['newListName'] }]);
  });
});
