import { showToast } from '@/components/ui/Toast';
import type { Notifier } from '@/services/types';

import { readState, writeState } from './storage';

const tapListeners = new Set<(url: string) => void>();

/** A well-formed token that belongs to no device. */
export async function getStandInPushToken(): Promise<string> {
  return 'ExponentPushToken[development]';
}

/** Shows each notification as a toast, whose action stands in for the tap. */
export const toastNotifier: Notifier = {
  isPushConfigured: true,
  getPushToken: getStandInPushToken,

  async getPermission() {
    return readState('notificationPermission');
  },

  async requestPermission() {
    if (readState('notificationPermission') === 'denied') return 'denied';
    writeState('notificationPermission', 'granted');
    return 'granted';
  },

  async showNotification({ title, body, url }) {
    showToast({
      message: `${title}\n${body}`,
      action: { label: 'Open', onPress: () => tapListeners.forEach((listener) => listener(url)) },
    });
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
