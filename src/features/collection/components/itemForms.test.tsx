import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { listWishItems, saveWishItems, saveWishlists } from '@/db/repositories/wishlists';
import { createTestApp, type TestApp, type TestAppOptions } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSale } from '@test/factories';
import { allowInserts, failInserts } from '@test/failInserts';
import { renderApp } from '@test/renderApp';
import { doublePressButton, fillField, pressButton, pressControl } from '@test/userActions';

const ADD_URL = '/item/add?kind=set&refId=10255';
const sale = buildSale();

let app: TestApp;

async function openForm(url: string, options?: TestAppOptions) {
  app = await createTestApp(options);
  await renderApp(app, url);
}

function readOwnedItems() {
  return app.runtime.database.read(listOwnedItems);
}

describe('adding an item', () => {
  it('saves every field', async () => {
    await openForm(ADD_URL);

    await fillField('Price paid', '49,99');
    await pressButton('Change currency, now USD');
    await pressControl('radio', /Euro/);
    await pressControl('tab', 'Built');
    await pressButton('Increase');
    await pressButton(/^Purchase date/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2025-06-05');
    await fillField('Notes', 'Loft');
    await pressButton('Save');

    expect(await readOwnedItems()).toMatchObject([
      {
        refId: '10255',
        quantity: 2,
        purchasePrice: { cents: 4999, currency: 'EUR' },
        purchaseDate: '2025-06-05',
        condition: 'built',
        notes: 'Loft',
      },
    ]);
  });

  it('previews the profit for the typed price, condition and quantity', async () => {
    await openForm(ADD_URL);

    await fillField('Price paid', '150');
    await pressControl('tab', 'Built');
    await fillField('Quantity', '3');

    expect(screen.getByText('$600.00')).toBeOnTheScreen();
    expect(screen.getByText('+$150.00')).toBeOnTheScreen();
  });

  it('fills in the native retail price on "Paid retail"', async () => {
    await openForm(ADD_URL, { settings: { currency: 'GBP' } });

    await pressButton('Paid retail · £259.99');

    expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('259.99');
  });

  it('starts from the defaults in its link', async () => {
    const url =
      '/item/add?kind=minifig&refId=fig-014655&priceCents=499&condition=sealed&source=trade';
    await openForm(url, { minifigs: [buildMinifigListing()] });

    await pressButton('Save');

    expect(await readOwnedItems()).toMatchObject([
      { kind: 'minifig', purchasePrice: { cents: 499 }, condition: 'sealed', source: 'trade' },
    ]);
  });

  it('saves once on a double tap', async () => {
    await openForm(ADD_URL);

    await doublePressButton('Save');

    expect(await readOwnedItems()).toHaveLength(1);
  });

  it('shows a failed write and keeps what was typed', async () => {
    await openForm(ADD_URL);
    await failInserts(app, 'owned_items');

    await fillField('Price paid', '200');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('200');
  });

  it('saves on a second attempt after a failed write', async () => {
    await openForm(ADD_URL);
    await failInserts(app, 'owned_items');
    await pressButton('Save');

    await allowInserts(app);
    await pressButton('Save');

    expect(await readOwnedItems()).toHaveLength(1);
  });

  it('explains a link to a set that the catalog lacks', async () => {
    await openForm('/item/add?kind=set&refId=99999');

    expect(screen.getByText('Not in the catalog')).toBeOnTheScreen();
  });
});

describe('buying a wish item', () => {
  beforeEach(async () => {
    await openForm(`${ADD_URL}&wishItemId=wish`);
    await saveWishlists(app.connection, [{ id: 'list', name: 'Grails', order: 0 }]);
    await saveWishItems(app.connection, [
      {
        id: 'wish',
        wishlistId: 'list',
        kind: 'set',
        refId: '10255',
        priceType: 'new',
        targetPrice: null,
        alerted: false,
        createdAt: '2027-01-01T00:00:00.000Z',
      },
    ]);
  });

  it('removes it from its list', async () => {
    await pressButton('Save');

    expect(await listWishItems(app.connection)).toEqual([]);
  });

  it('keeps it if the save fails', async () => {
    await failInserts(app, 'owned_items');

    await pressButton('Save');

    expect(await listWishItems(app.connection)).toHaveLength(1);
  });
});

describe('editing an item', () => {
  it('changes only the edited field', async () => {
    const ownedItem = buildOwnedItem({ id: 'a', purchasePrice: null, purchaseDate: null, sale });
    await openForm('/item/a', { ownedItems: [ownedItem] });

    await fillField('Notes', 'Dented box');
    await pressButton('Save');

    expect(await readOwnedItems()).toEqual([{ ...ownedItem, notes: 'Dented box' }]);
  });

  it('opens the picker of an unknown purchase date on the sale date', async () => {
    const ownedItem = buildOwnedItem({
      id: 'a',
      purchaseDate: null,
      sale: buildSale({ date: '2026-03-01' }),
    });
    await openForm('/item/a', { ownedItems: [ownedItem] });

    await pressButton(/^Purchase date/);

    expect(screen.getByTestId('date-picker')).toHaveDisplayValue('2026-03-01');
  });

  it.each([
    ['Delete from collection', 0],
    ['Cancel', 1],
  ])('after Delete and "%s", %i records remain', async (answer, expectedCount) => {
    await openForm('/item/a', { ownedItems: [buildOwnedItem({ id: 'a' })] });

    await pressButton('Delete');
    await pressButton(answer);

    expect(await readOwnedItems()).toHaveLength(expectedCount);
  });

  it('explains a link to a deleted record', async () => {
    await openForm('/item/deleted');

    expect(screen.getByText('This item is gone')).toBeOnTheScreen();
  });
});

describe('selling', () => {
  async function openSale(changes = {}) {
    await openForm('/item/a/sell', {
      ownedItems: [buildOwnedItem({ id: 'a', quantity: 5, ...changes })],
    });
    await fillField('Sale price', '300');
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
    await openSale();

    await fillField('Copies sold', '2');
    await doublePressButton('Mark as sold');

    expect(await readOwnedItems()).toMatchObject([
      { quantity: 3, sale: null },
      { quantity: 2, sale: { priceCents: 30000, feesCents: 0, date: '2027-01-08' } },
    ]);
  });

  it('shows a failed write and keeps what was typed', async () => {
    await openSale();
    await failInserts(app, 'owned_items');

    await pressButton('Mark as sold');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Sale price')).toHaveDisplayValue('300');
  });

  it('edits a recorded sale in place', async () => {
    await openSale({ sale });

    await pressButton('Save');

    expect(await readOwnedItems()).toMatchObject([
      { id: 'a', quantity: 5, sale: { ...sale, priceCents: 30000 } },
    ]);
  });

  it('merges the copies of an undone sale into their original record', async () => {
    const ownedItems = [buildOwnedItem({ id: 'a' }), buildOwnedItem({ id: 'b', sale })];
    await openForm('/item/b/sell', { ownedItems });

    await pressButton('Undo sale');
    await pressButton('Return to collection');

    expect(await readOwnedItems()).toMatchObject([{ id: 'a', quantity: 2, sale: null }]);
  });
});
