import { buildHolding, buildOwnedItem, USD_EXCHANGE } from '@test/factories';

import { buildInsuranceReport } from './insuranceReport';
import { valuePortfolio } from '../portfolio/portfolio';

/** A sealed copy is worth $250, and any other $200. */
function buildReport(holdings, minimumCents = 0) {
  return buildInsuranceReport(valuePortfolio(holdings, USD_EXCHANGE).unsoldHoldings, minimumCents);
}

it('sorts the locations by name and number, with no location last', () => {
  const report = buildReport(
    ['', 'Box 10', 'attic', 'Box 2'].map((location) => buildHolding({ location })),
  );

  expect(report.locations.map(({ location }) => location)).toEqual([
    'attic',
    'Box 2',
    'Box 10',
    '',
  ]);
});

it('has no locations if no record has one', () => {
  expect(buildReport([buildHolding()]).locations).toEqual([]);
});

it('totals an own value in place of the market price', () => {
  const holding = buildHolding({ quantity: 2, ownValue: { cents: 9000, currency: 'USD' } });

  expect(buildReport([holding]).totals.valueCents).toBe(18_000);
});

it('applies the minimum to one copy, inclusively', () => {
  const report = buildReport(
    [buildHolding(), buildHolding({ condition: 'built', quantity: 3 })],
    25_000,
  );

  expect(report).toMatchObject({
    totals: { copyCount: 1, valueCents: 25_000 },
    omittedTotals: { copyCount: 3, valueCents: 60_000 },
  });
});

it('lists a record of unknown value despite a minimum', () => {
  const holding = { ownedItem: buildOwnedItem(), catalogItem: null };

  expect(buildReport([holding], 25_000).holdings).toHaveLength(1);
});
