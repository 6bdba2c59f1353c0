import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSale, buildSetListing } from '@test/factories';
import { relaunchApp, renderApp } from '@test/renderApp';
import { createInvestorApp } from '@test/subscription';
import { fillField, pressButton, pressControl } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

const sale = buildSale();
const sets = [
  buildSetListing(),
  buildSetListing({ setNumber: '21318', name: 'Tree House', newPrice: 400, usedPrice: 300 }),
  buildSetListing({ setNumber: '1', name: 'Rare Promo', newPrice: 40, newPriceBasis: 'model' }),
  buildSetListing({ setNumber: '2', name: 'Recalled Osprey', isWithdrawn: true }),
];
const TWO_SETS = [
  { id: 'a', quantity: 2 },
  { refId: '21318', condition: 'built' as const, location: 'Loft' },
];
const MINIFIG = { kind: 'minifig', refId: 'fig-014655' } as const;
const ownValue = { cents: 18_000, currency: 'USD' } as const;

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
  return screen
    .queryAllByText(/^(Assembly Square|Tree House|Rare Promo)$/)
    .map((text) => text.props.children);
}

async function chooseFilter(chipLabel: string) {
  await pressButton('Filter');
  await pressButton(chipLabel);
  await pressButton(/^Show \d+ item/);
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
  it('sum the value and unrealised profit of all copies', async () => {
    await openCollection(TWO_SETS);

    expect(screen.getByRole('tab', { name: 'Sets · 3' })).toBeOnTheScreen();
    expect(screen.getByText('$800.00')).toBeOnTheScreen();
    expect(screen.getByText('+$650.00')).toBeOnTheScreen();
  });

  it('list the items of a pressed caveat', async () => {
    await openCollection([{}, { refId: '1', quantity: 2 }]);

    await pressButton('About this total');
    await pressButton(/^2 estimated prices/);

    expect(listRowNames()).toEqual(['Rare Promo']);
  });

  it('keep the filter when a caveat is pressed', async () => {
    await openCollection([{ refId: '1' }, { refId: '1', location: 'Loft' }]);
    await chooseFilter('Loft');

    await pressButton('About this total');
    await pressButton(/^1 estimated price/);

    expect(listRowNames()).toEqual(['Rare Promo']);
  });

  it('link to Prices paid if no profit is known', async () => {
    await openCollection([{ purchasePrice: null }]);

    await pressButton('Add prices paid');

    expect(screen).toHavePathname('/prices-paid');
  });

  it('include standalone minifigures, and state their amounts', async () => {
    await openCollection([{}, { ...MINIFIG, quantity: 2 }]);

    expect(screen.getByText('$266.00')).toBeOnTheScreen();
    expect(
      screen.getByText('Includes $16.00 in standalone minifigures · −$84.00 profit'),
    ).toBeOnTheScreen();
  });
});

it('remembers the list layout', async () => {
  const app = await openCollection(TWO_SETS);
  await pressButton('Show as list');

  await relaunchApp(app, '/collection');

  expect(screen.getByRole('button', { name: 'Show as grid' })).toBeOnTheScreen();
});

it('links to the sale once the only set is sold', async () => {
  await openCollection([{ sale }]);
  expect(
    screen.getByText('You received $110.00 after fees. Realised profit: +$60.00.'),
  ).toBeOnTheScreen();

  await pressButton('See your sales');

  expect(listRowNames()).toEqual(['Assembly Square']);
});

