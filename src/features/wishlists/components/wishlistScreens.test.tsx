import { screen } from '@testing-library/react-native';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { listWishItems, listWishlistContents, listWishlists } from '@/db/repositories/wishlists';
import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { seedWishlists } from '@test/seedWishlists';
import { fillField, pressButton, pressControl } from '@test/userActions';

/** Assembly Square costs $250 new and $200 used. */
async function renderWithLists(
  itemsByListName: Parameters<typeof seedWishlists>[1],
  url = '/wishlists',
) {
  const app = await createTestApp();
  await seedWishlists(app, itemsByListName);
  await renderApp(app, url);
  return app.runtime.database;
}

describe('adding an item', () => {
  it('creates the first list', async () => {
    const database = await renderWithLists({}, '/set/10255');

    await pressButton('Add to wishlist');
    await pressButton('Save');

    expect(await database.read(listWishlistContents)).toMatchObject([
      { name: 'My wishlist', wishes: [{ wishItem: { refId: '10255', targetPrice: null } }] },
    ]);
  });

  it('takes a discount from the chosen price as the target', async () => {
    const database = await renderWithLists({ A: [] }, '/wish/add?kind=set&refId=10255');

    await pressControl('tab', 'Used');
    await pressButton('20% off');
    await pressButton('Save');

    expect(await database.read(listWishItems)).toMatchObject([
      { priceType: 'used', targetPrice: { cents: 16_000, currency: 'USD' } },
    ]);
  });

  it('adds a search result to the list that was open', async () => {
    const database = await renderWithLists({ A: [], B: [] });
    await pressButton('B · 0');
    await pressButton('Add to wishlist');
    await fillField('Name, number or theme', 'assembly');

    await pressButton(/Assembly Square/);
    await pressButton('Save');

    expect(await database.read(listWishItems)).toMatchObject([{ wishlistId: 'B' }]);
  });

  it('names the list that already holds the item', async () => {
    await renderWithLists({ A: [{}] }, '/wish/add?kind=set&refId=10255');

    expect(screen.getByText('Already on “A”.')).toBeOnTheScreen();
  });
});

describe('a wishlist item', () => {
  it("shows its distance from today's price", async () => {
    await renderWithLists({ A: [{}] });

    expect(screen.getByText('$150.00 to go')).toBeOnTheScreen();
  });

  it('shows how far the price is below a reached target', async () => {
    await renderWithLists({ A: [{ targetPrice: { cents: 26_050, currency: 'USD' } }] });

    expect(screen.getByText('$10.50 under')).toBeOnTheScreen();
  });

  it('shows the date of a price that is over 30 days old', async () => {
    const app = await createTestApp({ sets: [buildSetListing({ newPriceDate: '2025-02-22' })] });
    await seedWishlists(app, { A: [{}] });

    await renderApp(app, '/wishlists');

    expect(screen.getByText('Last price, 22 Feb 2025')).toBeOnTheScreen();
  });

  it('shows the month in which it retires', async () => {
    const app = await createTestApp({
      sets: [buildSetListing({ status: 'retiring', exitDate: '2027-06-30' })],
    });
    await seedWishlists(app, { A: [{}] });

    await renderApp(app, '/wishlists');

    expect(screen.getByText('Retiring Jun 2027')).toBeOnTheScreen();
  });

  it('shows an edited target', async () => {
    await renderWithLists({ A: [{}] });
    await pressButton(/Assembly Square/);
    await pressButton('Edit target');

    await fillField('Target price', '199,50');
    await pressButton('Save');

    expect(screen.getByText('Target $199.50')).toBeOnTheScreen();
  });

  it('moves to the collection with "I bought it"', async () => {
    const database = await renderWithLists({ A: [{ priceType: 'used' }] });
    await pressButton(/Assembly Square/);

    await pressButton('I bought it');
    await pressButton('Save');

    expect(await database.read(listOwnedItems)).toMatchObject([
      { refId: '10255', condition: 'opened' },
    ]);
    expect(screen.getByText('This list is empty')).toBeOnTheScreen();
  });

  it('is restored with its target when its removal is undone', async () => {
    await renderWithLists({ A: [{}] });
    await pressButton(/Assembly Square/);
    await pressButton('Remove');
    expect(screen.getByText('This list is empty')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('Target $100.00')).toBeOnTheScreen();
  });
});

describe('a list', () => {
  it('opens once it is created', async () => {
    await renderWithLists({ A: [{}] });
    await pressButton('New list');

    await fillField('List name', 'Gifts');
    await pressButton('Create list');

    expect(screen.getByRole('button', { name: 'Options for Gifts' })).toBeOnTheScreen();
  });

  it('counts the items that its total excludes', async () => {
    await renderWithLists({ A: [{}, { refId: '99999' }] });

    await pressButton('About this total');

    expect(screen.getByLabelText('1 at a live price $250.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 with no price yet Not counted')).toBeOnTheScreen();
  });

  it('opens from a link', async () => {
    await renderWithLists({ A: [], B: [] }, '/wishlists?wishlistId=B');

    expect(screen.getByRole('button', { name: 'Options for B' })).toBeOnTheScreen();
  });

  it('can be renamed to its own name in another case', async () => {
    await renderWithLists({ gifts: [] });
    await pressButton('Options for gifts');
    await pressButton('Rename list');

    await fillField('List name', 'GIFTS');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'GIFTS · 0' })).toBeOnTheScreen();
  });

  it('moves down in the reorder sheet', async () => {
    const database = await renderWithLists({ A: [], B: [] });
    await pressButton('Options for A');
    await pressButton('Reorder lists');

    await pressButton('Move A down');

    expect(await database.read(listWishlists)).toMatchObject([{ name: 'B' }, { name: 'A' }]);
  });

  it('stays open when it moves after another list was deleted', async () => {
    await renderWithLists({ A: [], B: [], C: [] });
    await pressButton('Options for A');
    await pressButton('Delete list');
    await pressButton('Delete');

    await pressButton('Options for B');
    await pressButton('Reorder lists');
    await pressButton('Move B down');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Options for B' })).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await renderWithLists({ A: [{}] });
    await pressButton('Options for A');
    await pressButton('Delete list');

    await pressButton('Delete');

    expect(screen.getByText('No wishlists yet')).toBeOnTheScreen();
  });
});
