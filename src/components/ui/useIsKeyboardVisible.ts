import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android emits only the `keyboardDid…` events.
const EVENT_PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Whether a software keyboard that opened after mount is still open. */
export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${EVENT_PHASE}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${EVENT_PHASE}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}
