import { deleteAllData } from '@/features/backup/services/replaceUserData';
import { saveSettings } from '@/runtime/saveSettings';
import { createTestApp, type TestApp } from '@test/createTestApp';

import { syncPushToken } from './syncPushToken';

const TOKEN = 'ExponentPushToken[test-device]';
const REGISTRATION = { path: '/push-tokens', body: { token: TOKEN } };
const REMOVAL = { path: '/push-tokens/removal', body: { token: TOKEN } };

async function createSubscribedApp() {
  const app = await createTestApp({ settings: { notifyNewSets: true } });
  app.services.notifier.permission = 'granted';
  app.server.setResponse('POST /push-tokens', { status: 204 });
  app.server.setResponse('POST /push-tokens/removal', { status: 204 });
  app.server.requests = [];
  return app;
}

async function createRegisteredApp() {
  const app = await createSubscribedApp();
  await syncPushToken(app.runtime);
  app.server.requests = [];
  return app;
}

function listRequests({ server }: TestApp) {
  return server.requests.map(({ path, body }) => ({ path, body }));
}

describe('syncPushToken', () => {
  it('registers the token and nothing else', async () => {
    const app = await createSubscribedApp();

    await syncPushToken(app.runtime);

    expect(listRequests(app)).toEqual([REGISTRATION]);
  });

  it('sends nothing if notices were never on', async () => {
    const app = await createSubscribedApp();
    await saveSettings(app.runtime, { notifyNewSets: false });

    await syncPushToken(app.runtime);

    expect(listRequests(app)).toEqual([]);
  });

  it('does not register twice on one day', async () => {
    const app = await createRegisteredApp();

    await syncPushToken(app.runtime);

    expect(listRequests(app)).toEqual([]);
  });

  it('registers again on the next day', async () => {
    const app = await createRegisteredApp();
    jest.setSystemTime(new Date(2027, 0, 9, 12));

    await syncPushToken(app.runtime);

    expect(listRequests(app)).toEqual([REGISTRATION]);
  });

  it('replaces a token that has changed', async () => {
    const app = await createRegisteredApp();
    const token = 'ExponentPushToken[rotated]';
    jest.spyOn(app.services.notifier, 'getPushToken').mockResolvedValue(token);

    await syncPushToken(app.runtime);

    expect(listRequests(app)).toEqual([REMOVAL, { path: '/push-tokens', body: { token } }]);
  });

  it('removes the token once when notices are turned off', async () => {
    const app = await createRegisteredApp();
    await saveSettings(app.runtime, { notifyNewSets: false });

    await Promise.all([syncPushToken(app.runtime), syncPushToken(app.runtime)]);

    expect(listRequests(app)).toEqual([REMOVAL]);
  });

  it('removes the token when the permission is revoked', async () => {
    const app = await createRegisteredApp();
    app.services.notifier.permission = 'denied';

    await syncPushToken(app.runtime);

    expect(listRequests(app)).toEqual([REMOVAL]);
  });

  it('retries a removal that failed', async () => {
    const app = await createRegisteredApp();
    await saveSettings(app.runtime, { notifyNewSets: false });
    app.server.isReachable = false;
    await expect(syncPushToken(app.runtime)).rejects.toThrow('Network Error');
    Object.assign(app.server, { isReachable: true, requests: [] });

    await syncPushToken(app.runtime);

    expect(listRequests(app)).toEqual([REMOVAL]);
  });

  it.each([
    { notifyNewSets: true, expectedRequest: REGISTRATION },
    { notifyNewSets: false, expectedRequest: REMOVAL },
  ])(
    'follows an unanswered registration with $expectedRequest.path if notifyNewSets is $notifyNewSets',
    async ({ notifyNewSets, expectedRequest }) => {
      const app = await createSubscribedApp();
      app.server.isReachable = false;
      await expect(syncPushToken(app.runtime)).rejects.toThrow('Network Error');
      Object.assign(app.server, { isReachable: true, requests: [] });
      await saveSettings(app.runtime, { notifyNewSets });

      await syncPushToken(app.runtime);

      expect(listRequests(app)).toEqual([expectedRequest]);
    },
  );
});

describe('deleteAllData', () => {
  it('removes the registered token', async () => {
    const app = await createRegisteredApp();

    await deleteAllData(app.runtime);
    await jest.advanceTimersByTimeAsync(0);

    expect(listRequests(app)).toEqual([REMOVAL]);
  });
});
