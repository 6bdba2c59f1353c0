import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

function createAppOwning(listings, ownedItem = {}) {
  const sets = listings.map(buildSetListing);
  const ownedItems = sets.map(({ setNumber }) =>
    buildOwnedItem({ refId: setNumber, ...ownedItem }),
  );
  return createTestApp({ sets, ownedItems });
}

/** A set whose new price went from $100 to `newPrice` today. */
function buildMover(newPrice) {
  return {
    setNumber: `10${newPrice}`,
    name: `Mover ${newPrice}`,
    newPrice,
    previousNewPrice: 100,
    changedOn: '2027-01-08',
  };
}

test("today's change shows its amount and percentage", async () => {
  await renderApp(await createAppOwning([buildMover(110)], { quantity: 2 }));

  expect(screen.getByText('+$20.00 (10.00%) today')).toBeOnTheScreen();
});

test('a change that is over a day old shows its date', async () => {
  const app = await createAppOwning([buildMover(90)]);
  jest.setSystemTime(new Date('2027-01-09T00:01:00Z'));

  await renderApp(app);

  expect(screen.getByText('−$10.00 (10.00%) on 8 January')).toBeOnTheScreen();
});

test('the five largest moves are listed, falls included', async () => {
  await renderApp(await createAppOwning([101, 102, 103, 80, 105, 130].map(buildMover)));

  const names = screen.getAllByText(/^Mover \d+$/).map(({ props }) => props.children);

  expect(names).toEqual(['Mover 130', 'Mover 80', 'Mover 105', 'Mover 103', 'Mover 102']);
});

test('"See all" opens every mover', async () => {
  await renderApp(await createAppOwning([101, 102, 103, 104, 105, 106].map(buildMover)));

  await pressButton('See all');

  expect(screen.getByText('Mover 101')).toBeOnTheScreen();
});

test('the total says how many prices are estimated, unknown or old', async () => {
  const listings = [
    { setNumber: '1', newPriceBasis: 'model', newPriceDate: null },
    { setNumber: '2', newPrice: null },
    { setNumber: '3', newPriceDate: '2025-02-22' },
    { setNumber: '4' },
  ];

  await renderApp(await createAppOwning(listings));

  expect(
    screen.getByText('Prices: 1 estimated · 1 unknown · 1 over 30 days old'),
  ).toBeOnTheScreen();
});

test('an item without a price paid is reported as left out of the profit', async () => {
  await renderApp(await createAppOwning([{}], { purchasePrice: null }));

  expect(screen.getByText('1 item is left out of your profit')).toBeOnTheScreen();
});

test('the profit is unknown, not zero, if no item with a price paid has a value', async () => {
  await renderApp(await createAppOwning([{ newPrice: null }]));

  expect(screen.getByLabelText('Unknown')).toBeOnTheScreen();
});

test('the chart recovers from a failed read on "Try again"', async () => {
  const app = await createAppOwning([{}]);
  await app.connection.execAsync('ALTER TABLE price_histories RENAME TO unreadable');
  await renderApp(app);
  await app.connection.execAsync('ALTER TABLE unreadable RENAME TO price_histories');

  await pressButton('Try again');

  expect(screen.getByLabelText(/^Value went from/)).toBeOnTheScreen();
});

test('the chart follows the chosen range', async () => {
  await renderApp(await createAppOwning([{}]));

  fireEvent.press(screen.getByRole('tab', { name: '1M' }));

  expect(screen.getByLabelText(/^Value went from \$250\.00 on 9 December 2026/)).toBeOnTheScreen();
});

test('the chart starts no earlier than the first purchase', async () => {
  await renderApp(await createAppOwning([{}], { purchaseDate: '2026-06-01' }));

  expect(screen.getByLabelText(/^Value went from \$250\.00 on 1 June 2026/)).toBeOnTheScreen();
});
