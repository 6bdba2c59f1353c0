import type { Files, PickedFile, TextFile } from '@/services/types';

export class FakeFiles implements Files {
  sharedFiles: TextFile[] = [];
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

  async shareTextFile(file: TextFile) {
    this.sharedFiles.push(file);
  }

  async shareViewImage(_view: unknown, fileName: string) {
    this.sharedImageNames.push(fileName);
  }

  deleteFile(uri: string) {
    this.deletedUris.push(uri);
  }
}
