import { isReliable } from './confidence';
import { buildYearForecast, type ForecastRange, projectPrice, type YearForecast } from './forecast';
import type { CalendarDate } from '../calendar/dates';
import { type PriceType, type Tier, TIERS, type Valuation } from '../catalog/catalog';
import { sumQuantities } from '../collection/itemCounts';
import { getPriceType } from '../collection/ownedItem';
import { type Cents, getPercentChange } from '../money/money';
import type { Portfolio, ValuedHolding } from '../portfolio/portfolio';

export interface TierShare {
  /** Null for minifigures, own values and sets with too few sales. */
  tier: Tier | null;
  /** Of today's value. */
  percent: number;
}

/** Its low and high values sum those of the sets, so they are not an 80% band of the total. */
export interface Outlook extends YearForecast {
  /** From today's value to the mid value in 12 months. */
  changePercent: number;
  /** Best tier first, without the tiers that hold no value. */
  tierShares: TierShare[];
  /** The priced copies without a forecast, which count at today's value. */
  unchangedCount: number;
}

interface ForecastHolding {
  valuation: Valuation;
  priceType: PriceType;
  unitCents: Cents;
  quantity: number;
}

function listForecastHoldings(
  holdings: ValuedHolding[],
  valuationsBySetNumber: Map<string, Valuation>,
): ForecastHolding[] {
  return holdings.flatMap(({ unitPrice, ownedItem: { refId, condition, quantity, ownValue } }) => {
    const valuation = valuationsBySetNumber.get(refId);
    if (!valuation || !isReliable(valuation) || !unitPrice || ownValue) return [];
    return { valuation, priceType: getPriceType(condition), unitCents: unitPrice.cents, quantity };
  });
}

function sumValues(holdings: ForecastHolding[]): Cents {
  return holdings.reduce((sum, { unitCents, quantity }) => sum + unitCents * quantity, 0);
}

function sumRanges(holdings: ForecastHolding[], baseCents: Cents, month: number): ForecastRange {
  const total = { lowCents: baseCents, midCents: baseCents, highCents: baseCents };
  for (const { valuation, priceType, unitCents, quantity } of holdings) {
    const range = projectPrice(unitCents, valuation.forecast, priceType, month);
    total.lowCents += range.lowCents * quantity;
    total.midCents += range.midCents * quantity;
    total.highCents += range.highCents * quantity;
  }
  return total;
}

/** The unsold collection's next 12 months, or null if none of its value has a forecast. */
export function getOutlook(
  portfolio: Portfolio,
  valuationsBySetNumber: Map<string, Valuation>,
  today: CalendarDate,
): Outlook | null {
  const { valueCents, copyCount, unpricedCount } = portfolio.totals;
  const holdings = listForecastHoldings(portfolio.unsoldHoldings, valuationsBySetNumber);
  const unchangedCents = valueCents - sumValues(holdings);
  if (unchangedCents === valueCents) return null;

  const tierShares = [...TIERS, null].map((tier) => {
    const tierCents = tier
      ? sumValues(holdings.filter(({ valuation }) => valuation.tier === tier))
      : unchangedCents;
    return { tier, percent: (tierCents * 100) / valueCents };
  });
  const forecastCount = sumQuantities(holdings);
  const forecast = buildYearForecast(today, (month) => sumRanges(holdings, unchangedCents, month));
  return {
    ...forecast,
    changePercent: getPercentChange(valueCents, forecast.endRange.midCents) ?? 0,
    tierShares: tierShares.filter(({ percent }) => percent > 0),
    unchangedCount: copyCount - unpricedCount - forecastCount,
  };
}
