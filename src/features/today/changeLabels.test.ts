import { formatChangePeriod } from './changeLabels';

test.each([
  ['2027-01-07', 'today'],
  ['2027-01-04', 'since Monday'],
  ['2027-01-01', 'since 1 January'],
  ['2026-12-20', 'since 20 December 2026'],
])('on Friday 8 January, a change from %s is "%s"', (startDate, expected) => {
  expect(formatChangePeriod(startDate, '2027-01-08')).toBe(expected);
});
