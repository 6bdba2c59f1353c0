import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Files, PickedFile } from './types';

/** Matches shared files, and the directories of expo-document-picker and expo-print. */
const CACHED_DOCUMENT_PATTERN = /^(studbook-.+|DocumentPicker|Print)$/;
/** In pixels. It prints at about 300 dots per inch in a report's row. */
const THUMBNAIL_SIZE = 128;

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

  async shareFile({ name, mimeType, content }) {
    const file = createCacheFile(name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ name, html, paper: { width, height, margin } }) {
    // Only iOS reads `margins`. Android takes them from the document's `@page` rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const file = new File(Paths.cache, name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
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

  deleteCachedDocuments() {
    for (const entry of Paths.cache.list()) {
      if (CACHED_DOCUMENT_PATTERN.test(entry.name)) entry.delete();
    }
  },

  async encodePhoto(url) {
    const photo = await Image.loadAsync(url, {
      maxWidth: THUMBNAIL_SIZE,
      maxHeight: THUMBNAIL_SIZE,
    });
    const thumbnail = await ImageManipulator.manipulate(photo).renderAsync();
    const { uri, base64 } = await thumbnail.saveAsync({ base64: true, compress: 0.8 });
    new File(uri).delete();
    photo.release();
    thumbnail.release();
    return `data:image/jpeg;base64,${base64}`;
  },

  async encodeFont(assetId) {
    const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
  },
};
