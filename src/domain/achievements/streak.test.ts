import { advanceStreak, INITIAL_STREAK, isDateInStreak, type Streak } from './streak';

function buildStreak(overrides: Partial<Streak> = {}): Streak {
  return { current: 3, best: 5, lastOpenDate: '2027-01-08', lastUtcOffsetMinutes: 0, ...overrides };
}

function openOn(streak: Streak, date: string, utcOffsetHours = 0) {
  return advanceStreak(streak, { date, utcOffsetMinutes: utcOffsetHours * 60 });
}

describe('advanceStreak', () => {
  it('starts at 1 on the first open', () => {
    expect(openOn(INITIAL_STREAK, '2027-01-08')).toMatchObject({ current: 1, best: 1 });
  });

  it('counts a day once', () => {
    expect(openOn(buildStreak(), '2027-01-08').current).toBe(3);
  });

  it('adds 1 on the next day', () => {
    expect(openOn(buildStreak(), '2027-01-09')).toMatchObject({ current: 4, best: 5 });
  });

  it('raises the best streak once it is passed', () => {
    expect(openOn(buildStreak({ current: 5 }), '2027-01-09').best).toBe(6);
  });

  it('restarts after a missed day, and keeps the best streak', () => {
    expect(openOn(buildStreak(), '2027-01-10')).toMatchObject({ current: 1, best: 5 });
  });

  it.each([
    ['23-hour', '2027-03-14', -5, '2027-03-15', -4],
    ['25-hour', '2027-11-07', -4, '2027-11-08', -5],
  ])(
    'continues after the %s day of a daylight saving change',
    (_length, lastOpenDate, lastHours, date, hours) => {
      const streak = buildStreak({ lastOpenDate, lastUtcOffsetMinutes: lastHours * 60 });

      expect(openOn(streak, date, hours).current).toBe(4);
    },
  );

  it('restarts if the day of a daylight saving change was missed', () => {
    const streak = buildStreak({ lastOpenDate: '2027-03-13', lastUtcOffsetMinutes: -300 });

    expect(openOn(streak, '2027-03-15', -4).current).toBe(1);
  });

  it('neither restarts nor counts a date twice when travel turns the date back', () => {
    const streakAfterFlight = openOn(buildStreak(), '2027-01-07', -8);

    expect(openOn(streakAfterFlight, '2027-01-08', -8).current).toBe(3);
  });

  it('continues over the date that a flight from Los Angeles to Sydney skips', () => {
    expect(openOn(buildStreak({ lastUtcOffsetMinutes: -480 }), '2027-01-10', 11).current).toBe(4);
  });

  it('counts again after a clock that was set far ahead is corrected', () => {
    const correctedStreak = openOn(buildStreak({ lastOpenDate: '2030-01-01' }), '2027-01-08');

    expect(openOn(correctedStreak, '2027-01-09').current).toBe(2);
  });
});

test('isDateInStreak holds for the last `current` days only', () => {
  const dates = ['2027-01-05', '2027-01-06', '2027-01-08', '2027-01-09'];

  expect(dates.map((date) => isDateInStreak(buildStreak(), date))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
