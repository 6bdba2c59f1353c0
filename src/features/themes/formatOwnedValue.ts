import type { Currency } from '@/domain/money/money';
import { sumHoldings, type ValuedHolding } from '@/domain/portfolio/portfolio';
import { formatValue } from '@/features/portfolio/holdingLabels';

/** The sum of the known values, or "No price yet" if there are copies and none has a value. */
export function formatOwnedValue(holdings: ValuedHolding[], currency: Currency): string {
  const { valueCents, copyCount, unpricedCount } = sumHoldings(holdings);
  return formatValue(copyCount > 0 && unpricedCount === copyCount ? null : valueCents, currency);
}
