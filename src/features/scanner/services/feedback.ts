import { announceMessage } from '@/components/ui/announcements';
import { showToast } from '@/components/ui/Toast';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { createShelfEntry } from '@/domain/scanning/shelf';
import { i18n } from '@/i18n';
import type { Runtime } from '@/runtime/runtime';
import { playHaptic } from '@/services/haptics';

import { isShelfActive, showResult, useScannerStore } from '../scannerStore';
import type { ScanResult } from '../scanResult';
import { addToShelf } from './editShelf';

/** Opens the sheet for `result`, with one haptic. */
export function announceResult(result: ScanResult): void {
  const isMatch = result.type !== 'notFound' && result.type !== 'failure';
  playHaptic(isMatch ? 'success' : 'warning');
  showResult(result);
}

export function reportSaveFailure(): void {
  showToast({ message: i18n.t('terms.saveFailed') });
}

/** Puts `sets` on the shelf, with one haptic if any is new and a toast if none is. Never rejects. */
export async function collectSets(runtime: Runtime, sets: CatalogSet[]): Promise<void> {
  const entries = sets.map((set) => createShelfEntry(set.refId));
  try {
    const addedCount = await addToShelf(runtime, entries);
    if (addedCount === 0) return showToast({ message: i18n.t('scanner.shelf.nothingNew') });
    playHaptic('success');
    announceMessage(sets.map((set) => set.name).join(', '));
  } catch {
    reportSaveFailure();
  }
}

/** Opens the verdict of a set that the user chose. During a shelf scan it joins the shelf too. */
export function chooseSet(runtime: Runtime, set: CatalogSet): void {
  showResult({ type: 'set', set });
  if (isShelfActive(useScannerStore.getState())) void collectSets(runtime, [set]);
}
