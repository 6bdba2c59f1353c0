import fc from 'fast-check';

import { buildHolding, buildSale, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';
import { userDataArbitrary } from '@test/userDataArbitrary';

import { listSalesReports } from './salesReport';
import { CURRENCIES } from '../money/money';
import { getRealisedProfit } from '../portfolio/insights';
import { valuePortfolio } from '../portfolio/portfolio';

/** By default a record cost $50, and sold for $120 less $10 of fees on 2 January 2027. */
function listReports(records, exchange = USD_EXCHANGE, start = '01-01') {
  const holdings = records.map((record) => buildHolding({ sale: buildSale(), ...record }));
  return listSalesReports(valuePortfolio(holdings, exchange).holdings, exchange, start);
}

function buildSalesOn(...dates) {
  return dates.map((date) => ({ sale: buildSale({ date }) }));
}

it('totals the proceeds, cost, fees and profit', () => {
  expect(listReports([{}, { quantity: 2 }])[0].totals).toMatchObject({
    proceedsCents: 24_000,
    costCents: 15_000,
    feesCents: 2000,
    profitCents: 7000,
  });
});

it('has no report without a sale', () => {
  expect(listReports([{ sale: null }])).toEqual([]);
});

it('splits the sales at the start of the tax year, newest year first', () => {
  const reports = listReports(
    buildSalesOn('2026-04-05', '2026-04-06', '2027-01-02'),
    USD_EXCHANGE,
    '04-06',
  );

  expect(reports.map(({ sales }) => sales.map(({ sale }) => sale.date))).toEqual([
    ['2027-01-02', '2026-04-06'],
    ['2026-04-05'],
  ]);
});

it('converts the cost and the sale at the rates of their own dates', () => {
  expect(listReports([{ purchaseDate: '2021-01-01' }], GBP_EXCHANGE)[0].totals).toMatchObject({
    proceedsCents: 9600,
    costCents: 2500,
    feesCents: 800,
  });
});

it('keeps a sale without a price paid in the proceeds and out of the profit', () => {
  expect(listReports([{}, { purchasePrice: null }])[0].totals).toMatchObject({
    proceedsCents: 24_000,
    excludedCents: 11_000,
    excludedCount: 1,
    profitCents: 6000,
  });
});

it('has an unknown profit if no sale has a price paid', () => {
  expect(listReports([{ purchasePrice: null }])[0].totals.profitCents).toBeNull();
});

it('leaves a sale without an exchange rate out of every amount', () => {
  expect(listReports([{}, { sale: buildSale({ currency: 'ILS' }) }])[0].totals).toMatchObject({
    proceedsCents: 12_000,
    costCents: 5000,
    unconvertedCount: 1,
  });
});

describe('for any records in any currency', () => {
  // AUD has no rate.
  const fxTable = Object.fromEntries(
    CURRENCIES.filter((code) => code !== 'AUD').map((code, index) => [
      code,
      { dates: ['1990-01-01', '2010-01-01'], microsPerUsd: [613_377 * index, 791_903 * index] },
    ]),
  );

  function assertForReports(check) {
    const property = fc.property(userDataArbitrary, ({ ownedItems, settings }) => {
      const exchange = { currency: settings.currency, fxTable };
      // Two calendar years make the sales share reports.
      const records = ownedItems.map(({ sale, ...item }, index) =>
        buildHolding({
          ...item,
          sale: sale && { ...sale, date: `${2000 + (index % 2) * 24}${sale.date.slice(4)}` },
        }),
      );
      const { holdings } = valuePortfolio(records, exchange);
      check(listSalesReports(holdings, exchange, settings.taxYearStart), holdings);
    });
    fc.assert(property, { seed: 20270108 });
  }

  function sumAmounts(periods, name) {
    return periods.reduce((sum, { totals }) => sum + (totals[name] ?? 0), 0);
  }

  it('derives the profit from the other amounts', () => {
    assertForReports((reports) => {
      for (const { totals } of reports) {
        const { proceedsCents, costCents, feesCents, excludedCents, profitCents } = totals;
        expect(proceedsCents - (costCents ?? 0) - feesCents - excludedCents).toBe(profitCents ?? 0);
      }
    });
  });

  it('adds the months up to the year', () => {
    assertForReports((reports) => {
      for (const { months, totals } of reports) {
        expect(sumAmounts(months, 'proceedsCents')).toBe(totals.proceedsCents);
      }
    });
  });

  it('agrees with the realised profit in Insights', () => {
    assertForReports((reports, holdings) => {
      expect(getRealisedProfit(holdings).totals).toMatchObject({
        profitCents: sumAmounts(reports, 'profitCents'),
        valueCents: sumAmounts(reports, 'proceedsCents') - sumAmounts(reports, 'feesCents'),
      });
    });
  });
});

it('counts the copies that were bought before the first exchange rate', () => {
  const [report] = listReports([{ purchaseDate: '2019-12-31', quantity: 2 }, {}], GBP_EXCHANGE);

  expect(report.totals.approximateCount).toBe(2);
});
