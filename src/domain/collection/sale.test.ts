import { buildOwnedItem, buildSale } from '@test/factories';

import { applySale, revertSale } from './sale';

const sale = buildSale();

describe('applySale', () => {
  it('keeps one record when every copy is sold', () => {
    const ownedItem = buildOwnedItem({ quantity: 2 });

    expect(applySale(ownedItem, { quantity: 2, sale }, 'split')).toEqual([{ ...ownedItem, sale }]);
  });

  it('moves the copies of a partial sale to a new record', () => {
    const ownedItem = buildOwnedItem({ id: 'original', quantity: 5 });

    expect(applySale(ownedItem, { quantity: 2, sale }, 'split')).toMatchObject([
      { id: 'original', quantity: 3, sale: null },
      { id: 'split', quantity: 2, sale },
    ]);
  });

  it('rejects more copies than the record holds', () => {
    expect(() => applySale(buildOwnedItem(), { quantity: 2, sale }, 'split')).toThrow(RangeError);
  });
});

describe('revertSale', () => {
  const soldItem = buildOwnedItem({ id: 'split', purchaseId: 'original', quantity: 2, sale });

  it('returns the copies to the record that they were split from', () => {
    const original = buildOwnedItem({ id: 'original', quantity: 3 });

    expect(revertSale(soldItem, [original, soldItem])).toEqual({ ...original, quantity: 5 });
  });

  it.each([
    ['has another condition', { condition: 'built' }],
    ['has another price', { purchasePrice: { cents: 4000, currency: 'USD' } }],
    ['has another location', { location: 'Loft' }],
    ['has no room for them', { quantity: 998 }],
    ['is sold too', { sale }],
  ] as const)('keeps the copies in their own record if the original %s', (_title, changes) => {
    const original = buildOwnedItem({ id: 'original', ...changes });

    expect(revertSale(soldItem, [original, soldItem])).toEqual({ ...soldItem, sale: null });
  });
});
