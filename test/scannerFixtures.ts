import type { ApiSchemas } from '@/api/types';
import { storedShelf } from '@/db/repositories/shelf';
import { useScannerStore } from '@/features/scanner/scannerStore';
import type { Runtime } from '@/runtime/runtime';

import { buildSetListing } from './factories';

export const ASSEMBLY_SQUARE_BARCODE = '5702015865272';
export const FALCON_BARCODE = '5702015869935';
export const SERIES_BARCODE = '5702017595573';
export const BAG_TEXT = '6472866 249S3 13960369 025303';

export const ASSEMBLY_SQUARE = buildSetListing({ barcodes: [ASSEMBLY_SQUARE_BARCODE] });
export const FALCON = buildSetListing({
  setNumber: '75192',
  name: 'Millennium Falcon',
  theme: 'Star Wars',
  pieces: 7541,
  barcodes: ['0673419267656', FALCON_BARCODE],
});

export function buildBagCode(
  overrides: Partial<ApiSchemas['BagCode']> = {},
): ApiSchemas['BagCode'] {
  return {
    code: '6472866',
    series: 'Series 25',
    name: 'Film Noir Detective',
    setNumber: '71045',
    figId: 'fig-014655',
    isWithdrawn: false,
    ...overrides,
  };
}

/** An entry of Series 25; by default the one-bag set of `buildBagCode`. */
export function buildSeriesListing(overrides: Parameters<typeof buildSetListing>[0] = {}) {
  return buildSetListing({
    setNumber: '71045',
    name: 'Film Noir Detective',
    category: 'collectible',
    seriesNumber: '71045',
    seriesName: 'Series 25',
    collectibleKind: 'single',
    isCollectibleFigure: true,
    ...overrides,
  });
}

export const SERIES_PACK = buildSeriesListing({
  setNumber: '71045-0',
  name: 'Series 25 - Random Box',
  collectibleKind: 'randomPack',
  isCollectibleFigure: false,
  barcodes: [SERIES_BARCODE],
});

export function resetScannerStore() {
  useScannerStore.setState(useScannerStore.getInitialState());
}

export async function listShelfNumbers({ database }: Runtime) {
  return (await database.read(storedShelf.read)).map((entry) => entry.setNumber);
}
