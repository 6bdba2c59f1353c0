import type { LocalNotification, Notifier, PermissionState } from '@/services/types';

export class FakeNotifier implements Notifier {
  isPushConfigured = true;
  permission: PermissionState = 'undetermined';
  /** The user's answer to the system prompt. */
  promptAnswer: PermissionState = 'granted';
  /** The `url` of the notification that launched the app. */
  launchUrl: string | null = null;
  shownNotifications: LocalNotification[] = [];
  private tapListeners = new Set<(url: string) => void>();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async showNotification(notification: LocalNotification) {
    this.shownNotifications.push(notification);
  }

  async getPushToken() {
    return 'ExponentPushToken[test-device]';
  }

  subscribeToTaps(listener: (url: string) => void) {
    this.tapListeners.add(listener);
    if (this.launchUrl) listener(this.launchUrl);
    return () => void this.tapListeners.delete(listener);
  }

  tapNotification({ url }: LocalNotification) {
    this.tapListeners.forEach((listener) => listener(url));
  }
}
