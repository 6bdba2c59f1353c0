import { act, fireEvent, screen } from '@testing-library/react-native';

import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { seedWishlists } from '@test/seedWishlists';
import { pressButton, pressControl } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

test('check 5: a target of 100 at a price of 95 alerts once over two refreshes', async () => {
  const app = await createTestApp({ sets: [buildSetListing({ newPrice: 95 })] });
  const { notifier } = app.services;
  notifier.permission = 'granted';
  await seedWishlists(app, { A: [{ targetPrice: { cents: 10_000, currency: 'USD' } }] });

  // The launch is the first refresh.
  await renderApp(app);
  expect(notifier.shownNotifications).toHaveLength(1);
  await act(() => syncCatalog(app.runtime));
  await waitUntilIdle();

  expect(notifier.shownNotifications).toHaveLength(1);
  expect(screen.getAllByText('Assembly Square hit your target')).toHaveLength(1);
});

async function moveAssemblySquareToListB() {
  await pressButton(/Assembly Square/);
  await pressButton('Move');
  await pressButton('B');
}

test('check 6: an item moved from A to B leaves A and shows in B', async () => {
  const app = await createTestApp();
  await seedWishlists(app, { A: [{}], B: [] });
  await renderApp(app, '/wishlists');

  await moveAssemblySquareToListB();

  expect(screen.queryByText('Assembly Square')).not.toBeOnTheScreen();
  await pressButton('B · 1');
  expect(screen.getByText('Assembly Square')).toBeOnTheScreen();
});

test('check 6: moving a duplicate is rejected with a message', async () => {
  const app = await createTestApp();
  await seedWishlists(app, { A: [{}], B: [{}] });
  await renderApp(app, '/wishlists');

  await moveAssemblySquareToListB();

  expect(screen.getByRole('alert')).toHaveTextContent('Assembly Square is already on “B”.');
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'A · 1' })).toBeOnTheScreen();
});

test("check 10: a set's 4 figures are listed, and a standalone figure makes 5", async () => {
  const namesInSet = ['Baker', 'Barista', 'Dentist', 'Florist'];
  const minifigs = [...namesInSet, 'Pirate'].map((name, index) =>
    buildMinifigListing({ figId: `fig-00000${index}`, name }),
  );
  const minifigIds = minifigs.slice(0, 4).map(({ figId }) => figId);
  const sets = [buildSetListing({ minifigIds, minifigQuantities: [1, 1, 1, 1] })];
  await renderApp(
    await createTestApp({ sets, minifigs, ownedItems: [buildOwnedItem()] }),
    '/collection',
  );

  await pressControl('tab', 'Minifigures · 4');
  for (const name of namesInSet) expect(screen.getByText(name)).toBeOnTheScreen();

  await pressButton('Add a minifigure');
  fireEvent.changeText(screen.getByPlaceholderText('Name, number or series'), 'pirate');
  await waitUntilIdle();
  for (const name of [/Pirate/, 'Add to collection', 'Save', 'Back', 'Back'])
    await pressButton(name);

  expect(screen.getByRole('tab', { name: 'Minifigures · 5' })).toBeOnTheScreen();
  expect(screen.getByText('Pirate')).toBeOnTheScreen();
});
