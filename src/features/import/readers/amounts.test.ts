import { detectDecimalSeparator, parseFileAmount } from './amounts';

describe('parseFileAmount', () => {
  it.each([
    ['49.99', 4999, 'missing'],
    ['49,99 €', 4999, 'EUR'],
    ['$1,250.50', 125050, 'dollar'],
    ['CA $12.00', 1200, 'CAD'],
    ['~200', 20000, 'missing'],
    ['A$7', 700, 'AUD'],
    ['12.5 gbp', 1250, 'GBP'],
    ['1\u00A0234,5', 123450, 'missing'],
    ['1\uFFFD234,50\uFFFD\uFFFD', 123450, 'missing'],
    ['1.0050', 101, 'missing'],
    ['1.25050E+03', 125050, 'missing'],
    ['439,- €', 43900, 'EUR'],
    ['1 899:-', 189900, 'unsupported'],
    ['NZ$12.00', 1200, 'unsupported'],
  ])('reads %s', (text, cents, currencyMark) => {
    expect(parseFileAmount(text, null)).toEqual({ cents, currencyMark });
  });

  it.each(['n/a', '-5.00', '$-5.00', '($5.00)', '1.2.3', '10-12', '12 34'])(
    'rejects %s',
    (text) => {
      expect(parseFileAmount(text, '.')).toBeNull();
    },
  );

  it.each([
    ['.', 125],
    [',', 125000],
    [null, undefined],
  ])('reads 1.250 with decimal separator %s as %s cents', (separator, expectedCents) => {
    expect(parseFileAmount('1.250', separator)?.cents).toBe(expectedCents);
  });
});

describe('detectDecimalSeparator', () => {
  it('follows an unambiguous amount', () => {
    expect(detectDecimalSeparator(['1.250', '€49,99'], '.')).toBe(',');
  });

  it('returns the fallback when no amount settles it', () => {
    expect(detectDecimalSeparator(['1.250', '40'], '.')).toBe('.');
  });

  it('returns null when the amounts disagree', () => {
    expect(detectDecimalSeparator(['49.99', '49,99'], '.')).toBeNull();
  });
});
