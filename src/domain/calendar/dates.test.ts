import { addCalendarDays, countDaysBetween, toCalendarDate, toLocalDate } from './dates';

it('takes the local date of the last minute of a day', () => {
  expect(toCalendarDate(new Date(2027, 0, 8, 23, 59))).toBe('2027-01-08');
});

it('converts a date to local midnight', () => {
  expect(toLocalDate('2025-06-05')).toEqual(new Date(2025, 5, 5));
});

it('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});
