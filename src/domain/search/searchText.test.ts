import { getSearchTerms, getSearchText, matchesSearchTerms } from './searchText';

test.each([
  ['Café  CORNER', ['cafe', 'corner']],
  ['Hagrid’s Hut!', ['hagrids', 'hut']],
  ['75192-1', ['75192']],
  [' – ', []],
])('the query %p has the terms %j', (query, expectedTerms) => {
  expect(getSearchTerms(query)).toEqual(expectedTerms);
});

test.each([
  ['x wing', true],
  ['xwing', true],
  ['star 753', true],
  ['wing falcon', false],
])('the query %p matches 75355 X-wing Starfighter: %p', (query, expected) => {
  const searchText = getSearchText(['75355', 'X-wing Starfighter', null]);

  expect(matchesSearchTerms(searchText, getSearchTerms(query))).toBe(expected);
});

test.each([
  ['ucs', 'Ultimate Collector Series'],
  ['lotr', 'The Lord of the Rings: Rivendell'],
  ['cmf', 'Collectible Minifigures'],
  ['ironman', 'Iron Man Mech'],
  ['slave 1', 'Slave I'],
])('the alias %p matches %p', (query, field) => {
  expect(matchesSearchTerms(getSearchText([field]), getSearchTerms(query))).toBe(true);
});
