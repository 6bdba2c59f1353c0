import { screen } from 'expo-router/testing-library';

import { storedSettings } from '@/db/repositories/settings';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSale } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

/** A profit of $60. */
function buildSoldItem(date, overrides = {}) {
  return buildOwnedItem({ purchaseDate: '2024-01-01', sale: buildSale({ date }), ...overrides });
}

const SOLD_ITEMS = ['2025-12-01', '2026-02-01', '2026-11-01'].map((date) => buildSoldItem(date));

async function openReport(ownedItems, settings = {}) {
  const app = await createTestApp({ ownedItems, settings });
  await renderApp(app, '/reports/sales');
  return app;
}

it('opens on the latest tax year with a sale', async () => {
  await openReport(SOLD_ITEMS);

  expect(screen.getByLabelText('Profit after fees +$120.00')).toBeOnTheScreen();
});

it('switches to another tax year', async () => {
  await openReport(SOLD_ITEMS, { taxYearStart: '04-06' });
  await pressButton('Tax year 2026–27, change');

  await pressControl('radio', /2025–26/);

  expect(screen.getByLabelText('Profit after fees +$120.00')).toBeOnTheScreen();
});

it('stores the start of the tax year', async () => {
  const { runtime } = await openReport(SOLD_ITEMS);
  await pressButton(/Tax year/);

  await pressControl('tab', '1 July');

  expect((await runtime.database.read(storedSettings.read)).taxYearStart).toBe('07-01');
});

it('narrows the sales to a selected month', async () => {
  await openReport(SOLD_ITEMS);

  await pressButton('Feb 2026, +$60.00');

  expect(screen.getByText(/sold for/)).toHaveTextContent('1 Feb · sold for $120.00');
});

it('names the amount that the profit leaves out', async () => {
  await openReport([...SOLD_ITEMS, buildSoldItem('2026-03-01', { purchasePrice: null })]);

  expect(screen.getByText(/Profit excludes \$110.00 net from 1 sale/)).toBeOnTheScreen();
});

it('shows the net proceeds if no profit is known', async () => {
  await openReport([buildSoldItem('2026-03-01', { purchasePrice: null })]);

  expect(screen.getByLabelText('Sold for, after fees $110.00')).toBeOnTheScreen();
});

it('shows an empty state without a sale', async () => {
  await openReport([buildOwnedItem()]);

  expect(screen.getByText('No sales yet')).toBeOnTheScreen();
});
