import { getItemName } from './itemLabels';

test('the name of a minifigure that the catalog lacks omits its internal id', () => {
  expect(getItemName({ kind: 'minifig', refId: 'fig-014655' })).toBe('Minifigure');
});
