import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { CatalogSet } from '@/domain/catalog';

import { addToShelf, showResult } from '../scannerStore';
import type { ScanResult } from '../scanResult';

/** Opens the sheet for `result`, with one haptic. */
export function announceResult(result: ScanResult): void {
  const isMatch = result.type !== 'notFound' && result.type !== 'failure';
  void notificationAsync(
    isMatch ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
  );
  showResult(result);
}

/** Puts `sets` on the shelf, with one haptic if any is new. Returns how many were new. */
export function collectSets(sets: CatalogSet[]): number {
  const addedCount = addToShelf(sets.map((set) => set.refId));
  if (addedCount > 0) {
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(sets.map((set) => set.name).join(', '));
  }
  return addedCount;
}
