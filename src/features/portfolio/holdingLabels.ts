import type { Stat } from '@/components/ui/StatRow';
import { getDisplayNumber } from '@/domain/catalog/catalog';
import type { SaleStatus } from '@/domain/collection/holdingList';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import type { Cents, Currency } from '@/domain/money/money';
import type { Holding, HoldingTotals, ValuedHolding } from '@/domain/portfolio/portfolio';
import { i18n } from '@/i18n';
import { formatMoney, formatQuantity, joinFacts } from '@/i18n/format';
import { getChangeTone } from '@/theme';

/** `Sealed · ×2` */
export function formatCopies({ condition, quantity }: OwnedItem): string {
  return joinFacts([i18n.t(`terms.condition.${condition}`), formatQuantity(quantity)]);
}

/** `70620 · Sealed · ×2`. The name of a set that the catalog lacks already holds its number. */
export function getHoldingCaption({ ownedItem, catalogItem }: Holding): string {
  return joinFacts([catalogItem && getDisplayNumber(catalogItem), formatCopies(ownedItem)]);
}

/** `2 estimated · 1 with no price yet`, or an empty string if every price is a market price. */
export function formatPriceCounts({
  estimatedCount,
  unpricedCount,
}: Pick<HoldingTotals, 'estimatedCount' | 'unpricedCount'>): string {
  return joinFacts([
    estimatedCount > 0 && i18n.t('collection.totals.estimated', { count: estimatedCount }),
    unpricedCount > 0 && i18n.t('collection.totals.unpriced', { count: unpricedCount }),
  ]);
}

export function formatValue(valueCents: Cents | null, currency: Currency): string {
  return valueCents === null ? i18n.t('terms.noPrice') : formatMoney(valueCents, currency);
}

export function formatProfit(profitCents: Cents | null, currency: Currency): string {
  if (profitCents === null) return i18n.t('collection.profitUnknown');
  return formatMoney(profitCents, currency, { isSigned: true });
}

/** "Your value" or "Estimated"; undefined for a market price and for a sold record. */
export function getValueMarker({ ownedItem, unitPrice }: ValuedHolding): string | undefined {
  if (ownedItem.sale) return undefined;
  if (ownedItem.ownValue) return i18n.t('portfolio.ownValue');
  return unitPrice?.isEstimated ? i18n.t('terms.estimated') : undefined;
}

/** The marker of an amount that sums `holdings`: the first that any of them has. */
export function findTotalMarker(holdings: ValuedHolding[]): string | undefined {
  return holdings.map(getValueMarker).find(Boolean);
}

export function getValueStat(holding: ValuedHolding, currency: Currency): Stat {
  const isSold = holding.ownedItem.sale !== null;
  return {
    label: i18n.t(isSold ? 'collection.value.sold' : 'collection.value.unsold'),
    value: formatValue(holding.valueCents, currency),
    tone: holding.valueCents === null ? 'secondary' : 'primary',
    caption: getValueMarker(holding),
  };
}

export function getProfitStat(
  saleStatus: SaleStatus,
  profitCents: Cents | null,
  currency: Currency,
): Stat {
  return {
    label: i18n.t(`collection.profit.${saleStatus}`),
    value:
      profitCents === null && saleStatus === 'unsold'
        ? i18n.t('common.unknown')
        : formatProfit(profitCents, currency),
    tone: getChangeTone(profitCents),
  };
}
