import type { TextRecognizer } from './types';

export const deviceTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    // Importing the package loads its native module, which only box scanning needs.
    const { extractTextFromImage } = await import('expo-text-extractor');
    const blocks = await extractTextFromImage(imageUri);
    // iOS returns single lines; Android returns blocks of lines.
    return blocks.flatMap((block) => block.split('\n'));
  },
};
