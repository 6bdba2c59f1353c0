import { buildCatalogSet, buildSetListing, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import {
  buildYearForecast,
  getPredictionRange,
  getVolatilityLevel,
  isBandBacktested,
  projectPrice,
} from './forecast';
import { fromEpochDay } from '../calendar/dates';

const FORECAST = {
  ...buildSetListing().forecast,
  growth: 0.4641,
  usedGrowth: -0.1,
  lowRatios: [0.85, 0.82, 0.8, 0.78, 0.76, 0.74, 0.72, 0.7, 0.68, 0.66, 0.65, 0.64],
  highRatios: [1.15, 1.18, 1.2, 1.23, 1.26, 1.29, 1.32, 1.35, 1.38, 1.4, 1.42, 1.44],
  lowRatio12: 0.64,
  highRatio12: 1.44,
};

describe('projectPrice', () => {
  // After 3 months the mid ratio is 1.4641^¼ = 1.1, and the band's are 0.8 and 1.2.
  it.each([
    [0, 10_000, 10_000, 10_000],
    [3, 8800, 11_000, 13_200],
    [12, 9370, 14_641, 21_083],
  ])('projects $100 to month %i', (month, lowCents, midCents, highCents) => {
    expect(projectPrice(10_000, FORECAST, 'new', month)).toEqual({ lowCents, midCents, highCents });
  });

  it('takes the band of month 1 from the server', () => {
    const range = projectPrice(10_000, { ...FORECAST, growth: 0 }, 'new', 1);
    expect(range).toEqual({ lowCents: 8500, midCents: 10_000, highCents: 11_500 });
  });

  it('uses the band of month 12 when the catalog has no monthly ratios', () => {
    const forecast = { ...FORECAST, growth: 0, lowRatios: [], highRatios: [] };
    const range = projectPrice(10_000, forecast, 'new', 1);
    expect(range).toEqual({ lowCents: 6400, midCents: 10_000, highCents: 14_400 });
  });

  it('applies the used growth to a used price', () => {
    expect(projectPrice(10_000, FORECAST, 'used', 12).midCents).toBe(9000);
  });
});

describe('buildYearForecast', () => {
  const { points } = buildYearForecast('2027-01-31', (month) =>
    projectPrice(10_000, FORECAST, 'new', month),
  );
  const dates = points.map(({ day }) => fromEpochDay(day));

  it('runs from today to the same date next year', () => {
    expect([dates[0], dates.at(-1)]).toEqual(['2027-01-31', '2028-01-31']);
  });

  it('uses the last day of a shorter month', () => {
    expect(dates[1]).toBe('2027-02-28');
  });
});

describe('getPredictionRange', () => {
  it('applies the 24-month band to the converted prediction', () => {
    expect(getPredictionRange(buildCatalogSet(), 'new', GBP_EXCHANGE)).toEqual({
      lowCents: 15_400,
      midCents: 22_000,
      highCents: 30_800,
    });
  });

  it.each([
    [29, undefined],
    [30, 27_500],
  ])('at confidence %i has the mid value %s', (confidence, expectedCents) => {
    const range = getPredictionRange(buildCatalogSet({ confidence }), 'new', USD_EXCHANGE);
    expect(range?.midCents).toBe(expectedCents);
  });
});

describe('isBandBacktested', () => {
  it('covers a live new price of $20', () => {
    expect(isBandBacktested(buildCatalogSet({ newPrice: 20 }), 'new', '2027-01-08')).toBe(true);
  });

  it.each([
    ['a price under $20', { newPrice: 19.99 }, 'new'],
    ['an old price', { newPriceDate: '2025-02-22' }, 'new'],
    ['a used price', {}, 'used'],
  ] as const)('excludes %s', (_name, listing, priceType) => {
    expect(isBandBacktested(buildCatalogSet(listing), priceType, '2027-01-08')).toBe(false);
  });
});

it.each([
  [15, 'low'],
  [15.1, 'medium'],
  [30, 'medium'],
  [30.1, 'high'],
])('rates a volatility of %d percent as %s', (percent, expectedLevel) => {
  expect(getVolatilityLevel(percent)).toBe(expectedLevel);
});
