import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';
import { seedWishlists } from '@test/seedWishlists';

import { registerApp } from './registerApp';

// Both need Metro: AppRoot loads the routes through require.context.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('./AppRoot', () => ({}));

test.each([
  ['a reached target', { newPrice: 95 }, 'Assembly Square hit your target'],
  ['a retiring set', { status: 'retiring' }, 'Assembly Square is retiring'],
] as const)(
  'the background task notifies of %s with no screen mounted',
  async (_reason, listing, title) => {
    const app = await createTestApp();
    app.services.notifier.permission = 'granted';
    await seedWishlists(app, { Birthday: [{}] });
    app.server.publish({ sets: [buildSetListing(listing)] });
    // New services start a new runtime, as a launch by the system does.
    registerApp({ ...app.services });
    const [runBackgroundTask] = app.services.registerBackgroundTask.mock.lastCall;

    await runBackgroundTask();

    expect(app.services.notifier.shownNotifications).toMatchObject([{ title, url: '/set/10255' }]);
  },
);
