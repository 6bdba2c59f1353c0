import { type Href, router } from 'expo-router';

/** Opens `href` from outside any screen, such as from a notification or a toast. */
export function openLink(href: Href): void {
  // On iOS an open modal would cover the pushed screen.
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}
