import { performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from './haptics';

jest.mock('expo-haptics');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['success', 30, 'confirm'],
  ['error', 30, 'reject'],
  ['success', 29, 'long-press'],
  ['selection', 24, 'clock-tick'],
] as const)('%s on Android API level %i plays %s', (haptic, apiLevel, expectedEffect) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  playHaptic(haptic);

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedEffect);
});
