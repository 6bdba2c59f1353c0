import { sortByValue } from './sortByValue';

const getSelf = (value) => value;

it('orders numbers by size, not as text', () => {
  expect(sortByValue([10, -5, 9, -0, -20], getSelf)).toEqual([-20, -5, -0, 9, 10]);
});

it('orders strings', () => {
  expect(sortByValue(['b', '9', 'a', '10'], getSelf)).toEqual(['10', '9', 'a', 'b']);
});

it('keeps every item of a tie, in its original order', () => {
  expect(sortByValue(['bb', 'c', 'aa'], (text) => text.length)).toEqual(['c', 'bb', 'aa']);
});

it('puts unknown values last when descending', () => {
  expect(sortByValue([null, 1, 2], getSelf, 'descending')).toEqual([2, 1, null]);
});
