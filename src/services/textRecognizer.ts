import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import type { TextRecognizer } from './types';

/** Applies the EXIF orientation to the pixels, because the iOS recogniser ignores that tag. */
async function saveUprightCopy(imageUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(imageUri);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync();
  // Both hold the decoded photo, about 50 MB, until they are released or garbage-collected.
  context.release();
  image.release();
  return new File(uri);
}

export const deviceTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    // Importing the package loads its native module, which only box scanning needs.
    const { extractTextFromImage } = await import('expo-text-extractor');
    const uprightFile = await saveUprightCopy(imageUri);
    try {
      const blocks = await extractTextFromImage(uprightFile.uri);
      // iOS returns single lines; Android returns blocks of lines.
      return blocks.flatMap((block) => block.split('\n'));
    } finally {
      uprightFile.delete();
    }
  },
};
