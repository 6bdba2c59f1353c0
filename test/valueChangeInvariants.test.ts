import fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendar/dates';
import { CONDITIONS } from '@/domain/collection/ownedItem';
import { CURRENCIES } from '@/domain/money/money';

import { buildSale, createTestId } from './factories';
import { PortfolioSimulator } from './PortfolioSimulator';

const RUN_OPTIONS = { seed: 20270108, numRuns: 200 };
const SET_NUMBERS = ['1', '2', '3'];

const dollars = fc.integer({ min: 1, max: 99_999 }).map((cents) => cents / 100);
const currencies = fc.constantFrom(...CURRENCIES);
const listings = fc.record({
  newPrice: fc.option(dollars),
  usedPrice: dollars,
  newPriceBasis: fc.constantFrom('market', 'market', 'market', 'retail', 'model'),
  newPriceSource: fc.constantFrom('marketA', 'marketA', 'auctions'),
});
const publications = fc.record({
  listings: fc.tuple(listings, listings, listings),
  microsPerUsd: fc.integer({ min: 400_000, max: 5_000_000 }),
});
const copies = fc.record({
  refId: fc.constantFrom(...SET_NUMBERS),
  quantity: fc.integer({ min: 1, max: 20 }),
  condition: fc.constantFrom(...CONDITIONS),
});

const TRADES = {
  keep: () => undefined,
  buy: (app, { copies, today }) => app.addItem({ ...copies, purchaseDate: today }),
  sellAll: (_app, { record, today }) => (record.sale = buildSale({ date: today })),
  sellOne: (app, { record, today }) => {
    if (record.quantity === 1) return;
    record.quantity -= 1;
    app.addItem({ ...record, id: createTestId(), quantity: 1, sale: buildSale({ date: today }) });
  },
  setOwnValue: (app, { record, ownValue, today }) => app.setOwnValue(record, ownValue, today),
};
const CORRECTIONS = {
  replace: (_app, { record, copies }) => Object.assign(record, copies),
  delete: (app, { record }) => app.ownedItems.splice(app.ownedItems.indexOf(record), 1),
  addUndated: (app, { copies }) => app.addItem({ ...copies, purchaseDate: null }),
};
const ACTIONS = { ...TRADES, ...CORRECTIONS };

function buildScenarios(actions) {
  const visits = fc.record({
    elapsedHours: fc.integer({ min: 1, max: 60 }),
    actionName: fc.constantFrom(...Object.keys(actions)),
    recordIndex: fc.nat(),
    copies,
    ownValue: fc.option(fc.record({ cents: fc.nat(99_999), currency: currencies })),
  });
  return fc.record({
    currency: currencies,
    utcOffsetHours: fc.integer({ min: -12, max: 14 }),
    publications: fc.array(publications, { minLength: 3 }),
    visits: fc.array(visits, { minLength: 6 }),
  });
}

function getDateAtHour(hour) {
  return addCalendarDays('2027-01-01', Math.floor(hour / 24));
}

/** The server publishes at 03:00 UTC each day. Returns what Today shows after each visit's action. */
function runScenario({ currency, utcOffsetHours, publications, visits }) {
  const app = new PortfolioSimulator(currency);
  let utcHour = 3;
  let dayIndex = 0;
  return visits.map((visit) => {
    utcHour += visit.elapsedHours;
    for (; dayIndex * 24 + 3 <= utcHour; dayIndex += 1) {
      const utcDate = getDateAtHour(dayIndex * 24);
      const { listings, microsPerUsd } = publications[dayIndex % publications.length];
      app.publishPrices(
        utcDate,
        ...SET_NUMBERS.map((setNumber, index) => ({ setNumber, ...listings[index] })),
      );
      CURRENCIES.forEach((code, index) =>
        app.publishRate(utcDate, code, microsPerUsd + index * 70_001),
      );
    }
    const today = getDateAtHour(utcHour + utcOffsetHours);
    const unsoldItems = app.ownedItems.filter(({ sale }) => sale === null);
    const record = unsoldItems[visit.recordIndex % unsoldItems.length];
    ACTIONS[record ? visit.actionName : 'buy'](app, { ...visit, record, today });
    return { today, ...app.openApp(today) };
  });
}

function assertForEachVisit(actions, assertVisit) {
  const property = fc.property(buildScenarios(actions), (scenario) => {
    runScenario(scenario).forEach((visit, index, visits) =>
      assertVisit(visit, visits.slice(0, index)),
    );
  });
  fc.assert(property, RUN_OPTIONS);
}

test('prices, exchange rate, purchases, sales and revaluations sum to the change in value', () => {
  assertForEachVisit(ACTIONS, ({ change }) => {
    const { prices, exchangeRate, bought, sold, revalued } = change.centsByCause;

    expect(change.startCents + prices + exchangeRate + bought + sold + revalued).toBe(
      change.endCents,
    );
  });
});

test('the moves sum to the prices line', () => {
  assertForEachVisit(ACTIONS, ({ change }) => {
    const movedCents = change.moves.reduce((sum, { changeCents }) => sum + changeCents, 0);

    expect(movedCents).toBe(change.centsByCause.prices);
  });
});

test("the chart's last step is the change in value", () => {
  assertForEachVisit(ACTIONS, ({ change, chartCents }) => {
    expect([0, ...chartCents].slice(-2)).toEqual([change.startCents, change.endCents]);
  });
});

test('every chart value is a whole, non-negative number of cents', () => {
  assertForEachVisit(ACTIONS, ({ chartCents }) => {
    expect(chartCents.filter((cents) => !Number.isInteger(cents) || cents < 0)).toEqual([]);
  });
});

test('without corrections, a change starts at the last value shown on an earlier day', () => {
  assertForEachVisit(TRADES, ({ today, change }, earlierVisits) => {
    const lastVisit = earlierVisits.findLast((visit) => visit.today < today);

    expect(change.startCents).toBe(lastVisit?.change.endCents ?? 0);
  });
});

test('corrections never count as a sale, or as a purchase after the first day', () => {
  const { replace, addUndated } = CORRECTIONS;
  assertForEachVisit({ replace, addUndated }, ({ today, change }, [firstVisit]) => {
    if (!firstVisit || firstVisit.today === today) return;

    expect(change.centsByCause).toMatchObject({ bought: 0, sold: 0 });
  });
});
