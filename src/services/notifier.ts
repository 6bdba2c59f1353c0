import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import { isPushConfigured } from './buildConfig';
import type { LocalNotification, Notifier, PermissionState } from './types';

const PRICE_ALERTS_CHANNEL_ID = 'price-alerts';
/** The server names this channel in its push messages. */
const NEW_SETS_CHANNEL_ID = 'new-sets';
/** One leading slash: a second slash or a backslash would start a host name. */
const IN_APP_PATH_PATTERN = /^\/(?![/\\])\S*$/;

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PRICE_ALERTS_CHANNEL_ID, {
    name: i18n.t('notificationChannels.priceAlerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(NEW_SETS_CHANNEL_ID, {
    name: i18n.t('notificationChannels.newSets'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** `status` is not used, because Android reports "denied" while it can still show the prompt. */
function toPermissionState(response: Notifications.NotificationPermissionsStatus): PermissionState {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<PermissionState> {
  return toPermissionState(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionState> {
  await createChannels();
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

async function showNotification({ title, body, url }: LocalNotification): Promise<void> {
  // Android 12 and earlier grant the permission without a request.
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { url }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: PRICE_ALERTS_CHANNEL_ID } : null,
  });
}

async function getPushToken(): Promise<string> {
  await createChannels();
  return (await Notifications.getExpoPushTokenAsync()).data;
}

function subscribeToTaps(listener: (url: string) => void): () => void {
  let reportedId: string | undefined;

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap as the one that launched the app.
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = notification.request;
    // The launching tap can arrive both as the last response and as an event.
    if (identifier === reportedId) return;
    reportedId = identifier;
    const url = content.data?.url;
    if (typeof url === 'string' && IN_APP_PATH_PATTERN.test(url)) listener(url);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    showNotification,
    isPushConfigured: isPushConfigured(),
    getPushToken,
    subscribeToTaps,
  };
}
