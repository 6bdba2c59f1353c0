import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';
import { flushPendingWork, renderApp } from '@test/renderApp';
import { openRoute } from '@test/userActions';

import { addOwnedItems } from '../services/addOwnedItems';

const buildUnpricedItem = () => buildOwnedItem({ purchasePrice: null });

it('offers the skipped items again at the end', async () => {
  await renderApp(await createTestApp({ ownedItems: [buildUnpricedItem()] }), '/prices-paid');
  fireEvent.press(screen.getByText('Skip'));

  fireEvent.press(screen.getByText('Enter the missing prices'));
  await flushPendingWork();

  expect(screen.getByLabelText('1 of 1')).toBeOnTheScreen();
});

it('includes an item that was added just before it opened', async () => {
  const app = await createTestApp({ ownedItems: [buildUnpricedItem()] });
  await renderApp(app);
  await act(async () => {
    const addition = addOwnedItems(app.runtime, [buildUnpricedItem()]);
    // Delays the reload that follows the addition.
    void app.runtime.database.read(() => new Promise((resolve) => setTimeout(resolve, 100)));
    await addition;
  });

  await openRoute('/prices-paid');

  expect(screen.getByLabelText('1 of 2')).toBeOnTheScreen();
});
