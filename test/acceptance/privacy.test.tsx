import { readUserData } from '@/db/repositories/userData';
import { advanceToNextDay } from '@test/advanceToNextDay';
import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';
import { FakeLeaderboard } from '@test/fakes/leaderboard';
import { renderApp } from '@test/renderApp';
import { fillField, openRoute, pressButton, setSwitch } from '@test/userActions';

const OWNED_SET_NUMBER = '10255';
const WISHED_SET_NUMBER = '75192';
const TYPED_VALUES = {
  pricePaid: '137.41',
  note: 'Behind the boiler',
  salePrice: '263.59',
  target: '611.83',
};

async function addTwoCopiesWithNote() {
  await openRoute(`/item/add?kind=set&refId=${OWNED_SET_NUMBER}`);
  await fillField('Price paid', TYPED_VALUES.pricePaid);
  await pressButton('Increase');
  await fillField('Notes', TYPED_VALUES.note);
  await pressButton('Save');
}

async function sellOneCopy() {
  await openRoute(`/set/${OWNED_SET_NUMBER}`);
  await pressButton('Mark sold');
  await fillField(/^Sale price/, TYPED_VALUES.salePrice);
  await pressButton('Mark as sold');
}

async function addWishWithTarget() {
  await openRoute(`/set/${WISHED_SET_NUMBER}`);
  await pressButton('Add to wishlist');
  await fillField('Target price', TYPED_VALUES.target);
  await pressButton('Save');
}

async function joinLeaderboard() {
  await openRoute('/leaderboard');
  await pressButton('Join the leaderboard');
}

async function enableNewSetNotices() {
  await openRoute('/settings');
  await setSwitch('New sets', true);
}

test('a full journey sends no owned or wishlisted set, price or note to the server', async () => {
  const wishedSet = buildSetListing({
    setNumber: WISHED_SET_NUMBER,
    name: 'Millennium Falcon',
    newPrice: 700,
  });
  const app = await createTestApp({
    isFreshInstall: true,
    sets: [buildSetListing({ setNumber: OWNED_SET_NUMBER }), wishedSet],
  });
  const { runtime, server, services } = app;
  const leaderboard = new FakeLeaderboard(server);
  server.setResponse('POST /push-tokens', { status: 204 });

  await renderApp(app);
  await pressButton('Start empty');
  await addTwoCopiesWithNote();
  await sellOneCopy();
  await addWishWithTarget();
  await joinLeaderboard();
  await enableNewSetNotices();
  server.publish({ sets: [{ ...wishedSet, newPrice: 600 }] });
  await advanceToNextDay();

  // Each step took effect, and the refresh of the new day raised the price alert.
  const { ownedItems, wishItems, settings } = await runtime.database.read(readUserData);
  expect(ownedItems).toMatchObject([
    { notes: TYPED_VALUES.note, purchasePrice: { cents: 13_741 }, sale: null },
    { sale: { priceCents: 26_359 } },
  ]);
  expect(wishItems).toMatchObject([{ targetPrice: { cents: 61_183 } }]);
  expect(leaderboard.entries).toHaveLength(1);
  expect(services.notifier.shownNotifications).toHaveLength(1);

  // The list is exhaustive, so any further route, parameter or field fails the test.
  const requestLines = server.requests.map(({ method, path, params, body }) =>
    [method, services.http.getUri({ baseURL: '', url: path, params }), JSON.stringify(body)]
      .join(' ')
      .trim(),
  );
  expect(new Set(requestLines)).toEqual(
    new Set([
      'GET /catalog',
      'GET /catalog?cursor=1',
      'GET /catalog?since=2027-01-08T00:00:00.000Z',
      'GET /catalog?since=2027-01-08T00:00:00.000Z&cursor=1',
      'GET /set-of-day',
      'GET /discover/new',
      'GET /discover/retiring',
      'GET /discover/upcoming',
      'GET /discover/gainers',
      `POST /leaderboard {"anonId":"${settings.anonId}","setCount":1,"valueBand":1}`,
      'GET /leaderboard/bands',
      'POST /push-tokens {"token":"ExponentPushToken[test-device]"}',
    ]),
  );
});
