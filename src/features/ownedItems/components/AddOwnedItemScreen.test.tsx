import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { listWishItems } from '@/db/repositories/wishlists';
import { createTestApp, type TestApp, type TestAppOptions } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSetListing } from '@test/factories';
import { allowInserts, failInserts } from '@test/failInserts';
import { renderApp } from '@test/renderApp';
import { seedWishlists } from '@test/seedWishlists';
import { doublePressButton, fillField, pressButton, pressControl } from '@test/userActions';

const ADD_URL = '/item/add?kind=set&refId=10255';

async function openAddForm(url = ADD_URL, options?: TestAppOptions) {
  const app = await createTestApp(options);
  await renderApp(app, url);
  return app;
}

it('saves every field', async () => {
  const app = await openAddForm();

  await fillField('Price paid', '49,99');
  await pressButton('Change currency, now USD');
  await pressControl('radio', /Euro/);
  await pressControl('tab', 'Built');
  await pressButton('Increase');
  await pressButton(/^Purchase date/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '2025-06-05');
  await fillField('Notes', 'Loft');
  await pressButton('Save');

  expect(await listOwnedItems(app.connection)).toMatchObject([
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
  await openAddForm();

  await fillField('Price paid', '150');
  await pressControl('tab', 'Built');
  await fillField('Quantity', '3');

  expect(screen.getByText('$600.00')).toBeOnTheScreen();
  expect(screen.getByText('+$150.00')).toBeOnTheScreen();
});

it('fills in the native retail price on "Paid retail"', async () => {
  await openAddForm(ADD_URL, { settings: { currency: 'GBP' } });

  await pressButton('Paid retail · £259.99');

  expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('259.99');
});

it('starts from the defaults in its link', async () => {
  const url =
    '/item/add?kind=minifig&refId=fig-014655&priceCents=499&condition=sealed&source=trade';
  const app = await openAddForm(url, { minifigs: [buildMinifigListing()] });

  await pressButton('Save');

  expect(await listOwnedItems(app.connection)).toMatchObject([
    { kind: 'minifig', purchasePrice: { cents: 499 }, condition: 'sealed', source: 'trade' },
  ]);
});

it('saves once on a double tap', async () => {
  const app = await openAddForm();

  await doublePressButton('Save');

  expect(await listOwnedItems(app.connection)).toHaveLength(1);
});

it('shows a failed write and keeps what was typed', async () => {
  const app = await openAddForm();
  await failInserts(app, 'owned_items');

  await fillField('Price paid', '200');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('200');
});

it('saves on a second attempt after a failed write', async () => {
  const app = await openAddForm();
  await failInserts(app, 'owned_items');
  await pressButton('Save');

  await allowInserts(app);
  await pressButton('Save');

  expect(await listOwnedItems(app.connection)).toHaveLength(1);
});

it('explains a link to a set that the catalog lacks', async () => {
  await openAddForm('/item/add?kind=set&refId=99999');

  expect(screen.getByText('Not in the catalogue')).toBeOnTheScreen();
});

describe('adding a set that is on two wishlists', () => {
  let app: TestApp;
  let wishItems;

  beforeEach(async () => {
    app = await openAddForm();
    wishItems = await seedWishlists(app, {
      A: [{ refId: '75192' }, {}],
      B: [{ priceType: 'used' }],
    });
  });

  it('removes that set, and no other, from both', async () => {
    await pressButton('Save');

    expect(await listWishItems(app.connection)).toMatchObject([{ refId: '75192' }]);
  });

  it('restores the wishes on Undo, and keeps the set', async () => {
    await pressButton('Save');

    await pressButton('Undo');

    expect(await listWishItems(app.connection)).toEqual(wishItems);
    expect(await listOwnedItems(app.connection)).toHaveLength(1);
  });

  it('keeps the wishes if the save fails', async () => {
    await failInserts(app, 'owned_items');

    await pressButton('Save');

    expect(await listWishItems(app.connection)).toEqual(wishItems);
  });
});

describe('a minifigure added as "From a set"', () => {
  async function saveMinifig(ownedItems) {
    const app = await openAddForm('/item/add?kind=minifig&refId=fig-014655&source=set', {
      sets: [buildSetListing({ minifigIds: ['fig-014655'], minifigQuantities: [1] })],
      minifigs: [buildMinifigListing()],
      ownedItems,
    });
    await pressButton('Save');
    return app;
  }

  it('is saved at once if no owned set holds it', async () => {
    const app = await saveMinifig([]);

    expect(await listOwnedItems(app.connection)).toMatchObject([{ source: 'set' }]);
  });

  it.each([
    ['Add an extra one', 2],
    ['Cancel', 1],
  ])('after "%s" with its set owned, leaves %i records', async (answer, expectedCount) => {
    const app = await saveMinifig([buildOwnedItem()]);

    await pressButton(answer);

    expect(await listOwnedItems(app.connection)).toHaveLength(expectedCount);
  });
});
