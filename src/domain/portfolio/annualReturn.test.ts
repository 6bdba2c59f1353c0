import { buildHolding, USD_EXCHANGE } from '@test/factories';

import { getAnnualReturn } from './annualReturn';
import { type ValuedHolding, valueHolding } from './portfolio';

const TODAY = '2027-01-08';

/** Amounts are in US dollars. With a `saleDate`, `endValue` is the sale price. */
function buildInvestment(
  purchaseDate: string | null,
  cost: number,
  endValue: number,
  saleDate?: string,
) {
  const purchasePrice = { cents: cost * 100, currency: 'USD' } as const;
  const sale = saleDate
    ? ({ priceCents: endValue * 100, feesCents: 0, currency: 'USD', date: saleDate } as const)
    : null;
  return valueHolding(
    buildHolding({ purchaseDate, purchasePrice, sale }, { newPrice: endValue }),
    USD_EXCHANGE,
  );
}

function expectPercent(holdings: ValuedHolding[], expectedPercent: number) {
  expect(getAnnualReturn(holdings, TODAY)).toMatchObject({
    percent: expect.closeTo(expectedPercent, 3),
  });
}

describe('getAnnualReturn', () => {
  it('compounds: 21% over two years is 10% a year', () => {
    expectPercent([buildInvestment('2025-01-08', 100, 121)], 10);
  });

  it('is negative for a loss', () => {
    expectPercent([buildInvestment('2025-01-08', 100, 64)], -20);
  });

  it('is 0 if the value equals the cost', () => {
    expectPercent([buildInvestment('2025-01-08', 100, 100)], 0);
  });

  it('weights each purchase by its amount and date', () => {
    // 100 × 1.2² + 300 × 1.2 = 504 = 204 + 300
    expectPercent(
      [buildInvestment('2025-01-08', 100, 204), buildInvestment('2026-01-08', 300, 300)],
      20,
    );
  });

  it('ends a sold holding on its sale date', () => {
    expectPercent([buildInvestment('2021-01-08', 100, 150, '2022-01-08')], 50);
  });

  it('never returns a positive rate for an overall loss', () => {
    // −100, +350, −300 at yearly intervals has the rates 50% and 100%, but loses 50.
    const holdings = [
      buildInvestment('2021-01-08', 100, 350, '2022-01-08'),
      buildInvestment('2023-01-08', 300, 0, '2026-01-08'),
    ];

    expect(getAnnualReturn(holdings, TODAY)).toEqual({ status: 'outOfRange' });
  });

  it('excludes and counts gifts and undated purchases', () => {
    const holdings = [
      buildInvestment('2026-01-08', 100, 110),
      buildInvestment('2026-01-08', 0, 500),
      buildInvestment(null, 10, 500),
    ];

    expect(getAnnualReturn(holdings, TODAY)).toEqual({
      status: 'known',
      percent: expect.closeTo(10, 3),
      excludedCopyCount: 2,
    });
  });

  it('is withheld for a holding period under a year', () => {
    expect(getAnnualReturn([buildInvestment('2026-01-09', 100, 110)], TODAY)).toEqual({
      status: 'tooRecent',
    });
  });

  it('is withheld if one small old purchase precedes a large recent one', () => {
    const holdings = [
      buildInvestment('2020-01-08', 10, 20),
      buildInvestment('2027-01-01', 1000, 1200),
    ];

    expect(getAnnualReturn(holdings, TODAY)).toEqual({ status: 'tooRecent' });
  });

  it('is unknown without a dated purchase', () => {
    expect(getAnnualReturn([buildInvestment(null, 100, 110)], TODAY)).toEqual({
      status: 'noPurchases',
    });
  });
});
