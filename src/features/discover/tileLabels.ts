import type { CatalogSet } from '@/domain/catalog';
import type { CalendarDate } from '@/domain/dates';
import { isLivePrice, type UnitPrice } from '@/domain/prices';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { i18n } from '@/i18n';
import { formatDate, joinFacts } from '@/i18n/format';

/** The set's number, then its next date if it has one, otherwise its theme. */
export function getTileCaption({ refId, status, exitDate, launchDate, theme }: CatalogSet): string {
  if (status === 'retiring' && exitDate) {
    return joinFacts([
      refId,
      i18n.t('discover.retiresIn', { month: formatDate(exitDate, 'month') }),
    ]);
  }
  if (status === 'upcoming' && launchDate) {
    return joinFacts([
      refId,
      i18n.t('discover.launchesOn', { date: formatDate(launchDate, 'dayMonth') }),
    ]);
  }
  return joinFacts([refId, theme]);
}

/** What qualifies the set's new price; null for a live one. */
export function getPriceNote(
  set: CatalogSet,
  price: UnitPrice | null,
  today: CalendarDate,
): string | null {
  if (price && isLivePrice(price, today)) return null;
  if (price && set.prices.new?.basis === 'retail') return i18n.t('terms.retail');
  return formatPriceStatus(price, today);
}
