import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { createInvestorApp } from '@test/subscription';
import { pressButton } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

async function enterQuery(query) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Name, number/), query);
  await waitUntilIdle();
}

test('a result opens Set Detail', async () => {
  await renderApp(await createTestApp(), '/search');
  await enterQuery('square assembly');

  fireEvent.press(screen.getByText('Assembly Square'));
  await waitUntilIdle();

  expect(screen.getByRole('header', { name: 'Assembly Square' })).toBeOnTheScreen();
});

test('an owned result is marked', async () => {
  await renderApp(await createTestApp({ ownedItems: [buildOwnedItem()] }), '/search');

  await enterQuery('10255');

  expect(screen.getByText('You own 1')).toBeOnTheScreen();
});

test('an outdated price is dated', async () => {
  const sets = [buildSetListing({ newPriceDate: '2025-02-22' })];
  await renderApp(await createTestApp({ sets }), '/search');

  await enterQuery('10255');

  expect(screen.getByText('Feb 2025')).toBeOnTheScreen();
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

test('partial matches are labelled', async () => {
  await renderApp(await createTestApp(), '/search');

  await enterQuery('assembly square sealed');

  expect(screen.getByText(/No exact match/)).toBeOnTheScreen();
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

test('a minifigure inside an owned set is marked', async () => {
  const app = await createTestApp({
    sets: [buildSetListing({ minifigIds: ['fig-014655'], minifigQuantities: [2] })],
    minifigs: [buildMinifigListing()],
    ownedItems: [buildOwnedItem()],
  });
  await renderApp(app, '/search?kind=minifig');

  await enterQuery('detective');

  expect(screen.getByText('You own 2')).toBeOnTheScreen();
});

test('a result has its tier in analyst mode', async () => {
  await renderApp(await createInvestorApp(), '/search');

  await enterQuery('10255');

  expect(screen.getByText('Tier B')).toBeOnTheScreen();
});

test('a result has no tier outside analyst mode', async () => {
  await renderApp(await createTestApp(), '/search');

  await enterQuery('10255');

  expect(screen.getByText('1 set')).toBeOnTheScreen();
  expect(screen.queryByText('Tier B')).toBeNull();
});

test('a truncated list gives the number shown and the number of matches', async () => {
  const sets = Array.from({ length: 103 }, (_, index) =>
    buildSetListing({ setNumber: String(20000 + index) }),
  );
  await renderApp(await createTestApp({ sets }), '/search');

  await enterQuery('assembly');

  expect(screen.getByText(/the best 100 of 103 matches/)).toBeOnTheScreen();
});
