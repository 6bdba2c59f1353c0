import { buildCatalogSet } from '@test/factories';

import { formatGain, formatPriceStatus, formatSetStatus } from './marketLabels';

const TODAY = '2027-01-08';

test.each([
  ['Live price', { cents: 100, isEstimated: false, date: '2026-12-09' }],
  ['Last price, 8 Dec 2026', { cents: 100, isEstimated: false, date: '2026-12-08' }],
  ['Estimated', { cents: 100, isEstimated: true, date: null }],
  ['No price yet', null],
])('formatPriceStatus gives "%s"', (expected, price) => {
  expect(formatPriceStatus(price, TODAY)).toBe(expected);
});

test.each([
  ['Retired Dec 2023', { status: 'retired', exitDate: '2023-12-31' }],
  ['Retired', { status: 'retired', exitDate: null }],
  ['Coming Mar 2027', { status: 'upcoming', launchDate: '2027-03-01' }],
  ['Available', { status: 'available', exitDate: '2029-12-31' }],
])('formatSetStatus gives "%s"', (expected, listing) => {
  expect(formatSetStatus(buildCatalogSet(listing))).toBe(expected);
});

test.each([
  ['+6.2% this week', '2027-01-01', '2027-01-08'],
  ['+6.2%, 13 Dec to 20 Dec', '2026-12-13', '2026-12-20'],
  ['+6.2%, Dec 2023 to Feb 2025', '2023-12-09', '2025-02-22'],
])('formatGain gives "%s"', (expected, startDate, endDate) => {
  expect(formatGain({ percent: 6.2, startDate, endDate }, TODAY)).toBe(expected);
});
