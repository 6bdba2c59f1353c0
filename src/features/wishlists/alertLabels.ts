import { getUnitPrice } from '@/domain/catalog/prices';
import type { Exchange } from '@/domain/money/exchange';
import type { RetirementAlert, TargetAlert, WishAlert } from '@/domain/wishlists/wishAlerts';
import { i18n } from '@/i18n';
import { formatDate, formatMoney, joinFacts } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import type { LocalNotification } from '@/services/types';

import { formatConverted } from './wishLabels';

function formatTargetBody(alert: TargetAlert, exchange: Exchange): string {
  const { catalogItem, priceType, price, target } = alert;
  const displayPrice = getUnitPrice(catalogItem, priceType, exchange);
  return i18n.t(`wishlists.alert.targetBody.${priceType}`, {
    price: displayPrice
      ? formatMoney(displayPrice.cents, exchange.currency)
      : formatMoney(price.cents, target.currency),
    target: formatConverted(target, exchange),
  });
}

function formatRetirementBody({ catalogItem: { exitDate } }: RetirementAlert): string {
  return exitDate
    ? i18n.t('wishlists.alert.retirementBody.dated', { date: formatDate(exitDate, 'monthYear') })
    : i18n.t('wishlists.alert.retirementBody.undated');
}

/** The text and route of an alert, for its notification and for its banner on Today. */
export function describeAlert(alert: WishAlert, exchange: Exchange): LocalNotification {
  return {
    title: i18n.t(`wishlists.alert.title.${alert.reason}`, { name: alert.catalogItem.name }),
    body:
      alert.reason === 'target' ? formatTargetBody(alert, exchange) : formatRetirementBody(alert),
    url: getItemPath(alert.catalogItem),
  };
}

/** `3 targets hit · 1 set retiring` */
export function formatAlertCounts(alerts: WishAlert[]): string {
  const targetCount = alerts.filter(({ reason }) => reason === 'target').length;
  const retirementCount = alerts.length - targetCount;
  return joinFacts([
    targetCount > 0 && i18n.t('wishlists.totals.reached', { count: targetCount }),
    retirementCount > 0 && i18n.t('wishlists.alert.retirementCount', { count: retirementCount }),
  ]);
}

/** One notification for many alerts. It opens Today, which lists them. */
export function summarizeAlerts(alerts: WishAlert[]): LocalNotification {
  const names = new Set(alerts.map(({ catalogItem }) => catalogItem.name));
  return { title: formatAlertCounts(alerts), body: joinFacts([...names]), url: '/' };
}
