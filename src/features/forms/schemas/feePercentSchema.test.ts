import { feePercentSchema } from './feePercentSchema';

test.each([
  ['', 0],
  ['12.9', 12.9],
  ['12,9', 12.9],
  [' 13 % ', 13],
  ['.5', 0.5],
  ['12.', 12],
])('the fee "%s" is %d percent', (text, expected) => {
  expect(feePercentSchema.parse(text)).toBe(expected);
});

test.each(['100', '-5', '1.234', '1e1', 'ten'])('the fee "%s" is rejected', (text) => {
  expect(feePercentSchema.safeParse(text).error?.issues[0].message).toBe(
    'Enter a fee under 100%, like 12.9.',
  );
});
