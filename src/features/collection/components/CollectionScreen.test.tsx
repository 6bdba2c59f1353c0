import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSale, buildSetListing } from '@test/factories';
import { flushPendingWork, renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';

const sale = buildSale();
const sets = [
  buildSetListing(),
  buildSetListing({ setNumber: '21318', name: 'Tree House', newPrice: 400, usedPrice: 300 }),
  buildSetListing({ setNumber: '1', name: 'Rare Promo', newPrice: 40, newPriceBasis: 'model' }),
  buildSetListing({ setNumber: '2', name: 'Recalled Osprey', isWithdrawn: true }),
];
const TWO_SETS = [
  { id: 'a', quantity: 2 },
  { refId: '21318', condition: 'built' as const },
];

async function openCollection(items: Partial<OwnedItem>[], url = '/collection') {
  const ownedItems = items.map(buildOwnedItem);
  const app = await createTestApp({ sets, minifigs: [buildMinifigListing()], ownedItems });
  await renderApp(app, url);
  return app;
}

function getRow(name: string) {
  return screen.getByRole('button', { name });
}

function listRowNames() {
  return screen.queryAllByText(/^(Assembly Square|Tree House)$/).map((text) => text.props.children);
}

it('recovers from a failed read on "Try again"', async () => {
  const app = await createTestApp({ ownedItems: [buildOwnedItem()] });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await app.connection.execAsync('ALTER TABLE owned_items RENAME TO unreadable');
  await renderApp(app, '/collection');

  await app.connection.execAsync('ALTER TABLE unreadable RENAME TO owned_items');
  await pressButton('Try again');

  expect(listRowNames()).toEqual(['Assembly Square']);
});

describe('totals', () => {
  it('add up the value and unrealised profit of all copies', async () => {
    await openCollection(TWO_SETS);

    expect(screen.getByRole('tab', { name: 'Sets · 3' })).toBeOnTheScreen();
    expect(screen.getByText('$800.00')).toBeOnTheScreen();
    expect(screen.getByText('+$650.00')).toBeOnTheScreen();
  });

  it('count the copies that are estimated, unpriced or lack a price paid', async () => {
    await openCollection([
      { purchasePrice: null, quantity: 3 },
      { refId: '1', quantity: 2 },
      { refId: '99999' },
    ]);

    const footnote = '3 without a price paid · 2 estimated · 1 with no price yet';
    expect(screen.getByText(footnote)).toBeOnTheScreen();
  });

  it('count the copies whose price is over 30 days old', async () => {
    const app = await createTestApp({
      sets: [buildSetListing({ newPriceDate: '2025-02-22' })],
      ownedItems: [buildOwnedItem({ quantity: 2 })],
    });

    await renderApp(app, '/collection');

    expect(screen.getByText('2 last priced over 30 days ago')).toBeOnTheScreen();
  });

  it('show an unknown profit, not zero, if no price paid is known', async () => {
    await openCollection([{ purchasePrice: null }]);

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
  });

  it('name the value of standalone figures apart', async () => {
    await openCollection([{}, { kind: 'minifig', refId: 'fig-014655', quantity: 2 }]);

    expect(screen.getByText('$16.00 more in minifigures')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it.each([
    ['Assembly Square', { purchasePrice: null }, /\$250\.00Add price paid/],
    ['Rare Promo', { refId: '1' }, /Estimated.*\$40\.00/],
    ['Recalled Osprey', { refId: '2' }, /No longer listed.*\$250\.00/],
    ['Set 99999', { refId: '99999' }, /Not in the catalogue.*No price yet/],
  ])('qualify the figures of %s', async (name, item, expectedText) => {
    await openCollection([item]);

    expect(getRow(name)).toHaveTextContent(expectedText);
  });

  it('open the sale form from the Sell swipe action', async () => {
    await openCollection(TWO_SETS);

    fireEvent(getRow('Assembly Square'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Sell' },
    });
    await flushPendingWork();

    expect(screen).toHavePathname('/item/a/sell');
  });
});

describe('search, sort and filters', () => {
  it('reverse the order on "Lowest first"', async () => {
    await openCollection(TWO_SETS);

    await pressButton(/^Sort by/);
    await pressControl('tab', 'Lowest first');
    // FlashList moves recycled rows without reordering the tree, so the list is remounted.
    await pressControl('tab', /^Minifigures/);
    await pressControl('tab', /^Sets/);

    expect(listRowNames()).toEqual(['Tree House', 'Assembly Square']);
  });

  it('list one condition', async () => {
    await openCollection(TWO_SETS);

    await pressButton('Any condition');
    await pressControl('radio', 'Built');

    expect(listRowNames()).toEqual(['Tree House']);
  });

  it('offer a way back from a search without results', async () => {
    await openCollection(TWO_SETS);

    await fillField(/^Search by/, 'submarine');
    await pressButton('Clear search and filter');

    expect(listRowNames()).toHaveLength(2);
  });

  it('list a sold figure under Sold', async () => {
    await openCollection([{ kind: 'minifig', refId: 'fig-014655', sale }]);

    await pressButton('Unsold');
    await pressControl('radio', 'Sold');

    expect(getRow('Film Noir Detective')).toHaveTextContent(/Sold 2 Jan 2027\$110\.00\+\$60\.00/);
  });
});

describe('selection', () => {
  it('sets the condition of the selected rows', async () => {
    const app = await openCollection([...TWO_SETS, { refId: '1' }]);

    fireEvent(getRow('Assembly Square'), 'longPress');
    await pressControl('checkbox', 'Tree House');
    await pressButton('Edit condition');
    await pressButton('Opened');

    const conditions = (await listOwnedItems(app.connection)).map((item) => item.condition);
    expect(conditions).toEqual(['opened', 'opened', 'sealed']);
  });

  it('never deletes a selected row that a search has hidden', async () => {
    const app = await openCollection(TWO_SETS);
    await pressButton('Select');
    await pressButton('Select all');

    await fillField(/^Search by/, 'tree');
    await pressButton('Delete');
    await pressButton('Delete from collection');

    expect(await listOwnedItems(app.connection)).toMatchObject([{ refId: '10255' }]);
  });
});

describe('owned copies on Set Detail', () => {
  it('show a price paid in the currency that it was typed in', async () => {
    const purchasePrice = { cents: 8000, currency: 'GBP' } as const;
    await openCollection([{ quantity: 2, purchasePrice }], '/set/10255');

    expect(screen.getByText('Paid £80.00 ($100.00) each · 1 Jun 2026')).toBeOnTheScreen();
  });

  it('show a sale with its fees', async () => {
    await openCollection([{ sale }], '/set/10255');

    expect(screen.getByText('Sold for $120.00 · $10.00 fees · 2 Jan 2027')).toBeOnTheScreen();
  });
});
