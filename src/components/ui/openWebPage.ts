import { openURL } from 'expo-linking';

import { i18n } from '@/i18n';

import { showToast } from './Toast';

/** Opens `url` in the browser, and reports a failure in a toast. */
export function openWebPage(url: string): void {
  openURL(url).catch(() => showToast({ message: i18n.t('settings.linkFailed') }));
}
