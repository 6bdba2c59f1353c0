import type { ImportSite } from '@/domain/collection/importSite';
import type { Runtime } from '@/runtime/runtime';

import { mapSheets } from '../mapping/mapSheets';
import { assertFileSize } from '../readers/errors';
import { readSheets } from '../readers/readSheets';
import type { SheetMapping } from '../readers/sheetMapping';

export interface PickedImport {
  /** Distinguishes two picks of files with the same name. */
  id: string;
  /** Incremented with every change of `mappings`. */
  revision: number;
  fileName: string;
  mappings: SheetMapping[];
}

/** Resolves to null if the user cancels. Rejects with `ImportFileError` for a refused file. */
export async function pickImportFile(
  { services }: Runtime,
  site: ImportSite,
): Promise<PickedImport | null> {
  const pickedFile = await services.files.pickFile();
  if (pickedFile === null) return null;
  assertFileSize(pickedFile.byteCount);
  const mappings = mapSheets(await readSheets(await pickedFile.readBytes()), site, pickedFile.name);
  return { id: services.createId(), revision: 0, fileName: pickedFile.name, mappings };
}

export function replaceMappings(
  pickedImport: PickedImport,
  mappings: SheetMapping[],
): PickedImport {
  return { ...pickedImport, revision: pickedImport.revision + 1, mappings };
}
