import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import type { PermissionState } from '@/services/types';
import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { seedWishlists } from '@test/seedWishlists';
import { pressButton, setSwitch } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

describe('a notification tap', () => {
  it('opens the item from a cold start', async () => {
    const app = await createTestApp();
    app.services.notifier.launchUrl = '/set/10255';

    await renderApp(app);

    expect(screen.getByRole('header', { name: 'Assembly Square' })).toBeOnTheScreen();
  });

  it('closes an open modal, so that Back leads to Today', async () => {
    const app = await createTestApp();
    await renderApp(app, '/item/add?kind=set&refId=10255');

    act(() => app.services.notifier.tapNotification({ title: '', body: '', url: '/set/10255' }));
    await waitUntilIdle();
    await pressButton('Back');

    expect(screen.getByRole('header', { name: 'Today' })).toBeOnTheScreen();
  });
});

test('with the permission denied, an alert appears on Today only', async () => {
  const app = await createTestApp({ sets: [buildSetListing({ newPrice: 95 })] });
  app.services.notifier.permission = 'denied';
  await seedWishlists(app, { Birthday: [{}] });

  await renderApp(app);

  expect(screen.getByText('Assembly Square hit your target')).toBeOnTheScreen();
  expect(app.services.notifier.shownNotifications).toEqual([]);
});

describe('Settings', () => {
  async function turnOnNewSets(promptAnswer: PermissionState) {
    const app = await createTestApp();
    app.services.notifier.promptAnswer = promptAnswer;
    app.server.setResponse('POST /push-tokens', { status: 204 });
    await renderApp(app, '/settings');
    await setSwitch('New sets', true);
    return app;
  }

  it('registers the token once when new-set notices are turned on', async () => {
    const { server } = await turnOnNewSets('granted');

    expect(server.requests.filter(({ path }) => path === '/push-tokens')).toHaveLength(1);
  });

  it('leaves new-set notices off if the permission is denied', async () => {
    const { runtime } = await turnOnNewSets('denied');

    expect(runtime.settingsStore.getState().notifyNewSets).toBe(false);
    expect(screen.getByText(/^Allow notifications for Studbook/)).toBeOnTheScreen();
  });

  it('opens the system settings once the permission is denied', async () => {
    await turnOnNewSets('denied');

    await pressButton(/Wishlist alerts/);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

it('hides the new-set switch in a build without push credentials', async () => {
  const app = await createTestApp();
  app.services.notifier.isPushConfigured = false;

  await renderApp(app, '/settings');

  expect(screen.getByText('Wishlist alerts')).toBeOnTheScreen();
  expect(screen.queryByText('New sets')).toBeNull();
});