describe('rows', () => {
  it.each([
    ['Assembly Square', { purchasePrice: null }, /\$250\.00[\d,]+ pcs$/],
    ['Rare Promo', { refId: '1' }, /\$40\.00.*Estimated$/],
    ['Recalled Osprey', { refId: '2' }, /\$250\.00.*No longer listed$/],
    ['Recalled Osprey', { refId: '2', ownValue }, /\$180\.00\+\$130\.00Your value$/],
    ['Set 99999', { refId: '99999' }, /No price yet.*Not in the catalogue$/],
  ])('mark the value of %s with %j', async (name, item, expectedText) => {
    await openCollection([item]);

    expect(getRow(name)).toHaveTextContent(expectedText);
  });

  it('open the sale form from the Sell swipe action', async () => {
    await openCollection(TWO_SETS);
    await pressButton('Show as list');

    fireEvent(getRow('Assembly Square'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Sell' },
    });
    await waitUntilIdle();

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

  it.each([
    [/^Date/, '8 Jan 2025'],
    [/^Return/, '+25.0% a year'],
  ])('show the value of the sort %s on each item', async (option, expectedText) => {
    await openCollection([
      { purchaseDate: '2025-01-08', purchasePrice: { cents: 16_000, currency: 'USD' } },
    ]);

    await pressButton(/^Sort by/);
    await pressControl('radio', option);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('show the forecast that they sort by in analyst mode', async () => {
    await renderApp(await createInvestorApp({ ownedItems: [buildOwnedItem()] }), '/collection');

    await pressButton(/^Sort by/);
    await pressControl('radio', /^Forecast/);

    expect(getRow('Assembly Square')).toHaveTextContent(/\$250\.00\+5\.0% in 12 months$/);
  });

  it('omit the forecast outside analyst mode', async () => {
    await openCollection(TWO_SETS);

    await pressButton(/^Sort by/);

    expect(screen.queryByText('Forecast')).not.toBeOnTheScreen();
  });

  it.each(['Built', 'Loft'])('list only the items that match %s', async (chipLabel) => {
    await openCollection(TWO_SETS);

    await chooseFilter(chipLabel);

    expect(listRowNames()).toEqual(['Tree House']);
  });

  it('list every item again once the filter is removed', async () => {
    await openCollection([{}, { refId: '1' }], '/collection?caveat=estimated');

    await pressButton('Remove filter: Estimated prices');

    expect(listRowNames()).toHaveLength(2);
  });

  it('offer to clear a search without results', async () => {
    await openCollection(TWO_SETS);

    await pressButton('Search your sets');
    await fillField('Search your sets', 'submarine');
    await pressButton('Clear search and filter');

    expect(listRowNames()).toHaveLength(2);
  });

  it('list a sold minifigure under Minifigures', async () => {
    await openCollection([MINIFIG, { ...MINIFIG, sale }]);
    await pressControl('tab', /^Minifigures/);

    await pressButton('Filter');
    await pressControl('tab', 'Sold');

    expect(getRow('Film Noir Detective')).toHaveTextContent(/Sold 2 Jan 2027\$110\.00\+\$60\.00/);
  });
});

describe('selection', () => {
  it('sets the condition of the selected rows', async () => {
    const app = await openCollection([...TWO_SETS, { refId: '1' }]);

    fireEvent(getRow('Assembly Square'), 'longPress');
    await pressControl('checkbox', 'Tree House');
    await pressButton('Condition');
    await pressButton('Opened');

    const conditions = (await listOwnedItems(app.connection)).map((item) => item.condition);
    expect(conditions).toEqual(['opened', 'opened', 'sealed']);
  });

  it('asks how many copies of a single selected record change', async () => {
    const app = await openCollection([{ quantity: 2 }]);
    fireEvent(getRow('Assembly Square'), 'longPress');

    await pressButton('Condition');
    await pressButton('Built');
    await pressButton('Change 1 copy');

    expect(await listOwnedItems(app.connection)).toMatchObject([
      { condition: 'sealed' },
      { condition: 'built' },
    ]);
  });

  it('sets the location of the selected rows', async () => {
    const app = await openCollection(TWO_SETS);
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Location');
    fireEvent.changeText(screen.getByPlaceholderText(/^Loft/), ' Garage ');
    await pressButton('Set location');

    expect(await listOwnedItems(app.connection)).toMatchObject([
      { location: 'Garage' },
      { location: 'Garage' },
    ]);
  });

  it('never deletes a selected row that a filter has hidden', async () => {
    const app = await openCollection(TWO_SETS);
    await pressButton('Select');
    await pressButton('Select all');

    await chooseFilter('Built');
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

  it('mark the conversion of a purchase before the first rate as approximate', async () => {
    const purchasePrice = { cents: 8000, currency: 'GBP' } as const;
    await openCollection([{ purchasePrice, purchaseDate: '2019-06-01' }], '/set/10255');

    expect(screen.getByText('Paid £80.00 (about $160.00) · 1 Jun 2019')).toBeOnTheScreen();
  });

  it('show a converted sale price and fees that differ by exactly the proceeds', async () => {
    const poundSale = { ...sale, priceCents: 10_001, feesCents: 1002, currency: 'GBP' } as const;
    await openCollection([{ sale: poundSale }], '/set/10255');

    expect(screen.root).toHaveTextContent(/\(\$125\.01\).*\(\$12\.52\) fees.*\$112\.49/);
  });

  it('show an own value beside the market value', async () => {
    await openCollection([{ quantity: 2, ownValue }], '/set/10255');

    expect(screen.root).toHaveTextContent(/Your value\$360\.00Market\$500\.00/);
  });

  it('show their proceeds after the selling fee', async () => {
    await openCollection([{ quantity: 2 }], '/set/10255');

    await pressButton('Set fee');
    await fillField('Fee in percent', '12,9');
    await pressButton('Save');

    expect(screen.getByText('$435.50 after a 12.9% selling fee')).toBeOnTheScreen();
  });

  it('show a sale with its fees', async () => {
    await openCollection([{ sale }], '/set/10255');

    expect(screen.getByText('Sold for $120.00 · $10.00 fees · 2 Jan 2027')).toBeOnTheScreen();
  });
});
