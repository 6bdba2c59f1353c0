import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Files, PickedFile } from './types';

/** The system clears the cache. The receiving app may read the file after the sheet has closed. */
function createCacheFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file;
}

export async function pickDocument(options: {
  copyToCacheDirectory: boolean;
}): Promise<PickedFile | null> {
  // File providers disagree on the MIME types of CSV and XML, so a filter would hide valid files.
  const { assets } = await getDocumentAsync({ ...options, type: '*/*' });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}

export const deviceFiles: Files = {
  pickFile: () => pickDocument({ copyToCacheDirectory: true }),

  async shareTextFile({ name, mimeType, text }) {
    const file = createCacheFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareViewImage(view, fileName) {
    // The temporary file that view-shot can write has a random name.
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    const file = createCacheFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
