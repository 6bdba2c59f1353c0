import { getTaxYear, listTaxMonths } from './taxYear';

it.each([
  ['2026-12-31', '01-01', '2026-01-01', '2026-12-31'],
  ['2026-04-05', '04-06', '2025-04-06', '2026-04-05'],
  ['2026-04-06', '04-06', '2026-04-06', '2027-04-05'],
  ['2024-02-29', '07-01', '2023-07-01', '2024-06-30'],
] as const)(
  'puts %s in the year from %s that runs from %s to %s',
  (date, start, firstDate, lastDate) => {
    expect(getTaxYear(date, start)).toEqual({ firstDate, lastDate });
  },
);

it.each([
  ['01-01', 12],
  ['04-06', 13],
  ['07-01', 12],
] as const)('gives a year from %s %i calendar months', (start, expected) => {
  expect(listTaxMonths(getTaxYear('2026-08-01', start))).toHaveLength(expected);
});
