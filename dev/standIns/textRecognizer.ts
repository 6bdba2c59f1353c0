import { showToast } from '@/components/ui/Toast';
import type { TextRecognizer } from '@/services/types';

import { readState } from './storage';

const SAMPLE_BOX_LINES = ['LEGO', 'STAR WARS', '16+', '75192', 'Millennium Falcon', '7541 pcs'];

/** Ignores the photo. */
export const fixedTextRecognizer: TextRecognizer = {
  async recognizeText() {
    const arrangedLines = readState('recognizedLines');
    if (arrangedLines) return arrangedLines;
    showToast({ message: 'This preview cannot read photos, so it uses a sample box.' });
    return SAMPLE_BOX_LINES;
  },
};
