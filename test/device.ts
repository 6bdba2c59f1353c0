import { act } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

export function getLastAnnouncement() {
  return jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.lastCall?.[0];
}

/** Makes the platform Android until mocks are restored. Returns a function that presses Back. */
export function mockAndroidBackButton() {
  const listeners = new Set<BackListener>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  // The newest listener comes first, and the first to return true consumes the press.
  return () =>
    act(
      () =>
        void [...listeners]
          .reverse()
          .some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
    );
}
