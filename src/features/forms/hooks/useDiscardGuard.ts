import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { runAfterSheetDismissal } from '@/runtime/navigation/sheetDismissal';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Leaves the screen without a confirmation, as after a save. */
  closeForm: () => void;
}

/**
 * While `hasChanges`, intercepts each removal of the screen: the close button, Android's back
 * button and the iOS swipe. Render a `DiscardSheet` with the result.
 */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const router = useGuardedRouter();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosing = useRef(false);

  // The navigator does not intercept the same action twice.
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isClosing.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) runAfterSheetDismissal(() => navigation.dispatch(blockedAction));
    },
    cancelDiscard: () => setBlockedAction(null),
    closeForm: () => {
      isClosing.current = true;
      router.back();
    },
  };
}
