import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

function buildResponse(url) {
  return { notification: { request: { identifier: 'first', content: { data: { url } } } } };
}

function setLaunchTap(url) {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(url));
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

function emitTap(url) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(buildResponse(url));
}

function recordTaps() {
  const urls = [];
  createNotifier().subscribeToTaps((url) => urls.push(url));
  return urls;
}

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('the permission is %s when the system reports %j', async (expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().getPermission()).toBe(expected);
});

test('both Android channels exist before the permission prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = [...Notifications.setNotificationChannelAsync.mock.calls];
    return { granted: true };
  });

  await createNotifier().requestPermission();

  expect(channelsAtPrompt).toMatchObject([
    ['price-alerts', { name: 'Price alerts' }],
    ['new-sets', { name: 'New sets' }],
  ]);
});

test.each([
  ['android', { channelId: 'price-alerts' }],
  ['ios', null],
])('a notification on %s has the immediate trigger %j', async (platform, trigger) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotifier().showNotification({ title: 'Title', body: 'Body', url: '/set/10255' });

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([[{ trigger }]]);
});

test('a tap reports its in-app path', () => {
  const urls = recordTaps();

  emitTap('/set/10255');

  expect(urls).toEqual(['/set/10255']);
});

test.each(['https://example.com', '//example.com', '/\\example.com', 'tel:123', 42, undefined])(
  'a tap with the url %p is ignored',
  (url) => {
    const urls = recordTaps();

    emitTap(url);

    expect(urls).toEqual([]);
  },
);

test('the launching tap is reported once when it also arrives as an event', () => {
  setLaunchTap('/discover');
  const urls = recordTaps();

  emitTap('/discover');

  expect(urls).toEqual(['/discover']);
});

test('only the first subscriber receives the launching tap', () => {
  setLaunchTap('/discover');

  expect([recordTaps(), recordTaps()]).toEqual([['/discover'], []]);
});
