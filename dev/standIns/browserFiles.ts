import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import type { Files } from '@/services/types';

function downloadFile(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

async function fetchDataUri(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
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

  async shareFile({ name, mimeType, content }) {
    downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), name);
  },

  // A page cannot write a PDF file, so this downloads the HTML for the browser to print.
  async sharePdf({ name, html }) {
    downloadFile(URL.createObjectURL(new Blob([html], { type: 'text/html' })), `${name}.html`);
  },

  async shareViewImage(view, fileName) {
    downloadFile(await captureRef(view, { format: 'png', result: 'data-uri' }), fileName);
  },

  // The browser's camera returns a data URI, which has no file.
  deleteFile() {},

  // The browser keeps no copy of a picked or downloaded file.
  deleteCachedDocuments() {},

  encodePhoto: fetchDataUri,

  encodeFont: (assetId) => fetchDataUri(Asset.fromModule(assetId).uri),
};
