import type { BagCode, CatalogItem, CatalogSet } from '@/domain/catalog/catalog';

export type NotFoundCause =
  | 'unknownBarcode'
  | 'invalidBarcode'
  | 'unknownBag'
  | 'unsupportedCode'
  | 'unknownBox'
  | 'serverUnreachable';

export type ScanResult =
  /** `isBlindBag` marks the barcode of a series whose bags have their own codes. */
  | { type: 'set'; set: CatalogSet; isBlindBag?: boolean }
  | { type: 'choice'; cause: 'sharedBarcode' | 'uncertainBox'; sets: CatalogSet[] }
  /** `item` is a set if the bag holds a vehicle, and null if the catalog lacks the content. */
  | { type: 'bag'; bagCode: BagCode; item: CatalogItem | null }
  /** The cache lacks the code, and the server has yet to answer. */
  | { type: 'pending' }
  | { type: 'notFound'; cause: NotFoundCause; digits?: string }
  | { type: 'failure'; cause: 'photo' | 'storage' };

export type ScanResultOf<Type extends ScanResult['type']> = Extract<ScanResult, { type: Type }>;
