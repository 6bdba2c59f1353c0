import { type Cents, toCents } from '../money/money';
import { type Holding, valuePortfolio } from '../portfolio/portfolio';

/** The lowest collection value of each band from 1 to 7. Band 0 is everything below the first. */
export const BAND_THRESHOLDS_USD_CENTS = [100, 500, 1000, 5000, 10_000, 25_000, 100_000].map(
  toCents,
);

/** The server rejects a larger `setCount`. */
const MAX_SET_COUNT = 100_000;

const MAX_TOP_PERCENT = 50;

/** All that the leaderboard learns about a collection. */
interface LeaderboardScore {
  setCount: number;
  valueBand: number;
}

/** The server's answer to a posted score. */
export interface LeaderboardStanding extends LeaderboardScore {
  /** In milliseconds since the epoch. */
  receivedAt: number;
  rank: number;
  /** The other entries that share `rank`. A standing stored by release 1 lacks it. */
  tiedCount?: number;
  entryCount: number;
  /** The number of entries by value band; null if that request failed. */
  bandCounts: number[] | null;
}

export function getValueBand(valueUsdCents: Cents): number {
  return BAND_THRESHOLDS_USD_CENTS.filter((threshold) => valueUsdCents >= threshold).length;
}

export function getLeaderboardScore(holdings: Holding[]): LeaderboardScore {
  // Catalog prices are in USD, so the value needs no exchange rate.
  const { totals } = valuePortfolio(holdings, { currency: 'USD', fxTable: {} });
  return {
    setCount: Math.min(totals.setCount, MAX_SET_COUNT),
    valueBand: getValueBand(totals.valueCents),
  };
}

/**
 * The share of entries at or above `rank`, ties included, in percent and rounded up. Null beyond
 * `MAX_TOP_PERCENT`, or if `tiedCount` is unknown.
 */
export function getTopPercent({
  rank,
  tiedCount,
  entryCount,
}: Pick<LeaderboardStanding, 'rank' | 'tiedCount' | 'entryCount'>): number | null {
  if (tiedCount === undefined) return null;
  const percent = Math.ceil(((rank + tiedCount) * 100) / entryCount);
  return percent <= MAX_TOP_PERCENT ? percent : null;
}
