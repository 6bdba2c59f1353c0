import { buildMinifig } from '@test/factories';

import { getDisplayNumber, normalizeSetNumber } from './catalog';

test.each([
  ['75192-1', '75192'],
  [' 75192 ', '75192'],
  ['620-3', '620-3'],
  ['71045-11', '71045-11'],
])('the set number %p normalises to %p', (setNumber, expected) => {
  expect(normalizeSetNumber(setNumber)).toBe(expected);
});

test.each([
  ['col424', 'col424'],
  [null, null],
])('a figure with the BrickLink id %p displays as %s', (bricklinkId, expected) => {
  expect(getDisplayNumber(buildMinifig({ figId: 'fig-014655', bricklinkId }))).toBe(expected);
});
