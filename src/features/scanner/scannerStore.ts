import { create } from 'zustand';

import type { ScanResult } from './scanResult';

export const SCAN_MODES = ['barcode', 'box', 'bag'] as const;
type ScanMode = (typeof SCAN_MODES)[number];

/** How long a code must be out of view before the camera reads it again. */
const REPEAT_TIMEOUT_MS = 2500;

export interface ScannerState {
  mode: ScanMode;
  isShelfEnabled: boolean;
  /** Null while the result sheet is closed. */
  result: ScanResult | null;
  /** The Verdict sheet's price field; null until it is edited. The sheet unmounts under a form. */
  shelfPriceText: string | null;
  /** True while a code is matched on the device. */
  isMatchingCode: boolean;
  /** The codes of a shelf scan that the server has yet to answer. */
  pendingLookupCount: number;
  /** Identifies the photo that is being taken or read. */
  pendingPhotoId: string | null;
  /** Blind bag mode shows its hint from the first ordinary barcode until the next result. */
  bagHint: 'unseen' | 'visible' | 'dismissed';
  lastCode: string | null;
  /** When the camera last reported each handled code, in epoch milliseconds. */
  seenTimesByCode: Map<string, number>;
}

/** Outlives the screen, so that the scanner reopens in the mode used last. */
export const useScannerStore = create<ScannerState>(() => ({
  mode: 'barcode',
  isShelfEnabled: false,
  result: null,
  shelfPriceText: null,
  isMatchingCode: false,
  pendingLookupCount: 0,
  pendingPhotoId: null,
  bagHint: 'unseen',
  lastCode: null,
  seenTimesByCode: new Map(),
}));

const { getState, setState } = useScannerStore;

export function isShelfActive({ isShelfEnabled, mode }: ScannerState): boolean {
  return isShelfEnabled && mode !== 'bag';
}

/** Discards the result of the pending photo, which allows the next capture. */
export function cancelPhotoScan(): void {
  setState({ pendingPhotoId: null });
}

/** Closes the sheet and lets every code be read again. The mode and the shelf stay. */
export function resetScan(): void {
  cancelPhotoScan();
  setState({ result: null, bagHint: 'unseen', lastCode: null, seenTimesByCode: new Map() });
}

export function selectMode(mode: ScanMode): void {
  resetScan();
  setState({ mode });
}

export function toggleShelf(): void {
  resetScan();
  setState({ isShelfEnabled: !getState().isShelfEnabled });
}

export function showResult(result: ScanResult): void {
  setState(({ bagHint }) => ({
    result,
    shelfPriceText: null,
    bagHint: bagHint === 'visible' ? 'dismissed' : bagHint,
  }));
}

export function dismissResult(): void {
  restartRepeatTimeout();
  setState({ result: null });
}

export function isRepeatedCode(code: string): boolean {
  const seenTime = getState().seenTimesByCode.get(code);
  return seenTime !== undefined && Date.now() - seenTime < REPEAT_TIMEOUT_MS;
}

export function markCodeSeen(code: string): void {
  const seenTimesByCode = new Map(getState().seenTimesByCode).set(code, Date.now());
  setState({ lastCode: code, seenTimesByCode });
}

/** Call when scanning resumes: the last box is probably still in front of the camera. */
export function restartRepeatTimeout(): void {
  const { lastCode } = getState();
  if (lastCode !== null) markCodeSeen(lastCode);
}
