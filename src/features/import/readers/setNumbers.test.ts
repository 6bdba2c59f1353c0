import { parseNumberCell } from './setNumbers';

describe('parseNumberCell', () => {
  it.each([
    ['75192 Millennium Falcon', '75192'],
    ['Porsche 911 (10295)', '10295'],
    ['76139 1989 Batmobile', '76139'],
    ['LEGO #10497: Galaxy Explorer', '10497'],
    ['375-2 Castle', '375-2'],
    ['10.255', '10255'],
    ['1.0255E+04', '10255'],
    ['="001"', '001'],
    ['8831 – 5', '8831-5'],
    ['8831-05-01', '8831-5'],
    ['01.05.8831', '8831-5'],
    ['5/1/8831', '8831-5'],
    ['May-8831', '8831-5'],
  ])('reads %s as %s', (cellText, expected) => {
    expect(parseNumberCell(cellText).number).toBe(expected);
  });

  it.each(['Fiat 500', '214 sets', '75192 and 10255', '2021-05-01'])(
    'finds no number in %s',
    (cellText) => {
      expect(parseNumberCell(cellText)).toEqual({ number: cellText });
    },
  );

  it.each(['3x 40567 Forest Hideout', '40567 Forest Hideout x3'])(
    'reads the quantity in %s',
    (cellText) => {
      expect(parseNumberCell(cellText)).toEqual({
        number: '40567',
        name: 'Forest Hideout',
        quantity: '3',
      });
    },
  );
});
