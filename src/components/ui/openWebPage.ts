import { openURL } from 'expo-linking';

import { i18n } from '@/i18n';

import { showToast } from './Toast';

/** Opens `url` in the browser, and shows `failureMessage` in a toast if that fails. */
export function openWebPage(
  url: string,
  failureMessage: string = i18n.t('settings.linkFailed'),
): void {
  openURL(url).catch(() => showToast({ message: failureMessage }));
}
