import type { ItemSummary, PriceType } from '@/domain/catalog/catalog';

/** A detail screen opens on the new price, which lists show, unless only a used price exists. */
export function getInitialPriceType({ prices }: ItemSummary): PriceType {
  return !prices.new && prices.used ? 'used' : 'new';
}
