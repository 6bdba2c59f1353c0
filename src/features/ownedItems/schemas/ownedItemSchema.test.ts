import { buildOwnedItem, buildSale } from '@test/factories';

import { createOwnedItemSchema, type OwnedItemFields, toOwnedItemFields } from './ownedItemSchema';

function parseFields(changes: Partial<OwnedItemFields>, parts = [buildOwnedItem()]) {
  const fields = { ...toOwnedItemFields(parts[0], 'USD'), ...changes };
  return createOwnedItemSchema(parts[0], parts).safeParse(fields);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59) }));

it.each([
  ['49,99', { cents: 4999, currency: 'EUR' }],
  ['1,299.00', { cents: 129900, currency: 'EUR' }],
  ['0', { cents: 0, currency: 'EUR' }],
  [' ', null],
])('reads the price "%s"', (price, expectedPrice) => {
  expect(parseFields({ price, currency: 'EUR' }).data.purchasePrice).toEqual(expectedPrice);
});

it.each([
  ['quantity', '999'],
  ['purchaseDate', '2027-01-08'],
  ['purchaseDate', null],
])('accepts the %s %s', (name, value) => {
  expect(parseFields({ [name]: value }).success).toBe(true);
});

it.each([
  ['price', '-5', 'Enter an amount like 49.99 or 1,299.00.'],
  ['quantity', '0', 'Enter a quantity from 1 to 999.'],
  ['quantity', '1000', 'Enter a quantity from 1 to 999.'],
  ['quantity', '1.5', 'Enter a quantity from 1 to 999.'],
  ['purchaseDate', '2027-01-09', 'Choose today or an earlier date.'],
])('rejects the %s %s', (name, value, message) => {
  expect(parseFields({ [name]: value }).error.issues).toMatchObject([{ path: [name], message }]);
});

it('rejects a purchase date after the sale of another part', () => {
  const parts = [buildOwnedItem(), buildOwnedItem({ sale: buildSale({ date: '2026-12-01' }) })];

  expect(parseFields({ purchaseDate: '2026-12-02' }, parts).error.issues).toMatchObject([
    { path: ['purchaseDate'], message: 'Choose a date on or before the sale, 1 December 2026.' },
  ]);
});

it('rejects more sold copies than the purchase has', () => {
  const parts = [buildOwnedItem({ sale: buildSale() }), buildOwnedItem({ quantity: 2 })];

  expect(parseFields({ quantity: '4' }, parts).error.issues).toMatchObject([
    { message: 'Enter a quantity from 1 to 3.' },
  ]);
});

it('reads an own value in its own currency', () => {
  expect(parseFields({ ownValue: '80', ownValueCurrency: 'GBP' }).data.ownValue).toEqual({
    cents: 8000,
    currency: 'GBP',
  });
});
