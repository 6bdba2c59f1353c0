import type { BagCode, CatalogItem, CatalogSet } from '@/domain/catalog/catalog';

type NotFoundCause =
  | 'unknownBarcode'
  | 'invalidBarcode'
  | 'unknownBag'
  | 'unsupportedCode'
  | 'unknownBox'
  | 'serverUnreachable';

export type ScanResult =
  | { type: 'set'; set: CatalogSet }
  /** `pack` is the unopened product, or null if the barcode is filed under another entry. */
  | {
      type: 'series';
      seriesNumber: string;
      name: string;
      pack: CatalogSet | null;
      hasBagCodes: boolean;
    }
  | { type: 'choice'; cause: 'sharedBarcode' | 'uncertainBox'; sets: CatalogSet[] }
  /** `item` is the bag's only figure, otherwise its set; null if the catalog lacks both. */
  | {
      type: 'bag';
      bagCode: BagCode;
      name: string;
      item: CatalogItem | null;
      seriesNumber: string | null;
    }
  /** The cache lacks the code, and the server has yet to answer. */
  | { type: 'pending' }
  | { type: 'notFound'; cause: NotFoundCause; digits?: string }
  | { type: 'failure'; cause: 'photo' | 'storage' };

export type ScanResultOf<Type extends ScanResult['type']> = Extract<ScanResult, { type: Type }>;
