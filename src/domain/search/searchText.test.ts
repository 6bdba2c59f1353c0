import { getSearchTerms } from './searchText';

test.each([
  ['Café  CORNER', ['cafe', 'corner']],
  ['Hagrid’s Hut!', ['hagrids', 'hut']],
  ['75192-1', ['75192']],
  ['#75192', ['75192']],
  ['71045-12', ['71045', '12']],
  ['Ecto-1', ['ecto', '1']],
  ['6 73419 26765 6', ['0673419267656']],
  ['6472866 249S3 13960369 025303', ['6472866']],
  [' – ', []],
])('the query %p has the terms %j', (query, expectedTerms) => {
  expect(getSearchTerms(query)).toEqual(expectedTerms);
});
