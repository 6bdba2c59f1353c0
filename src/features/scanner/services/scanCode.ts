import { showToast } from '@/components/ui/Toast';
import { storedShelf } from '@/db/repositories/shelf';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { parseProductCode, type ProductCode } from '@/domain/scanning/productCode';
import { i18n } from '@/i18n';
import type { Runtime } from '@/runtime/runtime';
import { playHaptic } from '@/services/haptics';

import {
  isRepeatedCode,
  isShelfActive,
  markCodeSeen,
  showResult,
  useScannerStore,
} from '../scannerStore';
import type { ScanResult } from '../scanResult';
import { announceResult, collectSets } from './feedback';
import { matchCachedCode, matchCodeOnline } from './matchCode';

const { getState, setState } = useScannerStore;

/** Opens the sheet for a scanned or typed `code`. */
export async function lookUpCode(runtime: Runtime, code: ProductCode): Promise<void> {
  setState({ isMatchingCode: true });
  const cachedResult = await matchCachedCode(runtime, code);
  setState({ isMatchingCode: false });
  if (cachedResult) return announceResult(cachedResult);

  const pendingResult: ScanResult = { type: 'pending' };
  showResult(pendingResult);
  const result = await matchCodeOnline(runtime, code);
  // The user can close the sheet, and scan something else, before the server answers.
  if (getState().result === pendingResult) announceResult(result);
}

/** Asks the server without a sheet, so that the camera keeps reading other codes meanwhile. */
async function matchCodeInBackground(runtime: Runtime, code: ProductCode): Promise<ScanResult> {
  setState((state) => ({ pendingLookupCount: state.pendingLookupCount + 1 }));
  const result = await matchCodeOnline(runtime, code);
  setState((state) => ({ pendingLookupCount: state.pendingLookupCount - 1 }));
  return result;
}

async function isAnyOnShelf({ database }: Runtime, sets: CatalogSet[]): Promise<boolean> {
  const entries = await database.read(storedShelf.read).catch(() => []);
  return entries.some(({ setNumber }) => sets.some((set) => set.refId === setNumber));
}

/** Interrupts a shelf scan only for a series, a choice that is still open, or a failure. */
async function collectCode(runtime: Runtime, code: ProductCode): Promise<void> {
  const result =
    (await matchCachedCode(runtime, code)) ?? (await matchCodeInBackground(runtime, code));
  if (result.type === 'set') return collectSets(runtime, [result.set]);
  if (result.type === 'notFound') {
    playHaptic('warning');
    return showToast({ message: i18n.t('scanner.notFound.title') });
  }
  const isAlreadyChosen = result.type === 'choice' && (await isAnyOnShelf(runtime, result.sets));
  if (!isAlreadyChosen) announceResult(result);
}

/** Points to the square code, unless the barcode's series has none. */
async function handleBagBarcode(runtime: Runtime, code: ProductCode): Promise<void> {
  const result = await matchCachedCode(runtime, code);
  if (result?.type === 'series' && !result.hasBagCodes) announceResult(result);
  else setState({ bagHint: 'visible' });
}

/** Handles one code of one camera frame. The camera repeats it for as long as it is in view. */
export async function scanCode(runtime: Runtime, text: string): Promise<void> {
  const state = getState();
  const code = parseProductCode(text);
  // Two boxes with the same figure differ only in the fields after the bag code.
  const codeKey = code?.kind === 'barcode' ? code.digits : text;
  if (isRepeatedCode(codeKey)) return markCodeSeen(codeKey);
  if (state.isMatchingCode || state.result) return;
  markCodeSeen(codeKey);

  if (!code) announceResult({ type: 'notFound', cause: 'unsupportedCode' });
  else if (state.mode === 'bag' && code.kind === 'barcode') await handleBagBarcode(runtime, code);
  else if (isShelfActive(state)) await collectCode(runtime, code);
  else await lookUpCode(runtime, code);
}
