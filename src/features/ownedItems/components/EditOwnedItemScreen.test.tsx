import { screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSale } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

async function openEditForm(ownedItem: OwnedItem) {
  const app = await createTestApp({ ownedItems: [ownedItem] });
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
