import type { ImportSite } from '@/domain/collection/importSite';
import type { Runtime } from '@/runtime/runtime';

import { assertFileSize } from '../readers/errors';
import { readImportFile } from '../readers/readImportFile';
import type { ImportFile } from '../readers/types';

export interface PickedImport {
  /** Distinguishes two picks of files with the same name. */
  id: string;
  fileName: string;
  file: ImportFile;
}

/** Resolves to null if the user cancels. Rejects with `ImportFileError` for a refused file. */
export async function pickImportFile(
  { services }: Runtime,
  site: ImportSite,
): Promise<PickedImport | null> {
  const pickedFile = await services.files.pickFile();
  if (pickedFile === null) return null;
  assertFileSize(pickedFile.byteCount);
  const file = readImportFile(await pickedFile.readBytes(), site);
  return { id: services.createId(), fileName: pickedFile.name, file };
}
