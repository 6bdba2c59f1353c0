import { announceMessage } from '@/components/ui/announcements';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { playHaptic } from '@/services/haptics';

import { addToShelf, showResult } from '../scannerStore';
import type { ScanResult } from '../scanResult';

/** Opens the sheet for `result`, with one haptic. */
export function announceResult(result: ScanResult): void {
  const isMatch = result.type !== 'notFound' && result.type !== 'failure';
  playHaptic(isMatch ? 'success' : 'warning');
  showResult(result);
}

/** Puts `sets` on the shelf, with one haptic if any is new. Returns how many were new. */
export function collectSets(sets: CatalogSet[]): number {
  const addedCount = addToShelf(sets.map((set) => set.refId));
  if (addedCount > 0) {
    playHaptic('success');
    announceMessage(sets.map((set) => set.name).join(', '));
  }
  return addedCount;
}
