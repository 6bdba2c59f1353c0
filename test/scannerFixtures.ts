import type { ApiSchemas } from '@/api/types';

import { buildSetListing } from './factories';

export const ASSEMBLY_SQUARE_BARCODE = '5702015865272';
export const FALCON_BARCODE = '5702015869935';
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
