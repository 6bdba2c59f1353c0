import type { CatalogSet, PriceType } from '@/domain/catalog/catalog';
import type { Cents } from '@/domain/money/money';
import { type BuyAdvice, getBuyAdvice } from '@/domain/valuation/buyAdvice';
import { useExchange } from '@/runtime/useExchange';
import { useSetting } from '@/runtime/useSetting';

/** Judges `shelfCents`, or else the market price, with the user's selling fee. */
export function useBuyAdvice(
  set: CatalogSet,
  shelfCents: Cents | null = null,
  priceType: PriceType = 'new',
): BuyAdvice {
  const feePercent = useSetting('sellingFeePercent');
  return getBuyAdvice(set, useExchange(), { priceType, feePercent }, shelfCents);
}
