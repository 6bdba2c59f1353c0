import { screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { failInserts } from '@test/failInserts';
import { renderApp } from '@test/renderApp';
import { fillField, openRoute, pressButton } from '@test/userActions';

let app: TestApp;

async function readPricesPaid() {
  return (await listOwnedItems(app.connection)).map(
    ({ purchasePrice }) => purchasePrice?.cents ?? null,
  );
}

beforeEach(async () => {
  const sets = [
    buildSetListing({ setNumber: '1', name: 'Castle', newPrice: 300, retailPrices: { USD: 30 } }),
    buildSetListing({ setNumber: '2', name: 'Ship', newPrice: 200, retailPrices: { USD: 20 } }),
    buildSetListing({ setNumber: '3', name: 'Promo', newPrice: 100, retailPrices: {} }),
  ];
  const ownedItems = sets.map((set) =>
    buildOwnedItem({ refId: set.setNumber, purchasePrice: null }),
  );
  app = await createTestApp({ sets, ownedItems });
  await renderApp(app, '/collection');
  await openRoute('/prices-paid');
});

it('saves typed prices and leaves blank ones unknown', async () => {
  await fillField('Price paid for Castle', '25,50');
  await fillField('Price paid for Promo', '0');

  await pressButton('Save 2 prices');

  expect(await readPricesPaid()).toEqual([2550, null, 0]);
});

it('fills one field from its retail link', async () => {
  await pressButton('Retail $20.00');

  expect(screen.getByLabelText('Price paid for Ship')).toHaveDisplayValue('20.00');
});

it('keeps a typed price when retail is used for the remaining sets', async () => {
  await fillField('Price paid for Castle', '25');

  await pressButton('Use retail for the remaining 1');
  await pressButton('Save 2 prices');

  expect(await readPricesPaid()).toEqual([2500, 2000, null]);
});

it('keeps a price that was typed over a retail one when retail is undone', async () => {
  await pressButton('Use retail for the remaining 2');
  await fillField('Price paid for Ship', '15');

  await pressButton('Undo');
  await pressButton('Save 1 price');

  expect(await readPricesPaid()).toEqual([null, 1500, null]);
});

it('marks an invalid price on save', async () => {
  await fillField('Price paid for Ship', '1.2.3');

  await pressButton('Save 1 price');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount like 49.99 or 1,299.00.');
});

it('asks before it discards a typed price', async () => {
  await fillField('Price paid for Ship', '15');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps a typed price after a failed save', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await failInserts(app, 'owned_items');
  await fillField('Price paid for Ship', '15');

  await pressButton('Save 1 price');

  expect(screen.getByLabelText('Price paid for Ship')).toHaveDisplayValue('15');
});

it('shows the empty state once every price is saved', async () => {
  await fillField('Price paid for Promo', '0');
  await pressButton('Use retail for the remaining 2');

  await pressButton('Save 3 prices');

  expect(screen.getByText('Every price is in')).toBeOnTheScreen();
});
