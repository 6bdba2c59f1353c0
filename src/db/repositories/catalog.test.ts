import { getSearchTerms } from '@/domain/searchText';
import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';

import { searchCatalog } from './catalog';

const SETS = [
  { setNumber: '75192', name: 'Millennium Falcon', theme: 'Star Wars', pieces: 7541 },
  { setNumber: '7519', name: 'Racer', theme: 'City', pieces: 20 },
  { setNumber: '75355', name: 'X-wing Starfighter', theme: 'Star Wars', pieces: 1949 },
  { setNumber: '10182', name: 'Café Corner', theme: 'Icons', pieces: 2056 },
  { setNumber: '620-3', name: 'Blue Building Plate', theme: 'Classic', pieces: 1 },
  {
    setNumber: '9001',
    name: 'Millennium Falcon Puzzle',
    theme: 'Gear',
    category: 'gear',
    pieces: 9000,
  },
  { setNumber: '9002', name: 'Withdrawn Castle', isWithdrawn: true },
].map(buildSetListing);

it.each([
  ['ignores case and accents', 'CAFE', ['10182']],
  ['ignores word order', 'wars falcon', ['75192']],
  ['finds a hyphenated name without its hyphen', 'xwing', ['75355']],
  ['accepts a number with variant 1', '75192-1', ['75192']],
  ['accepts a number with another variant', '620-3', ['620-3']],
  ['puts an exact number first', '7519', ['7519', '75192']],
  ['puts sets before gear', 'falcon', ['75192', '9001']],
  ['leaves out withdrawn sets', 'castle', []],
  ['treats SQL as text', "%' OR 1=1; DROP TABLE", []],
])('search %s', async (_behaviour, query, expectedSetNumbers) => {
  const { connection } = await createTestApp({ sets: SETS });

  const sets = await searchCatalog(connection, 'set', getSearchTerms(query));

  expect(sets.map((set) => set.refId)).toEqual(expectedSetNumbers);
});
