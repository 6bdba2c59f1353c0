import { hasValidCheckDigit, parseProductCode } from './productCode';

test.each([
  ['12 digits, as iOS and Android report it', '673419267656'],
  ['13 digits with a leading zero', '0673419267656'],
  ['14 digits', '00673419267656'],
  ['the groups printed under the bars', ' 6 73419-26765 6 '],
])('a UPC-A is read from %s', (_form, text) => {
  expect(parseProductCode(text)).toEqual({ kind: 'barcode', digits: '0673419267656' });
});

test('an EAN-13 typed with a space after seven digits is not a bag code', () => {
  expect(parseProductCode('5702015 869935')).toEqual({ kind: 'barcode', digits: '5702015869935' });
});

test.each(['6472866 249S3 13960369 025303', '6472866'])('"%s" is the bag code 6472866', (text) => {
  expect(parseProductCode(text)).toEqual({ kind: 'bag', digits: '6472866' });
});

test.each(['', '75192', '57020158699', '15702015869935', 'https://example.com/6472866'])(
  '"%s" is not a product code',
  (text) => {
    expect(parseProductCode(text)).toBeNull();
  },
);

test('a real barcode has a valid check digit', () => {
  expect(hasValidCheckDigit('5702015869935')).toBe(true);
});

test('one wrong digit breaks the check digit', () => {
  expect(hasValidCheckDigit('5702015869985')).toBe(false);
});
