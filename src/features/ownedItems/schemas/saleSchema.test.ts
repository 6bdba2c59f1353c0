import { buildOwnedItem } from '@test/factories';

import { createSaleSchema, type SaleFields, toSaleFields } from './saleSchema';

function parseFields(changes: Partial<SaleFields>, purchaseDate: string | null = '2026-06-01') {
  const ownedItem = buildOwnedItem({ quantity: 3, purchaseDate });
  const fields = { ...toSaleFields(ownedItem, 'GBP'), price: '120', ...changes };
  return createSaleSchema(ownedItem, [ownedItem]).safeParse(fields);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));

it('defaults to one copy, sold today without fees, in the display currency', () => {
  expect(parseFields({}).data).toEqual({
    quantity: 1,
    sale: { priceCents: 12000, feesCents: 0, currency: 'GBP', date: '2027-01-08' },
  });
});

it('accepts a sale on the day of the purchase', () => {
  expect(parseFields({ date: '2026-06-01' }).success).toBe(true);
});

it('accepts any past date if the purchase date is unknown', () => {
  expect(parseFields({ date: '1999-01-01' }, null).success).toBe(true);
});

it.each([
  ['price', '', 'Enter an amount.'],
  ['quantity', '4', 'Enter a quantity from 1 to 3.'],
  ['date', '2026-05-31', 'Choose a date on or after the purchase, 1 June 2026.'],
  ['date', '2027-01-09', 'Choose today or an earlier date.'],
])('rejects the %s "%s"', (name, value, message) => {
  expect(parseFields({ [name]: value }).error.issues).toMatchObject([{ path: [name], message }]);
});
