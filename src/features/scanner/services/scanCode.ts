import { showToast } from '@/components/ui/Toast';
import { parseProductCode, type ProductCode } from '@/domain/scanning/productCode';
import { i18n } from '@/i18n';
import type { Runtime } from '@/runtime/runtime';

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

/** Interrupts a shelf scan only for a choice that the user has yet to make, or for a failure. */
async function collectCode(runtime: Runtime, code: ProductCode): Promise<void> {
  const result = (await matchCachedCode(runtime, code)) ?? (await matchCodeOnline(runtime, code));
  const { shelfSetNumbers } = getState();
  const isAlreadyChosen =
    result.type === 'choice' && result.sets.some((set) => shelfSetNumbers.includes(set.refId));

  if (result.type === 'set') collectSets([result.set]);
  else if (result.type === 'notFound') showToast({ message: i18n.t('scanner.notFound.title') });
  else if (!isAlreadyChosen) announceResult(result);
}

/** Handles one code of one camera frame. The camera repeats it for as long as it is in view. */
export async function scanCode(runtime: Runtime, text: string): Promise<void> {
  const state = getState();
  const code = parseProductCode(text);
  const codeKey = code?.digits ?? text;
  if (isRepeatedCode(codeKey)) return markCodeSeen(codeKey);
  if (state.isMatchingCode || state.result) return;
  markCodeSeen(codeKey);

  if (!code) announceResult({ type: 'notFound', cause: 'unsupportedCode' });
  else if (state.mode === 'bag' && code.kind === 'barcode') setState({ bagHint: 'visible' });
  else if (isShelfActive(state)) await collectCode(runtime, code);
  else await lookUpCode(runtime, code);
}
