import { getRetryDelayMs } from './syncFailure';

it.each([
  ['unreachable', 1, 2000],
  ['unreachable', 3, 8000],
  ['unreachable', 20, 30_000],
  ['storage', 20, 900_000],
] as const)('delays the retry after %s failure number %d by %d ms', (failure, count, expected) => {
  expect(getRetryDelayMs(failure, count)).toBe(expected);
});
