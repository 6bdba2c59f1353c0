import type { ValuedHolding } from './portfolio';
import { type CalendarDate, type EpochDay, toEpochDay } from '../calendar/dates';
import type { Cents } from '../money/money';

type AnnualReturn =
  | { status: 'known'; percent: number; excludedCopyCount: number }
  | { status: 'noPurchases' | 'tooRecent' | 'outOfRange' };

interface Investment {
  costCents: Cents;
  valueCents: Cents;
  startDay: EpochDay;
  endDay: EpochDay;
}

interface CashFlow {
  ageYears: number;
  /** Negative for a purchase. */
  cents: Cents;
}

const DAYS_PER_YEAR = 365;
/** Annualising a shorter period extrapolates it: 5% in a week would read as 1,173% a year. */
const MIN_MEAN_HOLDING_DAYS = DAYS_PER_YEAR;
// Rates are continuously compounded. The search covers about −95% to +1,900% a year.
const MAX_RATE = 3;
const RATE_STEP = 0.02;
const BISECTION_COUNT = 20;

/** Null for a gift, and for a holding without a purchase date, a cost or a value. */
function toInvestment(holding: ValuedHolding, today: CalendarDate): Investment | null {
  const { ownedItem, costCents, valueCents } = holding;
  if (!ownedItem.purchaseDate || !costCents || valueCents === null) return null;
  return {
    costCents,
    valueCents,
    startDay: toEpochDay(ownedItem.purchaseDate),
    endDay: toEpochDay(ownedItem.sale?.date ?? today),
  };
}

/** Weighted by cost. */
function getMeanHoldingDays(investments: Investment[]): number {
  let totalCents = 0;
  let centDays = 0;
  for (const { costCents, startDay, endDay } of investments) {
    totalCents += costCents;
    centDays += costCents * (endDay - startDay);
  }
  return centDays / totalCents;
}

function listCashFlows(investments: Investment[], today: EpochDay): CashFlow[] {
  const centsByDay = new Map<EpochDay, Cents>();
  for (const { costCents, valueCents, startDay, endDay } of investments) {
    centsByDay.set(startDay, (centsByDay.get(startDay) ?? 0) - costCents);
    centsByDay.set(endDay, (centsByDay.get(endDay) ?? 0) + valueCents);
  }
  return [...centsByDay].map(([day, cents]) => ({
    ageYears: (today - day) / DAYS_PER_YEAR,
    cents,
  }));
}

/** The sum of `cashFlows`, each compounded to today at `rate`. */
function getNetValue(cashFlows: CashFlow[], rate: number): number {
  return cashFlows.reduce((sum, { ageYears, cents }) => sum + cents * Math.exp(rate * ageYears), 0);
}

/**
 * The rate at which the net value is 0. Purchases after sales can give several such rates, so the
 * search steps away from 0 in the direction of the total profit, and bisects the first bracket.
 */
function findInternalRate(cashFlows: CashFlow[]): number | null {
  const direction = Math.sign(getNetValue(cashFlows, 0));
  if (direction === 0) return 0;
  const isPastRoot = (rate: number): boolean => getNetValue(cashFlows, rate) * direction <= 0;

  let innerRate = 0;
  let outerRate = direction * RATE_STEP;
  while (!isPastRoot(outerRate)) {
    if (Math.abs(outerRate) > MAX_RATE) return null;
    innerRate = outerRate;
    outerRate += direction * RATE_STEP;
  }
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration += 1) {
    const middleRate = (innerRate + outerRate) / 2;
    if (isPastRoot(middleRate)) outerRate = middleRate;
    else innerRate = middleRate;
  }
  return outerRate;
}

/** The money-weighted return (XIRR) of sold and unsold holdings; unsold ones end at today's value. */
export function getAnnualReturn(holdings: ValuedHolding[], today: CalendarDate): AnnualReturn {
  const investments: Investment[] = [];
  let excludedCopyCount = 0;
  for (const holding of holdings) {
    const investment = toInvestment(holding, today);
    if (investment) investments.push(investment);
    else excludedCopyCount += holding.ownedItem.quantity;
  }
  if (investments.length === 0) return { status: 'noPurchases' };
  if (getMeanHoldingDays(investments) < MIN_MEAN_HOLDING_DAYS) return { status: 'tooRecent' };

  const rate = findInternalRate(listCashFlows(investments, toEpochDay(today)));
  if (rate === null) return { status: 'outOfRange' };
  return { status: 'known', percent: Math.expm1(rate) * 100, excludedCopyCount };
}
