import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSale, buildSetListing } from '@test/factories';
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

  expect(screen.getByLabelText('+$20.00, +10.00% today')).toBeOnTheScreen();
});

test('the change of an old catalog version names its day', async () => {
  const app = await createAppOwning([buildMover(90)]);
  jest.setSystemTime(new Date(2027, 0, 11, 12));

  await renderApp(app);

  expect(screen.getByLabelText(/^−\$10.00, −10.00% since (Thurs|Fri)day$/)).toBeOnTheScreen();
});

test('the five largest moves are listed, falls included', async () => {
  await renderApp(await createAppOwning([101, 102, 103, 80, 105, 130].map(buildMover)));

  const percents = screen.getAllByText(/^[+−][\d.]+%$/).map(({ props }) => props.children);

  expect(percents).toEqual(['+30.0%', '−20.0%', '+5.0%', '+3.0%', '+2.0%']);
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

  await pressButton('About this total');

  expect(screen.getByText('1 estimated price')).toBeOnTheScreen();
  expect(screen.getByText('1 item with no price yet')).toBeOnTheScreen();
  expect(screen.getByText('1 price over 30 days old')).toBeOnTheScreen();
});

test('the total explains a profit although more is invested than the value', async () => {
  const listings = [
    { setNumber: '1', newPrice: 60 },
    { setNumber: '2', newPrice: null },
  ];
  await renderApp(await createAppOwning(listings));

  await pressButton('About this total');

  const lines = screen.getAllByLabelText(/^(Value|Invested|Paid|Profit)\D*\$[\d.]+$/);
  expect(lines.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Value $60.00',
    'Invested −$100.00',
    'Paid for items with no price yet +$50.00',
    'Profit +$10.00',
  ]);
});

test('pressing a caveat lists its items', async () => {
  await renderApp(await createAppOwning([{ newPriceDate: '2025-02-22' }]));
  await pressButton('About this total');

  await pressButton(/1 price over 30 days old/);

  expect(screen).toHavePathname('/collection');
});

test('after the only set is sold, the sale replaces "No sets yet"', async () => {
  await renderApp(await createAppOwning([{}], { sale: buildSale() }));

  expect(screen.getByText('+$60.00 realised profit')).toBeOnTheScreen();
  expect(screen.queryByText('No sets yet')).not.toBeOnTheScreen();
});

test('the value by theme replaces the chart of a flat history', async () => {
  await renderApp(await createAppOwning([{}]));

  expect(screen.getByText(/^Icons\s+100.0%$/)).toBeOnTheScreen();
});

test('an item without a price paid is reported as excluded from the profit', async () => {
  await renderApp(await createAppOwning([{}], { purchasePrice: null }));

  expect(screen.getByText('1 item is left out of your profit')).toBeOnTheScreen();
});

test('counts replace the profit if no item has a price paid', async () => {
  await renderApp(await createAppOwning([{}], { purchasePrice: null, quantity: 2 }));

  expect(screen.getByText('8,004')).toBeOnTheScreen();
  expect(screen.queryByText('Profit')).not.toBeOnTheScreen();
});

test('the chart recovers from a failed read on "Try again"', async () => {
  const app = await createAppOwning([buildMover(110)]);
  await app.connection.execAsync('ALTER TABLE price_histories RENAME TO unreadable');
  await renderApp(app);
  await app.connection.execAsync('ALTER TABLE unreadable RENAME TO price_histories');

  await pressButton('Try again');

  expect(screen.getByLabelText(/^Value went from/)).toBeOnTheScreen();
});

test('the chart follows the chosen range', async () => {
  await renderApp(await createAppOwning([buildMover(110)]));

  fireEvent.press(screen.getByRole('tab', { name: '1M' }));

  expect(screen.getByLabelText(/^Value went from \$100\.00 on 9 December 2026/)).toBeOnTheScreen();
});

test('the chart starts no earlier than the first purchase', async () => {
  await renderApp(await createAppOwning([buildMover(110)], { purchaseDate: '2026-06-01' }));

  expect(screen.getByLabelText(/^Value went from \$100\.00 on 1 June 2026/)).toBeOnTheScreen();
});

test('a most valuable item is labelled if it has an own value', async () => {
  await renderApp(await createAppOwning([{}], { ownValue: { cents: 90_000, currency: 'USD' } }));

  expect(screen.getByText('Your value')).toBeOnTheScreen();
});
