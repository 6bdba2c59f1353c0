import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import type { Files } from '@/services/types';

function downloadFile(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** Reads through the browser's File API, and downloads what a phone would share. */
export const browserFiles: Files = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async shareTextFile({ name, mimeType, text }) {
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), name);
  },

  async shareViewImage(view, fileName) {
    downloadFile(await captureRef(view, { format: 'png', result: 'data-uri' }), fileName);
  },

  // The browser's camera returns a data URI, which has no file.
  deleteFile() {},
};
