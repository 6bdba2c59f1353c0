import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

type Haptic = 'selection' | 'success' | 'warning' | 'error';

const IOS_NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

/** `Confirm` and `Reject` exist from this API level, which is Android 11. */
const MIN_OUTCOME_API_LEVEL = 30;

function getAndroidEffect(haptic: Haptic, apiLevel: number): AndroidHaptics {
  if (haptic === 'selection') return AndroidHaptics.Clock_Tick;
  if (apiLevel < MIN_OUTCOME_API_LEVEL) return AndroidHaptics.Long_Press;
  return haptic === 'success' ? AndroidHaptics.Confirm : AndroidHaptics.Reject;
}

export function playHaptic(haptic: Haptic): void {
  if (Platform.OS === 'android') {
    // The cross-platform functions drive the vibration motor, even with touch feedback turned off.
    void performAndroidHapticsAsync(getAndroidEffect(haptic, Platform.Version));
  } else if (haptic === 'selection') {
    void selectionAsync();
  } else {
    void notificationAsync(IOS_NOTIFICATION_TYPES[haptic]);
  }
}
