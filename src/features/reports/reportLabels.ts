import type { CatalogPrice } from '@/domain/catalog/catalog';
import { getPriceType } from '@/domain/collection/ownedItem';
import type { Currency } from '@/domain/money/money';
import type { Holding, HoldingTotals, ValuedHolding } from '@/domain/portfolio/portfolio';
import type { InsuranceReport } from '@/domain/reports/insuranceReport';
import type { SalesTotals } from '@/domain/reports/salesReport';
import type { TaxYear } from '@/domain/reports/taxYear';
import { formatValue, getValueMarker } from '@/features/portfolio/holdingLabels';
import { i18n } from '@/i18n';
import { formatDate, formatMoney } from '@/i18n/format';

/** `2026`, or `2026–27` for a year that spans two calendar years. */
export function formatTaxYear({ firstDate, lastDate }: TaxYear): string {
  const firstYear = firstDate.slice(0, 4);
  return lastDate.startsWith(firstYear) ? firstYear : `${firstYear}–${lastDate.slice(2, 4)}`;
}

export function formatTaxPeriod({ firstDate, lastDate }: TaxYear): string {
  return i18n.t('reports.sales.period', {
    firstDate: formatDate(firstDate),
    lastDate: formatDate(lastDate),
  });
}

/** A sentence for each thing that `totals` exclude or approximate. */
export function listSalesNotes(totals: SalesTotals, currency: Currency): string[] {
  const amount = formatMoney(totals.excludedCents, currency);
  return (['excluded', 'unconverted', 'approximate'] as const).flatMap((name) => {
    const count = totals[`${name}Count`];
    return count > 0 ? i18n.t(`reports.sales.${name}`, { count, amount }) : [];
  });
}

export function getCatalogPrice({ ownedItem, catalogItem }: Holding): CatalogPrice | null {
  return catalogItem?.prices[getPriceType(ownedItem.condition)] ?? null;
}

/** "Your value", "Estimated" or a market's name. Null for a sold or unpriced record. */
export function formatValueSource(holding: ValuedHolding): string | null {
  if (holding.ownedItem.sale || holding.valueCents === null) return null;
  const source = getCatalogPrice(holding)?.source;
  return (
    getValueMarker(holding) ??
    i18n.t(source ? `investor.sources.name.${source}` : 'reports.document.marketPrice')
  );
}

/** "No price yet" if no copy has a value, because that total is unknown and not zero. */
export function formatTotalValue(totals: HoldingTotals, currency: Currency): string {
  const isUnknown = totals.copyCount > 0 && totals.unpricedCount === totals.copyCount;
  return formatValue(isUnknown ? null : totals.valueCents, currency);
}

export function formatLocation(location: string): string {
  return location || i18n.t('portfolio.groups.noLocation');
}

/** What the minimum value leaves out of the report; undefined if nothing. */
export function formatOmission(report: InsuranceReport, currency: Currency): string | undefined {
  const { copyCount, valueCents } = report.omittedTotals;
  if (copyCount === 0) return undefined;
  return i18n.t('reports.insurance.omitted', {
    count: copyCount,
    minimum: formatMoney(report.minimumCents, currency),
    amount: formatMoney(valueCents, currency),
  });
}
