import { type Href, router } from 'expo-router';

import { runAfterSheetDismissal } from './sheetDismissal';

/** Opens `href` from outside any screen, such as from a notification. */
export function openLink(href: Href): void {
  runAfterSheetDismissal(() => {
    // On iOS an open modal would cover the pushed screen.
    if (router.canDismiss()) router.dismissAll();
    router.navigate(href);
  });
}
