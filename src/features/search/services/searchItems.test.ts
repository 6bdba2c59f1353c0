import { getSearchTerms } from '@/domain/search/searchText';
import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';

import { searchItems } from './searchItems';

const SETS = [
  { setNumber: '75192', name: 'Millennium Falcon', theme: 'Star Wars' },
  { setNumber: '21037', name: 'LEGO House', theme: 'Architecture', pieces: 774 },
  { setNumber: '21318', name: 'Tree House', theme: 'Ideas', pieces: 3036 },
  { setNumber: '9001', name: 'Millenium Mug', theme: 'Gear' },
].map(buildSetListing);

async function searchSets(query: string) {
  const { connection } = await createTestApp({ sets: SETS });
  const { items, correctedQuery } = await searchItems(connection, 'set', getSearchTerms(query));
  return { setNumbers: items.map((set) => set.refId), correctedQuery };
}

test.each(['lego 75192', 'set 75192', 'LEGO falcon set'])(
  'the stop words of %p are ignored',
  async (query) => {
    expect(await searchSets(query)).toEqual({ setNumbers: ['75192'], correctedQuery: null });
  },
);

test('a stop word alone is searched for', async () => {
  expect((await searchSets('lego')).setNumbers).toEqual(['21037']);
});

test('a name that has the stop words of the query comes first', async () => {
  expect((await searchSets('lego house')).setNumbers).toEqual(['21037', '21318']);
});

test.each([
  ['millenium falcon', 'millennium falcon'],
  ['milenium falkon', 'millennium falcon'],
  ['starwars falc', 'star wars falc'],
])('%p is corrected to %p', async (query, correctedQuery) => {
  expect(await searchSets(query)).toEqual({ setNumbers: ['75192'], correctedQuery });
});

test('a number is never corrected', async () => {
  expect((await searchSets('75193')).setNumbers).toEqual([]);
});

test('a correction without matches is not reported', async () => {
  expect(await searchSets('millenium house')).toEqual({ setNumbers: [], correctedQuery: null });
});
