import { buildHolding, USD_EXCHANGE } from '@test/factories';

import { getDailyChange, rankMovers } from './dailyChange';
import { valueHolding } from './portfolio';

const CONTEXT = { exchange: USD_EXCHANGE, catalogDate: '2027-01-08', today: '2027-01-08' };

/** A holding whose new price went from $100 to $110 on the catalog date. */
function buildMovedHolding(ownedItem = {}, listing = {}) {
  const move = { previousNewPrice: 100, newPrice: 110, changedOn: '2027-01-08' };
  return valueHolding(buildHolding(ownedItem, { ...move, ...listing }), USD_EXCHANGE);
}

describe('getDailyChange', () => {
  it('multiplies the price move by the quantity', () => {
    expect(getDailyChange([buildMovedHolding({ quantity: 2 })], CONTEXT)).toEqual({
      changeCents: 2000,
      percent: 10,
    });
  });

  it('ignores a move from an earlier date', () => {
    expect(
      getDailyChange([buildMovedHolding({}, { changedOn: '2027-01-07' })], CONTEXT).changeCents,
    ).toBe(0);
  });

  it('ignores an item bought today', () => {
    expect(
      getDailyChange([buildMovedHolding({ purchaseDate: '2027-01-08' })], CONTEXT).changeCents,
    ).toBe(0);
  });

  it('ignores a move of the new price for a built copy', () => {
    expect(getDailyChange([buildMovedHolding({ condition: 'built' })], CONTEXT).changeCents).toBe(
      0,
    );
  });
});

describe('rankMovers', () => {
  it('ranks a larger fall above a smaller rise', () => {
    const holdings = [
      buildMovedHolding(),
      buildMovedHolding({}, { setNumber: '75192', newPrice: 80 }),
    ];

    expect(rankMovers(holdings, CONTEXT).map((move) => move.percent)).toEqual([-20, 10]);
  });

  it('lists a set with two records once', () => {
    expect(rankMovers([buildMovedHolding(), buildMovedHolding()], CONTEXT)).toHaveLength(1);
  });
});
