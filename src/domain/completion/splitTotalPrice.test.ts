import { splitTotalPrice } from './splitTotalPrice';

it('gives every copy the same price when the total divides evenly', () => {
  expect(splitTotalPrice([{ quantity: 1 }, { quantity: 3 }], 2000)).toEqual([
    { quantity: 1, unitCents: 500 },
    { quantity: 3, unitCents: 500 },
  ]);
});

it('splits a row whose copies differ by a cent', () => {
  expect(splitTotalPrice([{ quantity: 3 }], 1001)).toEqual([
    { quantity: 2, unitCents: 334 },
    { quantity: 1, unitCents: 333 },
  ]);
});
