import { act, fireEvent, screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { blockDatabase } from '@test/blockDatabase';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, openRoute, pressButton } from '@test/userActions';

import { addOwnedItems } from '../services/addOwnedItems';

const buildUnpricedItem = () => buildOwnedItem({ purchasePrice: null });

it('offers the skipped items again at the end', async () => {
  await renderApp(await createTestApp({ ownedItems: [buildUnpricedItem()] }), '/prices-paid');
  await pressButton('Skip');

  await pressButton('Enter the missing prices');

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

describe('with three sets to price', () => {
  let app: TestApp;

  async function readPricesPaid() {
    return (await listOwnedItems(app.connection)).map(
      ({ purchasePrice }) => purchasePrice?.cents ?? null,
    );
  }

  beforeEach(async () => {
    const sets = [
      buildSetListing({ setNumber: '1', newPrice: 300, retailPrices: { USD: 30 } }),
      buildSetListing({ setNumber: '2', newPrice: 200, retailPrices: { USD: 20 } }),
      buildSetListing({ setNumber: '3', newPrice: 100, retailPrices: { USD: 10 } }),
    ];
    const ownedItems = sets.map((set) =>
      buildOwnedItem({ refId: set.setNumber, purchasePrice: null }),
    );
    app = await createTestApp({ sets, ownedItems });
    await renderApp(app, '/prices-paid');
  });

  it('records a typed price, a skip and a retail price in turn', async () => {
    await fillField('Price paid', '25');
    await pressButton('Save and next');
    await pressButton('Skip');
    await pressButton('Paid retail · $10.00');

    expect(await readPricesPaid()).toEqual([2500, null, 1000]);
    expect(screen.getByText(/^1 item still has no price paid/)).toBeOnTheScreen();
  });

  it('ignores the second half of a double tap that reaches the next item', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Paid retail · $30.00' }));
    await act(() => jest.advanceTimersByTimeAsync(150));
    await pressButton('Paid retail · $20.00');

    expect(await readPricesPaid()).toEqual([3000, null, null]);
  });

  it('stays on the current item when the save of an earlier one ends', async () => {
    const unblockDatabase = blockDatabase(app);
    await pressButton('Paid retail · $30.00');
    await pressButton('Skip');
    await fillField('Price paid', '15');

    await unblockDatabase();

    expect(screen.getByLabelText('2 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('15');
  });

  it('starts the next item with an empty field', async () => {
    await fillField('Price paid', '25');
    await pressButton('Save and next');

    expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('');
  });

  it('returns to the previous item with its saved price', async () => {
    await pressButton('Paid retail · $30.00');
    await pressButton('Previous item');

    expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('30.00');
  });

  it('gives the remaining sets their retail prices without replacing a typed one', async () => {
    await fillField('Price paid', '25');
    await pressButton('Save and next');
    await pressButton('Previous item');

    await pressButton('Use retail for the remaining 2');
    await pressButton('Use retail prices');

    expect(await readPricesPaid()).toEqual([2500, 2000, 1000]);
  });
});
