import { getRangeStart } from './chartRange';

test.each([
  ['1M', '2026-12-09'],
  ['3M', '2026-10-09'],
  ['1Y', '2026-01-08'],
  ['All', '2020-05-01'],
] as const)('the range %s starts on %s', (range, expectedDate) => {
  expect(getRangeStart(range, '2027-01-08', '2020-05-01')).toBe(expectedDate);
});

test('a range never starts before the earliest date', () => {
  expect(getRangeStart('1Y', '2027-01-08', '2026-12-25')).toBe('2026-12-25');
});
