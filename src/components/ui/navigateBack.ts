import { router } from 'expo-router';

/** Leaves the current screen. One opened by a link has no history, so it leaves to Today. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
