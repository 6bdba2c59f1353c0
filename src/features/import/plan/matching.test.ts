import { buildCatalogSet } from '@test/factories';
import { readLines, readSpreadsheet, readXmlItems } from '@test/importFiles';

import { matchCatalogItems, translateMinifigIds, translateSetNumbers } from './matching';

describe('translateMinifigIds', () => {
  const FIG_IDS = new Map([
    ['sw0453', 'fig-000001'],
    ['pln010', 'fig-000002'],
    ['pln0010', 'fig-000003'],
  ]);

  function translateId(bricklinkId) {
    const { entries } = readLines('brickset', 'MinifigNumber,OwnedLoose', `${bricklinkId},1`);
    return translateMinifigIds(entries, FIG_IDS)[0].refId;
  }

  it('matches sw453 to sw0453', () => {
    expect(translateId('sw453')).toBe('fig-000001');
  });

  it('prefers the exact id', () => {
    expect(translateId('pln0010')).toBe('fig-000003');
  });

  it('does not choose between two ids that differ only in padding', () => {
    expect(translateId('pln10')).toBe('pln10');
  });
});

describe("BrickLink's set numbers", () => {
  const SERIES_SETS = [
    ['71039-0', '71039-1'],
    ['71039', 'colmar2-1'],
    ['71039-2', 'colmar2-2'],
    ['71039-3', 'colmar2-3'],
    ['71039-13', '71039-2'],
    ['71039-14', null],
  ].map(([setNumber, bricklinkNumber]) =>
    buildCatalogSet({ setNumber, bricklinkNumber, seriesNumber: '71039' }),
  );
  const SET_NUMBERS = new Map(
    SERIES_SETS.filter((set) => set.bricklinkNumber).map((set) => [set.bricklinkNumber, set.refId]),
  );
  const matchFile = (file) =>
    matchCatalogItems({ ...file, entries: translateSetNumbers(file, SET_NUMBERS) }, SERIES_SETS);

  it.each([
    ['colmar2-1', '71039'],
    ['71039-1', '71039-0'],
    ['71039-2', '71039-13'],
  ])('translates %s to %s', (ITEMID, expected) => {
    expect(matchFile(readXmlItems({ ITEMTYPE: 'S', ITEMID })).entries[0].refId).toBe(expected);
  });

  it.each(['71039-3', '71039-14'])('does not match the multipack %s by its number', (ITEMID) => {
    const { skippedRows } = matchFile(readXmlItems({ ITEMTYPE: 'S', ITEMID }));

    expect(skippedRows).toMatchObject([{ reason: 'seriesMultipack' }]);
  });

  it.each(['71039-2', 'colmar2-2'])('reads %s in a spreadsheet as minifigure 2', (number) => {
    expect(matchFile(readSpreadsheet('Set number', number)).entries[0].refId).toBe('71039-2');
  });
});

describe('matchCatalogItems', () => {
  it('matches a set whose number has the form of a minifigure id', () => {
    const file = readSpreadsheet('Set number', 'HP7596');

    const { entries } = matchCatalogItems(file, [buildCatalogSet({ setNumber: 'HP7596' })]);

    expect(entries).toMatchObject([{ kind: 'set', refId: 'HP7596' }]);
  });

  it("takes the catalog's letter case", () => {
    const file = readLines('brickset', 'Number,QtyOwned', 'comcon001-1,1');

    const { entries } = matchCatalogItems(file, [buildCatalogSet({ setNumber: 'COMCON001' })]);

    expect(entries[0].refId).toBe('COMCON001');
  });

  it('does not match another variant of the number', () => {
    const file = readLines('brickset', 'Number,QtyOwned', '620-3,1');

    expect(matchCatalogItems(file, [buildCatalogSet({ setNumber: '620' })]).entries).toEqual([]);
  });

  it('lists an unknown row once although it has several entries', () => {
    const file = readLines('brickset', 'Number,QtyOwned,QtyOwnedUsed,Want', '99999-1,2,1,X');

    expect(matchCatalogItems(file, []).skippedRows).toMatchObject([{ reason: 'unknownSet' }]);
  });
});
