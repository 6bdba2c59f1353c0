import { parseBoxText } from './boxText';

test.each(['7541 pcs/pzs', '7541pcs', '7,541 Pieces', '7.541 Teile', '7541 pièces', '754I PCS'])(
  '"%s" is a piece count and not a set number',
  (line) => {
    expect(parseBoxText([line])).toMatchObject({ pieceCounts: [7541], numbers: [] });
  },
);

test.each(['IO255', 'l0255', '#10255', '16+ 10255'])('"%s" holds the set number 10255', (line) => {
  expect(parseBoxText([line]).numbers).toEqual(['10255']);
});

test.each(['Ages 7-12', '18+', '$849', '849.99', '1.299,00 €', 'OIL'])(
  '"%s" holds no set number',
  (line) => {
    expect(parseBoxText([line]).numbers).toEqual([]);
  },
);
