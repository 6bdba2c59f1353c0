import { type Href, router, useNavigation } from 'expo-router';
import { useMemo } from 'react';

import { runAfterSheetDismissal } from './sheetDismissal';

interface GuardedRouter {
  push: (href: Href) => void;
  navigate: (href: Href) => void;
  replace: (href: Href) => void;
  dismissTo: (href: Href) => void;
  /** Leaves the screen. A screen that a link opened has no history, so it leaves to Today. */
  back: () => void;
}

function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * Navigates only while the calling screen is focused. That ignores the second tap of a double tap,
 * and the end of a save that resolves after the user has left its form.
 */
export function useGuardedRouter(): GuardedRouter {
  const navigation = useNavigation();
  return useMemo(() => {
    function runIfFocused(action: () => void): void {
      if (navigation.isFocused()) runAfterSheetDismissal(action);
    }
    return {
      push: (href) => runIfFocused(() => router.push(href)),
      navigate: (href) => runIfFocused(() => router.navigate(href)),
      replace: (href) => runIfFocused(() => router.replace(href)),
      dismissTo: (href) => runIfFocused(() => router.dismissTo(href)),
      back: () => runIfFocused(navigateBack),
    };
  }, [navigation]);
}
