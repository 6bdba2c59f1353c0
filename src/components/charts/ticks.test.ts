import { fromEpochDay, toEpochDay } from '@/domain/calendar/dates';

import { getDateTicks, getValueTicks } from './ticks';

function listTickDates(startDate, endDate, maxCount) {
  return getDateTicks(toEpochDay(startDate), toEpochDay(endDate), maxCount).days.map(fromEpochDay);
}

describe('getValueTicks', () => {
  test('encloses the range in round amounts', () => {
    expect(getValueTicks(18_250, 25_585)).toEqual([18_000, 20_000, 22_000, 24_000, 26_000]);
  });

  test('steps by whole currency units for a range of a few cents', () => {
    expect(getValueTicks(310, 345)).toEqual([300, 400]);
  });

  test('gives a constant series an interval to be drawn in', () => {
    expect(getValueTicks(0, 0)).toEqual([0, 100]);
  });
});

describe('getDateTicks', () => {
  test('labels a month by days', () => {
    expect(listTickDates('2026-03-01', '2026-03-31', 3)).toEqual([
      '2026-03-05',
      '2026-03-16',
      '2026-03-27',
    ]);
  });

  test('labels a year by month starts', () => {
    expect(listTickDates('2026-01-08', '2027-01-08', 3)).toEqual([
      '2026-03-01',
      '2026-07-01',
      '2026-11-01',
    ]);
  });

  test('labels several years by year starts', () => {
    expect(listTickDates('2022-09-10', '2025-02-22', 4)).toEqual([
      '2023-01-01',
      '2024-01-01',
      '2025-01-01',
    ]);
  });
});
