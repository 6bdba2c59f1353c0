import { getPercentChange, parseAmount, roundCents, toAmountText, toCents } from './money';

describe('parseAmount', () => {
  it.each([
    ['50', 5000],
    ['49.99', 4999],
    ['49,99', 4999],
    ['49,9', 4990],
    ['.5', 50],
    ['12.', 1200],
    ['0', 0],
    ['1,299', 129900],
    ['1,299.00', 129900],
    ['1.299,50', 129950],
    ['1 299,50', 129950],
    [' $19.99 ', 1999],
    ['19,99 €', 1999],
  ])('reads %p as %p cents', (text, expectedCents) => {
    expect(parseAmount(text)).toBe(expectedCents);
  });

  it.each(['', '.', 'abc', '-5', '1e3', '1.299', '0,299', '12,34,56', '1.2.3', '4 5'])(
    'rejects %p',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );
});

it('writes an amount that parseAmount reads back', () => {
  expect(parseAmount(toAmountText(129905))).toBe(129905);
});

it('converts an amount whose floating-point value is below its decimal value', () => {
  expect(toCents(1.15)).toBe(115);
});

it('rounds half a cent of loss like half a cent of gain', () => {
  expect([roundCents(2.5), roundCents(-2.5)]).toEqual([3, -3]);
});

it('returns a null percent change for a base of 0', () => {
  expect(getPercentChange(0, 100)).toBeNull();
});
