import { type CalendarDate, countDaysBetween, toCalendarDate } from '@/domain/calendar/dates';
import type { PriceSnapshot } from '@/domain/catalog/catalog';
import type { Currency } from '@/domain/money/money';
import type { Subscription } from '@/domain/user/subscription';
import type { ForecastRange } from '@/domain/valuation/forecast';
import { isRoundable } from '@/domain/valuation/rounding';
import { i18n } from '@/i18n';
import { formatDate, formatMoney, joinFacts } from '@/i18n/format';

/** Cents would overstate a forecast's precision, so only a small range keeps them. */
export function formatRange(
  { lowCents, midCents, highCents }: ForecastRange,
  currency: Currency,
): Record<'low' | 'mid' | 'high', string> {
  const options = { isRounded: isRoundable(midCents) };
  return {
    low: formatMoney(lowCents, currency, options),
    mid: formatMoney(midCents, currency, options),
    high: formatMoney(highCents, currency, options),
  };
}

function formatSnapshotBasis({ source, isAsking, soldCount }: PriceSnapshot): string {
  if (source === 'model') return i18n.t('investor.sources.model');
  if (isAsking) return i18n.t('investor.sources.asking');
  if (soldCount === null) return i18n.t('investor.sources.sold');
  return i18n.t('investor.sources.soldCount', { count: soldCount });
}

function formatSnapshotDate(date: CalendarDate, today: CalendarDate): string {
  const ageDays = countDaysBetween(date, today);
  // The server's day can be one ahead of the device's.
  if (ageDays <= 0) return i18n.t('investor.sources.today');
  return ageDays === 1 ? i18n.t('investor.sources.yesterday') : formatDate(date);
}

/** "41 sold · today" or "Asking prices · 22 Feb 2025". */
export function formatSnapshotCaption(snapshot: PriceSnapshot, today: CalendarDate): string {
  return joinFacts([formatSnapshotBasis(snapshot), formatSnapshotDate(snapshot.date, today)]);
}

export function formatSubscriptionStatus(
  { state, isStale, expiresAt }: Subscription,
  today: CalendarDate,
): string {
  if (isStale) return i18n.t('investor.notice.stale.title');
  if (state === 'none') return i18n.t('investor.settings.offer');
  if (state === 'unverified') return i18n.t('investor.settings.unverified');
  if (state !== 'active') return i18n.t(`investor.notice.${state}.title`);
  const expiryDate = expiresAt && toCalendarDate(new Date(expiresAt));
  if (!expiryDate || expiryDate < today) return i18n.t('investor.settings.active');
  return i18n.t('investor.settings.paidUntil', { date: formatDate(expiryDate) });
}
