import { type BoxCandidate, selectBoxMatch, selectShelfSets } from '@/domain/scanning/boxMatch';
import type { Runtime } from '@/runtime/runtime';

import { isShelfActive, showResult, useScannerStore } from '../scannerStore';
import type { ScanResult } from '../scanResult';
import { announceResult, collectSets } from './feedback';
import { matchBoxText } from './matchBoxText';

const { getState, setState } = useScannerStore;

function toBoxResult(candidates: BoxCandidate[]): ScanResult {
  const { sets, isCertain } = selectBoxMatch(candidates);
  const [set] = sets;
  if (!set) return { type: 'notFound', cause: 'unknownBox' };
  return isCertain ? { type: 'set', set } : { type: 'choice', cause: 'uncertainBox', sets };
}

async function announceCandidates(runtime: Runtime, candidates: BoxCandidate[]): Promise<void> {
  const { sets, uncertainSets } = selectShelfSets(candidates);
  if (!isShelfActive(getState()) || sets.length === 0)
    return announceResult(toBoxResult(candidates));
  await collectSets(runtime, sets);
  if (uncertainSets.length > 0) {
    showResult({ type: 'choice', cause: 'uncertainBox', sets: uncertainSets });
  }
}

async function recognizeAndDeletePhoto({ services }: Runtime, photoUri: string): Promise<string[]> {
  try {
    return await services.textRecognizer.recognizeText(photoUri);
  } finally {
    services.files.deleteFile(photoUri);
  }
}

/** Matches the text of a photo. `takePhoto` resolves to the photo's URI. Never rejects. */
export async function scanPhoto(runtime: Runtime, takePhoto: () => Promise<string>): Promise<void> {
  if (getState().pendingPhotoId !== null) return;
  const photoId = runtime.services.createId();
  setState({ pendingPhotoId: photoId });

  const candidates = await takePhoto()
    .then((photoUri) => recognizeAndDeletePhoto(runtime, photoUri))
    .then((lines) => matchBoxText(runtime, lines))
    .catch(() => null);
  const isCancelled = getState().pendingPhotoId !== photoId;
  if (isCancelled) return;

  setState({ pendingPhotoId: null });
  if (candidates) await announceCandidates(runtime, candidates);
  else announceResult({ type: 'failure', cause: 'photo' });
}
