import { screen } from '@testing-library/react-native';

import { saveOwnedItems } from '@/db/repositories/ownedItems';
import { editOwnedItems } from '@/features/ownedItems/services/editOwnedItems';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { relaunchApp, renderApp } from '@test/renderApp';
import { waitUntilIdle } from '@test/waitUntilIdle';

/** Two copies were worth $250 each on Friday. It is now Monday, and the price is `newPrice`. */
async function createAppAfterWeekend(newPrice) {
  const record = buildOwnedItem({ quantity: 2 });
  const app = await createTestApp({ ownedItems: [record] });
  await renderApp(app);
  await waitUntilIdle();
  screen.unmount();
  jest.setSystemTime(new Date(2027, 0, 11, 12));
  app.server.publish({ sets: [buildSetListing({ newPrice })] });
  return { app, record };
}

test('the change is measured from the prices of the last visit', async () => {
  const { app } = await createAppAfterWeekend(260);

  await relaunchApp(app, '/what-changed');

  expect(screen.getByText('from prices since Friday · +4.00%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Prices +$20.00')).toBeOnTheScreen();
});

test('a purchase has its own line, and lines of zero are hidden', async () => {
  const { app } = await createAppAfterWeekend(260);
  await saveOwnedItems(app.connection, [buildOwnedItem({ purchaseDate: '2027-01-11' })]);

  await relaunchApp(app, '/what-changed');

  const lines = screen.getAllByLabelText(/ [+−]?\$[\d.]+$/);
  expect(lines.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Prices +$20.00',
    'Bought +$260.00',
    'Change in value +$280.00',
  ]);
});

test('an own value that is edited twice in a day is one revaluation', async () => {
  const { app, record } = await createAppAfterWeekend(260);
  for (const cents of [90_000, 30_000]) {
    await editOwnedItems(app.runtime, [{ id: record.id, ownValue: { cents, currency: 'USD' } }]);
  }

  await relaunchApp(app, '/what-changed');

  expect(screen.getByLabelText('Revalued +$100.00')).toBeOnTheScreen();
});

test('unchanged prices are explained', async () => {
  const { app } = await createAppAfterWeekend(250);

  await relaunchApp(app, '/what-changed');

  expect(screen.getByText('None of your items changed in price since Friday.')).toBeOnTheScreen();
});
