import { filterBySearch } from './filterBySearch';
import { getSearchTerms, getSearchText } from './searchText';

const NAMES = ['A-wing', 'Attack Wing', 'AT-AT', 'AT-ST', 'car001 Driver', 'Cargo Helicopter'];

test.each([
  ['a blank query keeps every item', ' ', NAMES],
  ['the last term is a prefix', 'cargo h', ['Cargo Helicopter']],
  ['a short term before another is a whole word', 'a wing', ['A-wing']],
  ['a long term matches inside a word', 'copter', ['Cargo Helicopter']],
  ['letters alone do not start an id', 'car', ['Cargo Helicopter']],
  ['letters and a digit start an id', 'car0', ['car001 Driver']],
  ['a short term is not corrected', 'wng', []],
  ['a pasted page of text matches nothing', 'zeppelin '.repeat(10_000), []],
])('%s', (_behaviour, query, expectedNames) => {
  const names = filterBySearch(NAMES, getSearchTerms(query), (name) => getSearchText([name]));

  expect(names).toEqual(expectedNames);
});
