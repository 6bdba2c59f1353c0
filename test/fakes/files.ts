import type { Files, PickedFile, PrintedDocument, SharedFile } from '@/services/types';

export class FakeFiles implements Files {
  sharedFiles: SharedFile[] = [];
  sharedPdfs: PrintedDocument[] = [];
  sharedImageNames: string[] = [];
  deletedUris: string[] = [];
  private pickedFile: PickedFile | null = null;

  /** Sets the file that the picker returns. */
  setPickedFile(name: string, text: string) {
    const bytes = Uint8Array.from(Buffer.from(text));
    this.pickedFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
  }

  async pickFile() {
    return this.pickedFile;
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }

  async sharePdf(document: PrintedDocument) {
    this.sharedPdfs.push(document);
  }

  async shareViewImage(_view: unknown, fileName: string) {
    this.sharedImageNames.push(fileName);
  }

  deleteFile(uri: string) {
    this.deletedUris.push(uri);
  }

  deleteCachedDocuments() {
    this.sharedFiles = [];
    this.sharedPdfs = [];
  }

  async encodePhoto(url: string) {
    return `data:image/jpeg,${url}`;
  }

  async encodeFont() {
    return 'data:font/ttf,';
  }
}
