import { type Baseline, type BaselinePrice, getBaselinePrice } from './baseline';
import {
  getOwnValueOn,
  type OwnValueChange,
  type TracedHolding,
  traceOwnValues,
} from './ownValueChanges';
import type { Portfolio } from './portfolio';
import { isHeldOn } from './portfolioPoint';
import type { CalendarDate } from '../calendar/dates';
import { getItemKey, type ItemSummary } from '../catalog/catalog';
import { convertPrice } from '../catalog/prices';
import { type Condition, getPriceType } from '../collection/ownedItem';
import { groupByKey } from '../groupByKey';
import { convertMoney, type Exchange, getExchangeOn } from '../money/exchange';
import { type Cents, getPercentChange } from '../money/money';

export const CHANGE_CAUSES = ['prices', 'exchangeRate', 'bought', 'sold', 'revalued'] as const;
type ChangeCause = (typeof CHANGE_CAUSES)[number];

/** The market price movement of the copies of one item and condition that were held throughout. */
export interface PriceMove {
  item: ItemSummary;
  condition: Condition;
  quantity: number;
  valueCents: Cents;
  changeCents: Cents;
  /** The change of the USD price, so that the ranking is the same in every currency. */
  percent: number;
}

/** The change in the collection's value from the baseline to now, in the exchange's currency. */
export interface ValueChange {
  startDate: CalendarDate;
  startCents: Cents;
  endCents: Cents;
  /** Sums to `endCents` − `startCents`, with `sold` negative. Only `prices` is profit. */
  centsByCause: Record<ChangeCause, Cents>;
  /** `prices` over the starting value of the copies held throughout; null if that is 0. */
  percent: number | null;
  /** Sums to `prices`. The largest gain is first and the largest loss last. */
  moves: PriceMove[];
}

export interface ValueChangeInputs {
  portfolio: Portfolio;
  baseline: Baseline;
  /** Oldest first. */
  ownValueChanges: OwnValueChange[];
  exchange: Exchange;
}

interface StartValue {
  startCents: Cents;
  /** The same prices at the latest exchange rate. */
  restatedCents: Cents;
  /** Null unless the baseline's and the current value are market prices from the same source. */
  marketPercent: number | null;
}

function getMarketPercent(start: BaselinePrice | null, end: BaselinePrice | null): number | null {
  if (start?.basis !== 'market' || end?.basis !== 'market') return null;
  return start.source === end.source ? getPercentChange(start.usdCents, end.usdCents) : null;
}

function getStartValue(
  holding: TracedHolding,
  { baseline, exchange }: ValueChangeInputs,
  startExchange: Exchange,
): StartValue {
  const { ownedItem, catalogItem: item } = holding;
  const priceType = getPriceType(ownedItem.condition);
  const ownValue = getOwnValueOn(holding, baseline.date);
  const price = item && getBaselinePrice(baseline, item, priceType);
  const hasOwnValue = ownValue !== null || ownedItem.ownValue !== null;

  function getValue(datedExchange: Exchange): Cents {
    const unitCents = ownValue
      ? convertMoney(ownValue, datedExchange)
      : item && price && convertPrice(item, price, datedExchange);
    return (unitCents ?? 0) * ownedItem.quantity;
  }
  return {
    startCents: getValue(startExchange),
    restatedCents: getValue(exchange),
    marketPercent: item && !hasOwnValue ? getMarketPercent(price, item.prices[priceType]) : null,
  };
}

function mergeMoves(moves: PriceMove[]): PriceMove[] {
  const groups = groupByKey(moves, ({ item, condition }) => `${getItemKey(item)} ${condition}`);
  return [...groups.values()].map((group) =>
    group.reduce((total, move) => ({
      ...total,
      quantity: total.quantity + move.quantity,
      valueCents: total.valueCents + move.valueCents,
      changeCents: total.changeCents + move.changeCents,
    })),
  );
}

/**
 * Values the present records at the baseline's prices, so a correction moves the start as well as
 * the end and is never a change. Bought copies enter at today's value; sold ones leave at the
 * baseline's.
 */
export function getValueChange(inputs: ValueChangeInputs): ValueChange {
  const { portfolio, baseline, ownValueChanges, exchange } = inputs;
  const startExchange = getExchangeOn(exchange, baseline.rateDate);
  const centsByCause = { prices: 0, exchangeRate: 0, bought: 0, sold: 0, revalued: 0 };
  const moves: PriceMove[] = [];
  let totalStartCents = 0;
  let heldThroughoutCents = 0;

  for (const holding of traceOwnValues(portfolio.holdings, ownValueChanges, exchange)) {
    const { ownedItem, catalogItem: item } = holding;
    const { condition, quantity, sale } = ownedItem;
    const valueCents = sale ? 0 : (holding.valueCents ?? 0);
    if (!isHeldOn(ownedItem, baseline.date)) {
      centsByCause.bought += valueCents;
      continue;
    }

    const { startCents, restatedCents, marketPercent } = getStartValue(
      holding,
      inputs,
      startExchange,
    );
    totalStartCents += startCents;
    if (sale) {
      centsByCause.sold -= startCents;
      continue;
    }

    const changeCents = valueCents - restatedCents;
    heldThroughoutCents += restatedCents;
    centsByCause.exchangeRate += restatedCents - startCents;
    centsByCause[marketPercent === null ? 'revalued' : 'prices'] += changeCents;
    if (item && marketPercent !== null && changeCents !== 0) {
      moves.push({ item, condition, quantity, valueCents, changeCents, percent: marketPercent });
    }
  }

  return {
    startDate: baseline.date,
    startCents: totalStartCents,
    endCents: portfolio.totals.valueCents,
    centsByCause,
    percent: getPercentChange(heldThroughoutCents, heldThroughoutCents + centsByCause.prices),
    moves: mergeMoves(moves).sort((a, b) => b.changeCents - a.changeCents),
  };
}

/** The sets among `moves` by absolute percent change, largest first, each set once. */
export function rankMovers(moves: PriceMove[]): PriceMove[] {
  const rankedMoves = moves
    .filter(({ item }) => item.kind === 'set')
    .sort((a, b) => Math.abs(b.percent) - Math.abs(a.percent));
  const movesBySet = groupByKey(rankedMoves, ({ item }) => item.refId);
  return [...movesBySet.values()].flatMap((setMoves) => setMoves.slice(0, 1));
}
