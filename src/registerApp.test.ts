import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';
import { seedWishlists } from '@test/seedWishlists';

import { registerApp } from './registerApp';

// Both need Metro: AppRoot loads the routes through require.context.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('./AppRoot', () => ({}));

test('the background task notifies of a reached target with no screen mounted', async () => {
  const app = await createTestApp();
  app.services.notifier.permission = 'granted';
  await seedWishlists(app, { Birthday: [{}] });
  app.server.publish({ sets: [buildSetListing({ newPrice: 95 })] });
  // New services start a new runtime, as a launch by the system does.
  registerApp({ ...app.services });
  const [runBackgroundTask] = app.services.registerBackgroundTask.mock.lastCall;

  await runBackgroundTask();

  expect(app.services.notifier.shownNotifications).toMatchObject([{ url: '/set/10255' }]);
});
