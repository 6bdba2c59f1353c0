import type { CalendarDate } from '@/domain/calendar/dates';
import { isLivePrice } from '@/domain/catalog/prices';
import { convertMoney, type Exchange } from '@/domain/money/exchange';
import type { Money } from '@/domain/money/money';
import type { WishAlert } from '@/domain/wishlists/wishTargets';
import { valueWish } from '@/domain/wishlists/wishValues';
import { i18n } from '@/i18n';
import { formatDate, formatMoney, joinFacts } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import type { LocalNotification } from '@/services/types';

/** `money` in the exchange's currency at the latest rate, or unchanged if that rate is missing. */
export function formatConverted(money: Money, exchange: Exchange): string {
  const cents = convertMoney(money, exchange);
  return cents === null
    ? formatMoney(money.cents, money.currency)
    : formatMoney(cents, exchange.currency);
}

export function formatTarget(target: Money | null, exchange: Exchange): string {
  if (!target) return i18n.t('wishlists.target.none');
  return i18n.t('wishlists.target.amount', { amount: formatConverted(target, exchange) });
}

/** The text and route of an alert, for its notification and for its banner on Today. */
export function describeAlert(
  alert: WishAlert,
  exchange: Exchange,
  today: CalendarDate,
): LocalNotification {
  const { catalogItem, wishItem, price, target } = alert;
  const displayPrice = valueWish(alert, exchange).price;
  const priceAge = isLivePrice(price, today) ? 'livePrice' : 'lastPrice';
  const priceText = i18n.t(`wishlists.alert.${priceAge}.${wishItem.priceType}`, {
    price: displayPrice
      ? formatMoney(displayPrice.cents, exchange.currency)
      : formatMoney(price.cents, target.currency),
    date: formatDate(price.date ?? today),
  });
  const targetText = i18n.t('wishlists.alert.target', {
    amount: formatConverted(target, exchange),
  });
  return {
    title: i18n.t('wishlists.alert.title', { name: catalogItem.name }),
    body: joinFacts([priceText, targetText]),
    url: getItemPath(catalogItem),
  };
}

/** One notification for many alerts. It opens Today, which lists them. */
export function summarizeAlerts(alerts: WishAlert[]): LocalNotification {
  return {
    title: i18n.t('wishlists.alert.summary', { count: alerts.length }),
    body: joinFacts(alerts.map(({ catalogItem }) => catalogItem.name)),
    url: '/',
  };
}
