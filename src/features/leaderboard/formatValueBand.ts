import { BAND_THRESHOLDS_USD_CENTS } from '@/domain/achievements/leaderboard';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/format';

/** "Under $100", "$100 to $500" or "$100,000 or more". */
export function formatValueBand(valueBand: number): string {
  const thresholds = BAND_THRESHOLDS_USD_CENTS.map((cents) =>
    formatMoney(cents, 'USD', { isRounded: true }),
  );
  const min = thresholds[valueBand - 1] ?? '';
  const max = thresholds[valueBand] ?? '';
  if (!min) return i18n.t('leaderboard.band.lowest', { max });
  if (!max) return i18n.t('leaderboard.band.highest', { min });
  return i18n.t('leaderboard.band.between', { min, max });
}
