import { countDaysBetween, type CalendarDate } from '@/domain/calendar/dates';
import type { CatalogSet } from '@/domain/catalog/catalog';
import type { PriceGain } from '@/domain/catalog/highlights';
import { isLivePrice, type UnitPrice } from '@/domain/catalog/prices';
import type { Cents, Currency } from '@/domain/money/money';
import { isRoundable } from '@/domain/valuation/rounding';
import { i18n } from '@/i18n';
import { formatDate, formatMoney, formatPercentChange } from '@/i18n/format';

const DAYS_PER_WEEK = 7;
const MAX_RECENT_PERIOD_DAYS = 90;

/** "Live price", "Last price, 22 Feb 2025", "Estimated" or "No price yet". */
export function formatPriceStatus(price: UnitPrice | null, today: CalendarDate): string {
  if (!price) return i18n.t('terms.noPrice');
  if (price.isEstimated || !price.date) return i18n.t('terms.estimated');
  if (isLivePrice(price, today)) return i18n.t('terms.livePrice');
  return i18n.t('terms.lastPrice', { date: formatDate(price.date) });
}

/** A short `formatPriceStatus`: "Feb 2025" for an outdated price, and undefined for a live one. */
export function formatPriceMarker(
  price: UnitPrice | null,
  today: CalendarDate,
): string | undefined {
  if (!price?.date || price.isEstimated) return formatPriceStatus(price, today);
  return isLivePrice(price, today) ? undefined : formatDate(price.date, 'monthYear');
}

/** The status of the set's new price, such as "Retail" or "Estimated"; null for a live price. */
export function formatPriceNote(
  set: CatalogSet,
  price: UnitPrice | null,
  today: CalendarDate,
): string | null {
  if (price && isLivePrice(price, today)) return null;
  if (price && set.prices.new?.basis === 'retail') return i18n.t('terms.retail');
  return formatPriceStatus(price, today);
}

/** "$312", or "$5.48" for an amount that is too small to round. */
export function formatPrediction(cents: Cents, currency: Currency): string {
  return formatMoney(cents, currency, { isRounded: isRoundable(cents) });
}

/** "Retired Dec 2023", or the bare status if its date is unknown. */
export function formatSetStatus({ status, launchDate, exitDate }: CatalogSet): string | null {
  if (status === null) return null;
  const date = status === 'upcoming' ? launchDate : exitDate;
  if (status === 'available' || !date) return i18n.t(`terms.status.${status}`);
  return i18n.t(`catalog.detail.datedStatus.${status}`, { date: formatDate(date, 'monthYear') });
}

/** "May 2024 to Feb 2025"; null for the week up to now. */
export function formatGainPeriod(
  { startDate, endDate }: PriceGain,
  today: CalendarDate,
): string | null {
  const startAgeDays = countDaysBetween(startDate, today);
  // The device's day can be one ahead of the server's.
  if (startAgeDays <= DAYS_PER_WEEK + 1) return null;

  const style = startAgeDays <= MAX_RECENT_PERIOD_DAYS ? 'dayMonth' : 'monthYear';
  return i18n.t('catalog.gain.period', {
    start: formatDate(startDate, style),
    end: formatDate(endDate, style),
  });
}

/** "+6.2% this week", or the gain with its own period if that is not the week up to now. */
export function formatGain(gain: PriceGain, today: CalendarDate): string {
  const change = formatPercentChange(gain.percent);
  const period = formatGainPeriod(gain, today);
  return period === null
    ? i18n.t('catalog.gain.thisWeek', { change })
    : i18n.t('catalog.gain.overPeriod', { change, period });
}
