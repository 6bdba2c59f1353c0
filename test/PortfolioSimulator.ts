import type { ChartRange } from '@/domain/calendar/chartRange';
import { type CalendarDate, toEpochDay } from '@/domain/calendar/dates';
import type { PriceHistory } from '@/domain/catalog/catalog';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import type { Exchange } from '@/domain/money/exchange';
import { type Currency, type Money, toOptionalCents } from '@/domain/money/money';
import { type Baseline, createBaseline, getInitialBaseline } from '@/domain/portfolio/baseline';
import { findOwnValueChange, type OwnValueChange } from '@/domain/portfolio/ownValueChanges';
import { valuePortfolio } from '@/domain/portfolio/portfolio';
import { buildPortfolioHistory } from '@/domain/portfolio/portfolioHistory';
import { createPortfolioPoint, type PortfolioPoint } from '@/domain/portfolio/portfolioPoint';
import { getValueChange } from '@/domain/portfolio/valueChange';

import { buildCatalogSet, buildOwnedItem, buildSetListing, type SetListing } from './factories';

/** A catalog and a collection over several days, with the domain's rules and no database. */
export class PortfolioSimulator {
  ownedItems: OwnedItem[] = [];
  savedPoints: PortfolioPoint[] = [];
  historiesBySetNumber = new Map<string, PriceHistory>();
  private exchange: Exchange;
  private listings = new Map<string, SetListing>();
  private baselines: Baseline[] = [];
  private ownValueChanges: OwnValueChange[] = [];
  private publishedAt = '';

  constructor(currency: Currency = 'USD') {
    this.exchange = { currency, fxTable: {} };
  }

  /** Publishes `updates`, by default of set 10255, at 03:00 UTC on `utcDate`. */
  publishPrices(utcDate: CalendarDate, ...updates: Partial<SetListing>[]) {
    this.publishedAt = `${utcDate}T03:00:00Z`;
    for (const update of updates) {
      const setNumber = update.setNumber ?? '10255';
      const previous = this.listings.get(setNumber);
      const listing = buildSetListing({
        ...previous,
        newPriceDate: utcDate,
        usedPriceDate: utcDate,
        changedOn: previous ? utcDate : null,
        previousNewPrice: previous?.newPrice ?? null,
        previousUsedPrice: previous?.usedPrice ?? null,
        ...update,
      });
      const history = this.historiesBySetNumber.get(setNumber) ?? { days: [], new: [], used: [] };
      history.days.push(toEpochDay(utcDate));
      history.new.push(toOptionalCents(listing.newPrice));
      history.used.push(toOptionalCents(listing.usedPrice));
      this.listings.set(setNumber, listing);
      this.historiesBySetNumber.set(setNumber, history);
    }
  }

  publishRate(utcDate: CalendarDate, currency: Currency, microsPerUsd: number) {
    const series = (this.exchange.fxTable[currency] ??= { dates: [], microsPerUsd: [] });
    series.dates.push(utcDate);
    series.microsPerUsd.push(microsPerUsd);
  }

  /** Returns the stored record, so that a test corrects or sells it by assignment. */
  addItem(overrides: Partial<OwnedItem> = {}) {
    const ownedItem = buildOwnedItem(overrides);
    this.ownedItems.push(ownedItem);
    return ownedItem;
  }

  setOwnValue(ownedItem: OwnedItem, ownValue: Money | null, today: CalendarDate) {
    const change = findOwnValueChange(ownedItem, { id: ownedItem.id, ownValue }, today);
    if (change) this.ownValueChanges.push(change);
    ownedItem.ownValue = ownValue;
  }

  /** Returns what Today shows on the local day `today`, and saves that day's point. */
  openApp(today: CalendarDate, range: ChartRange = 'All') {
    const { exchange, publishedAt, savedPoints, historiesBySetNumber } = this;
    const holdings = this.ownedItems.map((ownedItem) => ({
      ownedItem,
      catalogItem: buildCatalogSet(this.listings.get(ownedItem.refId)),
    }));
    const savedBaseline = this.baselines.findLast(({ date }) => date < today);
    const inputs = {
      portfolio: valuePortfolio(holdings, exchange),
      baseline: savedBaseline ?? getInitialBaseline(publishedAt, today),
      ownValueChanges: this.ownValueChanges,
      exchange,
    };
    const change = getValueChange(inputs);
    const chartInputs = { change, savedPoints, historiesBySetNumber, range, today };
    const history = buildPortfolioHistory({ ...inputs, ...chartInputs });

    const usdPortfolio = valuePortfolio(holdings, { ...exchange, currency: 'USD' });
    this.savedPoints = savedPoints.filter(({ date }) => date !== today);
    this.savedPoints.push(createPortfolioPoint(usdPortfolio, today));
    this.baselines.push(
      createBaseline(holdings, { publishedAt, fxTable: exchange.fxTable }, today),
    );
    return { change, history, chartCents: history.samples.map(({ valueCents }) => valueCents) };
  }
}
