import { screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSale } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, openRoute, pressButton, pressControl } from '@test/userActions';

async function openEditForm(ownedItem: OwnedItem, ...otherItems: OwnedItem[]) {
  const app = await createTestApp({ ownedItems: [ownedItem, ...otherItems] });
  await renderApp(app, `/item/${ownedItem.id}`);
  return app;
}

it('changes only the edited field', async () => {
  const ownedItem = buildOwnedItem({ purchasePrice: null, purchaseDate: null, sale: buildSale() });
  const app = await openEditForm(ownedItem);

  await fillField('Notes', 'Dented box');
  await pressButton('Save');

  expect(await listOwnedItems(app.connection)).toEqual([{ ...ownedItem, notes: 'Dented box' }]);
});

it('opens the picker of an unknown purchase date on the sale date', async () => {
  const ownedItem = buildOwnedItem({
    purchaseDate: null,
    sale: buildSale({ date: '2026-03-01' }),
  });
  await openEditForm(ownedItem);

  await pressButton(/^Purchase date/);

  expect(screen.getByTestId('date-picker')).toHaveDisplayValue('2026-03-01');
});

it.each([
  ['Delete from collection', 0],
  ['Cancel', 1],
])('after Delete and "%s", %i records remain', async (answer, expectedCount) => {
  const app = await openEditForm(buildOwnedItem());

  await pressButton('Delete');
  await pressButton(answer);

  expect(await listOwnedItems(app.connection)).toHaveLength(expectedCount);
});

it('explains a link to a deleted record', async () => {
  await renderApp(await createTestApp(), '/item/deleted');

  expect(screen.getByText('This item is gone')).toBeOnTheScreen();
});

it('returns a copy to the collection when the quantity of a sale is lowered', async () => {
  const app = await openEditForm(buildOwnedItem({ quantity: 2, sale: buildSale() }));

  await fillField('Copies sold', '1');
  await pressButton('Save');

  expect(await listOwnedItems(app.connection)).toMatchObject([
    { quantity: 1, sale: buildSale() },
    { quantity: 1, sale: null },
  ]);
});

it('corrects the realised profit of a sold part with the price paid', async () => {
  const keptPart = buildOwnedItem({ quantity: 2 });
  await openEditForm(keptPart, { ...keptPart, id: 'sold', quantity: 1, sale: buildSale() });

  await fillField('Price paid', '40');
  await pressButton('Save');
  await openRoute('/item/sold/sell');

  expect(screen.getByText('+$70.00')).toBeOnTheScreen();
});

it.each([
  [
    'Change 1 copy',
    [
      { quantity: 1, condition: 'sealed' },
      { quantity: 1, condition: 'built' },
    ],
  ],
  ['Change all 2', [{ quantity: 2, condition: 'built' }]],
])('applies a new condition to a record of 2 on "%s"', async (answer, expectedItems) => {
  const app = await openEditForm(buildOwnedItem({ quantity: 2 }));

  await pressControl('tab', 'Built');
  await pressButton('Save');
  await pressButton(answer);

  expect(await listOwnedItems(app.connection)).toMatchObject(expectedItems);
});

it('gives an own value to some copies of a record', async () => {
  const app = await openEditForm(buildOwnedItem({ quantity: 5 }));
  await pressButton(/^More details/);
  await fillField('Your value', '180');
  await pressButton('Save');

  await fillField('Copies to change', '2');
  await pressButton('Change 2 copies');

  expect(await listOwnedItems(app.connection)).toMatchObject([
    { quantity: 3, ownValue: null },
    { quantity: 2, ownValue: { cents: 18_000, currency: 'USD' } },
  ]);
});

it('fills the location from the chip of a recent one', async () => {
  await openEditForm(buildOwnedItem(), buildOwnedItem({ location: 'Loft' }));
  await pressButton(/^More details/);

  await pressButton('Loft');

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Loft');
});

it('expands the details to show an invalid own value', async () => {
  await openEditForm(buildOwnedItem({ location: 'Loft' }));
  await fillField('Your value', 'a lot');
  await pressButton(/^More details/);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount like 49.99 or 1,299.00.');
});

it('clears the purchase date', async () => {
  const app = await openEditForm(buildOwnedItem());

  await pressButton('Clear date');
  await pressButton('Save');

  expect(await listOwnedItems(app.connection)).toMatchObject([{ purchaseDate: null }]);
});
