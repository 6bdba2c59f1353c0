import { mapLines } from '@test/importFiles';

import { listMappingQuestions, needsReview } from './mappingQuestions';
import { readImportFile } from '../readers/readImportFile';

const mapSpreadsheet = (...lines) => mapLines('spreadsheet', ...lines);

describe('listMappingQuestions', () => {
  it('lists an unknown word once for all of its spellings', () => {
    const mapping = mapSpreadsheet(
      'Set,Condition',
      '10255,Shelf worn',
      '21318,shelf-worn',
      '75192,New',
    );

    expect(listMappingQuestions(mapping).unknownWords).toMatchObject([
      { text: 'Shelf worn', rowCount: 2 },
    ]);
  });

  it.each([
    ['240', '1.250'],
    ['240,50', null],
  ])('beside %s, reports the ambiguous amount %s', (otherAmount, expected) => {
    const mapping = mapSpreadsheet('Set;Paid', '75192;1.250', `10255;${otherAmount}`);

    expect(listMappingQuestions(mapping).ambiguousAmount).toBe(expected);
  });

  it('does not ask for the basis of prices when every row has one copy', () => {
    expect(
      listMappingQuestions(mapSpreadsheet('Set,Qty,Paid', '10255,1,240')).basisExamples,
    ).toEqual([]);
  });
});

describe('an ambiguous amount', () => {
  const mapping = mapSpreadsheet('Set,Paid', '75192,1.250');

  it('is left blank with a warning until the user answers', () => {
    expect(readImportFile([mapping]).entries).toMatchObject([
      { pricePaid: null, warnings: [{ code: 'ambiguousPrice' }] },
    ]);
  });

  it("follows the user's decimal separator", () => {
    expect(readImportFile([{ ...mapping, decimalSeparator: ',' }]).entries[0].pricePaid.cents).toBe(
      125000,
    );
  });
});

describe('needsReview', () => {
  it.each([
    ['Number,Qty owned,Pieces', false],
    ['Number,Qty owned,Cost', true],
  ])('for the Brickset header %s is %s', (header, expected) => {
    expect(needsReview(mapLines('brickset', header, '10255-1,1,240'))).toBe(expected);
  });
});
