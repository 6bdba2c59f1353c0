import { listCorrections } from './spelling';

test.each([
  ['a missing letter', 'millenium', ['millennium'], ['millennium']],
  ['a wrong letter', 'falkon', ['falcon'], ['falcon']],
  ['two swapped letters', 'csatle', ['castle'], ['castle']],
  ['two errors in a long word', 'lamborgeni', ['lamborghini'], ['lamborghini']],
  ['a missing space', 'starwars', ['star'], ['star wars']],
])('%s is corrected', (_error, term, words, expectedCorrections) => {
  expect(listCorrections(term, words)).toEqual(expectedCorrections);
});

test('two errors in a short word are not corrected', () => {
  expect(listCorrections('trian', ['trunk'])).toEqual([]);
});

test('the word with the fewest differences comes first', () => {
  expect(listCorrections('intercepter', ['intercept', 'interceptor'])[0]).toBe('interceptor');
});
