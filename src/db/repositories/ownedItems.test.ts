import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';

import { listHoldings } from './ownedItems';

async function saveAndReadBack(ownedItems) {
  const { connection } = await createTestApp({ ownedItems });
  return (await listHoldings(connection)).map(({ ownedItem }) => ownedItem);
}

it.each([
  ['a gift', { purchasePrice: { cents: 0, currency: 'GBP' } }],
  ['an unknown purchase', { purchasePrice: null, purchaseDate: null }],
  ['a sale', { sale: { priceCents: 12000, feesCents: 950, currency: 'EUR', date: '2026-07-01' } }],
  ['notes with quotes, line breaks and emoji', { notes: '"Mint"],\\\nin the attic 🧱' }],
  ['notes that are valid JSON', { notes: '{"shelf": 2}' }],
])('reads back %s unchanged', async (_description, fields) => {
  const ownedItems = [buildOwnedItem(fields)];

  expect(await saveAndReadBack(ownedItems)).toEqual(ownedItems);
});

it('lists the oldest record first, whatever its id', async () => {
  const ownedItems = ['b', 'c', 'a'].map((id) => buildOwnedItem({ id }));

  expect(await saveAndReadBack(ownedItems)).toEqual(ownedItems);
});
