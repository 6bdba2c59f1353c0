import type { CalendarDate } from '@/domain/calendar/dates';
import type { ItemSummary, PriceType, SetSummary } from '@/domain/catalog/catalog';
import { getRetailPrice, getUnitPrice, isLivePrice } from '@/domain/catalog/prices';
import type { Exchange } from '@/domain/money/exchange';
import { i18n } from '@/i18n';
import { formatDate, formatMoney, joinFacts } from '@/i18n/format';

function formatRetailPrice(set: SetSummary, exchange: Exchange): string | null {
  const cents = getRetailPrice(set, exchange);
  if (cents === null) return null;
  const isConverted = set.retailPrices[exchange.currency] === undefined;
  return i18n.t(`catalog.price.other.${isConverted ? 'converted' : 'plain'}`, {
    label: i18n.t('terms.retail'),
    amount: formatMoney(cents, exchange.currency),
  });
}

function formatOtherCondition(
  item: ItemSummary,
  shownType: PriceType,
  exchange: Exchange,
  today: CalendarDate,
): string | null {
  const priceType = shownType === 'new' ? 'used' : 'new';
  const price = getUnitPrice(item, priceType, exchange);
  if (!price) return null;

  const values = {
    label: i18n.t(`terms.priceType.${priceType}`),
    amount: formatMoney(price.cents, exchange.currency),
  };
  if (price.isEstimated || price.date === null)
    return i18n.t('catalog.price.other.estimated', values);
  const isDateImplied = isLivePrice(price, today) || price.date === item.prices[shownType]?.date;
  return isDateImplied
    ? i18n.t('catalog.price.other.plain', values)
    : i18n.t('catalog.price.other.dated', { ...values, date: formatDate(price.date, 'monthYear') });
}

/** "Used $205.94 · Retail $299.99": the known prices besides that of `shownType`. */
export function formatOtherPrices(
  item: ItemSummary,
  shownType: PriceType,
  exchange: Exchange,
  today: CalendarDate,
): string {
  return joinFacts([
    formatOtherCondition(item, shownType, exchange, today),
    item.kind === 'set' && formatRetailPrice(item, exchange),
  ]);
}
