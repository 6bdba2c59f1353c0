import { formatMoney, formatPercentChange, formatRecentDate } from './format';

it.each([
  ['USD', '$1,299.50'],
  ['GBP', '£1,299.50'],
  ['EUR', '€1,299.50'],
  ['CAD', 'CA$1,299.50'],
  ['AUD', 'A$1,299.50'],
  ['ILS', '₪1,299.50'],
] as const)('formats %s with its own symbol', (currency, expected) => {
  expect(formatMoney(129950, currency)).toBe(expected);
});

it.each([
  [5585, '+$55.85'],
  [-5585, '−$55.85'],
  [0, '$0.00'],
])('formats a change of %p cents as %s', (cents, expected) => {
  expect(formatMoney(cents, 'USD', { isSigned: true })).toBe(expected);
});

it.each([30, -30])('omits the sign of %p cents rounded to zero', (cents) => {
  expect(formatMoney(cents, 'USD', { isSigned: true, isRounded: true })).toBe('$0');
});

it('omits the sign of a percentage that rounds to zero', () => {
  expect(formatPercentChange(-0.01)).toBe('0.0%');
});

it('groups the thousands of a percentage', () => {
  expect(formatPercentChange(1560.42)).toBe('+1,560.4%');
});

it('names the year of a date outside the current one', () => {
  expect(formatRecentDate('2025-02-22', '2027-01-08')).toBe('22 February 2025');
});
