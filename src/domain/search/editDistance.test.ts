import { isWithinEdits } from './editDistance';

test.each([
  ['an inserted letter', 'fallcon'],
  ['a deleted letter', 'falon'],
  ['a replaced letter', 'falkon'],
  ['two swapped letters', 'faclon'],
])('%s is one edit', (_edit, misspelling) => {
  expect(isWithinEdits(misspelling, 'falcon', 1)).toBe(true);
});

test.each([
  [1, false],
  [2, true],
])('two deleted letters are within %i edits: %p', (editCount, expected) => {
  expect(isWithinEdits('milenium', 'millennium', editCount)).toBe(expected);
});
