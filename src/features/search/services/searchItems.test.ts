import type { ItemKind } from '@/domain/catalog/catalog';
import { getSearchTerms } from '@/domain/search/searchText';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { createTestApp } from '@test/createTestApp';
import { BAG_TEXT, FALCON } from '@test/scannerFixtures';
import { SEARCH_CATALOG } from '@test/searchCatalog';

import { searchItems } from './searchItems';

async function searchCatalog(query: string, kind: ItemKind = 'set') {
  const { connection } = await createTestApp(SEARCH_CATALOG);
  const { items, correctedQuery } = await searchItems(connection, kind, getSearchTerms(query));
  return { refIds: items.map((item) => item.refId), correctedQuery };
}

test.each([
  ['the millennium falcon', '75192'],
  ['the titanic', '10294'],
  ['the daily bugle', '76178'],
  ['dungeons and dragons', '21348'],
  ['treehouse', '21318'],
  ['light house', '21335'],
  ['millennium falcon 2017', '75192'],
  ['millennium falcon 2019', '75257'],
  ['harry potter 2018', '71043'],
  ['creator expert assembly square', '10255'],
  ['lego set 75192', '75192'],
  ['75192-1', '75192'],
  ['620-3', '620-3'],
  ['CORNER cafe', '10182'],
  ['xwing', '75355'],
  ['x wing fighter', '75355'],
  ['d&d', '21348'],
  ['police cars', '7519'],
  ['starwars falc', '75192'],
  ['ucs falcon', '75192'],
  ['lotr', '10316'],
  ['cmf', '71045'],
  ['ironman', '76140'],
  ['slave 1', '75060'],
  ['lego house', '21037'],
  ['lego', '21037'],
  ['6 73419 26765 6', '75192'],
  [BAG_TEXT, '71045'],
])('%p puts set %s first without a correction', async (query, expectedNumber) => {
  const { refIds, correctedQuery } = await searchCatalog(query);

  expect([refIds[0], correctedQuery]).toEqual([expectedNumber, null]);
});

test.each([
  ['puts an exact number before the numbers that start with it', '7519', ['7519', '75192']],
  ['puts sets before gear', 'titanic', ['10294', '9002']],
  ['puts a whole word before a word start', 'car', ['7519', '6002']],
  ['puts a name before a theme', 'city', ['10123', '6002', '7519']],
  ['puts the larger of two equal matches first', 'hogwarts', ['71043', '4842']],
  ['omits partial matches if an item has every word', 'star wars falcon', ['75192', '75257']],
  [
    'gives partial matches if no item has every word',
    'millennium falcon sealed',
    ['75192', '75257'],
  ],
  ['requires both halves of a repeated short word', 'at-at', ['75313']],
  ['omits corrections if the query matches as typed', 'horse', ['41683']],
  ['omits withdrawn sets', 'osprey', []],
  ['omits a withdrawn set with the exact number', '42113', []],
  ['never corrects a number', '75193', []],
  ['does not match the start of a barcode', '57020', []],
  ['finds nothing for unknown words', 'purple zeppelin', []],
  ['finds nothing if only a common word matches', 'zeppelin star', []],
  ['treats SQL as text', "%' OR x=x; DROP DATABASE", []],
])('the search %s', async (_behaviour, query, expectedNumbers) => {
  expect((await searchCatalog(query)).refIds).toEqual(expectedNumbers);
});

test.each(['millenium falcon', 'milenium falkon'])(
  '%p is reported as "millennium falcon"',
  async (query) => {
    expect(await searchCatalog(query)).toEqual({
      refIds: ['75192', '75257'],
      correctedQuery: 'millennium falcon',
    });
  },
);

test.each([
  ['the name of a set that contains it', 'boba fett cloud city', ['fig-2']],
  ['its BrickLink id', 'SW0107', ['fig-2']],
  ['its Rebrickable id', 'fig-014655', ['fig-014655']],
  ['its bag code', '6472866', ['fig-014655']],
])('a minifigure is found by %s', async (_field, query, expectedFigIds) => {
  expect((await searchCatalog(query, 'minifig')).refIds).toEqual(expectedFigIds);
});

test('a minifigure with a BrickLink id precedes an equal match without one', async () => {
  expect((await searchCatalog('boba plain', 'minifig')).refIds).toEqual(['fig-1', 'fig-0']);
});

test.each([
  ['its new name', 'Freighter', 'freighter', ['75192']],
  ['its former name no longer', 'Freighter', 'falcon', ['75257']],
  ['a name with characters that JSON escapes', '"Freighter" \\ \u0001', 'freighter', ['75192']],
])('a renamed set is found by %s', async (_title, name, term, expectedNumbers) => {
  const { connection, runtime, server } = await createTestApp(SEARCH_CATALOG);
  server.publish({ sets: [{ ...FALCON, name }] });
  await syncCatalog(runtime);

  const { items } = await searchItems(connection, 'set', [term]);

  expect(items.map((set) => set.refId)).toEqual(expectedNumbers);
});
