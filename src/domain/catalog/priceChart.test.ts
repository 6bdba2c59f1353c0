import { buildCatalogSet, GBP_EXCHANGE } from '@test/factories';

import { filterPointsByRange, listChartPoints } from './priceChart';
import { toEpochDay } from '../calendar/dates';

test('a past price converts at the rate of its own date', () => {
  const history = { days: [toEpochDay('2024-05-01')], new: [10_000], used: [null] };

  const [point] = listChartPoints(buildCatalogSet(), history, 'new', GBP_EXCHANGE);

  expect(point.cents).toBe(5000);
});

test('an old current price converts at the latest rate', () => {
  const set = buildCatalogSet({ newPrice: 100, newPriceDate: '2025-02-22' });

  const [point] = listChartPoints(set, undefined, 'new', GBP_EXCHANGE);

  expect(point.cents).toBe(8000);
});

test.each([
  ['3M', 1],
  ['1Y', 2],
  ['All', 3],
])('the range %s keeps %i of three points', (range, expectedCount) => {
  const points = ['2026-01-07', '2026-01-08', '2026-12-01'].map((date) => ({
    day: toEpochDay(date),
    cents: 100,
  }));

  expect(filterPointsByRange(points, range, '2027-01-08')).toHaveLength(expectedCount);
});
