import {
  buildHolding,
  buildMinifig,
  buildOwnedItem,
  buildSale,
  USD_EXCHANGE,
} from '@test/factories';

import { getOutlook } from './outlook';
import { valuePortfolio } from '../portfolio/portfolio';

function getHoldingsOutlook(holdings) {
  const valuations = new Map(
    holdings.map(({ catalogItem }) => [catalogItem.refId, catalogItem.valuation]),
  );
  return getOutlook(valuePortfolio(holdings, USD_EXCHANGE), valuations, '2027-01-08');
}

it('sums the range of every copy in its own condition', () => {
  const outlook = getHoldingsOutlook([
    buildHolding({ quantity: 2 }),
    buildHolding({ condition: 'built' }),
  ]);

  expect(outlook?.endRange).toEqual({
    lowCents: 2 * 21_000 + 16_000,
    midCents: 2 * 26_250 + 20_000,
    highCents: 2 * 32_813 + 25_000,
  });
});

it('counts a set with too few sales at its current value', () => {
  const outlook = getHoldingsOutlook([
    buildHolding(),
    buildHolding({}, { setNumber: '7921', confidence: 10 }),
  ]);

  expect(outlook).toMatchObject({
    endRange: { lowCents: 46_000 },
    changePercent: 2.5,
    unchangedCount: 1,
  });
});

it('leaves sold copies out', () => {
  const sale = buildSale();

  const outlook = getHoldingsOutlook([buildHolding(), buildHolding({ sale })]);

  expect(outlook?.endRange.midCents).toBe(26_250);
});

it('splits the value by tier, best first, with minifigures in none', () => {
  const minifig = buildMinifig({ newPrice: 150 });

  const outlook = getHoldingsOutlook([
    { ownedItem: buildOwnedItem({ kind: 'minifig', refId: minifig.refId }), catalogItem: minifig },
    buildHolding({}, { setNumber: '7921', tier: 'D' }),
    buildHolding({ quantity: 2 }, { tier: 'A', newPrice: 300 }),
  ]);

  expect(outlook?.tierShares).toEqual([
    { tier: 'A', percent: 60 },
    { tier: 'D', percent: 25 },
    { tier: null, percent: 15 },
  ]);
});

it('is null for an empty collection', () => {
  expect(getHoldingsOutlook([])).toBeNull();
});

it('is null if no set has a forecast', () => {
  expect(getHoldingsOutlook([buildHolding({}, { confidence: 10 })])).toBeNull();
});
