import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem } from '@test/factories';
import { flushPendingWork, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function enterQuery(query) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Name, number/), query);
  await flushPendingWork();
}

describe('Search', () => {
  test('a result opens Set Detail', async () => {
    await renderApp(await createTestApp(), '/search');
    await enterQuery('square assembly');

    fireEvent.press(screen.getByText('Assembly Square'));
    await flushPendingWork();

    expect(screen.getByRole('header', { name: 'Assembly Square' })).toBeOnTheScreen();
  });

  test('an owned result is marked', async () => {
    await renderApp(await createTestApp({ ownedItems: [buildOwnedItem()] }), '/search');

    await enterQuery('10255');

    expect(screen.getByText('Owned')).toBeOnTheScreen();
  });

  test('the kind parameter selects minifigures', async () => {
    await renderApp(
      await createTestApp({ minifigs: [buildMinifigListing()] }),
      '/search?kind=minifig',
    );

    await enterQuery('detective');

    expect(screen.getByText('Film Noir Detective')).toBeOnTheScreen();
  });

  test('a misspelled query names the words that were searched for', async () => {
    await renderApp(await createTestApp(), '/search');

    await enterQuery('asembly square');

    expect(screen.getByText('Showing results for “assembly square”')).toBeOnTheScreen();
  });

  test('a query without matching sets can be repeated among minifigures', async () => {
    await renderApp(await createTestApp({ minifigs: [buildMinifigListing()] }), '/search');
    await enterQuery('col424');

    await pressButton('Search minifigures');

    expect(screen.getByText('Film Noir Detective')).toBeOnTheScreen();
  });

  test('a query without matches is repeated in the message', async () => {
    await renderApp(await createTestApp(), '/search');

    await enterQuery('zeppelin');

    expect(screen.getByText(/Nothing was found for “zeppelin”/)).toBeOnTheScreen();
  });
});

describe('during the first download', () => {
  async function renderDownloadingApp(url) {
    const app = await createTestApp({ isFreshInstall: true });
    app.server.addHandler(() => new Promise(() => {}));
    await renderApp(app, url);
  }

  test.each(['/set/10255', '/minifig/fig-014655'])('%s is loading, not unknown', async (url) => {
    await renderDownloadingApp(url);

    expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
  });

  test('a search is loading, not without matches', async () => {
    await renderDownloadingApp('/search');

    await enterQuery('10255');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});
