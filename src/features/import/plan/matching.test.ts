import { buildCatalogSet } from '@test/factories';
import { readLines } from '@test/importFiles';

import { matchCatalogItems, translateMinifigIds } from './matching';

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

describe('matchCatalogItems', () => {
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
