import { screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSale } from '@test/factories';
import { failInserts } from '@test/failInserts';
import { renderApp } from '@test/renderApp';
import { doublePressButton, fillField, pressButton } from '@test/userActions';

const sale = buildSale();

/** Opens the form for a record of five copies, and enters a sale price of $300. */
async function openSale(changes = {}) {
  const app = await createTestApp({
    ownedItems: [buildOwnedItem({ id: 'a', quantity: 5, ...changes })],
  });
  await renderApp(app, '/item/a/sell');
  await fillField('Sale price', '300');
  return app;
}

it('previews the realised profit of the copies being sold', async () => {
  await openSale();

  await fillField('Copies sold', '2');
  await fillField('Fees', '25');

  expect(screen.getByText('+$175.00')).toBeOnTheScreen();
});

it('previews "Profit unknown" without a price paid', async () => {
  await openSale({ purchasePrice: null });

  expect(screen.getByText('Profit unknown')).toBeOnTheScreen();
});

it('splits the record once on a double tap', async () => {
  const app = await openSale();

  await fillField('Copies sold', '2');
  await doublePressButton('Mark as sold');

  expect(await listOwnedItems(app.connection)).toMatchObject([
    { quantity: 3, sale: null },
    { quantity: 2, sale: { priceCents: 30000, feesCents: 0, date: '2027-01-08' } },
  ]);
});

it('shows a failed write and keeps what was typed', async () => {
  const app = await openSale();
  await failInserts(app, 'owned_items');

  await pressButton('Mark as sold');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByLabelText('Sale price')).toHaveDisplayValue('300');
});

it('edits a recorded sale in place', async () => {
  const app = await openSale({ sale });

  await pressButton('Save');

  expect(await listOwnedItems(app.connection)).toMatchObject([
    { id: 'a', quantity: 5, sale: { ...sale, priceCents: 30000 } },
  ]);
});

it('merges the copies of an undone sale into their original record', async () => {
  const ownedItems = [
    buildOwnedItem({ id: 'a' }),
    buildOwnedItem({ id: 'b', purchaseId: 'a', sale }),
  ];
  const app = await createTestApp({ ownedItems });
  await renderApp(app, '/item/b/sell');

  await pressButton('Undo sale');
  await pressButton('Return to collection');

  expect(await listOwnedItems(app.connection)).toMatchObject([
    { id: 'a', quantity: 2, sale: null },
  ]);
});

it('fills the fees from the remembered selling fee', async () => {
  const app = await createTestApp({
    ownedItems: [buildOwnedItem({ id: 'a' })],
    settings: { sellingFeePercent: 12.9 },
  });
  await renderApp(app, '/item/a/sell');
  await fillField('Sale price', '300');

  await pressButton('12.9% fee · $38.70');

  expect(screen.getByLabelText('Fees')).toHaveDisplayValue('38.70');
});
