import { isBadgeDue, listBadgeProgress } from './badges';

const NO_METRICS = { setCount: 0, streakDayCount: 0, saleCount: 0 };
const FIRST_SET_BADGE = { code: 'sets1', earnedAt: '2027-01-01T12:00:00.000Z' } as const;

function listDueCodes(metrics, earnedBadges = []) {
  return listBadgeProgress({ ...NO_METRICS, ...metrics }, earnedBadges)
    .filter(isBadgeDue)
    .map(({ code }) => code);
}

test.each([
  ['sets1', 'setCount', 1],
  ['sets10', 'setCount', 10],
  ['sets50', 'setCount', 50],
  ['sets100', 'setCount', 100],
  ['sets500', 'setCount', 500],
  ['streak7', 'streakDayCount', 7],
  ['streak30', 'streakDayCount', 30],
  ['firstSale', 'saleCount', 1],
])('%s becomes due at a %s of %i', (code, metric, threshold) => {
  expect(listDueCodes({ [metric]: threshold - 1 })).not.toContain(code);
  expect(listDueCodes({ [metric]: threshold })).toContain(code);
});

test('an earned badge is not due again', () => {
  expect(listDueCodes({ setCount: 1 }, [FIRST_SET_BADGE])).toEqual([]);
});

test('a badge stays earned when its count falls', () => {
  expect(listBadgeProgress(NO_METRICS, [FIRST_SET_BADGE])).toContainEqual({
    ...FIRST_SET_BADGE,
    count: 0,
    threshold: 1,
  });
});
