import { searchHoldings } from '@/domain/collection/holdingList';
import { searchMinifigs } from '@/domain/collection/ownedMinifigs';
import { valuePortfolio } from '@/domain/portfolio/portfolio';
import { getSearchTerms } from '@/domain/search/searchText';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, USD_EXCHANGE } from '@test/factories';
import { BAG_TEXT, FALCON_BARCODE } from '@test/scannerFixtures';
import { SEARCH_CATALOG } from '@test/searchCatalog';

import { listHoldings } from './ownedItems';
import { listOwnedMinifigs } from './ownedMinifigs';
import { readExtendedMinifigTexts, readOwnedSearchTexts } from './ownedSearchTexts';

const OWNED_ITEMS = [
  { refId: '75192' },
  { refId: '75312', location: 'Loft' },
  { refId: '75355' },
  { refId: '10182', location: 'Fußboden, Büro' },
  { refId: '42113' },
  { refId: '99999', notes: 'In the Attic' },
  { refId: 'fig-2', kind: 'minifig', notes: 'Cracked torso' },
  { refId: 'fig-014655', kind: 'minifig' },
].map((record) => buildOwnedItem({ id: record.refId, ...record }));

test.each([
  ['its number after "lego"', 'lego 75192', ['75192']],
  ['its theme without a space', 'starwars', ['75192', '75312', '75355']],
  ['its misspelled name', 'millenium falcon', ['75192']],
  ['its name, ignoring accents and word order', 'CORNER cafe', ['10182']],
  ['its year', 'star wars 2023', ['75355']],
  ['its barcode', FALCON_BARCODE, ['75192']],
  ['its location', 'buro', ['10182']],
  ['its notes', 'attic', ['99999']],
  ['its number, even if the catalog lacks it', '99999-1', ['99999']],
  ['its name, even if it is withdrawn', 'osprey', ['42113']],
  ['most of the words', 'ucs millennium falcon boxed', ['75192']],
  ['no common word alone', 'star wars zeppelin', []],
])('a holding is found by %s', async (_field, query, expectedRefIds) => {
  const { connection } = await createTestApp({ ...SEARCH_CATALOG, ownedItems: OWNED_ITEMS });
  const { holdings } = valuePortfolio(await listHoldings(connection), USD_EXCHANGE);
  const searchTexts = await readOwnedSearchTexts(connection);

  const matches = searchHoldings(holdings, searchTexts, getSearchTerms(query));

  expect(matches.map(({ ownedItem }) => ownedItem.refId).sort()).toEqual(expectedRefIds);
});

test.each([
  ['its name, without the other figures of a set of that name', 'boba fett', ['fig-1', 'fig-2']],
  ['the name of a set that contains it', 'boba fett cloud city', ['fig-2']],
  ['its BrickLink id', 'COL424', ['fig-014655']],
  ['its bag code', BAG_TEXT, ['fig-014655']],
  ['the number of its set', '75312-1', ['fig-1', 'fig-3']],
  ['the location of its set', 'loft', ['fig-1', 'fig-3']],
  ['its notes', 'cracked', ['fig-2']],
])('an owned minifigure is found by %s', async (_field, query, expectedFigIds) => {
  const { connection } = await createTestApp({ ...SEARCH_CATALOG, ownedItems: OWNED_ITEMS });
  const minifigs = await listOwnedMinifigs(connection);
  const searchTexts = await readExtendedMinifigTexts(connection);

  const matches = searchMinifigs(minifigs, searchTexts, getSearchTerms(query));

  expect(matches.map(({ figId }) => figId)).toEqual(expectedFigIds);
});
