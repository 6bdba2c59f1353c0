import { readLines } from '@test/importFiles';

describe('Rebrickable', () => {
  it('reads a set list, which does not say whether its sets are owned', () => {
    const file = readLines(
      'rebrickable',
      'Set Number,Quantity,Includes Spares,Inventory ID',
      '75192-1,2,True,4097',
    );

    expect(file).toMatchObject({
      suggestedDestination: 'collection',
      entries: [{ kind: 'set', refId: '75192', quantity: 2, condition: 'unstated' }],
    });
  });

  it('reads a minifigure list', () => {
    const { entries } = readLines('rebrickable', 'fig_num,quantity', 'fig-001549,3');

    expect(entries).toMatchObject([{ kind: 'minifig', refId: 'fig-001549', quantity: 3 }]);
  });

  it.each(['two', '1.5', '-2', '2 boxes'])('skips a row with quantity %s', (quantityText) => {
    const { skippedRows } = readLines(
      'rebrickable',
      'Set Number,Quantity',
      `75192-1,${quantityText}`,
    );

    expect(skippedRows).toMatchObject([{ reason: 'invalidQuantity' }]);
  });

  it.each(['Jan-69', '01/01/69'])(
    'names the cause when a spreadsheet has saved 3569-1 as %s',
    (number) => {
      const { skippedRows } = readLines('rebrickable', 'Set Number,Quantity', `${number},1`);

      expect(skippedRows).toMatchObject([{ reason: 'numberIsDate' }]);
    },
  );
});
