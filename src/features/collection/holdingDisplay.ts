import type { Href } from 'expo-router';

import {
  getForecastPercent,
  type SortContext,
  type SortKey,
} from '@/domain/collection/holdingList';
import type { Currency } from '@/domain/money/money';
import { getAnnualReturn } from '@/domain/portfolio/annualReturn';
import type { Holding, ValuedHolding } from '@/domain/portfolio/portfolio';
import { formatProfit, formatValue, getValueMarker } from '@/features/portfolio/holdingLabels';
import { i18n } from '@/i18n';
import { formatDate, formatPercentChange } from '@/i18n/format';
import { getEditItemHref, getItemPath, getSellItemHref } from '@/runtime/navigation/routes';
import { getChangeTone, type Tone } from '@/theme';

export interface DisplayContext extends SortContext {
  sortKey: SortKey;
  currency: Currency;
  /** The marker of a record without a catalog entry. */
  missingItemLabel: string;
}

/** The props that `HoldingRow` and `HoldingTile` share. */
export interface HoldingViewProps {
  holding: ValuedHolding;
  context: DisplayContext;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (id: string) => void;
}

type Metric = { change?: string; changeTone?: Tone };

function getProfitMetric(
  { profitCents, costCents }: ValuedHolding,
  { currency }: DisplayContext,
): Metric {
  if (costCents === null) return { change: i18n.t('collection.metric.noPricePaid') };
  if (profitCents === null) return {};
  return { change: formatProfit(profitCents, currency), changeTone: getChangeTone(profitCents) };
}

/** An import rarely has prices paid, so the piece count replaces an unknown profit. */
function getDefaultMetric(holding: ValuedHolding, context: DisplayContext): Metric {
  const { catalogItem, profitCents } = holding;
  if (profitCents !== null) return getProfitMetric(holding, context);
  const count = catalogItem?.kind === 'set' ? catalogItem.pieces : 0;
  return count > 0 ? { change: i18n.t('collection.metric.pieces', { count }) } : {};
}

function getYearlyReturnMetric(holding: ValuedHolding, { today }: DisplayContext): Metric {
  const annualReturn = getAnnualReturn([holding], today);
  if (annualReturn.status === 'tooRecent') return { change: i18n.t('collection.metric.tooRecent') };
  if (annualReturn.status !== 'known') return {};
  const { percent } = annualReturn;
  return {
    change: i18n.t('collection.metric.yearlyReturn', { change: formatPercentChange(percent) }),
    changeTone: getChangeTone(percent),
  };
}

function getForecastMetric(holding: ValuedHolding, context: DisplayContext): Metric {
  const percent = getForecastPercent(holding, context);
  if (percent === null) return { change: i18n.t('collection.metric.noForecast') };
  return {
    change: i18n.t('collection.metric.forecast', { change: formatPercentChange(percent) }),
    changeTone: getChangeTone(percent),
  };
}

function getDateMetric({ ownedItem }: ValuedHolding): Metric {
  const date = ownedItem.sale?.date ?? ownedItem.purchaseDate;
  return { change: date ? formatDate(date) : i18n.t('collection.metric.noDate') };
}

const METRIC_GETTERS: Record<SortKey, (holding: ValuedHolding, context: DisplayContext) => Metric> =
  {
    value: getDefaultMetric,
    gain: getProfitMetric,
    yearlyReturn: getYearlyReturnMetric,
    forecast: getForecastMetric,
    name: getDefaultMetric,
    date: getDateMetric,
  };

/** The value of a row or tile, and beside it the metric that the list is sorted by. */
export function getAmountProps(
  holding: ValuedHolding,
  context: DisplayContext,
): Metric & { value: string; valueTone: Tone } {
  return {
    value: formatValue(holding.valueCents, context.currency),
    valueTone: holding.valueCents === null ? 'secondary' : 'primary',
    ...METRIC_GETTERS[context.sortKey](holding, context),
  };
}

/** The highest-priority marker that applies to the holding's value. */
export function findMarker(
  holding: ValuedHolding,
  { missingItemLabel }: DisplayContext,
): string | undefined {
  const { ownedItem, catalogItem } = holding;
  const valueMarker = getValueMarker(holding);
  if (valueMarker || ownedItem.sale) return valueMarker;
  if (!catalogItem) return missingItemLabel;
  return catalogItem.isWithdrawn ? i18n.t('collection.withdrawn') : undefined;
}

export function getHoldingHref({ ownedItem, catalogItem }: Holding): Href {
  if (ownedItem.sale) return getSellItemHref(ownedItem.id);
  return catalogItem ? getItemPath(catalogItem) : getEditItemHref(ownedItem.id);
}
