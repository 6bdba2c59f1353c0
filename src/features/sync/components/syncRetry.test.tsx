import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { saveSettings } from '@/runtime/saveSettings';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';

const GAIN = { percent: 12, startDate: '2027-01-01', endDate: '2027-01-08' };
const LIST_RESPONSE = { status: 200, body: { setNumbers: ['10255'], gains: { 10255: GAIN } } };

/** An onboarded app without a catalog, whose server holds three pages. */
async function createUnsyncedApp() {
  const app = await createTestApp({ isFreshInstall: true });
  app.server.publish({ sets: [buildSetListing({ setNumber: '75192', name: 'Falcon' })] });
  await saveSettings(app.runtime, { isOnboarded: true });
  return app;
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function hasCatalog({ runtime }: TestApp) {
  return runtime.syncStore.getState().version !== null;
}

function reportConnection(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  act(() => listener?.({ isConnected } as NetInfoState));
}

it('resumes an interrupted first download from the failed page, without user action', async () => {
  const app = await createUnsyncedApp();
  let isPageLost = true;
  app.server.addHandler(({ params }) =>
    isPageLost && params.cursor === '1' ? 'noResponse' : undefined,
  );
  await renderApp(app);
  isPageLost = false;
  app.server.requests = [];

  await advanceTime(2000);

  const pageRequests = app.server.requests.filter(({ path }) => path === '/catalog');
  expect(pageRequests.map(({ params }) => params.cursor)).toEqual(['1', '2']);
  expect(hasCatalog(app)).toBe(true);
});

it('retries if the connection returns while a request is timing out', async () => {
  const app = await createUnsyncedApp();
  const timeouts = [10_000, 10_000];
  app.server.addHandler(() => {
    const timeoutMs = timeouts.pop();
    if (timeoutMs) return new Promise((resolve) => setTimeout(resolve, timeoutMs, 'noResponse'));
  });
  await renderApp(app);
  reportConnection(false);
  reportConnection(true);

  await advanceTime(20_000);
  await advanceTime(2000);

  expect(hasCatalog(app)).toBe(true);
});

it('shows Retry as busy during the sync', async () => {
  const app = await createTestApp();
  app.server.setResponse('GET /catalog', 'noResponse');
  await renderApp(app);
  app.server.addHandler(() => new Promise(() => undefined));

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeBusy();
});

it('explains a search without a catalog', async () => {
  const app = await createUnsyncedApp();
  app.server.isReachable = false;
  await renderApp(app, '/search');

  await fillField('Name, number or theme', 'falcon');

  expect(screen.getByText('The catalogue hasn’t downloaded yet')).toBeOnTheScreen();
});

describe('if only the gainers request fails in a first sync', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await createUnsyncedApp();
    app.server.setResponse('GET /discover/new', LIST_RESPONSE);
    app.server.setResponse('GET /discover/gainers', { status: 500 });
    app.server.setResponse('GET /set-of-day', {
      status: 200,
      body: { date: '2027-01-08', setNumber: '75192', gain: GAIN },
    });
  });

  it('shows the other lists', async () => {
    await renderApp(app, '/discover');

    expect(screen.getByText('Assembly Square')).toBeOnTheScreen();
  });

  it('shows the Set of the Day', async () => {
    await renderApp(app);

    expect(screen.getByText('Falcon')).toBeOnTheScreen();
  });

  it('shows an error state for the gainers', async () => {
    await renderApp(app, '/discover');

    await pressControl('tab', 'Fastest gainers');

    expect(screen.getByText('This list couldn’t be downloaded')).toBeOnTheScreen();
  });

  it('requests the gainers again without user action', async () => {
    await renderApp(app, '/discover');
    await pressControl('tab', 'Fastest gainers');
    app.server.setResponse('GET /discover/gainers', LIST_RESPONSE);

    await advanceTime(2000);

    expect(await screen.findByText('Assembly Square')).toBeOnTheScreen();
  });
});
